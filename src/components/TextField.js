import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { card, colors, fontFamilyOf, TARGET } from './theme.js';

const KEYPADS = {
  count: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  // Feet and inches need ' and ", which no number pad has.
  length: { keyboardType: Platform.select({ ios: 'numbers-and-punctuation' }), selectTextOnFocus: true },
};

export const inputFrame = { ...card, borderColor: colors.outline, minHeight: TARGET + 2 * card.borderWidth };
// Safari on iPhone zooms the page on a field with type under 16 px.
export const inputText = { fontFamily: fontFamilyOf(400), fontSize: 16, color: colors.ink };

/** The box alone, for a field that needs no visible label. */
export function TextBox({ label, icon, unit, keypad, hasError, onBlur, style, ...props }) {
  const [isFocused, setFocused] = useState(false);
  const leave = () => {
    setFocused(false);
    onBlur?.();
  };
  return (
    <Row gap={4} style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        disableFullscreenUI
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={styles.input}
        {...KEYPADS[keypad]}
        {...props}
      />
      {unit && (
        <Text variant="small" color="muted">
          {unit}
        </Text>
      )}
    </Row>
  );
}

export const TextField = ({ label, help, error, fill, ...props }) => (
  <Field label={label} help={help} error={error} fill={fill}>
    <TextBox label={label} hasError={Boolean(error)} {...props} />
  </Field>
);

const styles = StyleSheet.create({
  frame: { ...inputFrame, paddingHorizontal: 10 },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.fail, boxShadow: `0 0 0 1px ${colors.fail}` },
  input: { ...inputText, flex: 1, minWidth: 0, minHeight: TARGET, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
