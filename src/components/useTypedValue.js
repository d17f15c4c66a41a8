import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { whileMounted } from './typing.js';

/**
 * Props for a text field whose text applies on Enter, on leaving it or on its closing, never halfway through.
 * `read(text)` returns { value } or { error }. `apply(value)` may return an error too. Either leaves the old value.
 * `onLost(error)` hears of text that was refused as the field closed, when no field is left to show it.
 */
export function useTypedValue({ text, read, apply, onLost }) {
  const [draft, setDraft] = useState(null);
  const unapplied = useRef(null);

  function finish() {
    const typed = unapplied.current;
    if (typed === null) return null;
    unapplied.current = null;
    const result = read(typed);
    const error = result.error ?? apply(result.value);
    setDraft(error ? { typed, error, over: text } : null);
    return error;
  }

  // Refused text gives way when the value changes some other way, such as by undo.
  const shown = draft?.error && draft.over !== text ? null : draft;

  const finishUnseen = useEffectEvent((isClosing) => {
    const error = finish() ?? (isClosing && shown?.error);
    if (error) onLost?.(error);
  });
  useEffect(() => {
    const unregister = whileMounted(() => finishUnseen(false));
    return () => {
      unregister();
      finishUnseen(true);
    };
  }, []);

  return {
    value: shown?.typed ?? text,
    error: shown?.error,
    onChangeText(typed) {
      unapplied.current = typed;
      setDraft({ typed });
    },
    onSubmitEditing: finish,
    onBlur: finish,
  };
}
