import { createSlice } from '@reduxjs/toolkit';
import { designClosed } from './openDesignSlice.js';

/** One toast at a time: { id, message, remedy? }. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: { id: 0, message: null },
  reducers: {
    showToast: ({ id }, { payload: { message, remedy } }) => ({ id: id + 1, message, remedy }),
    toastEnded: (state, { payload: id }) => (id === state.id ? { id, message: null } : state),
  },
  // A remedy refers to node ids, which a duplicate of the closed design shares.
  extraReducers: (builder) =>
    builder.addCase(designClosed, (state) => (state.remedy ? { id: state.id, message: null } : state)),
});

export const { showToast, toastEnded } = toastSlice.actions;

/** Runs a thunk, and says so if it fails. Resolves to its result, or to null. */
export const reportingFailure = (what, thunk) => async (dispatch) => {
  try {
    return await dispatch(thunk);
  } catch (error) {
    dispatch(showToast({ message: `Could not ${what}. ${error.message}` }));
    return null;
  }
};
