// Each scenario starts on an empty Project List and calls `capture(name)` at every screen to photograph.
import { enableSync } from '../test/support/syncDirectory.js';
import { createSamplePlanSet, LISTED_DESIGNS, SAMPLE_DESIGN, SAMPLE_PLAN_JPEG, toSamplePoint } from './galleryData.js';

async function captureNewProject(app, capture) {
  await capture('empty-list');
  await app.pressButton('New');
  await app.getField('Project name').fill(SAMPLE_DESIGN.project.name);
  await app.getField('Company').fill(SAMPLE_DESIGN.project.company);
  await app.submitField('Circuit number', SAMPLE_DESIGN.project.circuitNumber);
  await capture('project-setup');
  await app.pressButton('Save');
  await app.waitForCanvas();
  await capture('new-canvas');

  await app.pickFile('Import Plan', await createSamplePlanSet());
  await app.getButton('Page 1').waitFor();
  await capture('page-picker');
  await app.pressButton('Page 1');
  await app.dialog.waitFor({ state: 'detached' });
  await app.pressButton('Calibrate');
  await app.canvas.tapPoints(toSamplePoint(190, 66), toSamplePoint(450, 66));
  await app.getField('Real distance').fill(`260' - 0"`);
  await capture('calibration');
}

async function captureEditing(app, capture) {
  await app.openDesign(SAMPLE_DESIGN, SAMPLE_PLAN_JPEG);
  await capture('canvas');
  await app.canvas.tapPoints(toSamplePoint(229, 266));
  await capture('node-editor');
  await app.pressButton('Close');
  await app.canvas.tapPoints(toSamplePoint(345, 204));
  await app.selectRadio('#12');
  await capture('segment-editor');
  await app.pressButton('Close');

  await app.pressButton('Results');
  await capture('results');
  await app.pressButton('Size wires');
  await capture('size-wires');
  await app.pressButton('Apply');
  await app.toast.waitFor({ state: 'detached' });
  await app.pressButton('Export');
  await app.page.getByAltText(/Report page 1 of/).waitFor({ state: 'attached' });
  await capture('report-export');
}

async function captureConnecting(app, capture) {
  await app.openDesign({ ...SAMPLE_DESIGN, segments: SAMPLE_DESIGN.segments.slice(0, 9) }, SAMPLE_PLAN_JPEG);
  await app.pressButton('Export');
  await capture('export-blocked');
  await app.pressButton('Back');
  await app.pressButton('Connect');
  await app.selectRadio('Daisy chain');
  await app.canvas.tapPoints(toSamplePoint(399, 204), toSamplePoint(399, 266));
  await capture('connect');
  await app.selectMenuItem('More', 'Wire the rest');
  await capture('wire-the-rest');
}

async function captureLibrary(app, capture) {
  for (const design of [...LISTED_DESIGNS, SAMPLE_DESIGN]) {
    await app.openDesign(design, SAMPLE_PLAN_JPEG);
    await app.pressButton('Back');
  }
  await capture('project-list');
  await app.pressButton('About');
  await capture('about');
  await app.pressButton('Close');
  await enableSync(app, 'FIELD7');
  await capture('sync-settings');
}

export const SCENARIOS = [captureNewProject, captureEditing, captureConnecting, captureLibrary];
