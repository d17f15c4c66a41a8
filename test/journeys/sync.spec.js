import { DEVICES } from '../support/devices.js';
import { copySyncDirectory, enableSync } from '../support/syncDirectory.js';
import { test as base, expect } from './fixtures.js';

const DIRECTORY_NAME = 'FIELD7-Lotwire';
const SAMPLE_NAME = 'Cedar Ridge Market (sample)';

// Separate browser contexts have separate IndexedDB stores and separate sync directories.
const test = base.extend({
  async tablet({ launchApp, browser }, use) {
    const tablet = await launchApp(await browser.newContext(DEVICES.tablet));
    await tablet.openSampleLot();
    await tablet.pressButton('Back');
    await enableSync(tablet, 'FIELD7');
    await tablet.pressButton('Back');
    await use(tablet);
  },
  async desktop({ app }, use) {
    await enableSync(app, ' field 7 ');
    await app.pressButton('Back');
    await use(app);
  },
});

/** Copies the sync directory from `fromApp` to `toApp`, then restarts `toApp`. */
async function deliverFiles(fromApp, toApp) {
  await copySyncDirectory(fromApp.page, toApp.page, DIRECTORY_NAME);
  await toApp.loadApp();
}

async function renameSample(app, name) {
  await app.selectMenuItem(`Actions for ${SAMPLE_NAME}`, 'Rename');
  await app.submitField('Project name', name);
  await expect(app.designRows).toContainText([name]);
}

test('12. an edit on the tablet appears on the desktop with its new revision and plan', async ({ tablet, desktop }) => {
  await deliverFiles(tablet, desktop);
  await expect(desktop.designRows).toHaveText([/12 poles.*Revision 1/]);

  await tablet.openListedDesign(SAMPLE_NAME);
  await tablet.pressButton('Add Pole');
  await tablet.canvas.tapPoints({ x: 1900, y: 500 });
  await tablet.pressButton('Back');
  await expect(tablet.designRows).toHaveText([/Revision 2/]);

  await deliverFiles(tablet, desktop);
  await expect(desktop.designRows).toHaveText([/13 poles.*Revision 2/]);
  await desktop.openListedDesign(SAMPLE_NAME);
  await expect(desktop.canvas.planImage).toBeAttached();
});

test('edits on both devices are both kept, and the conflict is listed', async ({ tablet, desktop }) => {
  await deliverFiles(tablet, desktop);
  await renameSample(tablet, 'From tablet');
  await renameSample(desktop, 'From desktop');
  await deliverFiles(tablet, desktop);
  await expect(desktop.designRows).toHaveText([/From desktop/, /From tablet/]);
  await desktop.pressButton('Sync Settings');
  await expect(desktop.getText('(conflict copy)')).toBeVisible();
});

test('a delete reaches the other device', async ({ tablet, desktop }) => {
  await deliverFiles(tablet, desktop);
  await desktop.selectMenuItem(`Actions for ${SAMPLE_NAME}`, 'Delete');
  await desktop.pressButton('Delete');
  await desktop.getText('No designs yet').waitFor();
  await deliverFiles(desktop, tablet);
  await expect(tablet.getText('No designs yet')).toBeVisible();
});

test('returning to the app pulls new designs', async ({ tablet, desktop }) => {
  await copySyncDirectory(tablet.page, desktop.page, DIRECTORY_NAME);
  await desktop.page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(desktop.designRows).toHaveCount(1);
});

test.describe('after a rejected upload', () => {
  const NOTHING_PENDING = 'Nothing is waiting to be copied.';

  test.beforeEach(async ({ tablet }) => {
    await tablet.page.clock.install();
    await tablet.loadApp();
    await tablet.page.evaluate(() => {
      const { prototype } = FileSystemFileHandle;
      const { createWritable } = prototype;
      prototype.createWritable = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
      window.restoreWrites = () => Object.assign(prototype, { createWritable });
    });
    await renameSample(tablet, 'South lot');
    await tablet.pressButton('Sync Settings');
    await expect(tablet.page.getByRole('alert')).toContainText('The sync folder refused access.');
  });

  test('the design stays pending', async ({ tablet }) => {
    await expect(tablet.getText('1 design: South lot')).toBeVisible();
  });

  test('the next launch retries it', async ({ tablet }) => {
    await tablet.page.reload();
    await expect(tablet.getText(NOTHING_PENDING)).toBeVisible();
  });

  test('it is retried after 5 minutes', async ({ tablet }) => {
    await tablet.page.evaluate(() => void window.restoreWrites());
    await tablet.page.clock.fastForward('05:00');
    await expect(tablet.getText(NOTHING_PENDING)).toBeVisible();
  });
});

test('an expired directory permission can be granted again from the Project List', async ({ tablet }) => {
  await tablet.page.addInitScript(() => {
    let permission = 'prompt';
    FileSystemHandle.prototype.queryPermission = async () => permission;
    FileSystemHandle.prototype.requestPermission = async () => (permission = 'granted');
  });
  await tablet.loadApp();
  await tablet.pressButton('Reconnect folder');
  await expect(tablet.getText('Sync is paused')).toBeHidden();
});

test('a browser without a directory picker explains the alternative', async ({ app }) => {
  await app.page.addInitScript(() => (window.showDirectoryPicker = undefined));
  await app.loadApp();
  await app.pressButton('Sync Settings');
  await expect(app.getText('This browser can’t choose a folder')).toBeVisible();
});

test('a pairing code cannot contain a path', async ({ desktop }) => {
  await desktop.pressButton('Sync Settings');
  await desktop.submitField('Pairing code', '../other');
  await expect(desktop.page.getByRole('alert')).toHaveText('Use only the letters A to Z and digits.');
});
