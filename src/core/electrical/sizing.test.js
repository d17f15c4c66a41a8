import { chainOf, connectAllNodes, designOf, seededLot, seededTree } from '../../../test/support/designs.js';
import { previewEdit } from '../circuit/applyEdit.js';
import { analyse } from './analyse.js';
import { outcomesBySize, sizeWires } from './sizing.js';

const MILS = { 12: 6530, 10: 10380, 8: 16510, 6: 26240, 4: 41740, 3: 52620, 2: 66360 };
const BOTH_PASS = { verdict: 'pass', loadingVerdict: 'pass' };

const sized = (design, minimum) => sizeWires(design, analyse(design), minimum);

/** Tries every sizing that never grows downstream. Parents come before children in these designs. */
function leastMetal(design, chosen = []) {
  const segment = design.segments[chosen.length];
  if (!segment) {
    const { verdict, loadingVerdict } = analyse({ ...design, segments: chosen });
    if (verdict !== 'pass' || loadingVerdict !== 'pass') return Infinity;
    return chosen.reduce((sum, { awg, overrideLengthFt }) => sum + MILS[awg] * overrideLengthFt, 0);
  }
  const most = MILS[chosen.find((above) => above.toNodeId === segment.fromNodeId)?.awg ?? 2];
  const sizes = Object.keys(MILS).filter((awg) => MILS[awg] <= most);
  return Math.min(...sizes.map((awg) => leastMetal(design, [...chosen, { ...segment, awg }])));
}

function expectSound(design, { edit }) {
  const { verdict, loadingVerdict, runs } = analyse(previewEdit(design, edit).design);
  expect({ verdict, loadingVerdict }).toEqual(BOTH_PASS);
  expect(runs.some(({ segment, upstream }) => upstream && MILS[segment.awg] > MILS[upstream.segment.awg])).toBe(false);
}

test.each([
  ['single', 120, 1 + 1e-9],
  ['balanced', 208, 1 + 1e-9],
  ['lineToLine', 480, 1.05],
  ['lineToNeutral', 208, 1.05],
])('%s sizing at %p V needs at most %p times the metal that brute force finds', (wiring, systemVoltage, most) => {
  let solvable = 0;
  for (let seed = 1; seed <= 40; seed++) {
    const design = seededTree(seed, 2 + (seed % 4), { wiring, systemVoltage, breakerAmps: seed % 7 ? null : 30 });
    const best = leastMetal(design);
    const { tapered, uniform, impossible } = sized(design);
    expect(Boolean(impossible)).toBe(best === Infinity);
    if (impossible) continue;
    solvable++;
    expect(tapered.metal / best).toBeLessThanOrEqual(most);
    expectSound(design, tapered);
    expectSound(design, uniform);
  }
  expect(solvable).toBeGreaterThan(25);
});

test.each(['single', 'lineToNeutral'])('a %s circuit of 500 nodes is tapered, and passes', (wiring) => {
  const lot = seededLot(3, 499, { systemVoltage: 480, wiring, loadVA: 30 });
  const design = connectAllNodes(lot);
  const { tapered, uniform } = sized(design);
  expectSound(design, tapered);
  expect(tapered.metal).toBeLessThan(uniform.metal * 0.8);
});

test('no wire goes below the chosen minimum', () => {
  const { tapered } = sized(designOf({}, chainOf(3, { loadVA: 100, lengthFt: 20 })), '8');
  expect(tapered.changes.map((change) => change.awg)).toEqual(['8', '8', '8']);
});

test('when even #2 fails, it names the branch and the ways out', () => {
  const design = designOf({}, chainOf(2, { loadVA: 1200, lengthFt: 900 }));
  expect(sized(design).impossible).toMatch(
    /Even #2 fails on the branch Source → P1.*P2 is 8.55%.*higher voltage.*split/,
  );
});

test('each size of a segment shows the worst case that it would give', () => {
  const outcomes = outcomesBySize(designOf({}, chainOf(1, { loadVA: 1200, lengthFt: 100 })), 'to-P1');
  const percents = outcomes.map(({ analysis }) => analysis.worst.cumulativePercent.toFixed(2));
  expect(percents).toEqual(['3.33', '2.00', '1.30', '0.82', '0.52', '0.42', '0.32']);
});
