// The second verdict: can the wires and the breaker carry the load?
import { formatAmps } from '../../utils/numbers.js';
import { ampacity, BREAKER_SIZES, largestBreaker, wireName } from './tables.js';

/** Marks an overloaded segment in labels and tables. */
export const OVERLOAD_SIGN = '†';

const CONTINUOUS_FACTOR = 1.25;
const SMALLEST_USUAL_BREAKER = 20;

// The margin keeps exactly 16 A within a 20 A rating, whatever floating point makes of it.
const carries = (ratingAmps, amps) => CONTINUOUS_FACTOR * amps <= ratingAmps + 1e-9;

const continuous = (amps) => `125% of ${formatAmps(amps)} is ${formatAmps(CONTINUOUS_FACTOR * amps)}`;

/** The user's breaker, or the smallest that carries the load. Null past the largest. */
export function breakerFor(project, sourceAmps, allowFifteen) {
  const sizes = BREAKER_SIZES.filter((size) => allowFifteen || size >= SMALLEST_USUAL_BREAKER);
  return project.breakerAmps ?? sizes.find((size) => carries(size, sourceAmps)) ?? null;
}

export const wireSuffices = (wire, amps, breakerAmps) =>
  carries(ampacity(wire), amps) && (breakerAmps === null || breakerAmps <= largestBreaker(wire));

/** Why a wire can't take this current behind this breaker, or null. */
export function wireOverload(wire, amps, breakerAmps) {
  if (wireSuffices(wire, amps, breakerAmps)) return null;
  return carries(ampacity(wire), amps)
    ? `${wireName(wire)} allows a breaker of at most ${largestBreaker(wire)} A, and this one is ${breakerAmps} A.`
    : `${continuous(amps)}, over the ${ampacity(wire)} A ampacity of ${wireName(wire)}.`;
}

/** Why the circuit's breaker can't take the current leaving the source, or null. */
export function breakerOverload(sourceAmps, breakerAmps) {
  const largest = BREAKER_SIZES.at(-1);
  if (!carries(largest, sourceAmps))
    return `${continuous(sourceAmps)}, over a ${largest} A breaker. Split the circuit.`;
  if (carries(breakerAmps, sourceAmps)) return null;
  return `${continuous(sourceAmps)}, over the ${breakerAmps} A breaker. Choose a larger one, or split the circuit.`;
}

/** Judges the loads entered so far: more load can only make an overload worse. */
export function checkLoading(project, { wiring, liveRuns, sourceLegAmps }) {
  const sourceAmps = wiring.current(sourceLegAmps);
  const hasThinAluminum = liveRuns.some(({ segment }) => largestBreaker(segment) < SMALLEST_USUAL_BREAKER);
  const breakerAmps = breakerFor(project, sourceAmps, hasThinAluminum);
  const wireOverloads = new Map();
  for (const { segment, legAmps } of liveRuns) {
    const reason = wireOverload(segment, wiring.current(legAmps), breakerAmps);
    if (reason) wireOverloads.set(segment.id, reason);
  }
  return { breakerAmps, wireOverloads, breakerOverload: breakerOverload(sourceAmps, breakerAmps) };
}
