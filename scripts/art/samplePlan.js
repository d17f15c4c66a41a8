// The made-up site behind "Try a sample lot", as SVG. Its units are feet.
import { SAMPLE_NODES, SAMPLE_SHEET } from '../../src/core/design/sampleLot.js';

const [WIDTH, HEIGHT] = [SAMPLE_SHEET.widthUnits, SAMPLE_SHEET.heightUnits].map(
  (units) => units / SAMPLE_SHEET.unitsPerFoot,
);
const [PEN, FAINT, LAWN, LEAF, PAVING, CONCRETE] = ['#5d6675', '#a9b0bc', '#e6efdf', '#9dba91', '#fbfbfc', '#f0eee9'];
const ROWS = [204, 266, 328];
const BANKS = [85, 354];
const [STALL_WIDTH, STALL_DEPTH, STALLS] = [9, 18, 21];

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const line = (d, width = 0.3, stroke = PEN, dash = 'none') =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dash}"/>`;
const area = (d, fill, width = 0.35) => `<path d="${d}" fill="${fill}" stroke="${PEN}" stroke-width="${width}"/>`;
const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="${PEN}" stroke-width="0.3"/>`;
const words = (x, y, size, text, anchor = 'middle') =>
  `<text x="${x}" y="${y}" font-size="${size}" letter-spacing="${size / 14}" text-anchor="${anchor}" fill="${PEN}">${text}</text>`;
const tree = (x, y, radius = 6) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="#d3e3c9" stroke="${LEAF}" stroke-width="0.3"/>` +
  line(`M${x - 1} ${y}h2m-1 -1v2`, 0.25, LEAF);

function parkingBank(x, y) {
  const length = STALLS * STALL_WIDTH;
  const island = (left) =>
    box(left, y - STALL_DEPTH, 11, 2 * STALL_DEPTH, LAWN, 5) + tree(left + 5.5, y - 9, 4) + tree(left + 5.5, y + 9, 4);
  const stripes = times(
    STALLS - 1,
    (index) => `M${x + (index + 1) * STALL_WIDTH} ${y - STALL_DEPTH}v${2 * STALL_DEPTH}`,
  );
  return line(`${stripes}M${x} ${y}h${length}`, 0.3, FAINT) + island(x - 11) + island(x + length);
}

const grounds = () => [
  box(22, 22, 572, 366, LAWN),
  box(14, 394, 588, 32, '#eceef1'),
  line('M14 410H602', 0.4, FAINT, '8 6'),
  words(130, 405, 5, 'CEDAR RIDGE ROAD'),
  area(
    'M56 40H560q14 0 14 14V360q0 12 -12 12H338q-8 0 -8 8q0 14 14 14H284q14 0 14 -14q0 -8 -8 -8H58q-12 0 -12 -12V50q0 -10 10 -10Z',
    PAVING,
  ),
  line('M26 26H590V384H26Z', 0.45, PEN, '10 2 1.5 2'),
  times(11, (index) => tree(35, 48 + index * 31) + tree(582, 48 + index * 31, 5)),
  ...ROWS.flatMap((y) => BANKS.map((x) => parkingBank(x, y))),
  line(
    times(10, (index) => `M46 ${60 + index * 9}h18M574 ${60 + index * 9}h-18`),
    0.3,
    FAINT,
  ),
  ...[236, 298, 352].map((y) => line(`M306 ${y - 7}v14m-3 -4l3 4l3 -4M322 ${y + 7}v-14m-3 4l3 -4l3 4`, 0.6, FAINT)),
  ...SAMPLE_NODES.filter(([label]) => label.startsWith('P')).map(
    ([, [x, y]]) => box(x - 1, y - 5, 2, 10, '#fff', 0.5) + `<circle cx="${x}" cy="${y}" r="1.4" fill="${PEN}"/>`,
  ),
];

const building = () => [
  box(178, 60, 284, 84, CONCRETE, 5),
  area('M190 66H450V126H354V134H274V126H190Z', '#e4e7ed', 0.9),
  words(320, 95, 7.5, 'CEDAR RIDGE MARKET'),
  words(320, 105, 4.2, '16,240 SF · FFE 842.50'),
  line('M190 62V49M450 62V49M186 52H454M188 54l4 -4M448 54l4 -4'),
  words(320, 50, 4.2, `260' - 0"`),
  box(486, 46, 26, 14, CONCRETE),
  words(499, 54.5, 3.4, 'REFUSE'),
];

const titleBlock = () => [
  line(`M14 14H${WIDTH - 10}V${HEIGHT - 14}H14ZM602 14V426M602 110H670M602 300H670M602 348H670M602 386H670`, 0.6),
  area('M636 40l8 28l-8 -6l-8 6Z', PEN),
  words(636, 35, 6, 'N'),
  line('M616 88v3h40v-3M636 91v-3', 0.5),
  ...[0, 20, 40].map((feet) => words(616 + feet, 98, 3.6, `${feet}'`)),
  ...[
    'NOTES',
    `1. STALLS ARE 9' × 18'.`,
    `2. AISLES ARE 26' WIDE.`,
    `3. POLES ARE 25' TALL,`,
    'WITH TWO HEADS.',
    '4. A MADE-UP SITE, NOT',
    'FOR CONSTRUCTION.',
  ].map((note, index) => words(607, 122 + index * 8, 3.8, note, 'start')),
  words(636, 321, 6, 'CEDAR RIDGE') + words(636, 331, 6, 'MARKET'),
  words(636, 365, 5.5, 'SITE PLAN') + words(636, 375, 4.2, `SCALE 1" = 20'`),
  words(636, 411, 13, 'C-101'),
];

export const samplePlanSvg = () =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-family="Plex">${[...grounds(), ...building(), ...titleBlock()].join('')}</svg>`;
