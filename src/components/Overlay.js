import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IS_WEB, useDomEvent } from './useDomEvent.js';

const FOCUSABLE = 'input, [tabindex="0"]:not([aria-disabled="true"])';
const open = [];

export const isOverlayOpen = () => open.length > 0;

function moveFocus(container, step) {
  const stops = [...container.querySelectorAll(FOCUSABLE)];
  const index = stops.indexOf(document.activeElement);
  stops.at(index < 0 && step < 0 ? -1 : (index + step) % stops.length)?.focus();
}

/** The inside of a dialog or menu. On the web it takes focus, keeps it, gives it back, and closes on Escape. */
export function Overlay({ onClose, role, style, ...props }) {
  const ref = useRef(null);
  const [opener] = useState(() => IS_WEB && document.activeElement);

  useEffect(() => {
    if (!IS_WEB) return undefined;
    open.push(ref);
    if (!ref.current.contains(document.activeElement)) ref.current.focus({ preventScroll: true });
    return () => {
      open.splice(open.indexOf(ref), 1);
      if (open.length === 0) opener.focus();
    };
  }, [opener]);

  useDomEvent(null, 'keydown', (event) => {
    const arrows = role === 'menu' && { ArrowDown: 1, ArrowUp: -1 };
    const step = { Tab: event.shiftKey ? -1 : 1, ...arrows }[event.key];
    if (open.at(-1) !== ref || (!step && event.key !== 'Escape')) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    if (step) moveFocus(ref.current, step);
    else onClose();
  });

  return <View ref={ref} role={role} tabIndex={-1} style={[styles.overlay, style]} {...props} />;
}

const styles = StyleSheet.create({ overlay: { outlineWidth: 0, outlineStyle: 'solid' } });
