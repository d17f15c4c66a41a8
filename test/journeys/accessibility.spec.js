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

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use(device);

    test('the More menu is entirely inside the viewport', async ({ app }) => {
      await app.createProject();
      await app.pressButton('More');
      // A trial click waits until the opening animation has finished.
      await app.getControl('menuitem', 'Project Setup').click({ trial: true });
      await expect(app.page.getByRole('menu')).toBeInViewport({ ratio: 1 });
    });

    test('Save scrolls an invalid field into view', async ({ app }) => {
      await app.pressButton('New');
      await app.selectRadio('#10');
      await app.pressButton('Save');
      await expect(app.page.getByRole('alert')).toBeInViewport();
    });
  });
}
