import { readFileSync } from 'node:fs';
import { readDesignFile, writeDesignFile } from './designFile.js';

const EXAMPLE = readFileSync('test/reference/example.lotwire', 'utf8');
const SHEET = { fileName: 'site.pdf', pageIndex: 1, widthUnits: 2448, heightUnits: 1584 };

const read = (text) => readDesignFile(new TextEncoder().encode(text));

function changed(change) {
  const json = JSON.parse(EXAMPLE);
  change(json);
  return JSON.stringify(json);
}

test('the example file is written back as it was, with its derived fields', () => {
  const { id, createdAt, updatedAt, revision } = JSON.parse(EXAMPLE).project;
  const bytes = writeDesignFile(read(EXAMPLE).design, { id, createdAt, updatedAt, revision });
  expect(JSON.parse(new TextDecoder().decode(bytes))).toEqual(JSON.parse(EXAMPLE));
});

test('a plan travels inside the file', () => {
  const image = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9);
  const design = { ...read(EXAMPLE).design, plan: SHEET };
  expect(readDesignFile(writeDesignFile(design, {}, image))).toEqual({ design, image });
});

test.each([
  ['a byte order mark and Windows line ends', `\ufeff${EXAMPLE.replaceAll('\n', '\r\n')}`],
  ['a wrong drawn length', changed((json) => (json.segments[0].drawnLengthFt = 1))],
  ['a wrong phase', changed((json) => (json.project.phase = 3))],
  [
    'no optional fields',
    changed((json) => delete json.project.wiring && delete json.segments[0].bends && delete json.nodes[1].leg),
  ],
])('a file with %s reads the same', (_, text) => expect(read(text)).toEqual(read(EXAMPLE)));

test.each([
  [/empty/, ''],
  [/cut short/, EXAMPLE.slice(0, 400)],
  [/no format version/, 'null'],
  [/newer version/, changed((json) => (json.formatVersion = 2))],
  [/nodes\[1\].loadVA must be at least 0/, changed((json) => (json.nodes[1].loadVA = -1))],
  [/nodes\[1\].loadVA must be a number/, changed((json) => (json.nodes[1].loadVA = '300'))],
  [/nodes\[0\] is not a pole/, changed((json) => (json.nodes[0].loadVA = 300))],
  [/segments\[0\].awg must be one of/, changed((json) => (json.segments[0].awg = '14'))],
  [/overrideLengthFt must be above 0/, changed((json) => (json.segments[0].overrideLengthFt = 0))],
  [/segments is missing/, changed((json) => delete json.segments)],
  [/needs 208 V or 480 V/, changed((json) => (json.project.wiring = 'balanced'))],
  [/loop/, changed((json) => (json.segments[0].fromNodeId = 'b'))],
  [/two parents/, changed((json) => json.segments.push({ ...json.segments[0], id: 'x', toNodeId: 'b' }))],
  [/node that is missing/, changed((json) => json.nodes.pop())],
  [/0 sources/, changed((json) => (json.nodes[0].type = 'jbox'))],
  [/limit is 500/, changed((json) => json.nodes.push(...Array(498).fill(json.nodes[1])))],
  [/not a whole JPEG/, changed((json) => (json.plan = { ...SHEET, imageBase64: '/9gBAg==' }))],
])('a bad file is refused with %p', (cause, text) => expect(() => read(text)).toThrow(cause));
