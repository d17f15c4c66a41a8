import { formatPlain } from '../../utils/numbers.js';
import { distance } from './routes.js';

const UNITS_PER_INCH = 72;
const SHORTEST_SPAN_UNITS = 0.5;

/** Feet per plan unit, or null if the two points are too close to tell apart. */
export function scaleFrom([a, b], distanceFt) {
  const span = distance(a, b);
  return span < SHORTEST_SPAN_UNITS ? null : distanceFt / span;
}

/** The scale as a title block gives it: 1" = 20'. */
export function drawingScale(feetPerUnit) {
  const feetPerInch = feetPerUnit * UNITS_PER_INCH;
  return `1" = ${formatPlain(feetPerInch, feetPerInch < 10 ? 2 : 1)}'`;
}

/** The largest of 1, 2, 5, 10, 20, 50… (or 0.5, 0.2…) that is at most `most`. */
export function roundStep(most) {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((step) => step * power <= most) ?? 1);
}

/** A scale bar of a round number of feet, at most `longest` pixels long. */
export function scaleBar(feetPerUnit, zoom, longest) {
  const feet = roundStep((longest / zoom) * feetPerUnit);
  return { text: `${formatPlain(feet, 3)} ft`, length: (feet / feetPerUnit) * zoom };
}
