import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { SegmentsField } from '../../../components/Choices.js';
import { Field } from '../../../components/Field.js';
import { Figures } from '../../../components/Figures.js';
import { Notice } from '../../../components/Notice.js';
import { Panel } from '../../../components/Panel.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { TextField } from '../../../components/TextField.js';
import { branchesOf, segmentById, segmentName } from '../../../core/circuit/tree.js';
import { readAllowance, readManualLength } from '../../../core/design/fields.js';
import { outcomesBySize } from '../../../core/electrical/sizing.js';
import { drawnLengthFt } from '../../../core/geometry/lengths.js';
import { MARKS } from '../../../core/report/tables.js';
import {
  formatAmps,
  formatFeet,
  formatNumber,
  formatPercent,
  formatPlain,
  formatVolts,
} from '../../../utils/numbers.js';
import { countOf } from '../../../utils/text.js';
import {
  editDesign,
  MATERIAL_OPTIONS,
  selectAnalysis,
  selectDesign,
  SIZE_OPTIONS,
  useServices,
  VERDICT_LOOKS,
} from '../../designs/index.js';
import { useEditField } from './useEditField.js';

function SizeField({ design, segment, onChange }) {
  const outcomes = useMemo(() => outcomesBySize(design, segment.id), [design, segment.id]);
  const isOverloaded = ({ analysis }) => analysis.wireOverloads.has(segment.id);
  const options = outcomes.map((outcome, index) => {
    const percent = outcome.analysis.worst?.cumulativePercent;
    const { color } = VERDICT_LOOKS[isOverloaded(outcome) ? 'fail' : outcome.analysis.verdict];
    const detail = (
      <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {formatNumber(percent, percent >= 100 ? 0 : 2)}
        {isOverloaded(outcome) && MARKS.overloaded.sign}
      </Text>
    );
    return { ...SIZE_OPTIONS[index], detail };
  });
  return (
    <SegmentsField
      label="Wire size, with the worst case each gives (%)"
      help={outcomes.some(isOverloaded) && `${MARKS.overloaded.sign} Too small for the load or the breaker.`}
      options={options}
      value={segment.awg}
      onChange={onChange}
    />
  );
}

export function SegmentEditor({ selection, onDelete, onClose }) {
  const dispatch = useDispatch();
  const { newId } = useServices();
  const design = useSelector(selectDesign);
  const { runTo, wireOverloads } = useSelector(selectAnalysis);
  const { id: segmentId, bendIndex } = selection;
  const segment = segmentById(design, segmentId);
  const run = runTo.get(segment.toNodeId);
  const drawnFt = drawnLengthFt(design, segment);

  const changing = (changes) => ({ type: 'changeSegment', segmentId, changes });
  const edit = (details) => dispatch(editDesign({ segmentId, ...details }));
  const manualLength = useEditField({
    label: 'Manual length',
    text: formatPlain(segment.overrideLengthFt),
    read: readManualLength,
    editFor: (overrideLengthFt) => changing({ overrideLengthFt }),
  });
  const allowance = useEditField({
    label: 'Slack and risers',
    text: formatPlain(segment.allowanceFt),
    read: readAllowance,
    editFor: (allowanceFt) => changing({ allowanceFt }),
  });

  return (
    <Panel kind="Segment" title={segmentName(design, segment)} onClose={onClose}>
      {bendIndex !== undefined && (
        <Button kind="accent" icon="vector-point-minus" label="Remove this bend" onPress={() => onDelete(selection)} />
      )}
      <Figures
        figures={[
          { label: 'Current', text: formatAmps(run.amps) },
          { label: 'Drop', text: formatVolts(run.dropVolts) },
          { label: 'Drop', text: formatPercent(run.dropPercent) },
        ]}
      />
      <SizeField design={design} segment={segment} onChange={(awg) => edit(changing({ awg }))} />
      {wireOverloads.has(segmentId) && <Notice tone="fail" message={wireOverloads.get(segmentId)} />}
      <SegmentsField
        label="Material"
        options={MATERIAL_OPTIONS}
        value={segment.material}
        onChange={(material) => edit(changing({ material }))}
      />
      <Field label="Length on plan">
        <Text variant="heading">
          {drawnFt === null ? 'uncalibrated' : formatFeet(drawnFt)}
          <Text variant="small" color="muted">
            {segment.bends.length > 0 && ` · ${countOf(segment.bends.length, 'bend')}`}
            {segment.overrideLengthFt !== null && ' · the manual length is used'}
          </Text>
        </Text>
      </Field>
      <Row top gap={12}>
        <TextField
          fill
          unit="ft"
          keypad="length"
          placeholder={drawnFt === null ? 'Needed' : 'From plan'}
          {...manualLength}
        />
        <TextField fill unit="ft" keypad="length" {...allowance} />
      </Row>
      <Stack gap={8}>
        {branchesOf(design, segment.toNodeId).length > 0 && (
          <Button
            isListed
            icon="source-branch"
            label="Use this wire downstream"
            onPress={() => edit({ type: 'shareWire' })}
          />
        )}
        <Button
          isListed
          icon="plus-box-outline"
          label="Insert junction box"
          onPress={() => edit({ type: 'insertNode', id: newId(), nodeType: 'jbox' })}
        />
        <Button
          isListed
          kind="caution"
          icon="trash-can-outline"
          label="Delete segment"
          onPress={() => edit({ type: 'deleteSegment' })}
        />
      </Stack>
    </Panel>
  );
}
