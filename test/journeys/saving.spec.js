import { readStoredVersions } from '../support/indexedDb.js';
import { expect, test } from './fixtures.js';
import { createSinglePoleDesign, POINTS } from './testDesigns.js';

/** While `isFull` is true, every IndexedDB put throws QuotaExceededError. */
function setStorageFull(page, isFull) {
  return page.evaluate((shouldThrow) => {
    window.originalPut ??= IDBObjectStore.prototype.put;
    const throwQuotaError = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = shouldThrow ? throwQuotaError : window.originalPut;
  }, isFull);
}

test.beforeEach(async ({ app }) => {
  await app.openDesign(createSinglePoleDesign());
  await app.pressButton('Add Pole');
});

test('an edit survives closing the tab immediately', async ({ app, launchApp, context }) => {
  await app.canvas.tapPoints(POINTS.P2);
  await app.page.close();
  const reopenedApp = await launchApp(context);
  await expect(reopenedApp.designRows).toHaveText([/2 poles/]);
});

test('text still in a field survives a reload', async ({ app }) => {
  await app.pressButton('Select');
  await app.canvas.tapPoints(POINTS.P1);
  await app.getField('Label').fill('Gate');
  await app.page.reload();
  await expect(app.canvas.labels).toContainText(['Gate']);
});

test('an edit in one tab appears in another', async ({ app, launchApp, context }) => {
  const secondTab = await launchApp(context);
  await secondTab.openListedDesign('Test lot');
  await app.canvas.tapPoints(POINTS.P2);
  await expect(secondTab.canvas.labels).toContainText(['P2']);
});

test('concurrent edits in two tabs are both kept', async ({ app, launchApp, context }) => {
  const secondTab = await launchApp(context);
  await secondTab.openListedDesign('Test lot');
  await secondTab.pressButton('Add Junction Box');

  // Holding the storage lock guarantees that neither tab sees the other's save before editing.
  const releaseLock = await app.page.evaluateHandle(
    () => new Promise((onAcquired) => navigator.locks.request('lotwire.designs', () => new Promise(onAcquired))),
  );
  await app.canvas.tapPoints(POINTS.P2);
  await secondTab.canvas.tapPoints(POINTS.P4);
  await releaseLock.evaluate((release) => release());
  await Promise.all([app.waitUntilSaved(), secondTab.waitUntilSaved()]);

  const versions = await readStoredVersions(app.page);
  expect(versions.map(({ nodes }) => nodes.at(-1).label).sort()).toEqual(['J1', 'P2']);
  await app.pressButton('Back');
  await expect(app.getText('Test lot (conflict copy)')).toBeVisible();
});

test.describe('when storage is full', () => {
  test.beforeEach(async ({ app }) => {
    await setStorageFull(app.page, true);
    await app.canvas.tapPoints(POINTS.P2);
    await expect(app.page.getByRole('alert')).toContainText('Not savedStorage is full.');
  });

  test('the last good save is kept', async ({ app }) => {
    const versions = await readStoredVersions(app.page);
    expect(versions.map(({ nodes }) => nodes.length)).toEqual([2]);
  });

  test('Save as file contains the unsaved edit', async ({ app }) => {
    const { bytes } = await app.captureDownload(() => app.pressButton('Save as file'));
    expect(JSON.parse(bytes).nodes).toHaveLength(3);
  });

  test('Retry saves the edit, even after leaving the design', async ({ app }) => {
    await app.pressButton('Back');
    await app.designRows.waitFor();
    await app.page.evaluate(() => navigator.locks.request('lotwire.designs', () => {}));
    await setStorageFull(app.page, false);
    await app.pressButton('Retry');
    await expect(app.designRows).toHaveText([/2 poles/]);
    await expect(app.page.getByRole('alert')).toBeHidden();
  });
});
