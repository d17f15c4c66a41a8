import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fontFamilyOf } from './theme.js';

const type = (fontSize, lineHeight, weight) => ({ fontSize, lineHeight, fontFamily: fontFamilyOf(weight) });

export const textStyles = StyleSheet.create({
  display: type(26, 32, 600),
  title: type(20, 26, 600),
  heading: type(16, 22, 600),
  body: type(15, 21, 400),
  strong: type(15, 21, 600),
  control: type(15, 20, 500),
  small: type(13, 18, 400),
  label: type(13, 18, 500),
  tiny: type(12, 15, 500),
});

const inks = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));

/** `level` makes it a heading. */
export function Text({ variant = 'body', color = 'ink', level, style, ...props }) {
  const heading = level && { role: 'heading', 'aria-level': level };
  return (
    <NativeText maxFontSizeMultiplier={1.5} style={[textStyles[variant], inks[color], style]} {...heading} {...props} />
  );
}
