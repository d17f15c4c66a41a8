import { expect, expectWires, test } from './fixtures.js';
import { CHAIN_WIRES, createChainDesign, POINTS } from './testDesigns.js';

async function pressKeys(app, ...keys) {
  for (const key of keys) await app.page.keyboard.press(key);
}

/** Presses Tab until `locator` has focus. */
async function tabToElement(app, locator) {
  await expect(async () => {
    await pressKeys(app, 'Tab');
    expect(await locator.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test.beforeEach(({ app }) => app.openDesign(createChainDesign()));

test('each tool has a shortcut, shown in its tooltip', async ({ app }) => {
  const shortcuts = { P: 'Add Pole', J: 'Add Junction Box', C: 'Connect', K: 'Calibrate', V: 'Select' };
  for (const [key, toolName] of Object.entries(shortcuts)) {
    await pressKeys(app, key.toLowerCase());
    await expect(app.getButton(toolName)).toHaveAttribute('aria-pressed', 'true');
    await app.getButton(toolName).hover();
    await expect(app.page.getByRole('tooltip')).toHaveText(`${toolName} (${key})`);
  }
});

test('Escape closes the editor', async ({ app }) => {
  await app.canvas.tapPoints(POINTS.P1);
  await app.editor.waitFor();
  await pressKeys(app, 'Escape');
  await expect(app.editor).toBeHidden();
});

test('Escape cancels a drag', async ({ app }) => {
  await app.canvas.startDrag(POINTS.P2, POINTS.P5);
  await pressKeys(app, 'Escape');
  await app.canvas.pointer.release();
  await expect(app.canvas.labels).toHaveText(['Source', 'P1', 'P2', '100 ft · #12', '100 ft · #12']);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('Delete, undo and redo act on the selected segment', async ({ app }) => {
  await app.canvas.tapPoints(POINTS.secondSegment);
  await pressKeys(app, 'Delete');
  await expectWires(app, ['Source>P1']);
  await pressKeys(app, 'Control+z');
  await expectWires(app, CHAIN_WIRES);
  await pressKeys(app, 'Control+Shift+z');
  await expectWires(app, ['Source>P1']);
});

test('100 arrow key moves undo to the start position', async ({ app }) => {
  await app.canvas.tapPoints(POINTS.P1);
  await pressKeys(app, ...Array(100).fill('ArrowDown'));
  expect((await app.readSavedDesign()).nodes[1].y).toBeGreaterThan(POINTS.P1.y + 100);
  await pressKeys(app, ...Array(100).fill('Control+z'));
  expect((await app.readSavedDesign()).nodes[1]).toMatchObject(POINTS.P1);
});

test('a pole can be added and connected without a pointer', async ({ app }) => {
  await tabToElement(app, app.getControl('application', 'Canvas'));
  await pressKeys(app, 'p', 'Enter', 'Shift+N');
  await tabToElement(app, app.getButton('Fed from: Nothing yet'));
  await pressKeys(app, 'Enter');
  await tabToElement(app, app.getControl('radio', 'P2'));
  await pressKeys(app, 'Space');
  await expectWires(app, [...CHAIN_WIRES, 'P2>P3']);
});

test('typing in a field does not trigger tool shortcuts', async ({ app }) => {
  await app.canvas.tapPoints(POINTS.P1);
  await app.getField('Label').clear();
  await app.getField('Label').pressSequentially('pvc-1\n');
  await expect(app.editor.getByRole('heading')).toHaveText('pvc-1');
});

test('closing a dialog with Escape returns focus to its button', async ({ app }) => {
  await tabToElement(app, app.getButton('Size wires'));
  await pressKeys(app, 'Enter');
  await app.dialog.waitFor();
  await pressKeys(app, 'Escape');
  await expect(app.dialog).toBeHidden();
  await expect(app.getButton('Size wires')).toBeFocused();
});

test('a menu item can be chosen with the arrow keys', async ({ app }) => {
  await tabToElement(app, app.getButton('More'));
  await pressKeys(app, 'Enter');
  await app.page.getByRole('menu').waitFor();
  await pressKeys(app, 'ArrowDown', 'Enter');
  await expect(app.getField('Project name')).toHaveValue('Test lot');
});
