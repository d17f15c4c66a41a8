import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsKeyboardShown } from '../../components/KeyboardSafe.js';
import { Stack } from '../../components/Stack.js';
import { colors, useLayout } from '../../components/theme.js';
import { editDesign, selectDesign } from '../designs/index.js';
import { nodeById } from '../../core/circuit/tree.js';
import { HintBar } from './bars/HintBar.js';
import { StatusBar } from './bars/StatusBar.js';
import { Toolbar } from './bars/Toolbar.js';
import { ZoomControls } from './bars/ZoomControls.js';
import { DeleteNodeDialog } from './editors/DeleteNodeDialog.js';
import { Editor } from './editors/Editor.js';
import { useHardwareBack } from './input/useHardwareBack.js';
import { useShortcuts } from './input/useShortcuts.js';
import { useSignal } from '../../components/signal.js';
import { Stage } from './Stage.js';
import { chooseTool } from './toolsSlice.js';
import { useCanvasControl } from './useCanvasControl.js';

/** Deletes a bend or a segment at once. A node needs confirming, except the source, which is refused. */
const deleteSelected =
  ({ kind, id, bendIndex }, confirmNode) =>
  (dispatch, getState) => {
    if (kind === 'segment')
      dispatch(
        editDesign({ type: bendIndex === undefined ? 'deleteSegment' : 'deleteBend', segmentId: id, bendIndex }),
      );
    else if (nodeById(selectDesign(getState()), id).type === 'source')
      dispatch(editDesign({ type: 'deleteNode', nodeId: id }));
    else confirmNode(id);
  };

function Sheet({ view, gestures }) {
  const hasPlan = useSelector((state) => Boolean(selectDesign(state).plan));
  const isMeasured = Boolean(useSignal(view.viewport));
  return (
    <View
      testID="canvas"
      style={[styles.sheet, hasPlan && styles.desk]}
      onLayout={(event) => view.resize(event.nativeEvent.layout)}
    >
      {isMeasured && <Stage view={view} gestures={gestures} />}
      <HintBar />
      {isMeasured && <ZoomControls view={view} />}
    </View>
  );
}

/** The drawing with its tools, editors and status bar. `isActive` is false while another screen covers it. */
export const Canvas = memo(function Canvas({ isActive, onImportPlan, onResults, onSizeWires }) {
  const dispatch = useDispatch();
  const { isDocked } = useLayout();
  const isTyping = useIsKeyboardShown();
  const { view, gestures } = useCanvasControl();
  const [nodeToDelete, setNodeToDelete] = useState(null);

  const onTool = (tool) => (tool === 'plan' ? onImportPlan() : dispatch(chooseTool(tool)));
  const onDelete = (selection) => dispatch(deleteSelected(selection, setNodeToDelete));
  useShortcuts({ isActive, view, gestures, onTool, onDelete });
  useHardwareBack(isActive);

  return (
    <Stack fill>
      <Stack fill style={isDocked && styles.docked}>
        {isDocked && <Toolbar onTool={onTool} />}
        <Sheet view={view} gestures={gestures} />
        <Editor onDelete={onDelete} />
      </Stack>
      {!isTyping && (
        <StatusBar draftAnalysis={gestures.signals.draftAnalysis} onResults={onResults} onSizeWires={onSizeWires} />
      )}
      {!isTyping && !isDocked && <Toolbar onTool={onTool} />}
      {nodeToDelete && <DeleteNodeDialog nodeId={nodeToDelete} onClose={() => setNodeToDelete(null)} />}
    </Stack>
  );
});

const styles = StyleSheet.create({
  docked: { flexDirection: 'row' },
  sheet: { flex: 1, overflow: 'hidden', backgroundColor: colors.white },
  desk: { backgroundColor: colors.desk },
});
