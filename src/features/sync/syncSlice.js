import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectDesigns } from '../designs/index.js';

/** What is kept between launches. `copiedKeys` are the versions last seen whole in the folder. */
export const STORED_SYNC_STATE = { enabled: false, pairingCode: '', lastSyncAt: null, copiedKeys: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { ...STORED_SYNC_STATE, folder: null, isSyncing: false, problem: null, waiting: [] },
  reducers: {
    syncChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { syncChanged } = syncSlice.actions;

export const selectSync = (state) => state.sync;

export const selectPendingDesigns = createSelector(
  [selectDesigns, (state) => state.sync.copiedKeys],
  (designs, keys) => {
    const copied = new Set(keys);
    return designs.filter((entry) => !copied.has(entry.key));
  },
);

export const selectConflictCopies = createSelector([selectDesigns], (designs) =>
  designs.filter((entry) => entry.isConflictCopy),
);
