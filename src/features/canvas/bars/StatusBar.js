import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Figure } from '../../../components/Figures.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Tappable } from '../../../components/Tappable.js';
import { Text } from '../../../components/Text.js';
import { colors, RADIUS, TARGET, useLayout } from '../../../components/theme.js';
import { headlineFigures } from '../../../core/report/tables.js';
import { formatAmps } from '../../../utils/numbers.js';
import { DropBadge, LoadingBadge, selectAnalysis } from '../../designs/index.js';
import { useSignal } from '../../../components/signal.js';
import { showOnCanvas } from '../toolsSlice.js';

function useLiveAnalysis(draftAnalysis) {
  const committed = useSelector(selectAnalysis);
  return useSignal(draftAnalysis) ?? committed;
}

const Badges = memo(function Badges({ percent, isStacked, ...results }) {
  const Group = isStacked ? Stack : Row;
  return (
    <Group gap={isStacked ? 2 : 8}>
      <DropBadge of={results} percent={percent} isSmall={isStacked} />
      <LoadingBadge of={results} isSmall={isStacked} />
    </Group>
  );
});

function LiveBadges({ draftAnalysis, isCompact, isNarrow }) {
  const { verdict, loadingVerdict, cannotSupply, worst } = useLiveAnalysis(draftAnalysis);
  const percent = isCompact ? worst?.cumulativePercent : undefined;
  return (
    <Badges {...{ verdict, loadingVerdict, cannotSupply, percent }} isStacked={isNarrow && loadingVerdict === 'fail'} />
  );
}

function LiveFigures({ draftAnalysis, isCompact }) {
  const analysis = useLiveAnalysis(draftAnalysis);
  const { worst, sourceAmps, verdict } = analysis;
  const figures = [...headlineFigures(analysis), { label: 'Load', text: formatAmps(sourceAmps) }];
  if (!isCompact) return figures.map((figure, index) => <Figure key={index} {...figure} />);
  const [percent, drop, end] = figures.map((figure) => figure.text);
  const soFar = verdict === 'incomplete' ? `${percent}, ` : '';
  return (
    <Text variant="small" color="muted" numberOfLines={2} style={styles.summary}>
      {worst ? `${soFar}${drop} drop\n${end} at ${worst.to.label}` : 'No result yet'}
    </Text>
  );
}

/** Only the badges and figures follow a drag, so the buttons around them aren't redrawn. */
export function StatusBar({ draftAnalysis, onResults, onSizeWires }) {
  const dispatch = useDispatch();
  const { isDocked, isShort, isNarrow } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const worstId = useSelector((state) => selectAnalysis(state).worst?.to.id);
  const isCompact = isShort || !isDocked;
  const live = { draftAnalysis, isCompact, isNarrow };
  const padding = isShort ? 2 : 8;
  return (
    <Row
      testID="status-bar"
      gap={isCompact ? 4 : 20}
      style={[styles.bar, { paddingTop: padding, paddingBottom: padding + (isDocked ? bottom : 0) }]}
    >
      <LiveBadges {...live} />
      <Row fill>
        <Tappable
          disabled={!worstId}
          onPress={() => dispatch(showOnCanvas({ kind: 'node', id: worstId }))}
          style={styles.figures}
        >
          <LiveFigures {...live} />
        </Tappable>
      </Row>
      {isDocked ? (
        <Button kind={isShort ? 'link' : 'accent'} label="Size wires" icon="auto-fix" onPress={onSizeWires} />
      ) : (
        <Button kind="link" label="Results" onPress={onResults} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 12, backgroundColor: colors.white, borderTopColor: colors.line, borderTopWidth: 1 },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 28,
    minHeight: TARGET,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
  },
  summary: { flexShrink: 1 },
});
