import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';
import { colors } from './theme.js';

/** Shows `text` while a mouse is over its child. `side` is below, above or right. */
export function Tooltip({ text, side = 'below', style, children }) {
  const [isShown, show] = useState(false);
  return (
    <View
      style={style}
      onPointerEnter={(event) => show(event.nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => show(false)}
      onPointerDown={() => show(false)}
    >
      {children}
      {isShown && (
        <View style={[styles.place, styles[side]]}>
          <Text role="tooltip" variant="tiny" color="white" style={styles.bubble}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', width: 220, alignItems: 'flex-start', pointerEvents: 'none' },
  below: { top: '100%', right: 0, marginTop: 12, alignItems: 'flex-end' },
  above: { bottom: '100%', left: 0, marginBottom: 8 },
  right: { left: '100%', top: 12, marginLeft: 12 },
  bubble: { backgroundColor: colors.ink, borderRadius: 4, paddingHorizontal: 8, paddingVertical: 6 },
});
