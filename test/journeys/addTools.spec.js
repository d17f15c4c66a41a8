import { describeForEachInput, expect, expectWires, test } from './fixtures.js';
import { CHAIN_WIRES, createChainDesign, POINTS } from './testDesigns.js';

const IDLE_HINT = 'Tap to place, or tap Source first to wire as you go';
const GRID_CENTER = { x: 600, y: 400 };
const POLE_ROWS = [120, 260, 600].map((y) => Array.from({ length: 8 }, (_, index) => ({ x: 110 + 140 * index, y })));
const POLE_NUMBERS = Array.from({ length: 24 }, (_, index) => index + 1);

describeForEachInput(() => {
  test.describe('on a new project', () => {
    test.beforeEach(async ({ app }) => {
      await app.createProject();
      await app.page.evaluate(() => {
        window.tapCount = 0;
        window.addEventListener('pointerup', () => window.tapCount++, { capture: true });
      });
    });

    test('24 poles in three branches take 28 taps', async ({ app }) => {
      await app.pressButton('Add Pole');
      for (const row of POLE_ROWS) await app.canvas.tapPoints(GRID_CENTER, ...row);
      const expectedWires = POLE_NUMBERS.map(
        (number) => `${number % 8 === 1 ? 'Source' : `P${number - 1}`}>P${number}`,
      );
      await expectWires(app, expectedWires);
      expect(await app.page.evaluate(() => window.tapCount)).toBe(28);
    });

    test('a 24-pole radial takes 27 taps', async ({ app }) => {
      await app.pressButton('Add Pole');
      await app.selectRadio('Radial');
      await app.canvas.tapPoints(GRID_CENTER, ...POLE_ROWS.flat());
      const expectedWires = POLE_NUMBERS.map((number) => `Source>P${number}`);
      await expectWires(app, expectedWires);
      expect(await app.page.evaluate(() => window.tapCount)).toBe(27);
    });
  });

  test.describe('on a two-pole chain', () => {
    test.beforeEach(async ({ app }) => {
      await app.openDesign(createChainDesign());
      await app.pressButton('Add Pole');
    });

    test('Idle: tapping the background adds an unconnected pole with the previous load', async ({ app }) => {
      await app.canvas.tapPoints(POINTS.empty);
      await expect(app.canvas.labels).toContainText(['P3']);
      await expectWires(app, CHAIN_WIRES);
      expect((await app.readSavedDesign()).nodes.at(-1)).toMatchObject({ label: 'P3', loadVA: 120 });
    });

    test('Idle: tapping a segment inserts the node into it', async ({ app }) => {
      await app.canvas.tapPoints(POINTS.secondSegment);
      await expectWires(app, ['Source>P1', 'P1>P3', 'P3>P2']);
    });

    test('Picked: tapping another node changes the parent', async ({ app }) => {
      await app.canvas.tapPoints(POINTS.P1, POINTS.P2, POINTS.empty);
      await expectWires(app, [...CHAIN_WIRES, 'P2>P3']);
    });

    test('tapping the parent steps from Carried to Picked to Idle', async ({ app }) => {
      await app.canvas.tapPoints(POINTS.P2, POINTS.empty, POINTS.empty);
      await expect(app.hintBar).toContainText('fed from P3');
      await app.canvas.tapPoints(POINTS.empty);
      await expect(app.hintBar).toContainText(IDLE_HINT);
    });

    test('Done returns to Idle', async ({ app }) => {
      await app.canvas.tapPoints(POINTS.P2, POINTS.empty);
      await app.pressButton('Done');
      await expect(app.hintBar).toContainText(IDLE_HINT);
    });

    test('switching between the two Add tools keeps the parent', async ({ app }) => {
      await app.canvas.tapPoints(POINTS.P2);
      await app.pressButton('Add Junction Box');
      await app.canvas.tapPoints(POINTS.empty);
      await expectWires(app, [...CHAIN_WIRES, 'P2>J1']);
    });

    test('undo in a chain removes the pole and its wire, and restores the previous parent', async ({ app }) => {
      await app.canvas.tapPoints(POINTS.P2, POINTS.empty, POINTS.otherEmpty);
      await app.pressButton('Undo');
      await expect(app.hintBar).toContainText('fed from P3');
      await expectWires(app, [...CHAIN_WIRES, 'P2>P3']);
    });
  });
});
