import { analyse } from '../electrical/analyse.js';
import { grown } from '../geometry/boxes.js';
import { framing } from '../geometry/camera.js';
import { circuitBounds } from '../geometry/sheet.js';
import { nodeSpacing } from '../geometry/views.js';
import { buildScene } from './scene.js';
import { createSceneShapes } from './sceneShapes.js';

/** A small picture of a circuit, with no labels. */
export function thumbnailShapes(design, size) {
  const analysis = analyse(design);
  const viewport = { x: 0, y: 0, ...size };
  const camera = framing(circuitBounds(design), grown(viewport, -size.height / 7));
  const symbolScale = Math.min(0.55, (nodeSpacing(design) * camera.zoom) / 36);
  const nodes = symbolScale > 0.2 ? design.nodes : [];
  const scene = buildScene(design, analysis, { camera, viewport, nodes, symbolScale, isUnlabelled: true });
  return createSceneShapes(scene, analysis);
}
