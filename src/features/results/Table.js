import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Stack.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { colors, RADIUS, TARGET } from '../../components/theme.js';
import { headingOf } from '../../core/report/tables.js';

const MARK_ROOM = 12;

const getColumnFlex = (column) => ({ flex: column.wraps || headingOf(column).length > 11 ? 1.4 : 1 });

export const SortArrow = ({ isDescending }) => (
  <Icon name={isDescending ? 'arrow-down' : 'arrow-up'} size={16} color="action" />
);

function Heading({ column, sort, onSort }) {
  const isSorted = sort?.key === column.key;
  const direction = sort?.isDescending ? 'descending' : 'ascending';
  const heading = (
    <Row gap={2} style={column.isNumber && styles.numberHeading}>
      <Text variant="label" color={isSorted ? 'action' : 'muted'} style={column.isNumber && styles.number}>
        {headingOf(column)}
      </Text>
      {isSorted && <SortArrow isDescending={sort.isDescending} />}
    </Row>
  );
  return (
    <View role="columnheader" aria-sort={isSorted ? direction : undefined} style={getColumnFlex(column)}>
      {onSort ? (
        <Tappable label={`Sort by ${column.title}`} onPress={() => onSort(column.key)} style={styles.sortButton}>
          {heading}
        </Tappable>
      ) : (
        heading
      )}
    </View>
  );
}

const TableRow = memo(function TableRow({ columns, row }) {
  return (
    <View role="row" style={styles.row}>
      {columns.map((column) => {
        const mark = column.mark?.(row);
        const look = {
          color: mark?.isFailure ? 'fail' : 'ink',
          variant: mark?.isFailure || row.isTotal ? 'strong' : 'body',
        };
        return (
          <View
            key={column.key}
            role="cell"
            style={[getColumnFlex(column), styles.cell, column.isNumber && styles.numberCell]}
          >
            <Text {...look} style={mark ? styles.marked : styles.unmarked}>
              {column.text(row)}
            </Text>
            {mark && (
              <Text {...look} style={styles.mark}>
                {mark.sign}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
});

/** With `onSort(key)`, the headings are buttons. */
export const Table = ({ label, columns, rows, keyOf, sort, onSort }) => (
  <View role="table" aria-label={label}>
    <View role="row" style={[styles.row, styles.headings, onSort && styles.sortable]}>
      {columns.map((column) => (
        <Heading key={column.key} column={column} sort={sort} onSort={onSort} />
      ))}
    </View>
    {rows.map((row) => (
      <TableRow key={keyOf(row)} columns={columns} row={row} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 8, borderBottomColor: colors.line, borderBottomWidth: 1 },
  headings: { alignItems: 'flex-end', borderBottomColor: colors.ink },
  sortable: { paddingVertical: 0 },
  sortButton: { minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS },
  numberHeading: { flexDirection: 'row-reverse' },
  number: { textAlign: 'right', paddingRight: MARK_ROOM, flexShrink: 1 },
  // A mark takes the place of the padding, so figures stay aligned.
  unmarked: { flexShrink: 1, paddingRight: MARK_ROOM },
  marked: { flexShrink: 1 },
  mark: { width: MARK_ROOM, textAlign: 'center' },
  cell: { flexDirection: 'row' },
  numberCell: { justifyContent: 'flex-end' },
});
