// Puts an analysis into words.
import { formatPercent } from '../../utils/numbers.js';
import { countOf, listNames } from '../../utils/text.js';
import { segmentName } from '../circuit/tree.js';
import { LIMIT_PERCENT } from './solve.js';

const VERDICT_WORDS = {
  pass: `Within the ${LIMIT_PERCENT}% limit`,
  fail: `Voltage drop over ${LIMIT_PERCENT}%`,
  incomplete: 'Incomplete',
};

export const LOADING_WORDS = {
  pass: 'Wire loading passes',
  fail: 'Overloaded',
  incomplete: 'Wire loading not known yet',
};

export const verdictWords = (analysis) =>
  analysis.verdict === 'fail' && analysis.cannotSupply
    ? 'Wire cannot supply the load'
    : VERDICT_WORDS[analysis.verdict];

const aboutNodes = (nodes) => ({
  names: nodes.map((node) => node.label),
  target: nodes[0] && { kind: 'node', id: nodes[0].id },
});

const aboutRuns = (design, runs) => ({
  names: runs.map((run) => segmentName(design, run.segment)),
  target: runs[0] && { kind: 'segment', id: runs[0].segment.id },
});

function problem(severity, { names, target }, [singular, plural], rest) {
  if (names.length === 0) return [];
  return [{ severity, target, message: `${listNames(names)} ${names.length === 1 ? singular : plural} ${rest}` }];
}

const IS = ['is', 'are'];
const HAS = ['has', 'have'];

function noLoad({ poles, totalVA, gaps }) {
  if (totalVA > 0 || gaps.unloaded.length > 0) return [];
  const advice = poles.length === 0 ? 'Add a pole and enter its load.' : 'Every pole is set to 0 VA.';
  return [{ severity: 'incomplete', target: aboutNodes(poles).target, message: `The circuit has no load. ${advice}` }];
}

/** Each reason that a design is incomplete, and so can't be exported. */
export function gapsOf(design, analysis) {
  const { unconnected, unloaded, unmeasured } = analysis.gaps;
  const needsLength = 'no length. Calibrate the plan, or type a manual length.';
  return [
    ...noLoad(analysis),
    ...problem('incomplete', aboutNodes(unconnected), IS, 'not connected to the source.'),
    ...problem('incomplete', aboutNodes(unloaded), HAS, 'no load entered.'),
    ...problem('incomplete', aboutRuns(design, unmeasured), HAS, needsLength),
  ];
}

function dropProblems({ worst, cannotSupply, liveRuns }) {
  if (worst?.verdict !== 'fail') return [];
  const othersOver = liveRuns.filter((run) => run.verdict === 'fail' && run.to.loadVA > 0).length - 1;
  const finding = cannotSupply
    ? `The wire cannot supply the load at ${worst.to.label}: the drop is 100% or more.`
    : `The drop at ${worst.to.label} is ${formatPercent(worst.cumulativePercent)}, over the ${LIMIT_PERCENT}% limit.`;
  const more = othersOver > 0 ? ` It is also over at ${countOf(othersOver, 'other pole')}.` : '';
  return [{ severity: 'fail', target: aboutNodes([worst.to]).target, message: finding + more }];
}

function loadingProblems(design, { breakerOverload, wireOverloads, liveRuns }) {
  const overloaded = liveRuns.filter((run) => wireOverloads.has(run.segment.id));
  // The runs nearest the source say why; the rest are only named.
  const [explained, rest] = [overloaded.slice(0, 3), overloaded.slice(3)];
  return [
    ...(breakerOverload ? [{ severity: 'fail', message: `The circuit is overloaded: ${breakerOverload}` }] : []),
    ...explained.flatMap((run) =>
      problem('fail', aboutRuns(design, [run]), IS, `overloaded: ${wireOverloads.get(run.segment.id)}`),
    ),
    ...problem('fail', aboutRuns(design, rest), IS, 'overloaded too.'),
  ];
}

/** Every { severity, message, target? }. Severity is 'incomplete', 'fail' or 'warning'. */
export function problemsOf(design, analysis) {
  const dark = analysis.totalVA > 0 ? analysis.poles.filter((pole) => pole.loadVA === 0) : [];
  return [
    ...gapsOf(design, analysis),
    ...dropProblems(analysis),
    ...loadingProblems(design, analysis),
    ...problem('warning', aboutNodes(dark), HAS, 'a load of 0 VA.'),
  ];
}
