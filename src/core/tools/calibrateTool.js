import { leastBy } from '../../utils/numbers.js';
import { refuse } from '../circuit/refusals.js';
import { SAME_POINTS } from '../circuit/sheetEdits.js';
import { distance } from '../geometry/routes.js';

const SAME_WITHIN_PIXELS = 4;

export function movePoint(state, { index, point, zoom }) {
  const other = state.points[1 - index];
  if (other && distance(other, point) * zoom < SAME_WITHIN_PIXELS)
    return { state, ...refuse('samePoints', SAME_POINTS) };
  return { state: { ...state, points: Object.assign([...state.points], { [index]: point }) } };
}

/** The first two taps set the points. Later taps move the nearer one. */
export function tapToCalibrate(state, { point, zoom }) {
  const { points } = state;
  const index = points.length < 2 ? points.length : leastBy([0, 1], (each) => distance(points[each], point));
  return movePoint(state, { index, point, zoom });
}
