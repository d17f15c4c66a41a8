import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { reconnectFolder } from './syncActions.js';

export function ReconnectBanner(props) {
  const dispatch = useDispatch();
  const isLapsed = useSelector(({ sync }) => sync.enabled && sync.folder?.isConnected === false);
  return (
    isLapsed && (
      <Notice
        tone="warning"
        message="Sync is paused until you allow its folder again. Your changes are safe on this device."
        actions={[{ label: 'Reconnect folder', onPress: () => dispatch(reconnectFolder()) }]}
        {...props}
      />
    )
  );
}
