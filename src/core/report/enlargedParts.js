// Divides a circuit that is too dense to label on one page, until every node and run is labelled somewhere.
import { boxAround } from '../geometry/boxes.js';
import { routeOf } from '../geometry/lengths.js';
import { alongRoute } from '../geometry/routes.js';
import { frameDiagram } from './diagram.js';

const MARGIN_PIXELS = 64;
const MOST_ZOOM = 60;
// Enough of a run for its label, next to the node that it feeds.
const LABEL_STRETCH = 0.8;

function halves(nodes, bounds, box) {
  const axis = bounds.width / box.width >= bounds.height / box.height ? 'x' : 'y';
  const sorted = [...nodes].sort((a, b) => a[axis] - b[axis]);
  return [sorted.slice(0, sorted.length >> 1), sorted.slice(sorted.length >> 1)];
}

/** Returns diagrams for `box`, each with the `bounds` that it enlarges. */
export function enlargedParts(design, analysis, box) {
  const parts = [];
  const shown = new Set();
  const feedOf = (node) => analysis.runTo.get(node.id)?.segment;
  const isIn = (labelled) => (node) =>
    [node, feedOf(node) ?? node].every((each) => labelled.has(each) || shown.has(each));

  function cover(candidates) {
    const nodes = candidates.filter((node) => !isIn(shown)(node));
    if (nodes.length === 0) return;
    const feeds = nodes.map(feedOf).filter(Boolean);
    const stretches = nodes.length > 2 ? [] : feeds.map((feed) => alongRoute(routeOf(design, feed), LABEL_STRETCH));
    const bounds = boxAround([...nodes, ...stretches]);
    const own = new Set([...nodes, ...feeds]);
    const diagram = frameDiagram(design, analysis, {
      box,
      bounds,
      margin: MARGIN_PIXELS,
      mostZoom: MOST_ZOOM,
      symbolScale: 1,
      // A part's own labels get room first.
      nodes: [...design.nodes].sort((a, b) => own.has(b) - own.has(a)),
      runs: [...analysis.runs].sort((a, b) => own.has(b.segment) - own.has(a.segment)),
    });

    const canImprove = nodes.length > 1 && diagram.camera.zoom < MOST_ZOOM;
    if (canImprove && !nodes.every(isIn(diagram.labelled))) return halves(nodes, bounds, box).forEach(cover);
    parts.push({ ...diagram, bounds });
    for (const subject of [...diagram.labelled, ...own]) shown.add(subject);
  }

  cover(design.nodes);
  return parts;
}
