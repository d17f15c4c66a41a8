import { useDispatch, useSelector } from 'react-redux';
import { cancelTool, selectTools } from '../toolsSlice.js';
import { CalibrationEditor } from './CalibrationEditor.js';
import { NodeEditor } from './NodeEditor.js';
import { SegmentEditor } from './SegmentEditor.js';
import { WireRestEditor } from './WireRestEditor.js';

/** The editor that the tool or the selection calls for, if any. */
export function Editor({ onDelete }) {
  const dispatch = useDispatch();
  const { tool, points, selection } = useSelector(selectTools);
  const onClose = () => dispatch(cancelTool());
  if (tool === 'wireRest') return <WireRestEditor onClose={onClose} />;
  if (points.length === 2) return <CalibrationEditor onClose={onClose} />;
  const SelectionEditor = selection?.kind === 'node' ? NodeEditor : SegmentEditor;
  return (
    selection && <SelectionEditor key={selection.id} selection={selection} onDelete={onDelete} onClose={onClose} />
  );
}
