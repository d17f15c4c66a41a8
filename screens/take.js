// Usage: npm run screens -- [--devices phone,phoneLandscape,tablet,desktop] [--output-directory screens]
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { AppDriver } from '../test/support/AppDriver.js';
import { launchChromium } from '../test/support/chromium.js';
import { DEVICES } from '../test/support/devices.js';
import { createPdfReader } from '../test/support/pdfReader.js';
import { serve } from '../test/support/serve.js';
import { stubDirectoryPicker } from '../test/support/syncDirectory.js';
import { SAMPLE_DESIGN, SAMPLE_PLAN_JPEG } from './galleryData.js';
import { SCENARIOS } from './scenarios.js';

// Longer than any animation, and than the autosave delay.
const CAPTURE_DELAY_MS = 1100;

const { values: options } = parseArgs({
  options: {
    devices: { type: 'string', default: 'phone,desktop' },
    'output-directory': { type: 'string', default: 'screens' },
  },
});
const outputDirectory = options['output-directory'];
const server = await serve('dist');
const browser = await launchChromium();

async function launchApp(deviceName) {
  const device = DEVICES[deviceName];
  const deviceScaleFactor = deviceName === 'phone' ? 2 : 1;
  const context = await browser.newContext({ ...device, deviceScaleFactor, serviceWorkers: 'block' });
  await stubDirectoryPicker(context);
  const app = new AppDriver(await context.newPage(), { origin: server.origin, hasTouch: device.hasTouch });
  await app.loadApp();
  return app;
}

async function saveScreenshot(page, fileName) {
  await page.mouse.move(0, 0);
  await page.waitForFunction(() => !document.querySelector('[role="progressbar"]'));
  await page.waitForTimeout(CAPTURE_DELAY_MS);
  await page.screenshot({ path: join(outputDirectory, fileName) });
}

async function saveReportPages() {
  const app = await launchApp('desktop');
  await app.openDesign(SAMPLE_DESIGN, SAMPLE_PLAN_JPEG);
  const { bytes } = await app.exportReport();
  const pdfReader = await createPdfReader(browser);
  const pageCount = (await pdfReader.readPageTexts(bytes)).length;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const dataUrl = await pdfReader.renderPage(bytes, { pageNumber });
    await writeFile(join(outputDirectory, `report-page-${pageNumber}.png`), dataUrl.split(',')[1], 'base64');
  }
  await pdfReader.close();
}

for (const deviceName of options.devices.split(',')) {
  for (const runScenario of SCENARIOS) {
    const app = await launchApp(deviceName);
    await runScenario(app, (screenName) => saveScreenshot(app.page, `${deviceName}-${screenName}.png`));
    await app.page.context().close();
  }
}
await saveReportPages();
await browser.close();
server.close();
