import { sumOf } from '../../utils/numbers.js';
import { MATERIALS, SIZES, wireName } from './tables.js';

function totalOf(name, runs, conductors) {
  const isKnown = runs.every((run) => run.lengthFt !== null);
  const feet = (lengthOf) => (isKnown ? sumOf(runs, lengthOf) : null);
  return {
    name,
    runCount: runs.length,
    routeFt: feet((run) => run.lengthFt - run.segment.allowanceFt),
    conductorFt: feet((run) => run.lengthFt * conductors),
    groundFt: feet((run) => run.lengthFt),
  };
}

/** Feet to price, by material and size, then in all. Conductors and the ground include allowances; the route doesn't. */
export function wireTotals({ runs, wiring }) {
  const totals = MATERIALS.flatMap((material) => SIZES.map((awg) => wireName({ awg, material })))
    .map((name) => [name, runs.filter((run) => wireName(run.segment) === name)])
    .filter(([, ofWire]) => ofWire.length > 0)
    .map(([name, ofWire]) => totalOf(name, ofWire, wiring.conductors));
  return totals.length > 1 ? [...totals, { ...totalOf('Total', runs, wiring.conductors), isTotal: true }] : totals;
}
