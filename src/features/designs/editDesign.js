import { applyEdit } from '../../core/circuit/applyEdit.js';
import { editCommitted, selectDesign } from './openDesignSlice.js';
import { showToast } from './toastSlice.js';

export const showRefusal =
  (refusal) =>
  (dispatch, getState, { services }) => {
    dispatch(showToast(refusal));
    services.signalRefusal();
  };

/**
 * The one way that a design changes: apply an edit, then commit it or show why not. Returns the refusal, if any.
 * `isAtField` leaves showing the refusal to the field that was typed in.
 */
export const editDesign =
  (edit, { isAtField, joinsLastStep } = {}) =>
  (dispatch, getState, { services }) => {
    const before = selectDesign(getState());
    if (!before) return null;
    const { design = before, notice, refusal = null } = applyEdit(before, edit, services.newId);
    if (design !== before) dispatch(editCommitted({ design, edit, joinsLastStep }));
    if (notice) dispatch(showToast({ message: notice }));
    if (refusal && !isAtField) dispatch(showRefusal(refusal));
    return refusal;
  };
