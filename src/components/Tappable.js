import { TouchableRipple } from 'react-native-paper';
import { afterTyping } from './typing.js';

/** Anything that can be pressed and isn't a plain button. */
export function Tappable({ role = 'button', label, onPress, ...props }) {
  const press = afterTyping(onPress);
  // The web presses only buttons with Space by itself.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    press();
  };
  return (
    <TouchableRipple borderless role={role} aria-label={label} onPress={press} onKeyDown={pressOnSpace} {...props} />
  );
}
