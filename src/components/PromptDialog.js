import { useState } from 'react';
import { Dialog } from './Dialog.js';
import { TextField } from './TextField.js';

/** Asks for one piece of text. `read(text)` returns { value } or { error }. */
export function PromptDialog({ label, initial = '', read, action, onSubmit, onClose, ...dialog }) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState(null);
  function submit() {
    const result = read(text);
    setError(result.error);
    if (result.error) return;
    onClose();
    onSubmit(result.value);
  }
  return (
    <Dialog actions={[{ label: action, onPress: submit }]} onClose={onClose} {...dialog}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        defaultValue={initial}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
