import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { nodeById, segmentById } from '../../core/circuit/tree.js';
import { gridShapes } from '../../core/drawing/grid.js';
import { buildScene } from '../../core/drawing/scene.js';
import { toPlan } from '../../core/geometry/camera.js';
import { routeOf } from '../../core/geometry/lengths.js';
import { nearestOnRoute } from '../../core/geometry/routes.js';
import { GestureSurface } from './input/GestureSurface.js';
import { CameraView } from './layers/CameraView.js';
import { DragLayer } from './layers/DragLayer.js';
import { Layer } from './layers/Layer.js';
import { PlanLayer } from './layers/PlanLayer.js';
import { PreviewLayer } from './layers/PreviewLayer.js';
import { RestingLayers } from './layers/RestingLayers.js';
import { selectShown } from './selectShown.js';
import { useSignal } from '../../components/signal.js';
import { selectTools } from './toolsSlice.js';

/** The plan point that an open editor must not cover. On a segment, it is the point nearest to `tapPoint`. */
function getFocusPoint({ selection, points }, design, view) {
  if (!selection) return points[1];
  if (selection.kind === 'node') return nodeById(design, selection.id);
  const target = selection.tapPoint ?? toPlan(view.camera.get(), view.centre());
  return nearestOnRoute(routeOf(design, segmentById(design, selection.id)), target).point;
}

/** The pan offset goes into the scene's viewport, so panning changes no shape and memoised shapes are reused. */
const buildPanInvariantScene = (design, analysis, camera, viewport) =>
  buildScene(design, analysis, {
    camera: { x: 0, y: 0, zoom: camera.zoom },
    viewport: { ...viewport, x: -camera.x, y: -camera.y },
  });

/** The drawing, in layers, under the surface that takes the gestures. */
export function Stage({ view, gestures }) {
  const { design, analysis } = useSelector(selectShown);
  const tools = useSelector(selectTools);
  const camera = useSignal(view.drawnCamera);
  const viewport = useSignal(view.viewport);
  const { signals } = gestures;
  const drag = useSignal(signals.drag);

  const scene = useMemo(
    () => buildPanInvariantScene(design, analysis, camera, viewport),
    [design, analysis, camera, viewport],
  );
  useLayoutEffect(() => signals.scene.set(scene), [signals, scene]);

  const revealFocus = useEffectEvent(() => {
    const focus = getFocusPoint(tools, design, view);
    if (focus) view.revealPoint(focus);
  });
  useEffect(() => revealFocus(), [tools.selection, viewport]);

  const isPreviewingLayout = tools.tool === 'wireRest';
  useEffect(() => {
    if (isPreviewingLayout) view.revealCircuit();
  }, [isPreviewingLayout, view, viewport]);

  const shownPlan = useRef(design.plan);
  useEffect(() => {
    const isSameSheet = ['widthUnits', 'heightUnits'].every(
      (side) => shownPlan.current?.[side] === design.plan?.[side],
    );
    if (!isSameSheet) view.showSheet();
    shownPlan.current = design.plan;
  }, [design.plan, view]);

  const moveDrag = drag?.kind === 'node' || drag?.kind === 'bend' ? drag : null;
  const pointerLayerProps = { viewport, view, signals };
  return (
    <>
      <View aria-hidden testID="drawing" style={[StyleSheet.absoluteFill, styles.drawing]}>
        <CameraView cameraSignal={view.camera} drawnCamera={camera}>
          {design.plan ? (
            <PlanLayer plan={design.plan} camera={camera} />
          ) : (
            <Layer shapes={gridShapes(camera, viewport, design.project.feetPerUnit)} viewport={viewport} />
          )}
          <RestingLayers
            design={design}
            analysis={analysis}
            tools={tools}
            scene={scene}
            drag={moveDrag}
            signals={signals}
          />
        </CameraView>
        {moveDrag && <DragLayer drag={moveDrag} tools={tools} symbolScale={scene.symbolScale} {...pointerLayerProps} />}
        <PreviewLayer {...pointerLayerProps} />
      </View>
      <GestureSurface gestures={gestures} view={view} viewport={viewport} />
    </>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
