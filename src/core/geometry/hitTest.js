import { leastBy } from '../../utils/numbers.js';
import { routeOf } from './lengths.js';
import { alongRoute, distance, nearestOnRoute } from './routes.js';

// In pixels, so that targets are 44 across at any zoom.
const REACH = 22;
const RIGHT_ON = 7;

/**
 * What a pointer at a place on the plan could mean. `handles` are draggable points, such as bends, and
 * `labelled` is the segment whose label is under the pointer.
 * Returns the nearest node, segment and handle within reach, and whether the last two beat the node.
 */
export function hitTest(design, point, zoom, { handles = [], labelled } = {}) {
  const pixelsTo = (target) => distance(point, target) * zoom;
  const pixelsToWire = (segment) => nearestOnRoute(routeOf(design, segment), point).gap * zoom;
  const nearest = (items, gapOf) => {
    const item = leastBy(items, gapOf);
    return item && gapOf(item) <= REACH ? item : null;
  };

  const node = nearest(design.nodes, pixelsTo);
  const segment = labelled ?? nearest(design.segments, pixelsToWire);
  const handle = nearest(handles, pixelsTo);
  // A short run lies wholly inside its two nodes' targets, so its middle competes with them.
  const beatsNode = (target) => !node || pixelsTo(target) < pixelsTo(node);
  return {
    node,
    segment,
    handleIndex: handle ? handles.indexOf(handle) : null,
    meansHandle: Boolean(handle) && beatsNode(handle),
    isOnSegment: Boolean(segment) && pixelsToWire(segment) <= RIGHT_ON,
    meansSegment: Boolean(segment) && beatsNode(alongRoute(routeOf(design, segment), 0.5)),
  };
}
