import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { colors, RADIUS } from './theme.js';

// Memoised because the status bar renders its figures 30 times a second during a drag.
export const Figure = memo(function Figure({ label, text, color }) {
  return (
    <View style={styles.figure}>
      <Text variant="small" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="title" color={color} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
});

/** A tinted strip of { label, text, color? }. */
export const Figures = ({ figures }) => (
  <Row wrap gap={12} style={styles.strip}>
    {figures.map((figure, index) => (
      <Figure key={index} {...figure} />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  strip: { justifyContent: 'space-between', backgroundColor: colors.ground, borderRadius: RADIUS, padding: 12 },
});
