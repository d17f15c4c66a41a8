import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent, less whatever the keyboard covers. */
export const KeyboardSafe = ({ style, children }) => (
  <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
    <View style={styles.fill}>{children}</View>
  </KeyboardAvoidingView>
);

export function useIsKeyboardShown() {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isShown;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
