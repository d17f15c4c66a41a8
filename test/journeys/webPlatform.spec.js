import { createPlainPlan } from '../support/planPdfs.js';
import { expect, test } from './fixtures.js';
import { createSinglePoleDesign } from './testDesigns.js';

async function importPlanAndExport(app) {
  await app.openDesign(createSinglePoleDesign({ lengthFt: 100 }));
  await app.importPlan(await createPlainPlan());
  return app.exportReport();
}

test('the browser’s Back button steps back through the screens', async ({ app }) => {
  await app.createProject();
  await app.pressButton('Results');
  await app.summary.waitFor();
  await app.page.goBack();
  await app.waitForCanvas();
  await app.page.goBack();
  await expect(app.designRows).toBeVisible();
});

test('the browser’s Forward button reopens the design', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign());
  await app.page.goBack();
  await app.designRows.waitFor();
  await app.page.goForward();
  await expect(app.canvas.labels).toContainText(['P1']);
});

test('a reload restores the screen and the navigation stack', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({ loadVA: 1200 }));
  await app.pressButton('Results');
  await expect(app.page).toHaveURL(/view=results/);
  await app.page.reload();
  await expect(app.summary).toContainText('3.33%');
  await app.pressButton('Back');
  await expect(app.canvas.labels).toContainText(['P1']);
});

test('the URL of an unknown design shows a message', async ({ app, origin }) => {
  await app.page.goto(`${origin}/?design=unknown`);
  await expect(app.getText('This design isn’t here')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  const waitForServiceWorker = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

  test('after one visit, the app opens, imports and exports offline', async ({ app, context }) => {
    await waitForServiceWorker(app.page);
    await context.setOffline(true);
    await app.loadApp();
    const { bytes } = await importPlanAndExport(app);
    expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  test('every request goes to the app’s own origin', async ({ launchApp, context, origin }) => {
    const requestOrigins = new Set();
    context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
    const app = await launchApp(context);
    await waitForServiceWorker(app.page);
    await importPlanAndExport(app);
    expect([...requestOrigins]).toEqual([origin]);
  });
});
