import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { optionsFrom, Segments } from '../../../components/Choices.js';
import { Icon } from '../../../components/Icon.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { floating, TARGET, useLayout } from '../../../components/theme.js';
import { hintFor } from '../../../core/tools/hints.js';
import { isWiringTool, PATTERN_NAMES } from '../../../core/tools/toolState.js';
import { selectAnalysis, selectDesign } from '../../designs/index.js';
import { cancelTool, chooseTool, selectTools, sendToTool } from '../toolsSlice.js';

const PATTERN_OPTIONS = optionsFrom(PATTERN_NAMES);

export const selectHint = (state) => hintFor(selectTools(state), selectDesign(state), selectAnalysis(state));

export function HintBar() {
  const dispatch = useDispatch();
  const { isNarrow, isShort } = useLayout();
  const { text, name } = useSelector(selectHint, shallowEqual);
  const { tool, pattern, parentId, points } = useSelector(selectTools);
  const hasUnconnectedNodes = useSelector((state) => selectAnalysis(state).gaps.unconnected.length > 0);
  const isWiring = isWiringTool(tool);
  const isCompact = isNarrow || isShort;
  const hasControls = isWiring || (tool === 'calibrate' && points.length < 2);

  const patterns = isWiring && (
    <View style={isNarrow ? styles.patternsBelow : styles.patternsBeside}>
      <Segments
        label="Wiring pattern"
        options={PATTERN_OPTIONS}
        value={pattern}
        onChange={(chosen) => dispatch(sendToTool({ type: 'choosePattern', pattern: chosen }))}
      />
    </View>
  );

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Stack testID="hint-bar" style={[styles.bar, isWiring && styles.fixedWidth, !hasControls && styles.passive]}>
        <Row gap={4} style={styles.line}>
          {!(isCompact && isWiring) && <Icon name="gesture-tap" color="action" />}
          <Text variant={isCompact ? 'small' : 'body'} aria-live="polite" style={styles.text}>
            {text}
            {name && (
              <Text variant={isCompact ? 'label' : 'strong'} color="action">
                {name}
              </Text>
            )}
          </Text>
          {tool === 'connect' && hasUnconnectedNodes && !parentId && (
            <Button kind="link" label="Wire the rest" onPress={() => dispatch(chooseTool('wireRest'))} />
          )}
          {!isNarrow && patterns}
          {hasControls && (
            <Button kind="link" label={isWiring ? 'Done' : 'Cancel'} onPress={() => dispatch(cancelTool())} />
          )}
        </Row>
        {isNarrow && patterns}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 14, left: 12, right: 12, alignItems: 'center', pointerEvents: 'box-none' },
  compactContainer: { top: 8, left: 8, right: 8 },
  bar: { ...floating, maxWidth: '100%' },
  // A width that follows the hint text would move the pattern buttons after every tap.
  fixedWidth: { width: 840 },
  passive: { borderRadius: TARGET / 2, paddingRight: 8, pointerEvents: 'none' },
  line: { minHeight: TARGET, paddingLeft: 10, paddingRight: 4 },
  text: { flexGrow: 1, flexShrink: 1, padding: 4 },
  patternsBelow: { marginHorizontal: 8, marginBottom: 8 },
  patternsBeside: { width: 290, margin: 4 },
});
