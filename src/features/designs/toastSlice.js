import { createSlice } from '@reduxjs/toolkit';

/** One toast at a time: { id, message, remedy? }. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: { id: 0, message: null },
  reducers: {
    showToast: ({ id }, { payload: { message, remedy } }) => ({ id: id + 1, message, remedy }),
    toastEnded: (state, { payload: id }) => (id === state.id ? { id, message: null } : state),
  },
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
