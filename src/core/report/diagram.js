// The canvas's scene, framed in a box on a page.
import { gridShapes } from '../drawing/grid.js';
import { boxPath } from '../drawing/paths.js';
import { buildScene } from '../drawing/scene.js';
import { createSceneShapes } from '../drawing/sceneShapes.js';
import { grown } from '../geometry/boxes.js';
import { boxToScreen, framing } from '../geometry/camera.js';

/** The scene's smallest type, 11 px, prints at just over 7 pt. */
export const POINTS_PER_PIXEL = 0.68;

/** Frames `bounds` of the plan in `box` on the page. `view` goes on to buildScene. */
export function frameDiagram(design, analysis, { box, bounds, margin, mostZoom, ...view }) {
  const viewport = { x: 0, y: 0, width: box.width / POINTS_PER_PIXEL, height: box.height / POINTS_PER_PIXEL };
  const camera = framing(bounds, grown(viewport, -margin), mostZoom);
  const scene = buildScene(design, analysis, { camera, viewport: grown(viewport, -3), ...view });
  const labelled = new Set(
    [...scene.symbols, ...scene.wires].filter((item) => item.labelBox).map((item) => item.subject),
  );
  const isFullyLabelled = labelled.size === design.nodes.length + design.segments.length;
  return { box, viewport, camera, scene, labelled, isFullyLabelled };
}

/** The plan, washed a little so that the circuit stands out in black and white too. Or the grid. */
export function backgroundShapes({ plan, project }, { camera, viewport }) {
  if (!plan) return gridShapes(camera, viewport, project.feetPerUnit);
  return [
    { planImage: boxToScreen(camera, { x: 0, y: 0, width: plan.widthUnits, height: plan.heightUnits }) },
    { d: boxPath(viewport), fill: 'white', opacity: 0.3 },
  ];
}

export const diagramShapes = ({ box, scene }, analysis, { under = [], over = [] } = {}) => [
  { box, scale: POINTS_PER_PIXEL, group: [...under, ...createSceneShapes(scene, analysis), ...over] },
  { d: boxPath(box, under.length > 0 ? 0 : 5), stroke: under.length > 0 ? 'muted' : 'line', width: 0.75 },
];
