// The canvas's camera. While it moves, the drawing is slid and scaled as it is; once it rests, it is drawn again.
import { centreOf, grown, holds } from '../../core/geometry/boxes.js';
import { aimedAt, panned, stepInto, toPlan, toScreen, zoomedAbout } from '../../core/geometry/camera.js';
import { distance } from '../../core/geometry/routes.js';
import { circuitView, openingView, sheetView } from '../../core/geometry/views.js';
import { createSignal } from '../../components/signal.js';

const REST_MS = 120;
// The hint bar floats over the top of the canvas, and the zoom controls over its bottom.
const INSET = { top: 72, side: 20, bottom: 48 };

/** A long gesture is redrawn on the way, before the edge of the old drawing shows too much. */
function hasDrifted(camera, drawn, size) {
  const growth = camera.zoom / drawn.zoom;
  const shift = distance(toScreen(camera, toPlan(drawn, centreOf(size))), centreOf(size));
  return growth > 3 || growth < 0.6 || shift > Math.min(size.width, size.height) * 0.35 * Math.max(growth, 1);
}

export function createView(getDesign) {
  const camera = createSignal();
  const drawnCamera = createSignal();
  const viewport = createSignal();
  let restTimer = null;

  function frame() {
    const { width, height } = viewport.get();
    const { top, side, bottom } = INSET;
    return { x: side, y: top, width: width - 2 * side, height: Math.max(height - top - bottom, 1) };
  }

  function jumpTo(next) {
    clearTimeout(restTimer);
    camera.set(next);
    drawnCamera.set(next);
  }

  function moveTo(next) {
    if (hasDrifted(next, drawnCamera.get(), viewport.get())) return jumpTo(next);
    clearTimeout(restTimer);
    restTimer = setTimeout(() => jumpTo(next), REST_MS);
    camera.set(next);
  }

  return {
    camera,
    drawnCamera,
    viewport,
    centre: () => centreOf(viewport.get()),
    panBy: (dx, dy) => moveTo(panned(camera.get(), dx, dy)),
    zoomAbout: (place, factor) => moveTo(zoomedAbout(camera.get(), place, factor)),
    zoomBy: (factor) => jumpTo(zoomedAbout(camera.get(), centreOf(viewport.get()), factor)),
    showSheet: () => jumpTo(sheetView(getDesign(), frame())),

    /** The drawing stays where it is when an editor takes some of the room. A hidden screen measures zero. */
    resize({ width, height }) {
      const old = viewport.get();
      if (width === 0 || height === 0 || (old?.width === width && old.height === height)) return;
      viewport.set({ x: 0, y: 0, width, height });
      const hasTurned =
        old && old.width !== width && old.height !== height && old.width > old.height !== width > height;
      if (!old || hasTurned) jumpTo(openingView(getDesign(), frame()));
    },

    /** Frames the circuit, or the whole sheet if the circuit is framed already. */
    fit() {
      const circuit = circuitView(getDesign(), frame());
      const isFramed = circuit.zoom === camera.get().zoom && distance(circuit, camera.get()) < 1;
      jumpTo(isFramed ? sheetView(getDesign(), frame()) : circuit);
    },

    /** Moves only if the point is out of sight: a little if it is near, and otherwise to centre it. */
    reveal(point) {
      const place = toScreen(camera.get(), point);
      if (holds(grown(viewport.get(), -16), place)) return;
      const { width, height } = frame();
      const { dx, dy } = stepInto(grown(frame(), -Math.min(width, height) / 4), place);
      const isNear = Math.abs(dx) < width / 2 && Math.abs(dy) < height / 2;
      jumpTo(isNear ? panned(camera.get(), dx, dy) : aimedAt(point, centreOf(frame()), camera.get().zoom));
    },
  };
}
