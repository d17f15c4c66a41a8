import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Button } from './Button.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { RADIUS, useLayout } from './theme.js';

const READING_MS_PER_CHARACTER = 45;

/** Positioned above the bottom bars. Without an `action`, pointer events pass through to the view below. */
export function Toast({ message, action, onDismiss }) {
  const { isDocked, isShort } = useLayout();
  const dockedBottom = isShort ? 52 : 76;

  function handleAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Snackbar
      visible
      role="alert"
      testID="toast"
      duration={(action ? 6000 : 2500) + message.length * READING_MS_PER_CHARACTER}
      onDismiss={onDismiss}
      pointerEvents={action ? 'auto' : 'none'}
      wrapperStyle={[styles.wrapper, { bottom: isDocked ? dockedBottom : 124 }]}
      style={styles.toast}
    >
      {/* Snackbar's own action cannot wrap below the message on a narrow screen. */}
      <Row wrap style={styles.content}>
        <Text color="white" style={styles.message}>
          {message}
        </Text>
        {action && <Button kind="toastAction" label={action.label} onPress={handleAction} style={styles.action} />}
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', paddingHorizontal: 12 },
  toast: { borderRadius: RADIUS, width: '100%', maxWidth: 560 },
  content: { justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  action: { maxWidth: '100%', marginVertical: -8, marginRight: -8 },
});
