import { useStore } from 'react-redux';
import { isOverlayOpen } from '../../../components/Overlay.js';
import { useDomEvent } from '../../../components/useDomEvent.js';
import { nodeById } from '../../../core/circuit/tree.js';
import { editDesign, redo, selectDesign, undo } from '../../designs/index.js';
import { TOOL_BUTTONS } from '../bars/toolButtons.js';
import { ZOOM_STEP } from '../bars/ZoomControls.js';
import { cancelTool, selectTools, showOnCanvas } from '../toolsSlice.js';

const ARROWS = { arrowleft: [-1, 0], arrowright: [1, 0], arrowup: [0, -1], arrowdown: [0, 1] };
const PAN_PIXELS = 10;
const SHIFT_FACTOR = 10;

export function useShortcuts({ isActive, view, gestures, onTool, onDelete }) {
  const { dispatch, getState } = useStore();
  const design = () => selectDesign(getState());
  const selection = () => selectTools(getState()).selection;

  /** Moves the selected node, or else the view. A held key is one undo step. */
  function nudge([dx, dy], { shiftKey, repeat }) {
    const pixels = shiftKey ? SHIFT_FACTOR : 1;
    if (selection()?.kind !== 'node') return view.panBy(-dx * pixels * PAN_PIXELS, -dy * pixels * PAN_PIXELS);
    const { id, x, y } = nodeById(design(), selection().id);
    const step = pixels / view.camera.get().zoom;
    dispatch(
      editDesign(
        { type: 'moveNode', nodeId: id, point: { x: x + dx * step, y: y + dy * step } },
        { joinsLastStep: repeat },
      ),
    );
  }

  function selectNext(step) {
    const { nodes } = design();
    const index = nodes.findIndex((node) => node.id === selection()?.id);
    dispatch(
      showOnCanvas({ kind: 'node', id: nodes.at((Math.max(index, -Number(step > 0)) + step) % nodes.length).id }),
    );
  }

  function findKeyAction(event) {
    const key = event.key?.toLowerCase();
    if (key === 'escape') return gestures.signals.drag.get() ? gestures.cancelDrag : () => dispatch(cancelTool());
    if (event.target.tagName === 'INPUT' || event.altKey) return null;
    if (event.ctrlKey || event.metaKey)
      return { z: () => dispatch(event.shiftKey ? redo() : undo()), y: () => dispatch(redo()) }[key];
    if (ARROWS[key]) return () => nudge(ARROWS[key], event);
    const button = TOOL_BUTTONS.find(({ shortcut }) => shortcut.toLowerCase() === key);
    if (button) return () => onTool(button.tool);
    const zoomIn = () => view.zoomBy(ZOOM_STEP);
    const remove = selection() && (() => onDelete(selection()));
    return {
      delete: remove,
      backspace: remove,
      n: () => selectNext(event.shiftKey ? -1 : 1),
      '+': zoomIn,
      '=': zoomIn,
      '-': () => view.zoomBy(1 / ZOOM_STEP),
      0: view.fit,
    }[key];
  }

  useDomEvent(null, 'keydown', (event) => {
    // The viewport is null until the canvas's first layout.
    if (!isActive || isOverlayOpen() || !view.viewport.get()) return;
    const action = findKeyAction(event);
    if (!action) return;
    event.preventDefault();
    action();
  });
}
