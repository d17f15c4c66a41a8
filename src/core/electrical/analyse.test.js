import { chainOf, designOf } from '../../../test/support/designs.js';
import { analyse, phaseNameOf } from './analyse.js';
import { problemsOf } from './problems.js';
import { wireTotals } from './wireTotals.js';

const analysed = (project, rows) => analyse(designOf(project, rows));
const messages = (project, rows) =>
  problemsOf(designOf(project, rows), analysed(project, rows)).map((each) => each.message);
const GOOD_POLE = { label: 'P1', parent: 'S', loadVA: 100, lengthFt: 50 };

describe('voltage drop', () => {
  test('four 1,128 VA poles 87.5 ft apart on #10 at 240 V drop 4.11%', () => {
    const { worst, verdict } = analysed(
      { systemVoltage: 240 },
      chainOf(4, { loadVA: 1128, lengthFt: 87.5, awg: '10' }),
    );
    expect(worst.cumulativePercent).toBeCloseTo(4.11, 2);
    expect([worst.to.label, verdict]).toEqual(['P4', 'fail']);
  });

  // 10 A on #12 at 120 V drops 1% every 30 ft.
  test.each([
    [90, 'pass'],
    [90.12, 'pass'],
    [90.15, 'fail'],
  ])('%p ft is a %s, by the rounded percentage', (lengthFt, verdict) =>
    expect(analysed({}, chainOf(1, { loadVA: 1200, lengthFt })).verdict).toBe(verdict),
  );

  test.each([
    ['balanced', 2.75],
    ['lineToLine', 3.06],
    ['lineToNeutral', 4.32],
  ])('eight 800 VA poles at 480 V, wired %s, drop %p%%', (wiring, percent) => {
    const rows = chainOf(8, { loadVA: 800, lengthFt: 150, awg: '10' });
    rows[0].lengthFt = 300;
    expect(analysed({ systemVoltage: 480, wiring }, rows).worst.cumulativePercent).toBeCloseTo(percent, 2);
  });

  test('poles take phases in the order placed, and a fixed one still takes its turn', () => {
    const rows = [
      { label: 'P1', parent: 'P4' },
      { label: 'J1' },
      { label: 'P2', leg: 0 },
      { label: 'P3' },
      { label: 'P4' },
    ];
    const analysis = analysed({ systemVoltage: 208, wiring: 'lineToLine' }, rows);
    expect(rows.map(({ label }) => phaseNameOf(analysis, label))).toEqual(['AB', null, 'AB', 'CA', 'AB']);
  });

  test('a drop past 100% shows no negative voltage', () => {
    const rows = chainOf(1, { loadVA: 1200, lengthFt: 5000 });
    expect(analysed({}, rows).worst.endVolts).toBe(0);
    expect(messages({}, rows)[0]).toMatch(/cannot supply the load at P1/);
  });

  test('a pole at 0 VA is a warning and never the worst case', () => {
    const rows = [GOOD_POLE, { label: 'P2', parent: 'P1', loadVA: 0, lengthFt: 50 }];
    expect(analysed({}, rows)).toMatchObject({ verdict: 'pass', worst: { to: { label: 'P1' } } });
    expect(messages({}, rows)).toEqual(['P2 has a load of 0 VA.']);
  });
});

test.each([
  ['no poles', [], /no load/],
  ['only 0 VA', [{ ...GOOD_POLE, loadVA: 0 }], /no load/],
  ['a stray pole', [GOOD_POLE, { label: 'P2', loadVA: 100 }], /P2 is not connected/],
  ['a stray box', [GOOD_POLE, { label: 'J1' }], /J1 is not connected/],
  ['a load never entered', [GOOD_POLE, { label: 'P2', parent: 'P1', lengthFt: 50 }], /P2 has no load/],
  ['an unknown length', [GOOD_POLE, { label: 'J1', parent: 'S' }], /Source → J1 has no length/],
])('a design with %s is incomplete, and says so', (_, rows, reason) => {
  expect(analysed({}, rows).verdict).toBe('incomplete');
  expect(messages({}, rows)).toEqual([expect.stringMatching(reason)]);
});

test('no wire above an unknown load is green', () => {
  const { runs } = analysed({}, [GOOD_POLE, { label: 'P2', parent: 'P1', lengthFt: 50 }]);
  expect(runs.map((run) => run.verdict)).toEqual(['incomplete', 'incomplete']);
});

describe('wire loading', () => {
  test('30 A on 60 ft of #12 at 277 V passes on drop and fails on loading', () => {
    const analysis = analysed({ systemVoltage: 277 }, chainOf(1, { loadVA: 8310, lengthFt: 60 }));
    expect(analysis.worst.cumulativePercent).toBeCloseTo(2.6, 2);
    expect(analysis).toMatchObject({ verdict: 'pass', loadingVerdict: 'fail', breakerAmps: 40 });
  });

  test('behind a 40 A breaker, a light #12 spur off a #6 trunk fails', () => {
    const rows = [
      { ...GOOD_POLE, awg: '6' },
      { label: 'P2', parent: 'P1', loadVA: 100, lengthFt: 20 },
    ];
    expect([...analysed({ breakerAmps: 40 }, rows).wireOverloads.keys()]).toEqual(['to-P2']);
  });

  test.each([
    [{ loadVA: 1920 }, 20, 'pass'],
    [{ loadVA: 1921 }, 25, 'fail'],
    [{ loadVA: 1440, material: 'Al' }, 15, 'pass'],
    [{ loadVA: 1441, material: 'Al' }, 20, 'fail'],
    [{ loadVA: 9120, awg: '2' }, 100, 'pass'],
    [{ loadVA: 9601, awg: '2' }, null, 'fail'],
  ])('%j at 120 V takes a breaker of %p A and is a %s', (row, breakerAmps, loadingVerdict) =>
    expect(analysed({}, [{ ...GOOD_POLE, ...row }])).toMatchObject({ breakerAmps, loadingVerdict }),
  );

  test('branches that each fit can still overload the breaker, unless they are on different phases', () => {
    const radial = chainOf(3, { parent: 'S', loadVA: 1200, lengthFt: 20 });
    expect(messages({ breakerAmps: 20 }, radial)).toEqual([expect.stringMatching(/37.50 A, over the 20 A breaker/)]);
    expect(messages({ breakerAmps: 20, systemVoltage: 208, wiring: 'lineToNeutral' }, radial)).toEqual([]);
  });
});

test('wire totals count each conductor, and keep the route and the ground apart', () => {
  const rows = chainOf(3, { loadVA: 100, lengthFt: 100, allowanceFt: 10 });
  rows[0].awg = '8';
  expect(wireTotals(analysed({ systemVoltage: 480, wiring: 'lineToNeutral' }, rows))).toMatchObject([
    { name: '#12 Cu', routeFt: 200, conductorFt: 880, groundFt: 220 },
    { name: '#8 Cu', routeFt: 100, conductorFt: 440, groundFt: 110 },
    { name: 'Total', routeFt: 300, conductorFt: 1320, groundFt: 330 },
  ]);
});
