// Turns taps and drags on the screen into tool events. A drag edits a draft outside the store and commits on release.
import { finishTyping } from '../../../components/typing.js';
import { previewEdit } from '../../../core/circuit/applyEdit.js';
import { segmentLabelledAt } from '../../../core/drawing/scene.js';
import { analyse } from '../../../core/electrical/analyse.js';
import { grown } from '../../../core/geometry/boxes.js';
import { stepInto, toPlan, toScreen } from '../../../core/geometry/camera.js';
import { hitTest } from '../../../core/geometry/hitTest.js';
import { dropEvent, handlesOf, startDrag } from '../../../core/tools/drags.js';
import { previewOf } from '../../../core/tools/preview.js';
import { isWiringTool, picked } from '../../../core/tools/toolState.js';
import { clamp } from '../../../utils/numbers.js';
import { selectDesign } from '../../designs/index.js';
import { createSignal } from '../../../components/signal.js';
import { selectTools, sendToTool } from '../toolsSlice.js';

const FIGURES_EVERY_MS = 30;
const EDGE = 24;
const FASTEST_FOLLOW = 12;

export function createGestures({ dispatch, getState }, view) {
  const drag = createSignal();
  const draft = createSignal();
  const draftAnalysis = createSignal();
  const preview = createSignal();
  const scene = createSignal();
  let lastPlace = null;
  let figuresAt = -Infinity;
  let figuresTimer = null;
  let followFrame = null;

  const design = () => selectDesign(getState());
  const tools = () => selectTools(getState());

  function pointerAt(place, needsHit = true) {
    const { zoom } = view.camera.get();
    const point = toPlan(view.camera.get(), place);
    if (!needsHit) return { point, zoom };
    const labelled = segmentLabelledAt(scene.get(), toScreen(scene.get().camera, point));
    return { point, zoom, hit: hitTest(design(), point, zoom, { handles: handlesOf(tools(), design()), labelled }) };
  }

  /** The node follows every frame. The figures follow 30 times a second, and always catch up. */
  function updateFigures() {
    clearTimeout(figuresTimer);
    if (performance.now() - figuresAt < FIGURES_EVERY_MS) {
      figuresTimer = setTimeout(updateFigures, FIGURES_EVERY_MS);
      return;
    }
    figuresAt = performance.now();
    draftAnalysis.set(analyse(draft.get()));
  }

  function followAtEdge() {
    cancelAnimationFrame(followFrame);
    const { dx, dy } = stepInto(grown(view.viewport.get(), -EDGE), lastPlace);
    if (dx === 0 && dy === 0) return;
    followFrame = requestAnimationFrame(() => {
      view.panBy(...[dx, dy].map((depth) => clamp(depth / 3, -FASTEST_FOLLOW, FASTEST_FOLLOW)));
      dragTo(lastPlace);
    });
  }

  function dragTo(place) {
    const from = lastPlace;
    lastPlace = place;
    if (!drag.get()) return from && view.panBy(place.x - from.x, place.y - from.y);

    const { kind, parentId } = drag.get();
    const pointer = pointerAt(place, kind === 'link');
    const event = dropEvent(drag.get(), pointer, design());
    if (kind === 'link') preview.set(previewOf(picked(tools(), parentId), event, pointer.point, design()));
    else if (kind === 'point') dispatch(sendToTool(event));
    else {
      draft.set(previewEdit(design(), event.edit).design);
      updateFigures();
    }
    followAtEdge();
  }

  function cancelDrag() {
    cancelAnimationFrame(followFrame);
    clearTimeout(figuresTimer);
    figuresAt = -Infinity;
    for (const signal of [drag, draft, draftAnalysis, preview]) signal.set(null);
  }

  return {
    signals: { drag, draft, draftAnalysis, preview, scene },
    cancelDrag,
    drag: dragTo,

    tap(place) {
      finishTyping();
      preview.set(null);
      dispatch(sendToTool({ type: 'tap', ...pointerAt(place) }));
    },

    startDrag(place) {
      finishTyping();
      lastPlace = place;
      preview.set(null);
      drag.set(startDrag(tools(), pointerAt(place), design()));
    },

    drop(place) {
      const event = drag.get() && dropEvent(drag.get(), pointerAt(place), design());
      cancelDrag();
      if (event) dispatch(sendToTool(event));
    },

    pinch(from, to, factor) {
      preview.set(null);
      view.applyPinch(from, to, factor);
    },

    /** Previews what a click here would do. Null when the mouse leaves. */
    hover(place) {
      if (drag.get()) return;
      const pointer = place && isWiringTool(tools().tool) && pointerAt(place);
      preview.set(pointer ? previewOf(tools(), { type: 'tap', ...pointer }, pointer.point, design()) : null);
    },
  };
}
