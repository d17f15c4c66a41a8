import { useMemo } from 'react';
import { useSignal } from '../../../components/signal.js';
import { nodeById } from '../../../core/circuit/tree.js';
import { buildScene } from '../../../core/drawing/scene.js';
import {
  createPillShapes,
  createSymbolShapes,
  createTextShapes,
  createWireShapes,
} from '../../../core/drawing/sceneShapes.js';
import { createHandleShapes, createRingShapes } from '../../../core/drawing/toolShapes.js';
import { isMovedBy } from '../../../core/tools/drags.js';
import { Layer } from './Layer.js';

/** Includes the nodes at both ends of each of `runs`, so that their symbols cover the wire ends. */
function buildDragScene(draft, analysis, { drag, runs, ...view }) {
  const nodeIds = new Set([drag.nodeId, ...runs.flatMap((run) => [run.from.id, run.to.id])].filter(Boolean));
  return buildScene(draft, analysis, { ...view, runs, nodes: [...nodeIds].map((id) => nodeById(draft, id)) });
}

/** The dragged node or bend with its wires. Geometry updates with each `draft`, and labels with each `analysis`. */
export function DragLayer({ drag, tools, symbolScale, viewport, view, signals }) {
  const draft = useSignal(signals.draft);
  const analysis = useSignal(signals.draftAnalysis);

  const throttled = useMemo(() => {
    if (!analysis) return null;
    const runs = analysis.runs.filter((run) => isMovedBy(drag, run.segment));
    const sceneOptions = { drag, runs, viewport, symbolScale };
    const scene = buildDragScene(signals.draft.get(), analysis, { ...sceneOptions, camera: view.camera.get() });
    // The labels of the stationary end nodes are already on the resting layers.
    const symbols = scene.symbols.filter((symbol) => isMovedBy(drag, symbol.subject));
    return {
      sceneOptions,
      labelShapes: [...createPillShapes(scene, analysis), ...createTextShapes({ ...scene, symbols })],
    };
  }, [analysis, drag, signals, symbolScale, view, viewport]);
  if (!throttled) return null;

  const camera = view.camera.get();
  const scene = buildDragScene(draft, analysis, { ...throttled.sceneOptions, camera, isUnlabelled: true });
  const shapes = [
    ...createRingShapes(tools, draft, camera),
    ...createWireShapes(scene, analysis),
    ...createSymbolShapes(scene),
    ...throttled.labelShapes,
    ...createHandleShapes(tools, draft, camera),
  ];
  return <Layer shapes={shapes} viewport={viewport} />;
}
