import { useDispatch } from 'react-redux';
import { Dialog } from '../../../components/Dialog.js';
import { PromptDialog } from '../../../components/PromptDialog.js';
import { readProjectName } from '../../../core/design/fields.js';
import { deleteDesign, deleteUnreadable, renameDesign } from '../libraryActions.js';

/** `question` is rename, delete, or deleteFile for a file that can't be read. */
export function ListDialog({ question, entry, onClose }) {
  const dispatch = useDispatch();
  if (question === 'rename') {
    return (
      <PromptDialog
        title="Rename design"
        label="Project name"
        action="Rename"
        initial={entry.name}
        read={readProjectName}
        onSubmit={(name) => dispatch(renameDesign(entry.address, name))}
        onClose={onClose}
      />
    );
  }
  const isFile = question === 'deleteFile';
  const remove = () => {
    onClose();
    dispatch(isFile ? deleteUnreadable(entry.key) : deleteDesign(entry.address));
  };
  return (
    <Dialog
      title={isFile ? 'Delete the damaged file?' : `Delete ${entry.name}?`}
      message={`${isFile ? 'No design in the list is affected.' : 'It goes from this device and any that sync with it.'} This can’t be undone.`}
      actions={[{ label: 'Delete', kind: 'destructive', onPress: remove }]}
      onClose={onClose}
    />
  );
}
