import { readFileSync } from 'node:fs';
import { readDesignFile } from '../../src/core/design/designFile.js';
import { analyse } from '../../src/core/electrical/analyse.js';
import { headlineFigures } from '../../src/core/report/tables.js';
import { designOf } from '../support/designs.js';
import published from './published-examples.json';
import simulated from './simulated-circuits.json';

const analyseCase = ({ systemVoltage, wiring, nodes }) => analyse(designOf({ systemVoltage, wiring }, nodes));
const expectWithin = (actual, expected) => expect(Math.abs(actual - expected)).toBeLessThan(0.0001);

test.each(simulated)('agrees with ngspice on $name', (circuit) => {
  const { runTo, worst } = analyseCase(circuit);
  for (const { label, amps, dropVolts } of circuit.nodes) {
    expectWithin(runTo.get(label).amps, amps);
    expectWithin(runTo.get(label).cumulativeVolts, dropVolts);
  }
  expect(worst.to.label).toBe(circuit.worstPole);
  expectWithin(worst.cumulativePercent, circuit.worstPercent);
});

test.each(published)('agrees with $source', (example) => {
  const { worst } = analyseCase(example);
  const ours = { worstVolts: worst.cumulativeVolts, worstPercent: worst.cumulativePercent, endVolts: worst.endVolts };
  for (const [figure, printed] of Object.entries(example.printed)) {
    expect(ours[figure]).toBeCloseTo(printed, String(printed).split('.')[1].length);
  }
});

test('the example file reads 2.00% and 2.40 V at P2', () => {
  const { design } = readDesignFile(readFileSync('test/reference/example.lotwire'));
  expect(headlineFigures(analyse(design))).toMatchObject([
    { label: 'Worst case, at P2', text: '2.00%' },
    { text: '2.40 V' },
    { text: '117.60 V' },
  ]);
});
