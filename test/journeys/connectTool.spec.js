import { describeForEachInput, expect, expectWires, test } from './fixtures.js';
import { CHAIN_WIRES, createPartlyWiredDesign, POINTS } from './testDesigns.js';

const IDLE_HINT = 'Tap the node that feeds';

test('closing the design dismisses a toast that offers an edit', async ({ app }) => {
  await app.openDesign(createPartlyWiredDesign());
  await app.pressButton('Connect');
  await app.canvas.tapPoints(POINTS.source, POINTS.P2);
  await app.toast.waitFor();
  await app.pressButton('Back');
  await app.designRows.click({ trial: true });
  // A retrying assertion would pass once the toast's own duration ends.
  expect(await app.toast.count()).toBe(0);
});

describeForEachInput(() => {
  test.beforeEach(async ({ app }) => {
    await app.openDesign(createPartlyWiredDesign());
    await app.pressButton('Connect');
  });

  test('Pairs returns to Idle after each wire', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.source, POINTS.P3, POINTS.P4, POINTS.P5);
    await expectWires(app, [...CHAIN_WIRES, 'Source>P3', 'P4>P5']);
  });

  test('Daisy chain carries the child as the next parent', async ({ app }) => {
    await app.selectRadio('Daisy chain');
    await app.canvas.tapPoints(POINTS.source, POINTS.P3, POINTS.P4, POINTS.P5);
    await expectWires(app, [...CHAIN_WIRES, 'Source>P3', 'P3>P4', 'P4>P5']);
  });

  test('Radial keeps the same parent', async ({ app }) => {
    await app.selectRadio('Radial');
    await app.canvas.tapPoints(POINTS.P1, POINTS.P3, POINTS.P4, POINTS.P5);
    await expectWires(app, [...CHAIN_WIRES, 'P1>P3', 'P1>P4', 'P1>P5']);
  });

  test('Picked: tapping an ancestor is rejected as a loop and returns to Idle', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.P2, POINTS.P1);
    await expect(app.toast).toHaveText('P2 can’t feed P1: P1 already feeds P2, so that would make a loop.');
    await expect(app.hintBar).toContainText(IDLE_HINT);
    await expectWires(app, CHAIN_WIRES);
  });

  test('Picked: a second parent is rejected, and the toast action replaces the parent', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.source, POINTS.P2);
    await expect(app.toast).toContainText('P2 is already fed from P1');
    await app.pressButton('Feed from Source instead');
    await expectWires(app, ['Source>P1', 'Source>P2']);
  });

  test('Picked: tapping the parent again returns to Idle', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.P1);
    await expect(app.hintBar).toContainText('feed it from P1');
    await app.canvas.tapPoints(POINTS.P1);
    await expect(app.hintBar).toContainText(IDLE_HINT);
  });

  test('Picked: tapping the background keeps the parent', async ({ app }) => {
    await app.canvas.tapPoints(POINTS.P1, POINTS.empty, POINTS.P4);
    await expectWires(app, [...CHAIN_WIRES, 'P1>P4']);
  });

  test('Carried: tapping a connected node picks it without adding a wire', async ({ app }) => {
    await app.selectRadio('Daisy chain');
    await app.canvas.tapPoints(POINTS.source, POINTS.P3, POINTS.P2);
    await expect(app.toast).toHaveText('No wire added. Now feeding from P2');
    await app.canvas.tapPoints(POINTS.P5);
    await expectWires(app, [...CHAIN_WIRES, 'Source>P3', 'P2>P5']);
  });

  test('Carried: tapping the parent changes the state to Picked', async ({ app }) => {
    await app.selectRadio('Daisy chain');
    await app.canvas.tapPoints(POINTS.source, POINTS.P3, POINTS.P3, POINTS.P2);
    await expect(app.toast).toContainText('P3 would be a second parent');
  });

  test('dragging from node to node adds one wire', async ({ app }) => {
    await app.canvas.dragPoint(POINTS.P2, POINTS.P5);
    await expectWires(app, [...CHAIN_WIRES, 'P2>P5']);
  });

  test('Wire the rest previews the trench length and keeps existing wires', async ({ app }) => {
    await app.pressButton('Wire the rest');
    // 100 + 100·√2 + 100·√5 ft.
    await expect(app.getControl('radio', 'Radial')).toContainText('465 ft of new trench');
    await app.selectRadio('Radial');
    await app.pressButton('Apply');
    await expectWires(app, [...CHAIN_WIRES, 'Source>P3', 'Source>P4', 'Source>P5']);
  });
});
