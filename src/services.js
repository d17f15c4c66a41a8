// The real adapters. An import with no file ending has a .web.js twin.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { files } from './features/device/files';
import { lifecycle, withLock } from './features/device/lifecycle';
import { createLocalStore } from './features/device/localStore';
import { newId } from './features/device/newId.js';
import { signalRefusal } from './features/device/signalRefusal.js';
import { syncFolder } from './features/device/syncFolder';
import { pdfRenderer } from './features/plan/pdf/pdfRenderer';

export const createServices = () => ({
  storage: createLocalStore(),
  preferences: AsyncStorage,
  syncFolder,
  files,
  pdfRenderer,
  lifecycle,
  withLock,
  signalRefusal,
  newId,
  now: () => new Date().toISOString(),
});
