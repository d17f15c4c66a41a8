// A camera is { x, y, zoom }: a point on the plan shows at point × zoom + (x, y).
import { clamp } from '../../utils/numbers.js';
import { centreOf } from './boxes.js';

const LEAST_ZOOM = 0.01;
const MOST_ZOOM = 12;

export const toScreen = (camera, { x, y }) => ({ x: x * camera.zoom + camera.x, y: y * camera.zoom + camera.y });

export const toPlan = (camera, { x, y }) => ({ x: (x - camera.x) / camera.zoom, y: (y - camera.y) / camera.zoom });

export const boxToScreen = (camera, box) => ({
  ...toScreen(camera, box),
  width: box.width * camera.zoom,
  height: box.height * camera.zoom,
});

export const panned = (camera, dx, dy) => ({ x: camera.x + dx, y: camera.y + dy, zoom: camera.zoom });

/** The camera that shows a point of the plan at a place on the screen. */
export const aimedAt = (point, place, zoom) => ({ x: place.x - point.x * zoom, y: place.y - point.y * zoom, zoom });

export const zoomedAbout = (camera, place, factor) =>
  aimedAt(toPlan(camera, place), place, clamp(camera.zoom * factor, Math.min(LEAST_ZOOM, camera.zoom), MOST_ZOOM));

/** Centres a box of the plan in a box of the screen. */
export function framing(box, frame, mostZoom = MOST_ZOOM) {
  const zoom = Math.min(Math.max(frame.width, 1) / box.width, Math.max(frame.height, 1) / box.height, mostZoom);
  return aimedAt(centreOf(box), centreOf(frame), zoom);
}

/** How far a place must move to be inside a box. */
export const stepInto = (box, { x, y }) => ({
  dx: clamp(x, box.x, box.x + box.width) - x,
  dy: clamp(y, box.y, box.y + box.height) - y,
});
