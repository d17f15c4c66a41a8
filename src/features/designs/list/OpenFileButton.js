import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';
import { addDesignFile } from '../fileActions.js';
import { useServices } from '../services.js';

export function OpenFileButton({ onOpen, ...button }) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function openFile() {
    // Phones know no type for .lotwire, so any file can be picked.
    const file = await files.pick('*/*');
    if (!file) return;
    setBusy(true);
    const { address, error } = await dispatch(addDesignFile(file));
    setBusy(false);
    if (address) onOpen(address);
    else setProblem(error);
  }

  return (
    <>
      <Button label="Open file" icon="folder-open-outline" isBusy={isBusy} onPress={openFile} {...button} />
      {problem && (
        <Dialog
          title="Could not open this file"
          message={problem}
          closeLabel="Close"
          onClose={() => setProblem(null)}
        />
      )}
    </>
  );
}
