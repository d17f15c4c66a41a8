import { roundStep } from '../geometry/scale.js';
import { acrossPath, downPath } from './paths.js';

const WIDEST_SQUARE = 50;

/** Graph paper for a design with no plan. Once calibrated, its squares are a round number of feet. */
export function gridShapes(camera, { width, height }, feetPerUnit) {
  const pixelsPerFoot = camera.zoom / (feetPerUnit ?? 1);
  const square = roundStep(WIDEST_SQUARE / pixelsPerFoot) * pixelsPerFoot;
  const linesEvery = (step) => {
    let d = '';
    for (let x = camera.x % step; x < width; x += step) d += downPath(x, 0, height);
    for (let y = camera.y % step; y < height; y += step) d += acrossPath(0, y, width);
    return d;
  };
  return [
    { key: 'fineGrid', d: linesEvery(square), stroke: 'ground', width: 1 },
    { key: 'grid', d: linesEvery(5 * square), stroke: 'line', width: 1 },
  ].filter((shape) => shape.d);
}
