import { readFileSync } from 'node:fs';
import { writeStoredFiles } from '../support/indexedDb.js';
import { expect, test } from './fixtures.js';

const SAMPLE_NAME = 'Cedar Ridge Market (sample)';
const SAMPLE_MENU = `Actions for ${SAMPLE_NAME}`;
const EXAMPLE_TEXT = readFileSync('test/reference/example.lotwire', 'utf8');

test.describe('with the sample lot', () => {
  test.beforeEach(async ({ app }) => {
    await app.openSampleLot();
    await app.pressButton('Back');
  });

  test('Rename saves a new revision', async ({ app }) => {
    await app.selectMenuItem(SAMPLE_MENU, 'Rename');
    await app.submitField('Project name', 'South lot');
    await expect(app.designRows).toContainText([/South lot.*Revision 2/]);
  });

  test('Delete removes the design after confirmation', async ({ app }) => {
    await app.selectMenuItem(SAMPLE_MENU, 'Delete');
    await app.pressButton('Delete');
    await expect(app.getText('No designs yet')).toBeVisible();
  });

  test('a duplicate keeps its plan when the original is deleted', async ({ app }) => {
    await app.selectMenuItem(SAMPLE_MENU, 'Duplicate');
    await expect(app.designRows).toHaveCount(2);
    await app.selectMenuItem(SAMPLE_MENU, 'Delete');
    await app.pressButton('Delete');
    await expect(app.designRows).toHaveCount(1);
    await app.openListedDesign('(copy)');
    await expect(app.canvas.planImage).toBeAttached();
  });

  test('search filters by circuit number, ignoring case', async ({ app }) => {
    await app.createProject({ name: 'Other lot' });
    await app.pressButton('Back');
    await app.getField('Search').fill('hp1');
    await expect(app.designRows).toHaveText([/Cedar Ridge/]);
  });

  test('New circuit on this plan keeps the plan, scale and source only', async ({ app }) => {
    await app.openListedDesign(SAMPLE_NAME);
    const original = await app.readSavedDesign();
    await app.selectMenuItem('More', 'New circuit on this plan');
    await app.submitField('Circuit number', 'HP1-9');
    await expect(app.canvas.labels).toHaveText(['Source']);
    expect(await app.readSavedDesign()).toMatchObject({
      project: { name: SAMPLE_NAME, circuitNumber: 'HP1-9', feetPerUnit: original.project.feetPerUnit },
      plan: original.plan,
      nodes: [original.nodes[0]],
    });
  });

  test('a saved .lotwire file opens on another device, with its plan', async ({ app, launchApp, browser }) => {
    const file = await app.captureDownload(() => app.selectMenuItem(SAMPLE_MENU, 'Save as file'));
    const otherApp = await launchApp(await browser.newContext());
    await otherApp.pickFile('Open file', file);
    await expect(otherApp.canvas.planImage).toBeAttached();
    await expect(otherApp.canvas.labels).toContainText(['P12']);
  });

  test('a damaged stored file is named and does not hide other designs', async ({ app }) => {
    await writeStoredFiles(app.page, [['abc-1.json', '{"formatVersion":1,"project":{"name":"East lot"']]);
    await app.page.reload();
    await expect(app.getText('A saved copy of East lot is damaged')).toBeVisible();
    await expect(app.designRows).toHaveCount(1);
  });
});

function createLoopedFileText() {
  const design = JSON.parse(EXAMPLE_TEXT);
  const [segment] = design.segments;
  design.segments.push({ ...segment, id: 'loop', fromNodeId: segment.toNodeId, toNodeId: segment.fromNodeId });
  return JSON.stringify(design);
}

for (const [description, createText, expectedMessage] of [
  ['a truncated file', () => EXAMPLE_TEXT.slice(0, 400), 'cut short'],
  ['a file with a loop', createLoopedFileText, 'loops back to the source'],
  ['a newer format', () => JSON.stringify({ formatVersion: 2 }), 'newer version of Lotwire'],
  ['a file over 40 MB', () => ' '.repeat(40 * 1024 * 1024 + 1), 'up to 40 MB'],
]) {
  test(`Open file names the cause for ${description}`, async ({ app }) => {
    await app.pickFile('Open file', { name: 'lot.lotwire', bytes: Buffer.from(createText()) });
    await expect(app.dialog).toContainText(expectedMessage);
  });
}
