import { leastBy, sumOf } from '../../utils/numbers.js';
import { polesOf } from '../circuit/tree.js';
import { checkLoading } from './loading.js';
import { solve } from './solve.js';

/**
 * Everything that follows from a design. Screens and the report show this and calculate nothing themselves.
 * `verdict` (voltage drop) and `loadingVerdict` are 'pass', 'fail' or 'incomplete'.
 * `worst` is the run to the loaded pole with the largest known drop, or null.
 */
export function analyse(design) {
  const solved = solve(design);
  const { runs, liveRuns, runTo } = solved;
  const poles = polesOf(design);
  const totalVA = sumOf(poles, (pole) => pole.loadVA ?? 0);
  const gaps = {
    unconnected: design.nodes.filter((node) => node.type !== 'source' && !runTo.get(node.id)?.connected),
    unloaded: poles.filter((pole) => pole.loadVA === null),
    unmeasured: runs.filter((run) => run.lengthFt === null),
  };
  const loadIsKnown = totalVA > 0 && gaps.unconnected.length === 0 && gaps.unloaded.length === 0;
  const worst = leastBy(liveRuns, (run) =>
    run.to.loadVA > 0 && run.cumulativeVolts !== null ? -run.cumulativeVolts : Infinity,
  );

  const loading = checkLoading(design.project, solved);
  const isOverloaded = loading.breakerOverload !== null || loading.wireOverloads.size > 0;
  const loadingIfNotOver = loadIsKnown ? 'pass' : 'incomplete';

  return {
    ...solved,
    ...loading,
    poles,
    totalVA,
    sourceAmps: liveRuns.some((run) => run.hasUnknownLoad) ? null : solved.wiring.current(solved.sourceLegAmps),
    gaps,
    worst,
    cannotSupply: worst?.endVolts === 0,
    verdict: loadIsKnown && gaps.unmeasured.length === 0 ? worst.verdict : 'incomplete',
    loadingVerdict: isOverloaded ? 'fail' : loadingIfNotOver,
  };
}

/** "AB" or "A" for a pole, in the wirings that have phases. Otherwise null. */
export const phaseNameOf = (analysis, nodeId) => analysis.wiring.legNames?.[analysis.legOf.get(nodeId)] ?? null;
