import { useDispatch } from 'react-redux';
import { useTypedValue } from '../../../components/useTypedValue.js';
import { editDesign, showToast } from '../../designs/index.js';

/** Props for a field that edits the design. `editFor(value)` gives the edit for what was read. */
export function useEditField({ label, text, read, editFor }) {
  const dispatch = useDispatch();
  const field = useTypedValue({
    text,
    read,
    apply: (value) => dispatch(editDesign(editFor(value), { isAtField: true }))?.message,
    onLost: (error) => dispatch(showToast({ message: `${label} was not changed. ${error}` })),
  });
  return { label, ...field };
}
