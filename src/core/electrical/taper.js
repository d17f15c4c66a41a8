// Finds the least metal that passes, by dynamic programming from the leaves to the source.
//
// An option is one way to size everything below a place: its metal, and on each leg (a, b, c) the largest drop
// from there to a loaded pole, in percent. A frontier lists the options worth keeping, by rising metal and falling
// drop. With one leg that is exact. With three, options are ranked as if the wires above were the reference size.
import { LIMIT_PERCENT } from './solve.js';
import { CIRCULAR_MILS, ohmsPer1000Ft, SIZES } from './tables.js';

// The most that still rounds to the limit.
const BUDGET_PERCENT = LIMIT_PERCENT + 0.005 - 1e-8;
const EXACT_UP_TO_RUNS = 60;
const OPTIONS_KEPT_WHEN_THINNING = 40;

const NO_DROP = { a: 0, b: 0, c: 0 };

const worstOf = (option, above) => Math.max(option.a + above.a, option.b + above.b, option.c + above.c);
const sum = (x, y) => ({ a: x.a + y.a, b: x.b + y.b, c: x.c + y.c });
const perLeg = (valueOf) => ({ a: valueOf(0), b: valueOf(1), c: valueOf(2) });

const makeOption = (a, b, c, metal, run, size, below, beside) => ({ a, b, c, metal, run, size, below, beside });

/** What each run adds at each size, and bounds on the drop at its far end. */
function describeSteps({ liveRuns, wiring, fixtureVolts }, thinnestOf, referenceSize) {
  const source = { least: NO_DROP, likely: NO_DROP, most: SIZES.map(() => NO_DROP), frontiers: [] };
  const steps = new Map();
  for (const run of liveRuns) {
    const above = steps.get(run.upstream) ?? source;
    const thinnest = thinnestOf(run);
    const ohms = SIZES.map((awg) => (run.lengthFt * ohmsPer1000Ft({ awg, material: run.segment.material })) / 1000);
    const rates = [0, 1, 2].map((leg) => (100 * wiring.dropPerOhm(run.legAmps, leg)) / fixtureVolts);
    // On a leg whose drop is negative, the thinner wire is the kinder one.
    const dropAt = (size, sizeIfNegative = size) =>
      perLeg((leg) => rates[leg] * ohms[Math.max(rates[leg] < 0 ? sizeIfNegative : size, thinnest)]);
    const thickest = SIZES.length - 1;
    steps.set(run, {
      run,
      above,
      thinnest,
      dropAt,
      least: sum(above.least, dropAt(thickest, thinnest)),
      likely: sum(above.likely, dropAt(referenceSize)),
      most: SIZES.map((_, size) => sum(above.most[size], dropAt(size, thickest))),
      frontiers: [],
    });
  }
  return { source, steps: [...steps.values()] };
}

/** Two branches side by side: only more metal on the worse one can lower their worst drop. */
function sideBySide(first, second, above) {
  const frontier = [];
  for (let i = 0, j = 0; i < first.length && j < second.length;) {
    const [x, y] = [first[i], second[j]];
    frontier.push(
      makeOption(Math.max(x.a, y.a), Math.max(x.b, y.b), Math.max(x.c, y.c), x.metal + y.metal, null, 0, x, y),
    );
    if (worstOf(x, above) >= worstOf(y, above)) i++;
    else j++;
  }
  return frontier;
}

/** Merges the options where a run is thinner than `size` with those where it is exactly that. */
function allowSize(step, size, thinner, below, isThinning) {
  const { run, above } = step;
  const drop = step.dropAt(size);
  const metal = CIRCULAR_MILS[size] * run.lengthFt;
  const own = perLeg((leg) => (run.to.loadVA > 0 && leg === run.leg ? 0 : -Infinity));
  const extend = (option) =>
    makeOption(
      Math.max(option.a, own.a) + drop.a,
      Math.max(option.b, own.b) + drop.b,
      Math.max(option.c, own.c) + drop.c,
      option.metal + metal,
      run,
      size,
      option,
      null,
    );

  const frontier = [];
  let lowest = Infinity;
  for (let i = 0, j = 0; i < thinner.length || j < below.length;) {
    const takeThinner = j === below.length || (i < thinner.length && thinner[i].metal <= below[j].metal + metal);
    const option = takeThinner ? thinner[i++] : extend(below[j++]);
    if (worstOf(option, above.least) > BUDGET_PERCENT) continue;
    const passesWhateverIsAbove = worstOf(option, above.most[size]) <= BUDGET_PERCENT;
    const rank = worstOf(option, above.likely);
    if (rank < lowest || passesWhateverIsAbove) frontier.push(option);
    if (passesWhateverIsAbove) break;
    lowest = Math.min(lowest, rank);
  }
  return isThinning && frontier.length > OPTIONS_KEPT_WHEN_THINNING ? thin(frontier, above.likely) : frontier;
}

/** Keeps both ends and, in each band of drop between them, the option that trades metal for drop best. */
function thin(frontier, above) {
  const last = frontier.length - 1;
  const band = (worstOf(frontier[0], above) - worstOf(frontier[last], above)) / (OPTIONS_KEPT_WHEN_THINNING * 0.75);
  const kept = [frontier[0]];
  for (let start = 1, end = 1; start < last; start = end) {
    const top = worstOf(frontier[start], above);
    do end++;
    while (end < last && top - worstOf(frontier[end], above) < band);
    const [before, after] = [frontier[start - 1], frontier[end]];
    const price = (after.metal - before.metal) / (worstOf(before, above) - worstOf(after, above));
    let best = frontier[start];
    for (let index = start + 1; index < end; index++) {
      const option = frontier[index];
      if (option.metal - best.metal < price * (worstOf(best, above) - worstOf(option, above))) best = option;
    }
    kept.push(best);
  }
  kept.push(frontier[last]);
  return kept;
}

function sizesIn(options) {
  const sizes = new Map();
  for (const waiting = [...options]; waiting.length > 0;) {
    const { run, size, below, beside } = waiting.pop();
    if (run) sizes.set(run, size);
    if (below) waiting.push(below);
    if (beside) waiting.push(beside);
  }
  return sizes;
}

/** A map from each run to its index in SIZES, never growing downstream. Null if nothing passes. */
export function taper(analysis, thinnestOf, referenceSize) {
  const { source, steps } = describeSteps(analysis, thinnestOf, referenceSize);
  const nothingBelow = [makeOption(-Infinity, -Infinity, -Infinity, 0, null, 0, null, null)];
  for (const step of steps.reverse()) {
    let frontier = [];
    const upToEachSize = SIZES.map((_, size) => {
      if (size < step.thinnest) return frontier;
      const [first = nothingBelow, ...rest] = step.frontiers.map((branch) => branch[size]);
      const below = rest.reduce((joined, branch) => sideBySide(joined, branch, step.likely), first);
      frontier = allowSize(step, size, frontier, below, steps.length > EXACT_UP_TO_RUNS);
      return frontier;
    });
    step.frontiers = null;
    step.above.frontiers.push(upToEachSize);
  }
  const cheapest = source.frontiers.map((branch) => branch.at(-1)[0]);
  return cheapest.every(Boolean) ? sizesIn(cheapest) : null;
}
