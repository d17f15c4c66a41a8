import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Button } from './Button.js';
import { KeyboardSafe } from './KeyboardSafe.js';
import { Overlay } from './Overlay.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { floating } from './theme.js';

const PADDING = 20;

/**
 * Shown for as long as it is mounted. `actions` are Button props, after the one that closes it.
 * `list` is content that scrolls by itself, in place of `children`.
 */
export function Dialog({ title, message, actions = [], closeLabel = 'Cancel', onClose, width = 440, list, children }) {
  const fitted = Math.min(width, useWindowDimensions().width - 24);
  return (
    <Portal>
      <KeyboardSafe>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel="Dismiss"
          contentContainerStyle={[styles.frame, { width: fitted }]}
        >
          <Overlay role="dialog" aria-modal aria-label={title} onClose={onClose} style={styles.dialog}>
            <Text variant="title" level={2} numberOfLines={3} style={styles.inset}>
              {title}
            </Text>
            {list ?? (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {message && <Text color="muted">{message}</Text>}
                {children}
              </ScrollView>
            )}
            <Row wrap style={[styles.inset, styles.actions]}>
              <Button label={closeLabel} onPress={onClose} />
              {actions.filter(Boolean).map((action) => (
                <Button key={action.label} kind="primary" {...action} />
              ))}
            </Row>
          </Overlay>
        </Modal>
      </KeyboardSafe>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { ...floating, alignSelf: 'center', maxHeight: '94%' },
  dialog: { flexShrink: 1, gap: 12, paddingVertical: PADDING },
  inset: { paddingHorizontal: PADDING, flexShrink: 0 },
  body: { gap: 16, paddingHorizontal: PADDING, paddingBottom: 4 },
  actions: { justifyContent: 'flex-end' },
});
