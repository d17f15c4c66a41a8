import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { colors, RADIUS } from '../../components/theme.js';
import { useDomEvent } from '../../components/useDomEvent.js';

/** On a desktop, takes a file that is dropped on the window. */
export function PlanDropZone({ onFile }) {
  const [isOver, setOver] = useState(false);
  useDomEvent(null, 'dragover', (event) => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    setOver(true);
  });
  useDomEvent(null, 'dragleave', (event) => !event.relatedTarget && setOver(false));
  useDomEvent(null, 'drop', (event) => {
    const [file] = event.dataTransfer.files;
    setOver(false);
    if (!file) return;
    event.preventDefault();
    onFile({ name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) });
  });
  return (
    isOver && (
      <View style={[StyleSheet.absoluteFill, styles.zone]}>
        <Icon name="file-upload-outline" size={48} color="action" />
        <Text variant="title">Drop the PDF to use it as the site plan</Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  zone: {
    zIndex: 2,
    margin: 12,
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: `${colors.actionTint}E6`,
    borderColor: colors.action,
    borderRadius: RADIUS,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
});
