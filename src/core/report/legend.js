// The strip under a site plan page: what the symbols mean, and a scale bar.
import { acrossPath, baselineAt, downPath } from '../drawing/paths.js';
import { WIRE_STYLES } from '../drawing/sceneShapes.js';
import { SYMBOL_RADIUS, symbolShapes } from '../drawing/symbols.js';
import { NODE_TYPE_NAMES } from '../design/create.js';
import { LIMIT_PERCENT } from '../electrical/solve.js';
import { scaleBar } from '../geometry/scale.js';
import { POINTS_PER_PIXEL } from './diagram.js';
import { TYPE } from './flow.js';

export const LEGEND_HEIGHT = 22;
const SYMBOL_SCALE = 0.45;
const LONGEST_BAR = 90;

const symbolEntry = ([type, name]) => ({
  name,
  width: 13,
  draw: (x, y) =>
    symbolShapes([{ type, point: { x: x + 6.5, y }, radius: SYMBOL_RADIUS[type] * SYMBOL_SCALE }], SYMBOL_SCALE),
});

const wireEntry = (name, { stroke, dash }) => ({
  name,
  width: 23,
  draw: (x, y) => [
    { d: acrossPath(x, y, 23), stroke, width: 2, dash: dash?.map((length) => length * POINTS_PER_PIXEL) },
  ],
});

const ENTRIES = [
  ...Object.entries(NODE_TYPE_NAMES).map(symbolEntry),
  wireEntry(`Within ${LIMIT_PERCENT}%`, WIRE_STYLES.pass),
  wireEntry(`Over ${LIMIT_PERCENT}%`, WIRE_STYLES.fail),
];

export function legendShapes(flow, { box, camera }, feetPerUnit) {
  const y = box.y + box.height + LEGEND_HEIGHT / 2 + 3;
  const caption = (text, x, align) => ({
    ...TYPE.note,
    color: 'ink',
    text,
    x,
    y: baselineAt(y, TYPE.note.size),
    align,
  });
  let x = box.x;
  const entries = ENTRIES.flatMap(({ name, width, draw }) => {
    const shapes = [...draw(x, y), caption(name, x + width + 4)];
    x += width + flow.measure(name, TYPE.note) + 16;
    return shapes;
  });

  const right = box.x + box.width;
  if (feetPerUnit === null) return [...entries, caption('Not to scale: lengths are manual', right, 'end')];
  const { text, length } = scaleBar(feetPerUnit, camera.zoom * POINTS_PER_PIXEL, LONGEST_BAR);
  const bar =
    downPath(right - length, y - 3, 6) + acrossPath(right - length, y + 2.5, length) + downPath(right, y - 3, 6);
  return [...entries, caption(text, right - length - 5, 'end'), { d: bar, stroke: 'ink', width: 1 }];
}
