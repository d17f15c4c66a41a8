// Acceptance checks 1 to 11 of the specification, through the UI only. Check 12 is in sync.spec.js.
import { findColorCenter } from '../support/pixels.js';
import { createPlainPlan, createTwoPagePlan, MARKER_RGB } from '../support/planPdfs.js';
import { expect, expectWires, test } from './fixtures.js';

const SOURCE = { x: 600, y: 400 };
const POLE_A = { x: 650, y: 400 };
const POLE_B = { x: 700, y: 400 };

/** Creates a 120 V project on a plan where 100 units are 200 ft. */
async function createCalibratedProject(app) {
  await app.createProject({ voltage: '120 V' });
  await app.importPlan(await createPlainPlan());
  await app.calibrateScale({ x: 100, y: 300 }, { x: 200, y: 300 }, '200');
}

/** Places a 1,200 VA pole at `point`, then connects it by tapping `parentPoint` and `point`. */
async function addLoadedPole(app, { label, point, parentPoint }) {
  await app.pressButton('Add Pole');
  await app.canvas.tapPoints(point);
  await app.pressButton('Connect');
  await app.canvas.tapPoints(parentPoint, point);
  await app.pressButton('Select');
  await app.canvas.tapPoints(point);
  await app.submitField('Pole load', '1,200');
  await app.submitField('Label', label);
  await app.pressButton('Close');
}

async function createSinglePoleProject(app) {
  await createCalibratedProject(app);
  await addLoadedPole(app, { label: 'A', point: POLE_A, parentPoint: SOURCE });
}

async function createChainProject(app) {
  await createSinglePoleProject(app);
  await addLoadedPole(app, { label: 'B', point: POLE_B, parentPoint: POLE_A });
}

test('1. a fresh install shows "No designs yet" and a New button', async ({ app }) => {
  await expect(app.getText('No designs yet')).toBeVisible();
  await expect(app.getButton('New')).toBeEnabled();
});

test('2. a new project opens with one source node and appears in the list', async ({ app }) => {
  await app.createProject({ name: 'North lot', voltage: '277 V' });
  await expect(app.canvas.labels).toHaveText(['Source']);
  await expect(app.topBar).toContainText('277 V single-phase');
  await app.pressButton('Back');
  await expect(app.designRows).toContainText(['North lot']);
});

test('3. page 2 of a two-page PDF becomes the background', async ({ app }) => {
  await app.createProject();
  await app.importPlan(await createTwoPagePlan(), 2);
  const marker = await findColorCenter(app.page, await app.canvas.planImage.getAttribute('src'), MARKER_RGB);
  expect(marker.x / marker.imageWidth).toBeCloseTo(300 / 1200, 2);
});

test('4. a 50-unit segment shows 100 ft when 100 units are 200 ft', async ({ app }) => {
  await createSinglePoleProject(app);
  await expect(app.canvas.labels).toContainText(['100 ft · #12']);
});

test('5. 1,200 VA over 100 ft of #12 Cu at 120 V drops 3.33% and fails', async ({ app }) => {
  await createSinglePoleProject(app);
  await app.pressButton('Results');
  await expect(app.getSegmentCells(0)).toHaveText(['Source', 'A•', '#12', 'Cu', '100.0', '10.00', '4.00', '3.33!']);
  await expect(app.summary).toContainText('116.00 V');
  await expect(app.getControl('img', 'Voltage drop over 3%')).toHaveCSS('background-color', 'rgb(196, 38, 46)');
});

test('6. changing the size to #10 drops 2.00% and passes', async ({ app }) => {
  await createSinglePoleProject(app);
  await app.canvas.tapPoints({ x: 625, y: 400 });
  await app.selectRadio('#10');
  await expect(app.statusBar).toContainText('2.00%');
  await expect(app.statusBar).toContainText('2.40 V');
  await expect(app.getControl('img', 'Within the 3% limit')).toHaveCSS('background-color', 'rgb(14, 122, 79)');
});

test('7. a daisy chain carries 20 A then 10 A, with the worst case at B', async ({ app }) => {
  await createChainProject(app);
  await app.pressButton('Results');
  await expect(app.getSegmentCells(0)).toContainText(['Source', 'A', '20.00']);
  await expect(app.getSegmentCells(1)).toContainText(['A', 'B', '10.00']);
  await expect(app.summary).toContainText('Worst case, at B');
});

test('8. connecting B back to the source shows a toast and adds no segment', async ({ app }) => {
  await createChainProject(app);
  await app.pressButton('Connect');
  await app.canvas.tapPoints(POLE_B, SOURCE);
  await expect(app.toast).toContainText('loop');
  await expectWires(app, ['Source>A', 'A>B']);
});

test('9. the length and percentage rise before a drag is released', async ({ app }) => {
  await createSinglePoleProject(app);
  await app.canvas.startDrag(POLE_A, { x: 750, y: 400 });
  await expect(app.canvas.labels).toContainText(['300 ft · #12']);
  await expect(app.statusBar).toContainText('10.00%');
});

test('10. the PDF has the header, diagram, summary, table, overlay page and Table 9 footer', async ({
  app,
  pdfReader,
}) => {
  await createSinglePoleProject(app);
  await app.selectMenuItem('More', 'Project Setup');
  await app.getField('Company').fill('Acme Electric');
  await app.getField('Circuit number').fill('LP1-3');
  await app.page.getByLabel('Date').fill('2027-03-01');
  await app.pressButton('Save');

  const pageTexts = await pdfReader.readPageTexts((await app.exportReport()).bytes);
  expect(pageTexts[0]).toContain('Test lot Company Acme Electric Circuit LP1-3 Date Mar 1, 2027');
  expect(pageTexts[0]).toContain('Circuit layout Source A 100 ft · #12');
  expect(pageTexts[0]).toContain('Worst case, at A 3.33% Drop 4.00 V Minimum end voltage 116.00 V');
  expect(pageTexts[0]).toContain('Source A • #12 Cu 100.0 10.00 2.00 4.00 3.33');
  expect(pageTexts[2]).toContain('Site plan overlay plan.pdf, page 1');
  expect(pageTexts.filter((text) => text.includes('NEC Chapter 9, Table 9'))).toHaveLength(3);
});

test('11. an unconnected pole blocks export, with the reason', async ({ app }) => {
  await createSinglePoleProject(app);
  await app.pressButton('Add Pole');
  await app.canvas.tapPoints(POLE_B);
  await app.pressButton('Export');
  await expect(app.getText('P1 is not connected to the source.')).toBeVisible();
  await expect(app.getButton('Save PDF')).toBeDisabled();
});
