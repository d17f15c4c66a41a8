import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Spinner } from './Busy.js';
import { Text } from './Text.js';
import { colors } from './theme.js';
import { useLoaded } from './useLoaded.js';

/** One page of an open PDF, drawn with about `pixels` pixels when it mounts and not before. */
export function PagePicture({ pdf, pageIndex, pixels, label, style }) {
  const draw = useCallback((signal) => pdf.render({ pageIndex, pixels }, signal), [pdf, pageIndex, pixels]);
  const { value, error } = useLoaded(draw);
  return (
    <View style={[styles.page, style]}>
      {value && (
        <Image
          accessibilityLabel={label}
          source={{ uri: `data:image/jpeg;base64,${value.jpegBase64}` }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {error && (
        <Text variant="small" color="muted">
          No preview
        </Text>
      )}
      {!value && !error && <Spinner label="Drawing" />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.white, alignItems: 'center', justifyContent: 'center' },
});
