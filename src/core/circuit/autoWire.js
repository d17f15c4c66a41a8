// Chooses the links that connect every stray group. Each link is [parent, child]; no existing wire changes.
import { leastBy } from '../../utils/numbers.js';
import { routeOf } from '../geometry/lengths.js';
import { distance, routeLength } from '../geometry/routes.js';
import { branchesOf, nodeById, segmentsBelow, sourceOf, strayRoots } from './tree.js';

// 0 would dig the least trench and 1 would give the least drop. This much of each saves the most metal.
const PATH_WEIGHT = 0.4;
const UNTANGLE_PASSES = 4;

const radial = (design, roots) => {
  const source = sourceOf(design);
  return roots.map((root) => [source, root]);
};

function endsOf(design, root) {
  const members = [root, ...segmentsBelow(design, root.id).map((segment) => nodeById(design, segment.toNodeId))];
  return members.filter((node) => branchesOf(design, node.id).length === 0);
}

const nearestTo = (point, nodes) => leastBy(nodes, (node) => distance(point, node));

/** Reverses any stretch of a tour that is shorter the other way round, which removes crossings. */
function untangle(tour) {
  let improved = false;
  for (let first = 1; first < tour.length - 1; first++) {
    let entry = distance(tour[first - 1], tour[first]);
    for (let last = first + 1; last < tour.length; last++) {
      const next = tour[last + 1];
      const newEntry = distance(tour[first - 1], tour[last]);
      const exitGain = next ? distance(tour[last], next) - distance(tour[first], next) : 0;
      if (entry - newEntry + exitGain < 1e-9) continue;
      tour.splice(first, last - first + 1, ...tour.slice(first, last + 1).reverse());
      entry = newEntry;
      improved = true;
    }
  }
  return improved;
}

function chain(design, roots) {
  const start = leastBy(endsOf(design, sourceOf(design)), (end) => distance(end, nearestTo(end, roots)));
  const waiting = [...roots];
  const tour = [start];
  while (waiting.length > 0) tour.push(...waiting.splice(waiting.indexOf(nearestTo(tour.at(-1), waiting)), 1));
  for (let pass = 0; pass < UNTANGLE_PASSES; pass++) if (!untangle(tour)) break;
  return tour.slice(1).map((root, index) => [nearestTo(root, endsOf(design, tour[index])), root]);
}

function mixed(design, roots) {
  const waiting = roots.map((root) => ({ root, cost: Infinity, parent: null, path: Infinity }));
  const offerFrom = (parent, path) => {
    for (const offer of waiting) {
      const span = distance(parent, offer.root);
      if (span + PATH_WEIGHT * path >= offer.cost) continue;
      offer.cost = span + PATH_WEIGHT * path;
      offer.parent = parent;
      offer.path = path + span;
    }
    for (const segment of branchesOf(design, parent.id)) {
      offerFrom(nodeById(design, segment.toNodeId), path + routeLength(routeOf(design, segment)));
    }
  };

  const links = [];
  offerFrom(sourceOf(design), 0);
  while (waiting.length > 0) {
    const best = leastBy(waiting, (offer) => offer.cost);
    waiting.splice(waiting.indexOf(best), 1);
    links.push([best.parent, best.root]);
    offerFrom(best.root, best.path);
  }
  return links;
}

const PLANNERS = { radial, chain, mixed };

export const LAYOUT_NAMES = { radial: 'Radial', chain: 'Daisy chain', mixed: 'Mixed' };

export function planLinks(design, layout) {
  const roots = strayRoots(design);
  return roots.length === 0 ? [] : PLANNERS[layout](design, roots);
}
