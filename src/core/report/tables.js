// The tables and figures that Results and the report both show, so that they can't disagree.
// A column is { key, title, unit?, isNumber?, wraps?, value(row), text(row), mark?(row) }.
import { formatAmps, formatNumber, formatPercent, formatVA, formatVolts, sumOf, UNKNOWN } from '../../utils/numbers.js';
import { countOf } from '../../utils/text.js';
import { fixtureVA } from '../circuit/nodeEdits.js';
import { phaseNameOf } from '../electrical/analyse.js';
import { OVERLOAD_SIGN } from '../electrical/loading.js';
import { LIMIT_PERCENT } from '../electrical/solve.js';
import { supplyName } from '../electrical/wirings.js';

export const MARKS = {
  worstPath: { sign: '•', meaning: 'path to the worst case' },
  manual: { sign: '*', meaning: 'manual length' },
  overloaded: { sign: OVERLOAD_SIGN, meaning: 'overloaded', isFailure: true },
  overLimit: { sign: '!', meaning: `over ${LIMIT_PERCENT}%`, isFailure: true },
};

const words = (key, title, value, more) => ({ key, title, value, text: value, ...more });

const figures = (key, title, unit, digits, more) => {
  const value = more?.value ?? ((row) => row[key]);
  return { key, title, unit, isNumber: true, value, text: (row) => formatNumber(value(row), digits), ...more };
};

export const headingOf = ({ title, unit }) => (unit ? `${title} (${unit})` : title);

const overLimit = (run) => run.verdict === 'fail' && MARKS.overLimit;

/** Rows are runs. `withWorking` adds what a reviewer needs to check a row by hand. */
export function segmentColumns({ wiring: { legNames }, wireOverloads, worst }, { withWorking = false } = {}) {
  const worstPath = new Set();
  for (let run = worst; run; run = run.upstream) worstPath.add(run);
  const legColumn = (name, leg) => figures(name, name, 'A', 2, { value: (run) => run.legAmps[leg] });
  return [
    words('from', 'From', (run) => run.from.label, { wraps: true }),
    words('to', 'To', (run) => run.to.label, { wraps: true, mark: (run) => worstPath.has(run) && MARKS.worstPath }),
    legNames && words('phase', 'Phase', (run) => legNames[run.leg] ?? UNKNOWN),
    words('size', 'Size', (run) => -run.segment.awg, { text: (run) => `#${run.segment.awg}` }),
    words('material', 'Material', (run) => run.segment.material),
    figures('lengthFt', 'Length', 'ft', 1, { mark: (run) => run.segment.overrideLengthFt !== null && MARKS.manual }),
    figures('amps', 'Current', 'A', 2, { mark: (run) => wireOverloads.has(run.segment.id) && MARKS.overloaded }),
    ...(withWorking ? [...(legNames ?? []).map(legColumn), figures('ohmsPer1000Ft', 'Ω/1,000 ft', null, 2)] : []),
    figures('dropVolts', 'Drop', 'V', 2),
    figures('cumulativePercent', 'Cumulative', '%', 2, { mark: overLimit }),
  ].filter(Boolean);
}

/** Rows are the runs that feed poles. */
export const poleColumns = (analysis) =>
  [
    words('pole', 'Pole', (run) => run.to.label, { wraps: true }),
    words('from', 'Fed from', (run) => run.from.label, { wraps: true }),
    analysis.wiring.legNames && words('phase', 'Phase', (run) => phaseNameOf(analysis, run.to.id)),
    figures('fixtures', 'Fixtures', null, 0, { value: (run) => run.to.fixtureCount }),
    figures('each', 'Each', 'VA', 1, { value: (run) => fixtureVA(run.to) }),
    figures('load', 'Load', 'VA', 1, { value: (run) => run.to.loadVA }),
    figures('endVolts', 'Voltage', 'V', 2),
    figures('cumulativeVolts', 'Drop', 'V', 2),
    figures('cumulativePercent', 'Drop', '%', 2, { mark: overLimit }),
  ].filter(Boolean);

/** Rows come from wireTotals. */
export const totalColumns = ({ wiring }) => [
  words('name', 'Wire', (total) => total.name),
  figures('runCount', 'Runs', null, 0),
  figures('routeFt', 'Route', 'ft', 0),
  figures('conductorFt', `${wiring.conductors} conductors`, 'ft', 0),
  figures('groundFt', 'Ground', 'ft', 0),
];

export const TOTALS_NOTE =
  'Conductor and ground lengths include slack and risers, and the route does not. The ground is not sized here.';

/** "* manual length   ! over 3%", for the marks that a table uses. */
export function markLegend(columns, rows) {
  const used = new Set(columns.flatMap(({ mark }) => (mark ? rows.map(mark) : [])).filter(Boolean));
  return [...used].map(({ sign, meaning }) => `${sign} ${meaning}`).join(';  ');
}

export function headlineFigures({ worst, verdict }) {
  const worstCase = verdict === 'incomplete' ? 'Worst so far' : 'Worst case';
  return [
    {
      label: worst ? `${worstCase}, at ${worst.to.label}` : 'Worst case',
      text: formatPercent(worst?.cumulativePercent),
    },
    { label: 'Drop', text: formatVolts(worst?.cumulativeVolts) },
    { label: 'Minimum end voltage', text: formatVolts(worst?.endVolts) },
  ].map((figure, index) => ({ ...figure, color: index === 0 && verdict === 'fail' ? 'fail' : 'ink' }));
}

export function circuitFacts({ project }, { poles, totalVA, sourceAmps, breakerAmps, fixtureVolts }) {
  const fixtureCount = sumOf(poles, (pole) => pole.fixtureCount);
  const chosen = project.breakerAmps === null ? ' (assumed)' : '';
  return [
    supplyName(project) + (fixtureVolts === project.systemVoltage ? '' : ` at ${fixtureVolts} V`),
    `${countOf(poles.length, 'pole')}, ${countOf(fixtureCount, 'fixture')}`,
    sourceAmps === null ? `${formatVA(totalVA)} so far` : `${formatVA(totalVA)}, ${formatAmps(sourceAmps)}`,
    breakerAmps === null ? 'no breaker is large enough' : `${breakerAmps} A breaker${chosen}`,
  ].join(' · ');
}
