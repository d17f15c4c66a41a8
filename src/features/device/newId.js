import { getRandomValues } from 'expo-crypto';

/** 64 random bits in hex. Unlike randomUUID, this also works on a page served without https. */
export const newId = () =>
  Array.from(getRandomValues(new Uint8Array(8)), (byte) => byte.toString(16).padStart(2, '0')).join('');
