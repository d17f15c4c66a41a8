// Turns a design and its analysis into placed symbols, wires and labels, for the canvas and the report alike.
import { formatFeet } from '../../utils/numbers.js';
import { branchesOf } from '../circuit/tree.js';
import { phaseNameOf } from '../electrical/analyse.js';
import { OVERLOAD_SIGN } from '../electrical/loading.js';
import { boxAround, grown, holds, overlap } from '../geometry/boxes.js';
import { toScreen } from '../geometry/camera.js';
import { routeOf } from '../geometry/lengths.js';
import { nodeSpacing } from '../geometry/views.js';
import { linePath } from './paths.js';
import { placeLabels } from './placeLabels.js';
import { SYMBOL_RADIUS } from './symbols.js';

/** Symbols keep their size until they would cover the wires between them. */
function symbolScaleFor(design, { zoom }) {
  const spacing = nodeSpacing(design) * zoom;
  if (spacing >= 40) return 1;
  return spacing >= 20 ? 0.6 : 0.35;
}

function formatWireLabel({ segment, lengthFt }, analysis) {
  const length = lengthFt === null ? 'uncalibrated' : formatFeet(lengthFt, lengthFt < 9.95 ? 1 : 0);
  const material = segment.material === 'Cu' ? '' : ` ${segment.material}`;
  const overload = analysis.wireOverloads.has(segment.id) ? ` ${OVERLOAD_SIGN}` : '';
  return `${length} · #${segment.awg}${material}${overload}`;
}

/**
 * Returns the `symbols` and `wires` inside `viewport`, in pixels. The `subject` of each is its node or segment.
 * `nodes` and `runs` restrict the scene to a subset, and their order is the labels' priority.
 */
export function buildScene(design, analysis, view) {
  const { camera, viewport, nodes = design.nodes, runs = analysis.runs } = view;
  const { symbolScale = symbolScaleFor(design, camera) } = view;
  const inView = grown(viewport, SYMBOL_RADIUS.source);

  const symbols = new Map();
  for (const node of nodes) {
    const point = toScreen(camera, node);
    if (!holds(inView, point)) continue;
    const phase = phaseNameOf(analysis, node.id);
    symbols.set(node.id, {
      subject: node,
      type: node.type,
      point,
      radius: SYMBOL_RADIUS[node.type] * symbolScale,
      isStray: node.type !== 'source' && !analysis.runTo.get(node.id)?.connected,
      isUnlit: node.loadVA === null,
      text: phase ? `${node.label} · ${phase}` : node.label,
      neighbours: [],
      labelBox: null,
    });
  }

  const wires = [];
  for (const run of runs) {
    const points = routeOf(design, run.segment).map((point) => toScreen(camera, point));
    const bounds = boxAround(points);
    if (!overlap(inView, bounds)) continue;
    symbols.get(run.from.id)?.neighbours.push(points[1]);
    symbols.get(run.to.id)?.neighbours.push(points.at(-2));
    wires.push({
      subject: run.segment,
      points,
      bounds,
      d: linePath(points),
      text: formatWireLabel(run, analysis),
      siblingCount: branchesOf(design, run.from.id).length,
      labelBox: null,
      leaderPath: '',
    });
  }

  const scene = { symbols: [...symbols.values()], wires, symbolScale, camera, viewport };
  if (!view.isUnlabelled) placeLabels(scene, viewport, SYMBOL_RADIUS.pole * symbolScale);
  return scene;
}

export const segmentLabelledAt = (scene, place) =>
  scene.wires.find(({ labelBox }) => labelBox && holds(labelBox, place))?.subject;
