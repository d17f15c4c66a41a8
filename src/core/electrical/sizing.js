import { formatPercent, leastBy, sumOf } from '../../utils/numbers.js';
import { segmentName, segmentsAbove } from '../circuit/tree.js';
import { resizeWires } from '../circuit/wireEdits.js';
import { analyse } from './analyse.js';
import { breakerFor, wireOverload, wireSuffices } from './loading.js';
import { CIRCULAR_MILS, SIZES, VOLTAGES } from './tables.js';
import { taper } from './taper.js';

const THICKEST = SIZES.length - 1;

const analyseWith = (design, sizes) => analyse(resizeWires(design, { sizes }).design);

/** The analysis that each size of one segment would give, as { awg, analysis }. */
export const outcomesBySize = (design, segmentId) =>
  SIZES.map((awg) => ({ awg, analysis: analyseWith(design, [[segmentId, awg]]) }));

/** Circular mils × feet, for one conductor of each run. */
const computeMetalVolume = ({ runs }) =>
  sumOf(runs, (run) => CIRCULAR_MILS[SIZES.indexOf(run.segment.awg)] * run.lengthFt);

function propose(design, { runs }, sizeOf) {
  const changes = runs
    .map((run) => ({ run, awg: SIZES[sizeOf(run)] }))
    .filter(({ run, awg }) => awg !== run.segment.awg);
  const sizes = changes.map(({ run, awg }) => [run.segment.id, awg]);
  const analysis = analyseWith(design, sizes);
  return { edit: { type: 'resizeWires', sizes }, changes, analysis, metal: computeMetalVolume(analysis) };
}

const passes = (proposal) => proposal?.analysis.verdict === 'pass' && proposal.analysis.loadingVerdict === 'pass';

function beyondThickest(design, run, why) {
  const branch = segmentName(design, segmentsAbove(design, run.to.id).at(-1));
  const advice =
    design.project.systemVoltage < VOLTAGES.at(-1)
      ? 'Use a higher voltage, or split the branch.'
      : 'There is no higher voltage, so split the branch.';
  return { impossible: `Even #${SIZES[THICKEST]} fails on the branch ${branch}: ${why} ${advice}` };
}

/**
 * For a complete design, the least metal that passes both verdicts: { tapered, uniform }, each a proposal of
 * { edit, changes, analysis, metal }. Or { impossible }, with the reason. Each proposal is checked by `analyse`.
 */
export function sizeWires(design, analysis, minimumAwg = SIZES[0]) {
  if (analysis.breakerOverload) return { impossible: `No wire size helps: ${analysis.breakerOverload}` };

  // #12 aluminum brings its own 15 A breaker, where the load allows one.
  const breakerAmps = breakerFor(design.project, analysis.sourceAmps, true);
  const wireOf = (run, awg) => ({ awg, material: run.segment.material });
  const minimum = SIZES.indexOf(minimumAwg);
  const thinnestOf = (run) =>
    SIZES.findIndex((awg, size) => size >= minimum && wireSuffices(wireOf(run, awg), run.amps, breakerAmps));

  const tooHot = analysis.runs.find((run) => thinnestOf(run) === -1);
  if (tooHot) {
    return beyondThickest(design, tooHot, wireOverload(wireOf(tooHot, SIZES[THICKEST]), tooHot.amps, breakerAmps));
  }

  let uniformSize = Math.max(...analysis.runs.map(thinnestOf));
  const throughout = (size) => ({ ...propose(design, analysis, () => size), awg: SIZES[size] });
  let uniform = throughout(uniformSize);
  while (!passes(uniform) && uniformSize < THICKEST) uniform = throughout(++uniformSize);
  if (!passes(uniform)) {
    const { worst } = uniform.analysis;
    return beyondThickest(design, worst, `the drop at ${worst.to.label} is ${formatPercent(worst.cumulativePercent)}.`);
  }

  const sizes = taper(analysis, thinnestOf, uniformSize);
  const tapered = sizes && propose(design, analysis, (run) => sizes.get(run));
  return { uniform, tapered: leastBy([tapered, uniform].filter(passes), (proposal) => proposal.metal) };
}
