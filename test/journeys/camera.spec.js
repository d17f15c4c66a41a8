import { distance } from '../../src/core/geometry/routes.js';
import { DEVICES } from '../support/devices.js';
import { expect, test } from './fixtures.js';
import { createPartlyWiredDesign, POINTS } from './testDesigns.js';

async function expectPointInView(app, point) {
  const { x, y } = await app.canvas.getPosition(point);
  const bounds = await app.canvas.element.boundingBox();
  expect(x).toBeGreaterThan(bounds.x);
  expect(x).toBeLessThan(bounds.x + bounds.width);
  expect(y).toBeGreaterThan(bounds.y);
  expect(y).toBeLessThan(bounds.y + bounds.height);
}

test.beforeEach(({ app }) => app.openDesign(createPartlyWiredDesign()));

test('dragging the background pans instead of adding a pole', async ({ app }) => {
  await app.pressButton('Add Pole');
  const before = await app.canvas.getCamera();
  await app.canvas.dragPoint(POINTS.empty, POINTS.otherEmpty);
  expect((await app.canvas.getCamera()).y - before.y).toBeCloseTo(300 * before.zoom, 0);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('the wheel zooms about the pointer', async ({ app }) => {
  const before = { camera: await app.canvas.getCamera(), position: await app.canvas.getPosition(POINTS.P1) };
  await app.canvas.hoverPoint(POINTS.P1);
  await app.page.mouse.wheel(0, -300);
  await expect.poll(async () => (await app.canvas.getCamera()).zoom).toBeGreaterThan(before.camera.zoom);
  const position = await app.canvas.getPosition(POINTS.P1);
  expect(distance(position, before.position)).toBeLessThan(1);
});

test('the view pans while a node is held at its edge', async ({ app }) => {
  const before = await app.canvas.getCamera();
  await app.canvas.startDrag(POINTS.P2, POINTS.empty);
  await app.canvas.pointer.move({ x: DEVICES.desktop.viewport.width - 4, y: 400 });
  await expect.poll(async () => (await app.canvas.getCamera()).x).toBeLessThan(before.x - 50);
});

test('opening an editor does not move the drawing', async ({ app }) => {
  const before = await app.canvas.getCamera();
  await app.canvas.tapPoints(POINTS.P1);
  await app.editor.waitFor();
  expect(await app.canvas.getCamera()).toEqual(before);
});

test('tapping the worst case in the status bar selects that pole', async ({ app }) => {
  await app.statusBar.getByText('at P2').click();
  await expect(app.editor.getByRole('heading')).toHaveText('P2');
});

test('hovering in Connect previews the length and the worst case', async ({ app }) => {
  await app.pressButton('Connect');
  await app.canvas.tapPoints(POINTS.P2);
  await app.canvas.hoverPoint(POINTS.P5);
  // 2 × 100 ft × 2 Ω/kft × (3 + 2 + 1) A = 2.4 V.
  await expect(app.canvas.labels).toContainText(['100 ft · worst case 2.00%']);
});

test('hovering in Connect previews a rejection', async ({ app }) => {
  await app.pressButton('Connect');
  await app.canvas.tapPoints(POINTS.P2);
  await app.canvas.hoverPoint(POINTS.P1);
  await expect(app.canvas.labels).toContainText(['would make a loop']);
});

test.describe('on a phone', () => {
  test.use(DEVICES.phone);

  test('a second finger pinches, keeps the parent and adds no pole', async ({ app }) => {
    await app.pressButton('Add Pole');
    await app.canvas.tapPoints(POINTS.P1);
    const before = await app.canvas.getCamera();
    const { pointer } = app.canvas;
    await pointer.press({ x: 150, y: 560 });
    await pointer.press({ x: 150, y: 560 }, { x: 250, y: 560 });
    await pointer.move({ x: 100, y: 560 }, { x: 300, y: 560 });
    await pointer.release();
    expect((await app.canvas.getCamera()).zoom).toBeCloseTo(2 * before.zoom, 2);
    await expect(app.hintBar).toContainText('fed from P1');
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('the bottom sheet does not cover the selected node', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.P5);
    await app.editor.waitFor();
    await expectPointInView(app, POINTS.P5);
  });

  test('the tap that opens the bottom sheet does not also click it', async ({ app }) => {
    await app.page.evaluate(() => {
      window.clickCount = 0;
      window.addEventListener('click', () => window.clickCount++, { capture: true });
    });
    await app.canvas.tapPoints(POINTS.P5);
    await app.pressButton('Close');
    await app.editor.waitFor({ state: 'detached' });
    expect(await app.page.evaluate(() => window.clickCount)).toBe(1);
  });

  test('the bottom sheet does not cover the Wire the rest preview', async ({ app }) => {
    await app.selectMenuItem('More', 'Wire the rest');
    await app.editor.waitFor();
    await expectPointInView(app, POINTS.source);
    await expectPointInView(app, POINTS.P5);
  });
});
