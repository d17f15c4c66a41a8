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

/** Always the size of the viewport, since Android backs each drawing with a bitmap. */
export const Layer = ({ shapes, viewport }) => (
  <View style={layerStyle}>
    <Drawing shapes={shapes} width={viewport.width} height={viewport.height} />
  </View>
);
