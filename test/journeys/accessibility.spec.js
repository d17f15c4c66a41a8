import AxeBuilder from '@axe-core/playwright';
import { SCENARIOS } from '../../screens/scenarios.js';
import { DEVICES } from '../support/devices.js';
import { expect, test } from './fixtures.js';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const deviceName of ['phone', 'desktop']) {
  test.describe(deviceName, () => {
    test.use(DEVICES[deviceName]);

    for (const runScenario of SCENARIOS) {
      test(`${runScenario.name}: axe-core finds no serious violation`, async ({ app }) => {
        // Polling lets fade-in animations finish, since they lower the measured contrast.
        await runScenario(app, (screenName) =>
          expect.poll(() => findSeriousViolations(app.page), { message: screenName }).toEqual([]),
        );
      });
    }
  });
}
