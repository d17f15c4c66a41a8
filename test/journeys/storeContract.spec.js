import { build } from 'esbuild';
import { STORE_CONTRACT } from '../support/storeContract.js';
import { stubDirectoryPicker } from '../support/syncDirectory.js';
import { expect, test } from './fixtures.js';

test.beforeEach(async ({ page, context, origin }) => {
  const bundle = await build({ entryPoints: ['test/journeys/storeContract.page.js'], bundle: true, write: false });
  await stubDirectoryPicker(context);
  // Any URL on the origin gives access to its storage without starting the app.
  await page.goto(`${origin}/manifest.json`);
  await page.addScriptTag({ content: bundle.outputFiles[0].text });
});

for (const storeName of ['IndexedDB', 'sync directory']) {
  for (const [caseIndex, { name, expected }] of STORE_CONTRACT.entries()) {
    test(`${storeName}: ${name}`, async ({ page }) => {
      const actual = await page.evaluate((request) => window.runContractCase(request), { storeName, caseIndex });
      expect(actual).toEqual(expected);
    });
  }
}
