import { buildScene } from '../../../core/drawing/scene.js';
import { createWireShapes, markShapes } from '../../../core/drawing/sceneShapes.js';
import { createHandleShapes, createRingShapes, previewShapes } from '../../../core/drawing/toolShapes.js';
import { nodeById } from '../../../core/circuit/tree.js';
import { isMovedBy } from '../../../core/tools/drags.js';
import { useSignal } from '../../../components/signal.js';
import { Layer } from './Layer.js';

function draggedShapes(draft, analysis, moving, view) {
  const runs = analysis.runs.filter((run) => isMovedBy(moving, run.segment));
  const ids = new Set([moving.nodeId, ...runs.flatMap((run) => [run.from.id, run.to.id])].filter(Boolean));
  const scene = buildScene(draft, analysis, { ...view, runs, nodes: [...ids].map((id) => nodeById(draft, id)) });
  // The nodes at the far ends are drawn again only to cover the wires. Their labels are still on the layer below.
  const symbols = scene.symbols.map((symbol) =>
    isMovedBy(moving, symbol.subject) ? symbol : { ...symbol, labelBox: null },
  );
  return [...createWireShapes(scene, analysis), ...markShapes({ ...scene, symbols })];
}

/** What follows the pointer: a dragged node or bend with its wires, or the preview of a wire. */
export function LiveLayer({ tools, scene, moving, viewport, view, signals }) {
  const draft = useSignal(signals.draft);
  const analysis = useSignal(signals.draftAnalysis);
  const preview = useSignal(signals.preview);
  const camera = view.camera.get();

  const shapes = preview ? previewShapes(preview, camera, viewport) : [];
  if (moving && analysis) {
    const { symbolScale } = scene;
    shapes.push(
      ...createRingShapes(tools, draft, camera),
      ...draggedShapes(draft, analysis, moving, { camera, viewport, symbolScale }),
      ...createHandleShapes(tools, draft, camera),
    );
  }
  return <Layer shapes={shapes} viewport={viewport} />;
}
