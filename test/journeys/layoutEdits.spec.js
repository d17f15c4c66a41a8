import { describeForEachInput, expect, expectWires, test } from './fixtures.js';
import { CHAIN_WIRES, createChainDesign, createGridDesign, POINTS } from './testDesigns.js';

const BEND = { x: 350, y: 450 };

describeForEachInput(() => {
  test('Fed from keeps the wire size and removes the manual length', async ({ app }) => {
    await app.openDesign(createChainDesign({}, { awg: '8', lengthFt: 140 }));
    await app.canvas.tapPoints(POINTS.P2);
    await app.pressButton('Fed from: P1');
    await app.selectRadio('Source');
    await expect(app.toast).toHaveText('P2 is now fed from Source. Removed the wire’s manual length.');
    const { segments } = await app.readSavedDesign();
    expect(segments[1]).toMatchObject({ fromNodeId: 'S', awg: '8', overrideLengthFt: null });
  });

  test('dragging a selected segment adds a bend that snaps to a right angle', async ({ app }) => {
    await app.openDesign(createGridDesign([{ label: 'P1', parent: 'S', x: 800, y: 370 }]));
    await app.canvas.tapPoints({ x: 500, y: 310 });
    await app.canvas.dragPoint({ x: 500, y: 310 }, { x: 795, y: 255 });
    await expect(app.editor).toContainText('240.0 ft · 1 bend');
  });

  test('dragging a bend changes the drawn length', async ({ app }) => {
    await app.openDesign(createChainDesign({ bends: [{ x: 350, y: 162.5 }] }));
    await app.canvas.tapPoints({ x: 350, y: 162.5 });
    await app.canvas.dragPoint({ x: 350, y: 162.5 }, { x: 350, y: 50 });
    // Each half of the segment is now the hypotenuse of a 150-200-250 triangle.
    await expect(app.editor).toContainText('166.7 ft · 1 bend');
  });

  test('removing a bend restores the straight length', async ({ app }) => {
    await app.openDesign(createChainDesign({ bends: [BEND] }));
    await app.canvas.tapPoints(BEND, BEND);
    await app.pressButton('Remove this bend');
    await expect(app.editor).toContainText('Length on plan100.0 ft');
  });

  test('Insert junction box splits a manual length and counts the allowance once', async ({ app }) => {
    await app.openDesign(createChainDesign({ lengthFt: 140, allowanceFt: 10 }));
    await app.canvas.tapPoints(POINTS.firstSegment);
    await app.pressButton('Insert junction box');
    await expectWires(app, ['Source>J1', 'J1>P1', 'P1>P2']);
    const { segments } = await app.readSavedDesign();
    expect(segments[0]).toMatchObject({ overrideLengthFt: 70, allowanceFt: 0 });
    expect(segments[2]).toMatchObject({ overrideLengthFt: 70, allowanceFt: 10 });
  });

  test('deleting a node removes its segments after confirmation', async ({ app }) => {
    await app.openDesign(createChainDesign());
    await app.canvas.tapPoints(POINTS.P1);
    await app.pressButton('Delete pole');
    await expect(app.dialog).toContainText('This also removes its 2 segments.');
    await app.pressButton('Delete');
    await expectWires(app, []);
  });

  test('Delete and keep the run sums the lengths and keeps the higher resistance', async ({ app }) => {
    await app.openDesign(createChainDesign({ awg: '10', allowanceFt: 5 }, { awg: '8', allowanceFt: 7 }));
    await app.canvas.tapPoints(POINTS.P1);
    await app.pressButton('Delete pole');
    await app.pressButton('Delete and keep the run');
    await expectWires(app, ['Source>P2']);
    await expect(app.canvas.labels).toContainText(['212 ft · #10']);
  });

  test('deleting a segment leaves the downstream nodes wired and outlined in orange', async ({ app }) => {
    await app.openDesign(createChainDesign());
    await app.canvas.tapPoints(POINTS.firstSegment);
    await app.pressButton('Delete segment');
    await expectWires(app, ['P1>P2']);
    await expect(app.canvas.element.locator('path[stroke="#E8710A"]')).not.toHaveCount(0);
  });

  test('one load applies to all poles', async ({ app }) => {
    await app.openDesign(createChainDesign({ loadVA: 300 }));
    await app.canvas.tapPoints(POINTS.P1);
    await app.pressButton('Use this load for all poles');
    await app.toast.waitFor();
    expect((await app.readSavedDesign()).nodes.map((node) => node.loadVA)).toEqual([0, 300, 300]);
  });

  test('one wire applies to every downstream segment', async ({ app }) => {
    await app.openDesign(createChainDesign({ awg: '6', material: 'Al' }));
    await app.canvas.tapPoints(POINTS.firstSegment);
    await app.pressButton('Use this wire downstream');
    await app.toast.waitFor();
    expect((await app.readSavedDesign()).segments[1]).toMatchObject({ awg: '6', material: 'Al' });
  });

  test('dragging a node onto another moves it without rewiring', async ({ app }) => {
    await app.openDesign(createChainDesign());
    await app.canvas.dragPoint(POINTS.P2, POINTS.source);
    await expect(app.getButton('Undo')).toBeEnabled();
    await expectWires(app, CHAIN_WIRES);
    expect((await app.readSavedDesign()).nodes[2].x).toBeCloseTo(POINTS.source.x, 0);
  });

  test('a drag is one undo step', async ({ app }) => {
    await app.openDesign(createChainDesign());
    await app.canvas.dragPoint(POINTS.P2, POINTS.P5);
    await app.pressButton('Undo');
    await expect(app.getButton('Undo')).toBeDisabled();
    expect((await app.readSavedDesign()).nodes[2]).toMatchObject(POINTS.P2);
  });
});
