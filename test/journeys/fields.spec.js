import { expect, test } from './fixtures.js';
import { createChainDesign, createSinglePoleDesign, POINTS } from './testDesigns.js';

test.describe('Node Editor', () => {
  test.beforeEach(async ({ app }) => {
    await app.openDesign(createChainDesign({}, { loadVA: null }));
    await app.canvas.tapPoints(POINTS.P1);
  });

  for (const [text, expectedError] of [
    ['150 W', 'Enter VA, not watts'],
    ['100001', '0 to 100,000 VA'],
    ['-5', 'negative'],
  ]) {
    test(`a load of "${text}" shows an error and changes nothing`, async ({ app }) => {
      await app.submitField('Pole load', text);
      await expect(app.editor.getByRole('alert')).toContainText(expectedError);
      await expect(app.getButton('Undo')).toBeDisabled();
    });
  }

  test('changing the fixture count keeps VA each', async ({ app }) => {
    await app.submitField('Fixtures', '2');
    await expect(app.getField('Pole load')).toHaveValue('240');
  });

  test('text applies when the editor closes, not while typing', async ({ app }) => {
    await app.getField('Pole load').fill('1.2 kVA');
    await expect(app.getButton('Undo')).toBeDisabled();
    await app.pressButton('Close');
    expect((await app.readSavedDesign()).nodes[1].loadVA).toBe(1200);
  });

  test('pending text applies to its own pole when another is tapped', async ({ app }) => {
    await app.getField('Pole load').fill('450');
    await app.canvas.tapPoints(POINTS.P2);
    expect((await app.readSavedDesign()).nodes.map((node) => node.loadVA)).toEqual([0, 450, null]);
  });

  test('a load can be copied to the poles that have none', async ({ app }) => {
    await app.pressButton('Use for the 1 pole with no load');
    await expect(app.statusBar).toContainText('Within the 3% limit');
  });
});

test('a manual length completes an uncalibrated design', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({ loadVA: 1200 }, { feetPerUnit: null }));
  await expect(app.canvas.labels).toContainText(['uncalibrated']);
  await expect(app.statusBar).toContainText('Incomplete');
  await app.canvas.tapPoints(POINTS.firstSegment);
  await app.submitField('Manual length', `96' - 6"`);
  await expect(app.statusBar).toContainText('3.86 V');
});

test.describe('Calibration', () => {
  test.beforeEach(async ({ app }) => {
    await app.openDesign(createSinglePoleDesign());
    await app.pressButton('Calibrate');
  });

  test('two identical points are rejected', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.P3, POINTS.P3);
    await expect(app.toast).toContainText('The two points must be different');
    await expect(app.editor).toBeHidden();
  });

  test('a distance of 0 is rejected', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.P3, POINTS.P4);
    await app.submitField('Real distance', '0');
    await expect(app.editor.getByRole('alert')).toContainText('greater than 0 and at most 100,000 ft');
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('dragging a point updates the drawing scale', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.P3, POINTS.P4);
    await app.getField('Real distance').fill('100');
    // 360 units are 5 in.
    await app.canvas.dragPoint(POINTS.P4, { x: 560, y: 550 });
    await expect(app.editor).toContainText(`1" = 20'`);
  });
});

test.describe('Project Setup', () => {
  test('a project name is required', async ({ app }) => {
    await app.pressButton('New');
    await app.pressButton('Save');
    await expect(app.page.getByRole('alert')).toHaveText('Enter a project name.');
  });

  test('changing to 277 V resets three-phase to single-phase', async ({ app }) => {
    await app.pressButton('New');
    await app.selectRadio('480 V');
    await app.selectRadio('Three-phase, balanced');
    await app.selectRadio('277 V');
    await expect(app.getControl('radio', 'Single-phase')).toBeChecked();
  });

  test('changing the voltage recalculates the design', async ({ app }) => {
    await app.openDesign(createSinglePoleDesign({ loadVA: 1200 }));
    await app.selectMenuItem('More', 'Project Setup');
    await app.selectRadio('240 V');
    await app.pressButton('Save');
    await expect(app.statusBar).toContainText('0.83%');
  });

  test('leaving with unsaved text asks first', async ({ app }) => {
    await app.pressButton('New');
    await app.getField('Project name').fill('North lot');
    await app.pressButton('Back');
    await app.pressButton('Keep editing');
    await expect(app.getField('Project name')).toHaveValue('North lot');
  });
});
