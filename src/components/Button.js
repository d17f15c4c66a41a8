import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';
import { textStyles } from './Text.js';
import { colors, RADIUS, TARGET } from './theme.js';
import { afterTyping } from './typing.js';

const KINDS = {
  primary: { mode: 'contained', fill: 'action', ink: 'white' },
  destructive: { mode: 'contained', fill: 'fail', ink: 'white' },
  plain: { mode: 'outlined', fill: 'white', ink: 'ink', border: 'line' },
  accent: { mode: 'outlined', fill: 'white', ink: 'action', border: 'action' },
  caution: { mode: 'outlined', fill: 'white', ink: 'fail', border: 'line' },
  onInk: { mode: 'outlined', ink: 'white', border: 'muted' },
  link: { mode: 'text', ink: 'action' },
  toastAction: { mode: 'text', ink: 'lamp' },
};

/** `isListed` is for a column of actions, whose labels line up on the left. */
export function Button({ label, kind = 'plain', icon, isBusy, isListed, onPress, style, ...props }) {
  const { mode, fill, ink, border } = KINDS[kind];
  const padding = mode === 'text' ? 8 : 16;
  return (
    <PaperButton
      mode={mode}
      icon={icon}
      loading={isBusy}
      accessibilityLabel={label}
      buttonColor={colors[fill]}
      textColor={colors[ink]}
      maxFontSizeMultiplier={1.3}
      onPress={afterTyping(onPress)}
      style={[styles.button, { borderColor: colors[border] }, style]}
      contentStyle={[{ minHeight: TARGET }, isListed && styles.listed]}
      labelStyle={[textStyles.control, { marginRight: padding, marginLeft: icon || isBusy ? padding + 8 : padding }]}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

export const IconButton = ({ icon, color = 'ink', disabled, ...props }) => (
  <Tappable
    disabled={disabled}
    rippleColor={`${colors[color]}29`}
    style={[styles.icon, disabled && styles.disabled]}
    {...props}
  >
    <Icon name={icon} size={22} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS, minWidth: TARGET },
  listed: { justifyContent: 'flex-start' },
  icon: { width: TARGET, height: TARGET, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
