// The canvas's camera. While it moves, the drawing is slid and scaled as it is; once it rests, it is drawn again.
import { centreOf, encloses, grown } from '../../core/geometry/boxes.js';
import { aimedAt, boxToScreen, panned, stepInto, toPlan, toScreen, zoomedAbout } from '../../core/geometry/camera.js';
import { distance } from '../../core/geometry/routes.js';
import { circuitBounds } from '../../core/geometry/sheet.js';
import { circuitView, openingView, sheetView } from '../../core/geometry/views.js';
import { createSignal } from '../../components/signal.js';

const REDRAW_DELAY_MS = 120;
// The hint bar floats over the top of the canvas, and the zoom controls over its bottom.
const INSET = { top: 72, side: 20, bottom: 48 };
const COMPACT_INSET = { top: 56, side: 12, bottom: 4 };
const REVEAL_MARGIN = 16;

export const COMPACT_VIEWPORT_HEIGHT = 380;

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
  let redrawTimer = null;
  let lastMoveTime = 0;

  function getFrame() {
    const { width, height } = viewport.get();
    const { top, side, bottom } = height < COMPACT_VIEWPORT_HEIGHT ? COMPACT_INSET : INSET;
    return { x: side, y: top, width: width - 2 * side, height: Math.max(height - top - bottom, 1) };
  }

  function jumpTo(next) {
    clearTimeout(redrawTimer);
    redrawTimer = null;
    camera.set(next);
    drawnCamera.set(next);
  }

  /** Checking `lastMoveTime` is cheaper than restarting the timer on every pointer event. */
  function redrawWhenIdle() {
    const remainingMs = lastMoveTime + REDRAW_DELAY_MS - performance.now();
    if (remainingMs > 0) redrawTimer = setTimeout(redrawWhenIdle, remainingMs);
    else jumpTo(camera.get());
  }

  function moveTo(next) {
    if (hasDrifted(next, drawnCamera.get(), viewport.get())) return jumpTo(next);
    lastMoveTime = performance.now();
    redrawTimer ??= setTimeout(redrawWhenIdle, REDRAW_DELAY_MS);
    camera.set(next);
  }

  return {
    camera,
    drawnCamera,
    viewport,
    centre: () => centreOf(viewport.get()),
    panBy: (dx, dy) => moveTo(panned(camera.get(), dx, dy)),
    applyPinch: (from, to, factor) =>
      moveTo(zoomedAbout(panned(camera.get(), to.x - from.x, to.y - from.y), to, factor)),
    zoomBy: (factor) => jumpTo(zoomedAbout(camera.get(), centreOf(viewport.get()), factor)),
    showSheet: () => jumpTo(sheetView(getDesign(), getFrame())),

    /** The drawing stays where it is when an editor takes some of the room. A hidden screen measures zero. */
    resize({ width, height }) {
      const old = viewport.get();
      if (width === 0 || height === 0 || (old?.width === width && old.height === height)) return;
      viewport.set({ x: 0, y: 0, width, height });
      const hasTurned =
        old && old.width !== width && old.height !== height && old.width > old.height !== width > height;
      if (!old || hasTurned) jumpTo(openingView(getDesign(), getFrame()));
    },

    /** Frames the circuit, or the whole sheet if the circuit is framed already. */
    fit() {
      const circuit = circuitView(getDesign(), getFrame());
      const isFramed = circuit.zoom === camera.get().zoom && distance(circuit, camera.get()) < 1;
      jumpTo(isFramed ? sheetView(getDesign(), getFrame()) : circuit);
    },

    /** Pans only along the axes on which `point` is outside the viewport, or centres a distant point. */
    revealPoint(point) {
      const position = toScreen(camera.get(), point);
      const overflow = stepInto(grown(viewport.get(), -REVEAL_MARGIN), position);
      if (overflow.dx === 0 && overflow.dy === 0) return;
      const frame = getFrame();
      const { dx, dy } = stepInto(grown(frame, -Math.min(frame.width, frame.height) / 4), position);
      if (Math.abs(dx) > frame.width) jumpTo(aimedAt(point, centreOf(frame), camera.get().zoom));
      else jumpTo(panned(camera.get(), overflow.dx === 0 ? 0 : dx, overflow.dy === 0 ? 0 : dy));
    },

    /** Frames the circuit if part of it is outside the viewport. */
    revealCircuit() {
      const bounds = boxToScreen(camera.get(), circuitBounds(getDesign()));
      if (!encloses(grown(viewport.get(), -REVEAL_MARGIN), bounds)) jumpTo(circuitView(getDesign(), getFrame()));
    },
  };
}
