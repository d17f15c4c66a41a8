import { useDispatch, useSelector } from 'react-redux';
import { Toast } from '../../components/Toast.js';
import { editDesign } from './editDesign.js';
import { toastEnded } from './toastSlice.js';

export function ToastHost() {
  const dispatch = useDispatch();
  const { id, message, remedy } = useSelector((state) => state.toast);
  const action = remedy && { label: remedy.label, onPress: () => dispatch(editDesign(remedy.edit)) };
  return message && <Toast key={id} message={message} action={action} onDismiss={() => dispatch(toastEnded(id))} />;
}
