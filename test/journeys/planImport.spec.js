import { distance } from '../../src/core/geometry/routes.js';
import { findColorCenter } from '../support/pixels.js';
import {
  createHalfSizePlan,
  createPasswordProtectedPlan,
  createPlainPlan,
  createTwoPagePlan,
  PLAN_VARIANTS,
} from '../support/planPdfs.js';
import { expect, test } from './fixtures.js';
import { createSinglePoleDesign, POINTS } from './testDesigns.js';

const LAMP_RGB = [255, 197, 61];
// The overlay page blends the plan with 30% white.
const OVERLAY_MARKER_RGB = [255, 77, 255];
const LEGEND_TOP_FRACTION = 0.86;

for (const { name, createFile, expected } of PLAN_VARIANTS) {
  test(`${name}: a node placed on the marker is on the marker in the report`, async ({ app, pdfReader }) => {
    const { pageNumber, widthUnits, heightUnits, marker } = expected;
    await app.openDesign(createSinglePoleDesign({ lengthFt: 100, x: 900, y: 100 }));
    await app.importPlan(await createFile(), pageNumber > 1 ? pageNumber : undefined);
    const { plan, nodes } = await app.readSavedDesign();
    expect(plan).toMatchObject({ widthUnits, heightUnits });

    // Both the source and the pole contain LAMP_RGB, so both go on the marker.
    for (const node of nodes) await app.canvas.dragPoint(node, marker);
    const overlayUrl = await pdfReader.renderPage((await app.exportReport()).bytes);
    const markerCenter = await findColorCenter(app.page, overlayUrl, OVERLAY_MARKER_RGB);
    const lampCenter = await findColorCenter(app.page, overlayUrl, LAMP_RGB, LEGEND_TOP_FRACTION);
    expect(distance(markerCenter, lampCenter)).toBeLessThan(4);
  });
}

test.describe('with a calibrated plan', () => {
  test.beforeEach(async ({ app }) => {
    await app.openDesign(createSinglePoleDesign());
    await app.importPlan(await createPlainPlan());
    await app.calibrateScale(POINTS.P3, POINTS.P4, '100');
  });

  test('a half-size sheet keeps the relative node positions and clears the scale', async ({ app }) => {
    await app.pickFile('Import Plan', await createHalfSizePlan());
    await expect(app.statusBar).toContainText('Incomplete');
    const { project, nodes } = await app.readSavedDesign();
    expect(project.feetPerUnit).toBeNull();
    expect(nodes[1]).toMatchObject({ x: 250, y: 125 });
  });

  test('a same-size sheet is uncalibrated until the scale is confirmed', async ({ app }) => {
    await app.pickFile('Import Plan', await createPlainPlan());
    await expect(app.statusBar).toContainText('Incomplete');
    await app.pressButton('Keep the scale');
    await expect(app.canvas.labels).toContainText(['100 ft · #12']);
  });

  test('undo restores the previous plan, also after a reload', async ({ app }) => {
    await app.pickFile('Import Plan', await createHalfSizePlan());
    await expect(app.statusBar).toContainText('Incomplete');
    await app.pressButton('Undo');
    expect((await app.readSavedDesign()).plan.fileName).toBe('plan.pdf');
    await app.page.reload();
    await expect(app.canvas.planImage).toBeAttached();
    await expect(app.canvas.labels).toContainText(['100 ft · #12']);
  });
});

test.describe('on a new project', () => {
  test.beforeEach(({ app }) => app.createProject());

  const createTruncatedPlan = async () => ({ name: 'part.pdf', bytes: (await createPlainPlan()).bytes.slice(0, 200) });
  const createOversizedFile = () => ({ name: 'large.pdf', bytes: new Uint8Array(50 * 1024 * 1024 + 1) });

  for (const [description, createFile, expectedMessage] of [
    ['a truncated PDF', createTruncatedPlan, 'Could not read this PDF.'],
    ['an empty file', () => ({ name: 'empty.pdf', bytes: [] }), 'Could not read this PDF.'],
    ['a password-protected PDF', createPasswordProtectedPlan, 'Could not read this PDF.It is protected by a password'],
    ['a file over 50 MB', createOversizedFile, 'This PDF is over 50 MB.'],
  ]) {
    test(`${description} shows an error and changes nothing`, async ({ app }) => {
      await app.pickFile('Import Plan', await createFile());
      await expect(app.dialog).toContainText(expectedMessage);
      await app.pressButton('Close');
      await expect(app.getButton('Undo')).toBeDisabled();
    });
  }

  test('cancelling the file picker changes nothing', async ({ app }) => {
    const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Import Plan')]);
    await chooser.element().dispatchEvent('cancel');
    await expect(app.dialog).toBeHidden();
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('cancelling the page picker changes nothing', async ({ app }) => {
    await app.pickFile('Import Plan', await createTwoPagePlan());
    await app.getButton('Page 2').waitFor();
    await app.pressButton('Cancel');
    await expect(app.dialog).toBeHidden();
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('a PDF dropped on the canvas is imported', async ({ app }) => {
    const dataTransfer = await app.page.evaluateHandle(
      ({ name, bytes }) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([bytes], name));
        return transfer;
      },
      await createPlainPlan(),
    );
    await app.canvas.element.dispatchEvent('drop', { dataTransfer });
    await expect(app.canvas.planImage).toBeAttached();
  });
});
