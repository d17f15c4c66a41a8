import { useDeferredValue, useMemo, useState } from 'react';
import { Card } from '../../components/Card.js';
import { FieldNote } from '../../components/Field.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../components/theme.js';
import { markLegend, segmentColumns } from '../../core/report/tables.js';
import { compareNames } from '../../utils/text.js';
import { RunCards } from './RunCards.js';
import { Table } from './Table.js';

const INITIAL_ROW_COUNT = 30;

function sorted(runs, columns, sort) {
  const column = columns.find(({ key }) => key === sort?.key);
  if (!column) return runs;
  const compare = (a, b) => (typeof a === 'string' ? compareNames(a, b) : (a ?? -1) - (b ?? -1));
  return [...runs].sort((a, b) => compare(column.value(a), column.value(b)) * (sort.isDescending ? -1 : 1));
}

/** Each press on a heading goes from ascending, to descending, to the order along each branch. */
function nextSort(sort, key) {
  if (sort?.key !== key) return { key, isDescending: false };
  return sort.isDescending ? null : { key, isDescending: true };
}

export function SegmentTable({ analysis }) {
  const Rows = useLayout().isNarrow ? RunCards : Table;
  const [sort, setSort] = useState(null);
  const columns = useMemo(() => segmentColumns(analysis), [analysis]);
  const runs = useMemo(() => sorted(analysis.runs, columns, sort), [analysis, columns, sort]);
  // After a mount or a sort, the first rows render immediately and the rest in a deferred render.
  const deferredRuns = useDeferredValue(runs, null);
  const visibleRuns = deferredRuns === runs ? runs : runs.slice(0, INITIAL_ROW_COUNT);
  return (
    <Card title="Segments">
      {runs.length === 0 ? (
        <Text color="muted">Nothing is wired yet. Add poles on the canvas and connect them.</Text>
      ) : (
        <>
          <FieldNote help={markLegend(columns, runs)} />
          <Rows
            label="Segments"
            columns={columns}
            rows={visibleRuns}
            keyOf={(run) => run.segment.id}
            sort={sort}
            onSort={(key) => setSort(nextSort(sort, key))}
          />
        </>
      )}
    </Card>
  );
}
