import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { card, colors, TARGET } from '../../components/theme.js';
import { SortArrow } from './Table.js';

const RunCard = memo(function RunCard({ columns, run }) {
  const cells = Object.fromEntries(
    columns.map(({ key, text, unit, mark }) => {
      const { sign, isFailure } = mark?.(run) || {};
      const withUnit = unit === '%' ? `${text(run)}%` : [text(run), unit].filter(Boolean).join(' ');
      return [key, { text: sign ? `${withUnit} ${sign}` : withUnit, color: isFailure ? 'fail' : undefined }];
    }),
  );
  const { from, to, phase, size, material, cumulativePercent: total } = cells;
  return (
    <Stack role="listitem" gap={2} style={styles.run}>
      <Row top>
        <Text variant="strong" style={styles.name}>
          {from.text} → {to.text}
          {phase && ` (${phase.text})`}
        </Text>
        <Text variant="strong" color={total.color}>
          {total.text}
        </Text>
      </Row>
      <Row gap={4}>
        <Text variant="small" color="muted" style={styles.name}>
          {size.text} {material.text}
        </Text>
        {['lengthFt', 'amps', 'dropVolts'].map((key) => (
          <Text key={key} variant="small" color={cells[key].color ?? 'muted'} style={styles.figure}>
            {cells[key].text}
          </Text>
        ))}
      </Row>
    </Stack>
  );
});

/** The segment table for a phone: two lines to a run, under a row of ways to sort. */
export const RunCards = ({ label, columns, rows, keyOf, sort, onSort }) => (
  <>
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.sorts}>
      <Text variant="label" color="muted">
        Sort by
      </Text>
      {[...columns].reverse().map(({ key, title }) => (
        <Tappable
          key={key}
          label={`Sort by ${title}`}
          onPress={() => onSort(key)}
          style={[styles.sort, sort?.key === key && styles.sorted]}
        >
          <Row gap={2}>
            <Text variant="label">{title}</Text>
            {sort?.key === key && <SortArrow isDescending={sort.isDescending} />}
          </Row>
        </Tappable>
      ))}
    </ScrollView>
    <View role="list" aria-label={label}>
      {rows.map((run) => (
        <RunCard key={keyOf(run)} columns={columns} run={run} />
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  run: { paddingVertical: 8, borderTopColor: colors.line, borderTopWidth: 1 },
  name: { flex: 1 },
  figure: { flex: 1.2, textAlign: 'right' },
  sorts: { gap: 8, alignItems: 'center' },
  sort: { ...card, minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 12 },
  sorted: { backgroundColor: colors.actionTint, borderColor: colors.action },
});
