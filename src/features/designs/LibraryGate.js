import { useDispatch, useSelector } from 'react-redux';
import { Busy } from '../../components/Busy.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { readLibrary } from './startLibrary.js';

/** Holds the app back until the stored designs, and any edits that a closed tab left behind, have been read. */
export function LibraryGate({ children }) {
  const dispatch = useDispatch();
  const status = useSelector((state) => state.library.status);
  if (status === 'ready') return children;
  return (
    <Screen title="Lotwire">
      {status === 'loading' ? (
        <Busy label="Reading your designs…" />
      ) : (
        <EmptyState
          icon="database-alert-outline"
          title="Storage can’t be read"
          message="Lotwire keeps designs on this device. In a browser, allow this site to store data, then retry."
          actions={[{ label: 'Retry', kind: 'primary', onPress: () => dispatch(readLibrary()) }]}
        />
      )}
    </Screen>
  );
}
