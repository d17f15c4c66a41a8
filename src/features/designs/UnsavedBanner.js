import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { listNames } from '../../utils/text.js';
import { saveUnsavedAsFiles } from './fileActions.js';
import { retrySaves } from './libraryActions.js';

export function UnsavedBanner() {
  const dispatch = useDispatch();
  const unsaved = useSelector((state) => state.library.unsaved);
  if (unsaved.length === 0) return null;
  const why =
    unsaved[0].cause === 'full'
      ? 'Storage is full. Free some space and retry.'
      : 'The device’s storage refused the write.';
  return (
    <Notice
      role="alert"
      tone="fail"
      title="Not saved"
      message={`${why} The last good save of ${listNames(unsaved.map(({ name }) => name))} is kept.`}
      actions={[
        { label: 'Retry', onPress: () => dispatch(retrySaves()) },
        { label: 'Save as file', onPress: () => dispatch(saveUnsavedAsFiles()) },
      ]}
      isBanner
    />
  );
}
