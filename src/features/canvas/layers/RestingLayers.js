import { useMemo, useSyncExternalStore } from 'react';
import {
  createPillShapes,
  createSymbolShapes,
  createTextShapes,
  createWireShapes,
} from '../../../core/drawing/sceneShapes.js';
import { createHandleShapes, createRingShapes, glowShapes } from '../../../core/drawing/toolShapes.js';
import { isMovedBy } from '../../../core/tools/drags.js';
import { Layer } from './Layer.js';

/** Returns a getSnapshot for `draftAnalysis` whose value changes only when a run's verdict does. */
function createVerdictSnapshot(draftAnalysis) {
  let snapshot = null;
  return () => {
    const latest = draftAnalysis.get();
    const hasSameVerdicts =
      snapshot && latest?.runs.every((run, index) => run.verdict === snapshot.runs[index]?.verdict);
    if (!hasSameVerdicts) snapshot = latest;
    return snapshot;
  };
}

function WireLayer({ scene, analysis, draftAnalysis, highlightShapes }) {
  const getSnapshot = useMemo(() => createVerdictSnapshot(draftAnalysis), [draftAnalysis]);
  const currentAnalysis = useSyncExternalStore(draftAnalysis.subscribe, getSnapshot) ?? analysis;
  const wireShapes = useMemo(
    () => [...createWireShapes(scene, currentAnalysis), ...createPillShapes(scene, currentAnalysis)],
    [scene, currentAnalysis],
  );
  return <Layer shapes={[...highlightShapes, ...wireShapes]} viewport={scene.viewport} />;
}

function hideDraggedItems(scene, drag) {
  const hideIfDragged = (item) => (isMovedBy(drag, item.subject) ? { ...item, isHidden: true } : item);
  return { ...scene, symbols: scene.symbols.map(hideIfDragged), wires: scene.wires.map(hideIfDragged) };
}

/** Draws all of `scene` except what `drag` moves. `drag` is null unless a node or a bend is being dragged. */
export function RestingLayers({ design, analysis, tools, scene, drag, signals }) {
  const { camera, viewport } = scene;
  const restingScene = useMemo(() => (drag ? hideDraggedItems(scene, drag) : scene), [scene, drag]);
  const nodeShapes = useMemo(
    () => [...createSymbolShapes(restingScene), ...createTextShapes(restingScene)],
    [restingScene],
  );
  const highlightShapes = drag
    ? []
    : [...glowShapes(tools, design, camera), ...createRingShapes(tools, design, camera)];

  return (
    <>
      <WireLayer
        scene={restingScene}
        analysis={analysis}
        draftAnalysis={signals.draftAnalysis}
        highlightShapes={highlightShapes}
      />
      <Layer shapes={nodeShapes} viewport={viewport} />
      {!drag && <Layer shapes={createHandleShapes(tools, design, camera)} viewport={viewport} />}
    </>
  );
}
