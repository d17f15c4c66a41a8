import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { optionsFrom, SegmentsField } from '../../../components/Choices.js';
import { Figures } from '../../../components/Figures.js';
import { Notice } from '../../../components/Notice.js';
import { Panel } from '../../../components/Panel.js';
import { PickerField } from '../../../components/PickerField.js';
import { Row, Stack } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { feedOf, labelOf, nodeById, segmentsBelow } from '../../../core/circuit/tree.js';
import { NODE_TYPE_NAMES } from '../../../core/design/create.js';
import { readLabel } from '../../../core/design/fields.js';
import { phaseNameOf } from '../../../core/electrical/analyse.js';
import { formatAmps, formatPercent, formatVA, formatVolts } from '../../../utils/numbers.js';
import { editDesign, selectAnalysis, selectDesign } from '../../designs/index.js';
import { showOnCanvas } from '../toolsSlice.js';
import { LoadFields } from './LoadFields.js';
import { useEditField } from './useEditField.js';

const TYPE_OPTIONS = optionsFrom(NODE_TYPE_NAMES).filter((option) => option.value !== 'source');

function figuresOf(node, { project }, { runTo, totalVA, sourceAmps }) {
  const run = runTo.get(node.id);
  if (node.type === 'source') {
    return [
      { label: 'Voltage', text: formatVolts(project.systemVoltage, 0) },
      { label: 'Load', text: formatVA(totalVA) },
      { label: 'Current', text: formatAmps(sourceAmps) },
    ];
  }
  return [
    { label: 'Voltage', text: formatVolts(run?.endVolts) },
    { label: 'Drop', text: formatVolts(run?.cumulativeVolts) },
    { label: 'Drop', text: formatPercent(run?.cumulativePercent), color: run?.verdict === 'fail' ? 'fail' : 'ink' },
  ];
}

/** Any node could feed this one, except itself and those that it feeds. */
function possibleParents(design, nodeId) {
  const excluded = new Set([nodeId, ...segmentsBelow(design, nodeId).map((segment) => segment.toNodeId)]);
  return design.nodes.filter(({ id }) => !excluded.has(id)).map(({ id, label }) => ({ value: id, label }));
}

export function NodeEditor({ selection, onDelete, onClose }) {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const analysis = useSelector(selectAnalysis);
  const nodeId = selection.id;
  const node = nodeById(design, nodeId);
  const feed = feedOf(design, nodeId);
  const [isPole, isSource] = [node.type === 'pole', node.type === 'source'];
  const { legNames } = analysis.wiring;
  const edit = (type, details) => dispatch(editDesign({ type, nodeId, ...details }));
  const labelField = useEditField({
    label: 'Label',
    text: node.label,
    read: readLabel,
    editFor: (label) => ({ type: 'renameNode', nodeId, label }),
  });

  return (
    <Panel kind={isSource ? 'Node' : NODE_TYPE_NAMES[node.type]} title={node.label} onClose={onClose}>
      <Figures figures={figuresOf(node, design, analysis)} />
      {analysis.runTo.get(nodeId)?.endVolts === 0 && <Notice tone="fail" message="The wire cannot supply the load." />}
      {isSource && analysis.breakerOverload && (
        <Notice tone="fail" title="Overloaded" message={analysis.breakerOverload} />
      )}
      {isPole && <LoadFields pole={node} unloadedCount={analysis.gaps.unloaded.length} />}
      <Row top gap={12}>
        <TextField fill selectTextOnFocus {...labelField} />
        {!isSource && (
          <Stack fill>
            <PickerField
              label="Fed from"
              text={feed ? labelOf(design, feed.fromNodeId) : 'Nothing yet'}
              value={feed?.fromNodeId}
              listOptions={() => possibleParents(design, nodeId)}
              onChange={(parentId) => edit('feedFrom', { parentId, childId: nodeId })}
            />
          </Stack>
        )}
      </Row>
      {isPole && legNames && (
        <SegmentsField
          label="Phase"
          help={node.leg === null && `Dealt in turn, this pole is on ${phaseNameOf(analysis, nodeId)}.`}
          options={[{ value: null, label: 'In turn' }, ...legNames.map((label, value) => ({ value, label }))]}
          value={node.leg}
          onChange={(leg) => edit('setLeg', { leg })}
        />
      )}
      {!isSource && (
        <>
          <SegmentsField
            label="Type"
            options={TYPE_OPTIONS}
            value={node.type}
            onChange={(nodeType) => edit('setNodeType', { nodeType })}
          />
          <Stack gap={8}>
            {feed && (
              <Button
                isListed
                icon="vector-line"
                label="Edit the run that feeds it"
                onPress={() => dispatch(showOnCanvas({ kind: 'segment', id: feed.id }))}
              />
            )}
            {isPole && node.loadVA !== null && analysis.poles.length > 1 && (
              <Button
                isListed
                icon="lightbulb-group-outline"
                label="Use this load for all poles"
                onPress={() => edit('shareLoad')}
              />
            )}
            <Button
              isListed
              kind="caution"
              icon="trash-can-outline"
              label={`Delete ${NODE_TYPE_NAMES[node.type].toLowerCase()}`}
              onPress={() => onDelete(selection)}
            />
          </Stack>
        </>
      )}
    </Panel>
  );
}
