import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { layerStyle } from './Layer.js';

/**
 * Transforms children rendered for `drawnCamera` to the current value of `cameraSignal`. The inner view applies the
 * inverse of `drawnCamera`, so a redraw and its correction are in the same React commit.
 */
export function CameraView({ cameraSignal, drawnCamera, children }) {
  const camera = useSharedValue(cameraSignal.get());
  useEffect(() => {
    camera.set(cameraSignal.get());
    return cameraSignal.subscribe((next) => camera.set(next));
  }, [camera, cameraSignal]);
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const inverseTransform = [
    { scale: 1 / drawnCamera.zoom },
    { translateX: -drawnCamera.x },
    { translateY: -drawnCamera.y },
  ];
  return (
    <Animated.View testID="camera" style={[layerStyle, cameraStyle]}>
      <View style={[layerStyle, { transform: inverseTransform }]}>{children}</View>
    </Animated.View>
  );
}
