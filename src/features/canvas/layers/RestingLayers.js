import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { gridShapes } from '../../../core/drawing/grid.js';
import { createWireShapes, markShapes } from '../../../core/drawing/sceneShapes.js';
import { createHandleShapes, createRingShapes, glowShapes } from '../../../core/drawing/toolShapes.js';
import { isMovedBy } from '../../../core/tools/drags.js';
import { Layer, layerStyle } from './Layer.js';
import { PlanLayer } from './PlanLayer.js';

const NO_SHAPES = [];

/**
 * Slides and scales what was drawn for `drawn` to where the live camera would put it. The outer view applies the
 * live camera and the inner one undoes the drawn one, so a redraw and its correction land in the same frame.
 */
function CameraView({ live, drawn, children }) {
  const camera = useSharedValue(live.get());
  useEffect(() => {
    camera.set(live.get());
    return live.subscribe((next) => camera.set(next));
  }, [camera, live]);
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const undoDrawn = [{ scale: 1 / drawn.zoom }, { translateX: -drawn.x }, { translateY: -drawn.y }];
  return (
    <Animated.View testID="camera" style={[layerStyle, liveStyle]}>
      <View style={[layerStyle, { transform: undoDrawn }]}>{children}</View>
    </Animated.View>
  );
}

/** A getter for the drag's analysis that changes only when some wire changes colour. */
function byVerdicts(draftAnalysis) {
  let shown = null;
  return () => {
    const latest = draftAnalysis.get();
    const isAlike = shown && latest?.runs.every((run, index) => run.verdict === shown.runs[index]?.verdict);
    return isAlike ? shown : (shown = latest);
  };
}

function WireLayer({ scene, analysis, draftAnalysis, highlights, viewport }) {
  const getColouring = useMemo(() => byVerdicts(draftAnalysis), [draftAnalysis]);
  const colouring = useSyncExternalStore(draftAnalysis.subscribe, getColouring) ?? analysis;
  const shapes = useMemo(() => [...highlights, ...createWireShapes(scene, colouring)], [highlights, scene, colouring]);
  return <Layer shapes={shapes} viewport={viewport} />;
}

/** Everything that isn't being dragged. `moving` is the drag, if it moves a node or a bend. */
export function RestingLayers({ design, analysis, tools, scene, moving, camera, viewport, view, signals }) {
  const { plan, project } = design;
  const resting = useMemo(() => {
    const still = (items) => items.filter(({ subject }) => !isMovedBy(moving, subject));
    return moving ? { ...scene, symbols: still(scene.symbols), wires: still(scene.wires) } : scene;
  }, [scene, moving]);
  const grid = useMemo(() => gridShapes(camera, viewport, project.feetPerUnit), [camera, viewport, project]);
  const highlights = useMemo(
    () => (moving ? NO_SHAPES : [...glowShapes(tools, design, camera), ...createRingShapes(tools, design, camera)]),
    [moving, tools, design, camera],
  );
  const marks = useMemo(() => markShapes(resting), [resting]);

  return (
    <CameraView live={view.camera} drawn={camera}>
      {plan ? <PlanLayer plan={plan} camera={camera} /> : <Layer shapes={grid} viewport={viewport} />}
      <WireLayer
        scene={resting}
        analysis={analysis}
        draftAnalysis={signals.draftAnalysis}
        highlights={highlights}
        viewport={viewport}
      />
      <Layer shapes={marks} viewport={viewport} />
      <Layer shapes={moving ? NO_SHAPES : createHandleShapes(tools, design, camera)} viewport={viewport} />
    </CameraView>
  );
}
