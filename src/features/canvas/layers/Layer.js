import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../../components/Drawing.js';
import { IS_WEB } from '../../../components/useDomEvent.js';

export const layerStyle = StyleSheet.create({
  // will-change gives each layer a surface of its own, so redrawing one leaves the others alone.
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
    ...(IS_WEB && { willChange: 'transform' }),
  },
}).layer;

// Stops a redraw from invalidating the layout of the page around the layer.
const WEB_CONTAINMENT = { contain: 'size layout' };

/** Android backs each Svg with a bitmap, so a layer is the size of `viewport`, and is unmounted while empty. */
export function Layer({ shapes, viewport }) {
  if (shapes.length === 0) return null;
  return (
    <View style={[layerStyle, IS_WEB && WEB_CONTAINMENT]}>
      <Drawing shapes={shapes} {...viewport} />
    </View>
  );
}
