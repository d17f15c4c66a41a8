import { boxAt } from '../geometry/boxes.js';
import { boxPath, circlePath, figurePath } from './paths.js';

export const SYMBOL_RADIUS = { source: 15, pole: 11, jbox: 9.5 };

// prettier-ignore
const BOLT = [[-3, -8], [4.5, -8], [1.5, -2], [5, -2], [-2, 9], [-0.5, 1], [-4.5, 1]];

const square = (point, radius, corner = 0) => boxPath(boxAt(point, 2 * radius, 2 * radius), corner);

function outline({ type, point, radius }, growth = 0) {
  if (type === 'pole') return circlePath(point, radius + growth);
  return square(point, radius + growth, type === 'source' ? radius * 0.5 : 1);
}

const isSource = ({ type }) => type === 'source';
const lamp = ({ point, radius }) => circlePath(point, radius * 0.45);

/**
 * Paths for a batch of { type, point, radius, isStray, isUnlit }, a few for the whole batch.
 * A stray node's outline is dashed as well as orange, and a pole with no load has no light in its lamp.
 */
export function symbolShapes(symbols, scale = 1) {
  const width = 2.25 * scale;
  const ring = (symbol) => outline(symbol, -width / 2);
  const bolt = ({ point }) => `${figurePath(point, BOLT, scale)}Z`;
  const layer = (name, isIn, pathOf, style) => ({ key: name, d: symbols.filter(isIn).map(pathOf).join(''), ...style });
  return [
    layer('casing', Boolean, (symbol) => outline(symbol, 1.5 * scale), { fill: 'white' }),
    layer('ring', (symbol) => !symbol.isStray && !isSource(symbol), ring, { stroke: 'ink', width }),
    layer('stray', (symbol) => symbol.isStray, ring, { stroke: 'unconnected', width: width * 1.25, dash: [5, 2] }),
    layer('lamp', ({ type, isUnlit }) => type === 'pole' && !isUnlit, lamp, { fill: 'lamp' }),
    layer('unlit', ({ isUnlit }) => isUnlit, lamp, { stroke: 'muted', width: scale }),
    layer('source', isSource, (symbol) => outline(symbol), { fill: 'ink' }),
    layer('bolt', isSource, bolt, { fill: 'lamp' }),
  ].filter((shape) => shape.d);
}
