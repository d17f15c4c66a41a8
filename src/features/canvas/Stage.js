import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { nodeById, segmentById } from '../../core/circuit/tree.js';
import { buildScene } from '../../core/drawing/scene.js';
import { toPlan } from '../../core/geometry/camera.js';
import { routeOf } from '../../core/geometry/lengths.js';
import { nearestOnRoute } from '../../core/geometry/routes.js';
import { GestureSurface } from './input/GestureSurface.js';
import { LiveLayer } from './layers/LiveLayer.js';
import { RestingLayers } from './layers/RestingLayers.js';
import { selectShown } from './selectShown.js';
import { useSignal } from '../../components/signal.js';
import { selectTools } from './toolsSlice.js';

/** The place that an open editor must not cover. Any part of a selected run will do. */
function focusOf({ selection, points }, design, view) {
  if (!selection) return points[1];
  if (selection.kind === 'node') return nodeById(design, selection.id);
  return nearestOnRoute(routeOf(design, segmentById(design, selection.id)), toPlan(view.camera.get(), view.centre()))
    .point;
}

/** The drawing, in layers, under the surface that takes the gestures. */
export function Stage({ view, gestures }) {
  const { design, analysis } = useSelector(selectShown);
  const tools = useSelector(selectTools);
  const camera = useSignal(view.drawnCamera);
  const viewport = useSignal(view.viewport);
  const { signals } = gestures;
  const drag = useSignal(signals.drag);

  const scene = useMemo(() => buildScene(design, analysis, { camera, viewport }), [design, analysis, camera, viewport]);
  useLayoutEffect(() => signals.scene.set(scene), [signals, scene]);

  const revealFocus = useEffectEvent(() => {
    const focus = focusOf(tools, design, view);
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

  const moving = drag?.kind === 'node' || drag?.kind === 'bend' ? drag : null;
  const shared = { tools, scene, moving, viewport, view, signals };
  return (
    <>
      <View aria-hidden testID="drawing" style={[StyleSheet.absoluteFill, styles.drawing]}>
        <RestingLayers design={design} analysis={analysis} camera={camera} {...shared} />
        <LiveLayer {...shared} />
      </View>
      <GestureSurface gestures={gestures} view={view} viewport={viewport} />
    </>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
