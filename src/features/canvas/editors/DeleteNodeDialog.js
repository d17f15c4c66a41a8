import { useDispatch, useSelector } from 'react-redux';
import { Dialog } from '../../../components/Dialog.js';
import { isMidRun } from '../../../core/circuit/spliceEdits.js';
import { branchesOf, feedOf, labelOf, nodeById } from '../../../core/circuit/tree.js';
import { countOf, listNames } from '../../../utils/text.js';
import { editDesign, selectDesign } from '../../designs/index.js';

function consequences(design, nodeId) {
  const feed = feedOf(design, nodeId);
  const children = branchesOf(design, nodeId).map((segment) => labelOf(design, segment.toNodeId));
  const count = children.length + (feed ? 1 : 0);
  if (count === 0) return 'Nothing is wired to it.';
  const removal = `This also removes its ${countOf(count, 'segment')}.`;
  if (!isMidRun(design, nodeId)) return removal;
  return `${removal} Keep the run to feed ${listNames(children)} from ${labelOf(design, feed.fromNodeId)} along the same route.`;
}

export function DeleteNodeDialog({ nodeId, onClose }) {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  if (!nodeById(design, nodeId)) return null;
  const deleting = (type) => () => {
    onClose();
    dispatch(editDesign({ type, nodeId }));
  };
  return (
    <Dialog
      title={`Delete ${labelOf(design, nodeId)}?`}
      message={consequences(design, nodeId)}
      actions={[
        isMidRun(design, nodeId) && {
          label: 'Delete and keep the run',
          kind: 'caution',
          onPress: deleting('deleteNodeKeepingRun'),
        },
        { label: 'Delete', kind: 'destructive', onPress: deleting('deleteNode') },
      ]}
      onClose={onClose}
    />
  );
}
