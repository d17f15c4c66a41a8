import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { toolsSlice, withToolsFollowingDesign } from './features/canvas/index.js';
import {
  createRepository,
  createWorkspace,
  librarySlice,
  openDesignSlice,
  toastSlice,
} from './features/designs/index.js';
import { syncSlice } from './features/sync/index.js';

/** Thunks receive { services, repository, workspace }. */
export function createStore(services) {
  const extraArgument = { services, repository: createRepository(services) };
  const store = configureStore({
    reducer: withToolsFollowingDesign(combineSlices(librarySlice, openDesignSlice, toolsSlice, toastSlice, syncSlice)),
    // The two development checks would walk 200 undo steps of 500 nodes on every action.
    middleware: (defaults) => defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  extraArgument.workspace = createWorkspace(store, extraArgument.repository, services);
  return store;
}
