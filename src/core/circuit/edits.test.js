import { chainOf, designOf, seededLot, wiresOf } from '../../../test/support/designs.js';
import { analyse } from '../electrical/analyse.js';
import { previewEdit as apply } from './applyEdit.js';
import { scaleToConfirm } from './sheetEdits.js';
import { feedOf, nodeById } from './tree.js';

const chain = designOf({ feetPerUnit: 1 }, chainOf(3, { loadVA: 100 }));
const point = { x: 5, y: 5 };

describe('refusals', () => {
  test.each([
    ['P3', 'P1', 'loop', /P3 can’t feed P1.*loop/],
    ['P2', 'S', 'source', /P2 can’t feed Source.*loop/],
    ['S', 'P3', 'secondParent', /P3 is already fed from P2/],
  ])('wiring %s to %s is refused as %s', (parentId, childId, reason, message) => {
    const { design, refusal } = apply(chain, { type: 'connect', parentId, childId });
    expect(design).toBeUndefined();
    expect(refusal).toMatchObject({ reason, message: expect.stringMatching(message) });
    expect(refusal.remedy?.label).toBe(reason === 'secondParent' ? 'Feed from Source instead' : undefined);
  });

  test('the 501st node, a second P1, an oversized load and deleting the source are refused', () => {
    expect(apply(seededLot(1, 499), { type: 'placeNode', id: 'n', nodeType: 'pole', point }).refusal.message).toMatch(
      /500/,
    );
    expect(apply(chain, { type: 'renameNode', nodeId: 'P2', label: 'p1' }).refusal.message).toMatch(
      /already called P1/,
    );
    expect(apply(chain, { type: 'setFixtures', nodeId: 'P1', fixtureCount: 2, eachVA: 50_001 }).refusal.reason).toBe(
      'load',
    );
    expect(apply(chain, { type: 'deleteNode', nodeId: 'S' }).refusal.reason).toBe('source');
  });
});

test('feeding from another node keeps the wire, drops its route, and says so', () => {
  const rows = chainOf(3, { awg: '8', material: 'Al', lengthFt: 40, bends: [point] });
  const { design, notice } = apply(designOf({}, rows), { type: 'feedFrom', parentId: 'S', childId: 'P2' });
  expect(wiresOf(design)).toEqual(['P2>P3', 'Source>P1', 'Source>P2']);
  expect(feedOf(design, 'P2')).toMatchObject({ awg: '8', material: 'Al', bends: [], overrideLengthFt: null });
  expect(notice).toMatch(/bends and manual length/);
});

test('feeding the far end of a stray group turns its wires round and keeps them', () => {
  const bends = [point, { x: 9, y: 9 }];
  const stray = designOf({}, [{ label: 'P1' }, { label: 'P2', parent: 'P1', bends }, { label: 'P3', parent: 'P2' }]);
  const { design } = apply(stray, { type: 'feedFrom', parentId: 'S', childId: 'P3' });
  expect(wiresOf(design)).toEqual(['P2>P1', 'P3>P2', 'Source>P3']);
  expect(feedOf(design, 'P1').bends).toEqual([bends[1], bends[0]]);
});

test('inserting shares a manual length in proportion and does not double the allowance', () => {
  const start = designOf({}, chainOf(1, { x: 100, lengthFt: 200, allowanceFt: 10 }));
  const { design } = apply(start, {
    type: 'insertNode',
    segmentId: 'to-P1',
    id: 'j',
    nodeType: 'jbox',
    point: { x: 25, y: 3 },
  });
  expect(nodeById(design, 'j')).toMatchObject({ label: 'J1', x: 25, y: 0 });
  expect(analyse(design).runs.map((run) => run.lengthFt)).toEqual([50, 160]);
});

test('deleting while keeping the run adds up both parts and keeps the wire of higher resistance', () => {
  const start = designOf({ feetPerUnit: 1 }, [
    { label: 'J1', parent: 'S', x: 30, y: 0, awg: '10', material: 'Al', allowanceFt: 5 },
    { label: 'P1', parent: 'J1', x: 30, y: 40, awg: '10', allowanceFt: 2 },
    { label: 'P2', parent: 'J1', x: 90, y: 0, awg: '12', material: 'Al', lengthFt: 100 },
  ]);
  const { runs } = analyse(apply(start, { type: 'deleteNodeKeepingRun', nodeId: 'J1' }).design);
  expect(runs.map(({ from, lengthFt, ohmsPer1000Ft }) => [from.label, lengthFt, ohmsPer1000Ft])).toEqual([
    ['Source', 30 + 5 + 40 + 2, 2],
    ['Source', 30 + 5 + 100, 3.2],
  ]);
});

test('a second fixture doubles the load, and a new pole copies it', () => {
  const { design } = apply(chain, { type: 'setFixtures', nodeId: 'P1', fixtureCount: 2 });
  const placed = apply(design, { type: 'placeNode', id: 'n', nodeType: 'pole', point, loadFrom: 'P1' }).design;
  expect(nodeById(placed, 'n')).toMatchObject({ label: 'P4', loadVA: 200, fixtureCount: 2 });
});

test('a load goes to the poles that lack one, or to all', () => {
  const start = designOf({}, [
    { label: 'P1', loadVA: 300 },
    { label: 'P2' },
    { label: 'P3', loadVA: 50 },
    { label: 'J1' },
  ]);
  const loads = (onlyUnloaded) =>
    apply(start, { type: 'shareLoad', nodeId: 'P1', onlyUnloaded }).design.nodes.map((node) => node.loadVA);
  expect(loads(true)).toEqual([0, 300, 300, 50, 0]);
  expect(loads(false)).toEqual([0, 300, 300, 300, 0]);
});

test.each([
  ['radial', ['P3>P4', 'Source>P1', 'Source>P2', 'Source>P3']],
  ['chain', ['P1>P2', 'P2>P3', 'P3>P4', 'Source>P1']],
  ['mixed', ['P1>P2', 'P3>P4', 'Source>P1', 'Source>P3']],
])('wiring the rest as %s leaves existing wires alone', (layout, wires) => {
  const start = designOf({}, [
    { label: 'P1', parent: 'S', x: 100 },
    { label: 'P2', x: 200 },
    { label: 'P3', x: -100 },
    { label: 'P4', parent: 'P3', x: -200 },
  ]);
  const { design } = apply(start, { type: 'wireRest', layout });
  expect(wiresOf(design)).toEqual(wires);
  expect(design.segments.slice(0, 2)).toEqual(start.segments);
});

test('a new plan keeps the circuit in place on the sheet and never keeps the scale', () => {
  const [full, half] = [1, 0.5].map((size) => ({ widthUnits: 2448 * size, heightUnits: 1584 * size }));
  const start = {
    ...designOf({ feetPerUnit: 0.25 }, chainOf(1, { x: 700, y: 1234, bends: [{ x: 700, y: 0 }] })),
    plan: full,
  };
  const { design } = apply(start, { type: 'setPlan', plan: half });
  expect(design).toMatchObject({
    project: { feetPerUnit: null },
    nodes: [{}, { x: 350, y: 617 }],
    segments: [{ bends: [{ x: 350, y: 0 }] }],
  });
  expect([scaleToConfirm(start, half), scaleToConfirm(start, full)]).toEqual([null, 0.25]);
});
