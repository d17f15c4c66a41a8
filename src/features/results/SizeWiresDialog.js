import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceList, SegmentsField } from '../../components/Choices.js';
import { Dialog } from '../../components/Dialog.js';
import { Field } from '../../components/Field.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { segmentName } from '../../core/circuit/tree.js';
import { gapsOf } from '../../core/electrical/problems.js';
import { sizeWires } from '../../core/electrical/sizing.js';
import { SIZES } from '../../core/electrical/tables.js';
import { formatPercent } from '../../utils/numbers.js';
import { countOf, listNames } from '../../utils/text.js';
import { DropBadge, editDesign, ProblemList, selectAnalysis, selectDesign, SIZE_OPTIONS } from '../designs/index.js';

const MOST_RUNS_NAMED = 8;

/** The changes in a proposal, with the runs that go from and to the same sizes together. */
function Changes({ design, changes }) {
  const groups = new Map();
  for (const { run, awg } of changes) {
    const change = `#${run.segment.awg} → #${awg}`;
    groups.set(change, [
      ...(groups.get(change) ?? []),
      segmentName(design, run.segment).replaceAll(' → ', '\u00a0→\u00a0'),
    ]);
  }
  return (
    <Field label={`What changes: ${countOf(changes.length, 'run')}`}>
      {changes.length === 0 && <Text>The wires are already sized this way.</Text>}
      {[...groups].map(([change, names]) => (
        <Row top key={change}>
          <Text variant="strong" style={styles.change}>
            {change}
          </Text>
          <Text style={styles.runs}>{listNames(names, MOST_RUNS_NAMED)}</Text>
        </Row>
      ))}
    </Field>
  );
}

function optionsFor({ tapered, uniform }) {
  const saving = 100 * (1 - tapered.metal / uniform.metal);
  const badge = ({ analysis }) => <DropBadge isSmall of={analysis} percent={analysis.worst.cumulativePercent} />;
  const taperedDetail = saving >= 0.5 ? `${formatPercent(saving, 0)} less metal than one size` : 'Saves no metal here';
  return [
    { value: 'tapered', label: 'Tapered', detail: taperedDetail, aside: badge(tapered) },
    { value: 'uniform', label: 'One size throughout', detail: `#${uniform.awg} on every run`, aside: badge(uniform) },
  ];
}

export function SizeWiresDialog({ onShow, onClose }) {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const analysis = useSelector(selectAnalysis);
  const [minimum, setMinimum] = useState(SIZES[0]);
  const [choice, setChoice] = useState('tapered');
  const sizing = useMemo(
    () => analysis.verdict !== 'incomplete' && sizeWires(design, analysis, minimum),
    [design, analysis, minimum],
  );
  const closingThen = (action) => (details) => {
    onClose();
    action(details);
  };

  if (!sizing) {
    return (
      <Dialog
        title="Size wires"
        message="Sizing needs every load and length. First:"
        closeLabel="Close"
        onClose={onClose}
      >
        <ProblemList problems={gapsOf(design, analysis)} onShow={closingThen(onShow)} />
      </Dialog>
    );
  }

  const proposal = sizing[choice];
  const apply = proposal && {
    label: 'Apply',
    disabled: proposal.changes.length === 0,
    onPress: closingThen(() => dispatch(editDesign(proposal.edit))),
  };
  return (
    <Dialog
      title="Size wires"
      message="The least metal that passes both voltage drop and wire loading."
      width={500}
      actions={[apply]}
      onClose={onClose}
    >
      {proposal ? (
        <>
          <ChoiceList label="Sizing" options={optionsFor(sizing)} value={choice} onChange={setChoice} />
          <SegmentsField label="Smallest size allowed" options={SIZE_OPTIONS} value={minimum} onChange={setMinimum} />
          <Changes design={design} changes={proposal.changes} />
        </>
      ) : (
        <Notice tone="fail" message={sizing.impossible} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ change: { width: 88 }, runs: { flex: 1 } });
