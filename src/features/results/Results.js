import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldNote } from '../../components/Field.js';
import { Figure } from '../../components/Figures.js';
import { ScrollPage } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { useLayout } from '../../components/theme.js';
import { problemsOf } from '../../core/electrical/problems.js';
import { wireTotals } from '../../core/electrical/wireTotals.js';
import { circuitFacts, headlineFigures, totalColumns, TOTALS_NOTE } from '../../core/report/tables.js';
import { DropBadge, LoadingBadge, ProblemList, selectAnalysis, selectDesign } from '../designs/index.js';
import { SegmentTable } from './SegmentTable.js';
import { Table } from './Table.js';

export function Results({ onShow, onSizeWires }) {
  const { isNarrow } = useLayout();
  const design = useSelector(selectDesign);
  const analysis = useSelector(selectAnalysis);
  const problems = problemsOf(design, analysis);
  const sizeWires = <Button kind="accent" label="Size wires" icon="auto-fix" onPress={onSizeWires} />;
  return (
    <ScrollPage width={1000}>
      <Card testID="summary">
        <Row top>
          <Stack fill gap={12}>
            <Row wrap>
              <DropBadge of={analysis} />
              <LoadingBadge of={analysis} isAlwaysShown />
            </Row>
            <Row wrap style={isNarrow ? { justifyContent: 'space-between' } : { columnGap: 40 }}>
              {headlineFigures(analysis).map((figure) => (
                <Figure key={figure.label} {...figure} />
              ))}
            </Row>
          </Stack>
          {!isNarrow && sizeWires}
        </Row>
        <FieldNote help={circuitFacts(design, analysis)} />
        {isNarrow && sizeWires}
      </Card>
      {problems.length > 0 && (
        <Card title="Problems">
          <ProblemList problems={problems} onShow={onShow} />
        </Card>
      )}
      <SegmentTable analysis={analysis} />
      {analysis.runs.length > 0 && (
        <Card title="Wire totals">
          <FieldNote help={TOTALS_NOTE} />
          <Table
            label="Wire totals"
            columns={totalColumns(analysis).filter(({ key }) => !isNarrow || key !== 'runCount')}
            rows={wireTotals(analysis)}
            keyOf={(total) => total.name}
          />
        </Card>
      )}
    </ScrollPage>
  );
}
