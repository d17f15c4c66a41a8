// A route is a list of points joined by straight pieces.
import { clamp } from '../../utils/numbers.js';

export function distance(a, b) {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export const between = (a, b, fraction) => ({ x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction });

export function routeLength(route) {
  let length = 0;
  for (let index = 1; index < route.length; index++) length += distance(route[index - 1], route[index]);
  return length;
}

export function alongRoute(route, fraction) {
  let remaining = routeLength(route) * fraction;
  for (let piece = 0; piece < route.length - 1; piece++) {
    const length = distance(route[piece], route[piece + 1]);
    if (remaining < length) return between(route[piece], route[piece + 1], remaining / length);
    remaining -= length;
  }
  return route.at(-1);
}

/** The place on a route nearest a target: its point, its gap from the target, its piece and how far along it is. */
export function nearestOnRoute(route, target) {
  let nearest = { gap: Infinity };
  let travelled = 0;
  for (let piece = 0; piece < route.length - 1; piece++) {
    const [a, b] = [route[piece], route[piece + 1]];
    const length = distance(a, b);
    const projected = (target.x - a.x) * (b.x - a.x) + (target.y - a.y) * (b.y - a.y);
    const share = length === 0 ? 0 : clamp(projected / length ** 2, 0, 1);
    const point = between(a, b, share);
    const gap = distance(point, target);
    if (gap < nearest.gap) nearest = { point, gap, piece, along: travelled + share * length };
    travelled += length;
  }
  return { ...nearest, fraction: travelled === 0 ? 0.5 : nearest.along / travelled };
}

/** Lines a point up with its neighbours, across or down, where it is already within `reach`. */
export function snapSquare(point, neighbours, reach) {
  const snapped = (axis) => neighbours.find((other) => Math.abs(other[axis] - point[axis]) <= reach) ?? point;
  return { x: snapped('x').x, y: snapped('y').y };
}
