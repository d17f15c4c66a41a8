import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { ChoiceList } from '../../../components/Choices.js';
import { Panel } from '../../../components/Panel.js';
import { Stack } from '../../../components/Stack.js';
import { LAYOUT_NAMES } from '../../../core/circuit/autoWire.js';
import { formatFeet } from '../../../utils/numbers.js';
import { DropBadge, editDesign, LoadingBadge } from '../../designs/index.js';
import { selectLayoutOptions } from '../selectShown.js';
import { selectTools, sendToTool } from '../toolsSlice.js';

const optionFor = ({ layout, trenchFt, analysis }) => ({
  value: layout,
  label: LAYOUT_NAMES[layout],
  detail: trenchFt === null ? 'Calibrate to see its trench' : `${formatFeet(trenchFt, 0)} of new trench`,
  aside: (
    <Stack gap={2}>
      <DropBadge isSmall of={analysis} percent={analysis.worst?.cumulativePercent} />
      <LoadingBadge isSmall of={analysis} />
    </Stack>
  ),
});

export function WireRestEditor({ onClose }) {
  const dispatch = useDispatch();
  const { layout } = useSelector(selectTools);
  const options = useSelector(selectLayoutOptions).map(optionFor);
  function apply() {
    onClose();
    dispatch(editDesign({ type: 'wireRest', layout }));
  }
  return (
    <Panel kind="Layout" title="Wire the rest" onClose={onClose}>
      <ChoiceList
        label="Layout"
        options={options}
        value={layout}
        onChange={(chosen) => dispatch(sendToTool({ type: 'chooseLayout', layout: chosen }))}
      />
      <Button kind="primary" label="Apply" onPress={apply} />
    </Panel>
  );
}
