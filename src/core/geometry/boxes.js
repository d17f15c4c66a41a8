// A box is { x, y, width, height }, from its top left.
import { between } from './routes.js';

export function boxAround(points) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export const boxAt = (centre, width, height) => ({ x: centre.x - width / 2, y: centre.y - height / 2, width, height });

export const centreOf = ({ x = 0, y = 0, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

export const cornersOf = (box) => [box, { x: box.x + box.width, y: box.y + box.height }];

export const grown = (box, margin) => boxAt(centreOf(box), box.width + 2 * margin, box.height + 2 * margin);

export const holds = (box, { x, y }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export const encloses = (outer, inner) =>
  holds(outer, inner) &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

export const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** The part of the line from a to b that lies in a box, as two points, or null. */
export function clipLine(a, b, box) {
  if (holds(box, a) && holds(box, b)) return [a, b];
  let [enter, leave] = [0, 1];
  for (const [axis, size] of [
    ['x', box.width],
    ['y', box.height],
  ]) {
    const run = b[axis] - a[axis] || Number.EPSILON;
    const crossings = [(box[axis] - a[axis]) / run, (box[axis] + size - a[axis]) / run];
    enter = Math.max(enter, Math.min(...crossings));
    leave = Math.min(leave, Math.max(...crossings));
  }
  return enter < leave ? [between(a, b, enter), between(a, b, leave)] : null;
}
