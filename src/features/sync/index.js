export { ReconnectBanner } from './ReconnectBanner.js';
export { startSync } from './syncActions.js';
export { SyncSettings } from './SyncSettings.js';
export { syncSlice } from './syncSlice.js';
