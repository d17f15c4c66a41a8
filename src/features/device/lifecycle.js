// The app's comings and goings on a phone, where it runs once and its writes finish before it is suspended.
import { AppState } from 'react-native';
import { createLocks } from './createLocks.js';

export const withLock = createLocks();

export const lifecycle = {
  onLeave: (listener) => AppState.addEventListener('change', (state) => state !== 'active' && listener()),
  onReturn: (listener) => AppState.addEventListener('change', (state) => state === 'active' && listener()),
  tabs: null,
};
