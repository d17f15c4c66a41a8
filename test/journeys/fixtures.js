import { test as base, expect } from '@playwright/test';
import { AppDriver } from '../support/AppDriver.js';
import { wiresOf } from '../support/designs.js';
import { DEVICES } from '../support/devices.js';
import { createPdfReader } from '../support/pdfReader.js';
import { serve } from '../support/serve.js';
import { stubDirectoryPicker } from '../support/syncDirectory.js';

export { expect };

export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern as the first parameter.
    async ({}, use) => {
      const server = await serve('dist');
      await use(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  pdfReader: [
    async ({ browser }, use) => {
      const pdfReader = await createPdfReader(browser);
      await use(pdfReader);
      await pdfReader.close();
    },
    { scope: 'worker' },
  ],

  /** `launchApp(context)` opens the Project List in a new tab. Any console error in that tab fails the test. */
  async launchApp({ origin, hasTouch }, use) {
    const consoleErrors = [];
    const pages = [];
    await use(async (context) => {
      await stubDirectoryPicker(context);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => consoleErrors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.push(message.text());
      });
      const app = new AppDriver(page, { origin, hasTouch });
      await app.loadApp();
      return app;
    });
    for (const page of pages) await page.close();
    expect(consoleErrors).toEqual([]);
  },

  async app({ launchApp, context }, use) {
    await use(await launchApp(context));
  },
});

/** Declares the tests of `defineTests` four times: phone and tablet viewports, with touch and with a mouse. */
export function describeForEachInput(defineTests) {
  for (const deviceName of ['phone', 'tablet']) {
    for (const hasTouch of [true, false]) {
      test.describe(`${deviceName}, ${hasTouch ? 'touch' : 'mouse'}`, () => {
        test.use({ viewport: DEVICES[deviceName].viewport, hasTouch });
        defineTests();
      });
    }
  }
}

/** Asserts the saved design's segments, each given as "parentLabel>childLabel". */
export async function expectWires(app, expectedWires) {
  await expect.poll(async () => wiresOf(await app.readSavedDesign())).toEqual([...expectedWires].sort());
}
