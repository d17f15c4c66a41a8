import { ActivityIndicator, StyleSheet } from 'react-native';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { colors } from './theme.js';

export const Spinner = ({ label, size }) => <ActivityIndicator aria-label={label} size={size} color={colors.action} />;

export const Busy = ({ label }) => (
  <Stack gap={12} style={styles.busy}>
    <Spinner label={label} size="large" />
    <Text color="muted" style={styles.label}>
      {label}
    </Text>
  </Stack>
);

const styles = StyleSheet.create({
  busy: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  label: { textAlign: 'center' },
});
