import { readFile } from 'node:fs/promises';
import { writeDesignFile } from '../../src/core/design/designFile.js';
import { CanvasDriver } from './CanvasDriver.js';
import { readStoredVersions } from './indexedDb.js';
import { writeTemporaryFile } from './temporaryFiles.js';

const SAVED_AT = '2027-01-07T12:00:00.000Z';
const FILE_STAMP = { id: 'file', createdAt: SAVED_AT, updatedAt: SAVED_AT, revision: 1 };

/** Page object for the built app, shared by the browser tests, the gallery and the benchmark. */
export class AppDriver {
  constructor(page, { origin, hasTouch = false }) {
    this.page = page;
    this.origin = origin;
    this.hasTouch = hasTouch;
    this.canvas = new CanvasDriver(page, hasTouch);
    this.topBar = page.getByRole('banner');
    this.statusBar = page.getByTestId('status-bar');
    this.hintBar = page.getByTestId('hint-bar');
    this.toast = page.getByTestId('toast');
    this.dialog = page.getByRole('dialog');
    this.editor = page.getByRole('region', { name: /editor$/ });
    this.designRows = page.getByTestId('design');
    this.summary = page.getByTestId('summary');
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Cells of one body row of the Results segment table. */
  getSegmentCells(rowIndex) {
    const rows = this.getControl('table', 'Segments').getByRole('row');
    return rows.nth(rowIndex + 1).getByRole('cell');
  }

  async pressElement(locator) {
    await (this.hasTouch ? locator.tap() : locator.click());
  }

  async pressButton(name) {
    await this.pressElement(this.getButton(name));
  }

  async selectRadio(name) {
    await this.pressElement(this.getControl('radio', name));
  }

  async selectMenuItem(menuName, itemName) {
    await this.pressButton(menuName);
    await this.pressElement(this.getControl('menuitem', itemName));
  }

  async submitField(name, text) {
    await this.getField(name).fill(text);
    await this.getField(name).press('Enter');
  }

  /** Answers the picker that `buttonName` opens, from disk, since Playwright limits in-memory files to 50 MB. */
  async pickFile(buttonName, { name, bytes }) {
    const path = await writeTemporaryFile(name, bytes);
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressButton(buttonName)]);
    await chooser.setFiles(path);
  }

  /** Runs `startDownload` and returns the downloaded { name, bytes }. */
  async captureDownload(startDownload) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), startDownload()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async loadApp() {
    await this.page.goto(this.origin);
    await this.getButton('New').waitFor();
  }

  async waitForCanvas() {
    await this.getControl('application', 'Canvas').waitFor();
  }

  async createProject({ name = 'Test lot', voltage = '120 V' } = {}) {
    await this.pressButton('New');
    await this.getField('Project name').fill(name);
    await this.selectRadio(voltage);
    await this.pressButton('Save');
    await this.waitForCanvas();
  }

  /** Opens `design` through Open file. `planJpeg` is required when design.plan is set. */
  async openDesign(design, planJpeg) {
    await this.pickFile('Open file', { name: 'design.lotwire', bytes: writeDesignFile(design, FILE_STAMP, planJpeg) });
    await this.waitForCanvas();
  }

  async openSampleLot() {
    await this.pressButton('Try a sample lot');
    await this.waitForCanvas();
  }

  async openListedDesign(name) {
    await this.pressElement(this.designRows.getByText(name));
    await this.waitForCanvas();
  }

  async importPlan(file, pageNumber) {
    await this.pickFile('Import Plan', file);
    if (pageNumber) await this.pressButton(`Page ${pageNumber}`);
    await this.canvas.planImage.waitFor({ state: 'attached' });
    await this.dialog.waitFor({ state: 'detached' });
  }

  async calibrateScale(fromPoint, toPoint, distanceText) {
    await this.pressButton('Calibrate');
    await this.canvas.tapPoints(fromPoint, toPoint);
    await this.submitField('Real distance', distanceText);
    await this.editor.waitFor({ state: 'detached' });
  }

  async exportReport() {
    await this.pressButton('Export');
    return this.captureDownload(() => this.pressButton('Save PDF'));
  }

  async waitUntilSaved() {
    await this.topBar.getByText(/· Saved$/).waitFor();
  }

  /** Returns the newest version in IndexedDB, after the open design's autosave has finished. */
  async readSavedDesign() {
    await this.waitUntilSaved();
    const versions = await readStoredVersions(this.page);
    return versions.sort((a, b) => a.project.updatedAt.localeCompare(b.project.updatedAt)).at(-1);
  }
}
