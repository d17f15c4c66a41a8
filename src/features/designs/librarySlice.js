import { createSlice } from '@reduxjs/toolkit';

/** What is stored on the device. `unsaved` lists designs whose last save failed, as { name, cause }. */
export const librarySlice = createSlice({
  name: 'library',
  initialState: { status: 'loading', designs: [], unreadable: [], unsaved: [], saveState: 'Saved' },
  reducers: {
    libraryChanged: (state, { payload }) => void Object.assign(state, payload),
  },
});

export const { libraryChanged } = librarySlice.actions;

export const selectDesigns = (state) => state.library.designs;
export const selectSaveState = (state) => state.library.saveState;
