import { StyleSheet } from 'react-native';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { card } from './theme.js';

export const Card = ({ title, style, children, ...props }) => (
  <Stack gap={12} style={[styles.card, style]} {...props}>
    {title && (
      <Text variant="heading" level={2}>
        {title}
      </Text>
    )}
    {children}
  </Stack>
);

const styles = StyleSheet.create({ card: { ...card, padding: 16 } });
