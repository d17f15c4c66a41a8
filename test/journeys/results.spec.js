import { seededTree } from '../support/designs.js';
import { expect, test } from './fixtures.js';
import { createChainDesign, createPartlyWiredDesign, createSinglePoleDesign, POINTS } from './testDesigns.js';

test('30 A on #12 passes voltage drop and shows Overloaded on every screen and in the PDF', async ({
  app,
  pdfReader,
}) => {
  await app.openDesign(createSinglePoleDesign({ loadVA: 8310, lengthFt: 60 }, { systemVoltage: 277 }));
  await expect(app.statusBar).toContainText(/Within the 3% limit.*Overloaded.*2\.60%/);
  await app.pressButton('Results');
  await expect(app.summary).toContainText('Overloaded');
  const [firstPage] = await pdfReader.readPageTexts((await app.exportReport()).bytes);
  expect(firstPage).toContain('Within the 3% limit Wire loading fails: Overloaded');
  await app.loadApp();
  await expect(app.designRows).toContainText([/2\.60%.*Overloaded/]);
});

for (const wiring of ['single', 'balanced', 'lineToLine', 'lineToNeutral']) {
  test(`${wiring}: every segment row in the PDF equals the row in Results`, async ({ app, pdfReader }) => {
    const segmentCount = 12;
    await app.openDesign(seededTree(3, segmentCount, { systemVoltage: 480, wiring }));
    await app.pressButton('Results');
    await app.summary.waitFor();
    const screenRows = [];
    for (let rowIndex = 0; rowIndex < segmentCount; rowIndex++) {
      screenRows.push(await app.getSegmentCells(rowIndex).allTextContents());
    }

    const pdfText = (await pdfReader.readPageTexts((await app.exportReport()).bytes)).join('').replaceAll(' ', '');
    const escapeRegExp = (cells) => cells.join('').replace(/[.*]/g, '\\$&');
    for (const cells of screenRows) {
      expect(cells.length).toBeGreaterThanOrEqual(8);
      // The PDF has extra columns for phase currents and resistance before the last two.
      expect(pdfText).toMatch(new RegExp(`${escapeRegExp(cells.slice(0, -2))}[\\d.]+${escapeRegExp(cells.slice(-2))}`));
    }
  });
}

test('the Segment Editor shows the worst case for each wire size', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({ loadVA: 1200 }));
  await app.canvas.tapPoints(POINTS.firstSegment);
  await expect(app.getControl('radio', '#10')).toHaveText('#102.00');
  await expect(app.getControl('radio', '#8')).toHaveText('#81.30');
});

test('a pole’s phase can be fixed, and shows on the canvas', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({}, { systemVoltage: 480, wiring: 'lineToLine' }));
  await app.canvas.tapPoints(POINTS.P1);
  await app.selectRadio('CA');
  await expect(app.canvas.labels).toContainText(['P1 · CA']);
});

test('pressing a column header sorts the segment table', async ({ app }) => {
  await app.openDesign(createChainDesign());
  await app.pressButton('Results');
  await app.pressButton('Sort by Current');
  await expect(app.getSegmentCells(0)).toContainText(['P1', 'P2', '1.00']);
});

test('pressing a problem selects its node on the canvas', async ({ app }) => {
  await app.openDesign(createPartlyWiredDesign());
  await app.pressButton('Results');
  await app.getText('P3, P4 and P5 are not connected').click();
  await expect(app.editor.getByRole('heading')).toHaveText('P3');
});

test('wire totals list route, conductor and ground lengths', async ({ app }) => {
  await app.openDesign(createChainDesign({ allowanceFt: 10 }));
  await app.pressButton('Results');
  const cells = app.getControl('table', 'Wire totals').getByRole('cell');
  await expect(cells).toHaveText(['#12 Cu', '2', '200', '420', '210']);
});

test('Size wires applies as one undo step', async ({ app }) => {
  await app.openDesign(createChainDesign({ loadVA: 900 }, { loadVA: 900 }));
  await app.pressButton('Size wires');
  await app.pressButton('Apply');
  await expect(app.statusBar).toContainText('Within the 3% limit');
  await app.pressButton('Undo');
  await expect(app.statusBar).toContainText('7.50%');
});

test('Size wires names the branch when #2 fails', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({ loadVA: 1200, lengthFt: 2000 }));
  await app.pressButton('Size wires');
  await expect(app.dialog).toContainText('Even #2 fails on the branch Source → P1: the drop at P1 is 6.33%.');
});
