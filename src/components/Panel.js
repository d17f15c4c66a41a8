import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './Button.js';
import { useIsKeyboardShown } from './KeyboardSafe.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';
import { colors, SHADOW, useLayout } from './theme.js';

/** An editor: docked on the right where there is room, and otherwise a sheet at the bottom. */
export function Panel({ kind, title, onClose, children }) {
  const { isDocked, isShort } = useLayout();
  const sheetHeight = { maxHeight: useIsKeyboardShown() ? '88%' : '60%' };
  return (
    <View role="region" aria-label={`${kind} editor`} style={isDocked ? styles.dock : [styles.sheet, sheetHeight]}>
      <Row style={[styles.head, { paddingTop: isDocked && !isShort ? 16 : 8 }]}>
        <Stack fill>
          <Text variant="small" color="muted">
            {kind}
          </Text>
          <Text variant="title" level={2} numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { width: 348, backgroundColor: colors.white, borderLeftColor: colors.line, borderLeftWidth: 1 },
  sheet: { backgroundColor: colors.white, borderTopLeftRadius: 16, borderTopRightRadius: 16, boxShadow: SHADOW },
  head: { paddingLeft: 16, paddingRight: 4, paddingBottom: 8 },
  body: { gap: 16, padding: 16, paddingTop: 4 },
});
