import fc from 'fast-check';
import { countingIds } from '../../../test/support/random.js';
import { applyEditSequence, editSequenceArbitrary, PROPERTY_OPTIONS } from '../../../test/support/randomEdits.js';
import { readDesignFile, writeDesignFile } from '../design/designFile.js';
import { analyse } from '../electrical/analyse.js';
import { applyEdit } from './applyEdit.js';

const finalDesignArbitrary = editSequenceArbitrary.map((sequence) => applyEditSequence(sequence).at(-1));

/** Written without tree.js, so that a bug there cannot hide itself. */
function describeTopology({ nodes, segments }) {
  const nodeIds = new Set(nodes.map((node) => node.id));
  const parentIds = new Map(segments.map((segment) => [segment.toNodeId, segment.fromNodeId]));
  const sources = nodes.filter((node) => node.type === 'source');
  const isInCycle = (node) => {
    let ancestorId = node.id;
    for (let depth = 0; depth < nodes.length; depth++) ancestorId = parentIds.get(ancestorId);
    return ancestorId !== undefined;
  };
  return {
    sourceCount: sources.length,
    sourceHasParent: parentIds.has(sources[0]?.id),
    hasCycle: nodes.some(isInCycle),
    hasSecondParent: parentIds.size < segments.length,
    hasDanglingSegment: segments.some((segment) => !nodeIds.has(segment.fromNodeId) || !nodeIds.has(segment.toNodeId)),
    hasDuplicateLabel: new Set(nodes.map((node) => node.label)).size < nodes.length,
  };
}

test('every random edit leaves a valid tree', () => {
  const property = fc.property(editSequenceArbitrary, (sequence) => {
    for (const design of applyEditSequence(sequence)) {
      expect(describeTopology(design)).toEqual({
        sourceCount: 1,
        sourceHasParent: false,
        hasCycle: false,
        hasSecondParent: false,
        hasDanglingSegment: false,
        hasDuplicateLabel: false,
      });
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('inserting a junction box changes no pole’s voltage', () => {
  const property = fc.property(finalDesignArbitrary, fc.nat(1200), fc.nat(800), (design, x, y) => {
    const poleRuns = analyse(design).runs.filter((run) => run.to.type === 'pole' && run.cumulativeVolts !== null);
    fc.pre(poleRuns.length > 0);
    for (const segment of design.segments) {
      const edit = { type: 'insertNode', segmentId: segment.id, id: 'box', nodeType: 'jbox', point: { x, y } };
      const { runTo } = analyse(applyEdit(design, edit, countingIds('inserted')).design);
      for (const run of poleRuns) expect(runTo.get(run.to.id).cumulativeVolts).toBeCloseTo(run.cumulativeVolts, 8);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every edited design round-trips through the design file', () => {
  const property = fc.property(finalDesignArbitrary, (design) => {
    expect(readDesignFile(writeDesignFile(design, {})).design).toEqual(design);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
