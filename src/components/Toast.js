import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text, textStyles } from './Text.js';
import { RADIUS, useLayout } from './theme.js';

const READING_MS_PER_CHARACTER = 45;

/** Sits clear of the bars at the bottom. Unless it has an `action`, taps pass through it to the work beneath. */
export function Toast({ message, action, onDismiss }) {
  const { isDocked, isShort } = useLayout();
  const dockedBottom = isShort ? 52 : 76;
  return (
    <Snackbar
      visible
      role="alert"
      testID="toast"
      duration={(action ? 6000 : 2500) + message.length * READING_MS_PER_CHARACTER}
      onDismiss={onDismiss}
      action={action && { ...action, labelStyle: textStyles.control, style: styles.action }}
      pointerEvents={action ? 'auto' : 'none'}
      wrapperStyle={[styles.place, { bottom: isDocked ? dockedBottom : 124 }]}
      style={styles.toast}
    >
      <Text color="white">{message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', paddingHorizontal: 12 },
  toast: { borderRadius: RADIUS, width: '100%', maxWidth: 560 },
  action: { maxWidth: 220 },
});
