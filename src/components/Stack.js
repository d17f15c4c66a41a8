import { StyleSheet, View } from 'react-native';

/** Children one under another. `fill` takes the room that is left. */
export const Stack = ({ gap, fill, style, ...props }) => (
  <View style={[fill && styles.fill, { gap }, style]} {...props} />
);

/** Children side by side. `top` aligns their tops instead of their middles. */
export const Row = ({ gap = 8, top, wrap, style, ...props }) => (
  <Stack gap={gap} style={[styles.row, top && styles.top, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
});
