import { roundTo } from '../../utils/numbers.js';
import { nodeById, segmentsBelow, sourceOf, strayRoots } from '../circuit/tree.js';
import { wireLengthFt } from '../geometry/lengths.js';
import { ohmsPer1000Ft } from './tables.js';
import { dealLegs, fixtureVoltsOf, WIRINGS } from './wirings.js';

export const LIMIT_PERCENT = 3;

const getVerdict = (percent) => (roundTo(percent, 2) <= LIMIT_PERCENT ? 'pass' : 'fail');

/** A run is a segment with what follows from it. A figure that depends on anything unknown stays null. */
const startRun = (design, segment, upstream, connected) => ({
  segment,
  from: nodeById(design, segment.fromNodeId),
  to: nodeById(design, segment.toNodeId),
  upstream,
  connected,
  lengthFt: wireLengthFt(design, segment),
  ohmsPer1000Ft: ohmsPer1000Ft(segment),
  legAmps: [0, 0, 0],
  hasUnknownLoad: false,
  amps: null,
  leg: null,
  legDropVolts: null,
  dropVolts: null,
  dropPercent: null,
  cumulativeVolts: null,
  cumulativePercent: null,
  endVolts: null,
  verdict: connected ? 'incomplete' : 'unconnected',
});

/** Passes each pole's current up towards the source, and returns what leaves the source on each leg. */
function addUpCurrents(runs, wiring, fixtureVolts, legOf) {
  const sourceLegAmps = [0, 0, 0];
  const ampsPerVA = wiring.ampsPerVA(fixtureVolts);
  for (let index = runs.length - 1; index >= 0; index--) {
    const run = runs[index];
    if (run.to.loadVA === null) run.hasUnknownLoad = true;
    else run.legAmps[legOf.get(run.to.id) ?? 0] += run.to.loadVA * ampsPerVA;

    if (!run.hasUnknownLoad) run.amps = wiring.current(run.legAmps);
    else if (run.upstream) run.upstream.hasUnknownLoad = true;

    const above = run.upstream?.legAmps ?? sourceLegAmps;
    for (let leg = 0; leg < 3; leg++) above[leg] += run.legAmps[leg];
  }
  return sourceLegAmps;
}

const NO_DROP = [0, 0, 0];

function addUpDrops(runs, wiring, fixtureVolts, legOf) {
  for (const run of runs) {
    const before = run.upstream ? run.upstream.legDropVolts : NO_DROP;
    if (before === null || run.lengthFt === null || run.amps === null) continue;
    const ohms = (run.lengthFt * run.ohmsPer1000Ft) / 1000;
    const after = before.map((volts, leg) => volts + ohms * wiring.dropPerOhm(run.legAmps, leg));
    run.legDropVolts = after;
    run.leg = legOf.get(run.to.id) ?? after.indexOf(Math.max(after[0], after[1], after[2]));
    run.dropVolts = ohms * wiring.dropPerOhm(run.legAmps, run.leg);
    run.dropPercent = (100 * run.dropVolts) / fixtureVolts;
    run.cumulativeVolts = after[run.leg];
    run.cumulativePercent = (100 * run.cumulativeVolts) / fixtureVolts;
    run.endVolts = Math.max(fixtureVolts - run.cumulativeVolts, 0);
    run.verdict = getVerdict(run.cumulativePercent);
  }
}

/** Currents and drops. `runs` is in order along each branch, with those that reach the source first. */
export function solve(design) {
  const wiring = WIRINGS[design.project.wiring];
  const fixtureVolts = fixtureVoltsOf(design.project);
  const legOf = dealLegs(design);
  const runTo = new Map();
  const runsBelow = (root) =>
    segmentsBelow(design, root.id).map((segment) => {
      const run = startRun(design, segment, runTo.get(segment.fromNodeId) ?? null, root.type === 'source');
      runTo.set(segment.toNodeId, run);
      return run;
    });

  const liveRuns = runsBelow(sourceOf(design));
  const sourceLegAmps = addUpCurrents(liveRuns, wiring, fixtureVolts, legOf);
  addUpDrops(liveRuns, wiring, fixtureVolts, legOf);
  const runs = liveRuns.concat(strayRoots(design).flatMap(runsBelow));
  return { wiring, fixtureVolts, legOf, runs, liveRuns, runTo, sourceLegAmps };
}
