// The site plan pages: the whole circuit, then enlarged parts if its labels need them.
import { leastBy } from '../../utils/numbers.js';
import { boxPath, centredText } from '../drawing/paths.js';
import { NODE_TEXT } from '../drawing/placeLabels.js';
import { OVERLOAD_SIGN } from '../electrical/loading.js';
import { boxAt, centreOf, grown } from '../geometry/boxes.js';
import { boxToScreen } from '../geometry/camera.js';
import { drawingScale } from '../geometry/scale.js';
import { circuitBounds } from '../geometry/sheet.js';
import { backgroundShapes, diagramShapes, frameDiagram } from './diagram.js';
import { enlargedParts } from './enlargedParts.js';
import { LANDSCAPE, leading, PORTRAIT, TYPE } from './flow.js';
import { LEGEND_HEIGHT, legendShapes } from './legend.js';

const MARGIN_PIXELS = 70;
// A small circuit keeps some of the site around it, unless its labels need the room.
const ZOOM_WITH_SURROUNDINGS = 2.5;

function describePlan({ plan, project: { feetPerUnit } }) {
  if (!plan) return 'No site plan imported';
  const scale = feetPerUnit === null ? '' : `. Calibrated at ${drawingScale(feetPerUnit)} on that sheet`;
  return `${plan.fileName}, page ${plan.pageIndex + 1}${scale}`;
}

function boxOn(flow, size, caption) {
  const room = flow.roomOn(size);
  const above = leading(TYPE.heading) + 8 + flow.wrap(caption, room.width, TYPE.quiet).length * leading(TYPE.quiet);
  return { ...room, y: room.y + above, height: room.height - above - LEGEND_HEIGHT };
}

/** Chooses the orientation and the parts: { size, caption, whole, parts }. */
export function planOverlay(flow, design, analysis) {
  const overloadNote = analysis.wireOverloads.size > 0 ? `. Runs marked ${OVERLOAD_SIGN} are overloaded` : '';
  const caption = describePlan(design) + overloadNote;
  const bounds = circuitBounds(design);
  const createDiagram = (size, view) =>
    frameDiagram(design, analysis, { box: boxOn(flow, size, caption), bounds, margin: MARGIN_PIXELS, ...view });
  const size = leastBy([LANDSCAPE, PORTRAIT], (each) => -createDiagram(each, { isUnlabelled: true }).camera.zoom);
  const whole = [createDiagram(size, { mostZoom: ZOOM_WITH_SURROUNDINGS }), createDiagram(size)].find(
    (each) => each.isFullyLabelled,
  );
  if (whole) return { size, caption, whole, parts: [] };
  const overview = createDiagram(size, { isUnlabelled: true });
  const parts = enlargedParts(design, analysis, overview.box);
  if (parts.length === 1) return { size, caption, whole: parts[0], parts: [] };
  return { size, caption, whole: overview, parts };
}

function partOutlines({ camera }, parts) {
  const boxes = parts.map((part) => grown(boxToScreen(camera, part.bounds), 9));
  return [
    ...boxes.map((box) => ({ d: boxPath(box, 4), stroke: 'action', width: 1.25 })),
    ...boxes.flatMap((box, index) => {
      const tag = boxAt(centreOf(box), 26, 18);
      return [{ d: boxPath(tag, 4), fill: 'action' }, centredText(String(index + 1), tag, NODE_TEXT, 'white')];
    }),
  ];
}

export function setOverlay(flow, design, analysis, { size, caption, whole, parts }) {
  const setPage = (title, diagram, over) => {
    flow.newPage(size);
    flow.heading(title);
    flow.paragraph(caption, TYPE.quiet);
    flow.add(
      ...diagramShapes(diagram, analysis, { under: backgroundShapes(design, diagram), over }),
      ...legendShapes(flow, diagram, design.project.feetPerUnit),
    );
  };
  if (parts.length === 0) return setPage('Site plan overlay', whole);

  setPage('Site plan overlay: overview of the enlarged parts', whole, partOutlines(whole, parts));
  parts.forEach((part, index) => setPage(`Site plan overlay: part ${index + 1} of ${parts.length}`, part));
}
