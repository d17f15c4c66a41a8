import { useSignal } from '../../../components/signal.js';
import { previewShapes } from '../../../core/drawing/toolShapes.js';
import { Layer } from './Layer.js';

/** The wire or node that a click at the pointer position would add. */
export function PreviewLayer({ viewport, view, signals }) {
  const preview = useSignal(signals.preview);
  return preview && <Layer shapes={previewShapes(preview, view.camera.get(), viewport)} viewport={viewport} />;
}
