import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/Button.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { colors, floating, useLayout } from '../../../components/theme.js';
import { Tooltip } from '../../../components/Tooltip.js';
import { scaleBar } from '../../../core/geometry/scale.js';
import { selectDesign } from '../../designs/index.js';
import { useSignal } from '../../../components/signal.js';
import { COMPACT_VIEWPORT_HEIGHT } from '../createView.js';

export const ZOOM_STEP = 1.5;
const COMPACT_VIEWPORT_WIDTH = 520;

export function ZoomControls({ view }) {
  const { isWide } = useLayout();
  const feetPerUnit = useSelector((state) => selectDesign(state).project.feetPerUnit);
  const { zoom } = useSignal(view.drawnCamera);
  const { width, height } = useSignal(view.viewport);
  // Next to an open editor on a phone, the controls would cover much of the drawing.
  if (width < COMPACT_VIEWPORT_WIDTH && height < COMPACT_VIEWPORT_HEIGHT) return null;

  const bar = feetPerUnit && scaleBar(feetPerUnit, zoom, isWide ? 110 : 64);
  const buttons = [
    ['Zoom out', '−', 'minus', () => view.zoomBy(1 / ZOOM_STEP)],
    ['Zoom in', '+', 'plus', () => view.zoomBy(ZOOM_STEP)],
    ['Fit to view', '0', 'fit-to-screen-outline', view.fit],
  ];
  return (
    <Row gap={0} style={styles.controls}>
      {buttons.map(([label, shortcut, icon, onPress]) => (
        <Tooltip key={label} text={`${label} (${shortcut})`} side="above">
          <IconButton label={label} icon={icon} onPress={onPress} />
        </Tooltip>
      ))}
      {bar && <View style={[styles.scale, { width: bar.length }]} />}
      <Text variant="small" color="muted" style={styles.caption}>
        {bar ? bar.text : 'No scale'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { ...floating, position: 'absolute', left: 12, bottom: 12 },
  scale: { height: 7, marginLeft: 4, borderColor: colors.ink, borderWidth: 2, borderTopWidth: 0 },
  caption: { marginLeft: 8, marginRight: 12 },
});
