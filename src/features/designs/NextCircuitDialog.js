import { useDispatch } from 'react-redux';
import { PromptDialog } from '../../components/PromptDialog.js';
import { readCircuitNumber } from '../../core/design/fields.js';
import { addCircuitOnPlan } from './libraryActions.js';

export function NextCircuitDialog({ onOpen, onClose }) {
  const dispatch = useDispatch();
  return (
    <PromptDialog
      title="New circuit on this plan"
      message="Starts another design with the same plan, scale, header and source. This one stays as it is."
      label="Circuit number"
      action="Create"
      read={readCircuitNumber}
      onSubmit={async (circuitNumber) => onOpen(await dispatch(addCircuitOnPlan(circuitNumber)))}
      onClose={onClose}
    />
  );
}
