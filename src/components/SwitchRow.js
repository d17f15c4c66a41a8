import { StyleSheet, View } from 'react-native';
import { Row } from './Stack.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';
import { colors, RADIUS, TARGET } from './theme.js';

/** A switch whose whole row can be pressed. */
export const SwitchRow = ({ label, value, disabled, onChange }) => (
  <Tappable
    role="switch"
    label={label}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <Row>
      <Text variant="heading" style={styles.label}>
        {label}
      </Text>
      <Text color="muted">{value ? 'On' : 'Off'}</Text>
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS, margin: -8, padding: 8 },
  label: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  on: { backgroundColor: colors.action, alignItems: 'flex-end' },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.white },
});
