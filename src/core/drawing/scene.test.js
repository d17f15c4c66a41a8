import { chainOf, connectAllNodes, designOf, seededLot } from '../../../test/support/designs.js';
import { analyse } from '../electrical/analyse.js';
import { boxAt, centreOf, overlap } from '../geometry/boxes.js';
import { hitTest } from '../geometry/hitTest.js';
import { between } from '../geometry/routes.js';
import { circuitView } from '../geometry/views.js';
import { buildScene, segmentLabelledAt } from './scene.js';

const viewport = { x: 0, y: 0, width: 1300, height: 780 };

const fan = designOf(
  { feetPerUnit: 1 },
  chainOf(24, { parent: 'S' }).map((row, index) => {
    const angle = (index * Math.PI) / 12;
    return { ...row, x: 150 * Math.cos(angle), y: 150 * Math.sin(angle) };
  }),
);
const largeDesign = connectAllNodes(seededLot(2, 499));

describe.each([
  ['24 wires leaving one node', fan, 49],
  ['500 nodes', largeDesign, 250],
])('with %s in view', (_, design, leastLabels) => {
  const camera = circuitView(design, viewport);
  const analysis = analyse(design);
  const scene = buildScene(design, analysis, { camera, viewport });

  test('no label covers a label or a symbol', () => {
    const labels = [...scene.symbols, ...scene.wires].map((item) => item.labelBox).filter(Boolean);
    const taken = [...labels, ...scene.symbols.map(({ point, radius }) => boxAt(point, 2 * radius, 2 * radius))];
    expect(labels.length).toBeGreaterThanOrEqual(leastLabels);
    expect(labels.filter((label) => taken.some((other) => other !== label && overlap(label, other)))).toEqual([]);
  });

  test('every run can be picked at its middle and by its label, and every node at its centre', () => {
    for (const { segment, from, to } of analysis.runs) {
      const middle = hitTest(design, between(from, to, 0.5), camera.zoom);
      const end = hitTest(design, to, camera.zoom);
      expect([middle.segment.id, middle.meansSegment, end.node.id, end.meansSegment]).toEqual([
        segment.id,
        true,
        to.id,
        false,
      ]);
    }
    for (const { labelBox, subject } of scene.wires.filter((wire) => wire.labelBox)) {
      expect(segmentLabelledAt(scene, centreOf(labelBox))).toBe(subject);
    }
  });
});
