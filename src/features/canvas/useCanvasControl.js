import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { selectDesign } from '../designs/index.js';
import { createView } from './createView.js';
import { createGestures } from './input/createGestures.js';
import { selectTools } from './toolsSlice.js';

/** The camera and the gestures, which live outside the store for as long as the canvas is mounted. */
export function useCanvasControl() {
  const store = useStore();
  const [control] = useState(() => {
    const view = createView(() => selectDesign(store.getState()));
    return { view, gestures: createGestures(store, view) };
  });

  // A drag or a preview belongs to the design and tool that it began with, so undo, sync or a shortcut ends it.
  useEffect(() => {
    const basisOf = (state) => [selectDesign(state), selectTools(state).tool, selectTools(state).parentId];
    let basis = basisOf(store.getState());
    const unsubscribe = store.subscribe(() => {
      const next = basisOf(store.getState());
      if (next.some((part, index) => part !== basis[index])) control.gestures.cancelDrag();
      basis = next;
    });
    return () => {
      unsubscribe();
      control.gestures.cancelDrag();
    };
  }, [store, control]);

  return control;
}
