import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { Drawing } from '../../../components/Drawing.js';
import { IS_WEB, useDomEvent } from '../../../components/useDomEvent.js';
import { crosshairShapes } from '../../../core/drawing/toolShapes.js';
import { clamp } from '../../../utils/numbers.js';
import { selectTools } from '../toolsSlice.js';
import { trackPointers } from './trackPointers.js';

const PIXELS_PER_LINE = 25;

/** A trackpad pinch arrives as a wheel event with Ctrl held, in much smaller steps. */
function wheelZoom({ deltaY, deltaMode, ctrlKey }) {
  const pixels = deltaY * (deltaMode ? PIXELS_PER_LINE : 1) * (ctrlKey ? 8 : 1);
  return 2 ** (-clamp(pixels, -500, 500) * 0.002);
}

function createRecogniser(gestures) {
  const pointers = trackPointers(gestures);
  // The pan only claims the touches. What they mean is decided in trackPointers, the same on every platform.
  return Gesture.Pan()
    .withTestId('canvas')
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      Keyboard.dismiss();
      pointers.down(changedTouches, pointerType === PointerType.MOUSE);
    })
    .onTouchesMove(({ changedTouches }) => pointers.move(changedTouches))
    .onTouchesUp(({ changedTouches }) => pointers.up(changedTouches))
    .onTouchesCancelled(pointers.reset);
}

/** An empty view over the drawing that takes all pointer input. With keyboard focus, Enter taps at its crosshair. */
export function GestureSurface({ gestures, view, viewport }) {
  const surface = useRef(null);
  const recogniser = useMemo(() => createRecogniser(gestures), [gestures]);
  const isAiming = useSelector((state) => !['select', 'wireRest'].includes(selectTools(state).tool));
  const [hasKeyboardFocus, setKeyboardFocus] = useState(false);

  const getPosition = (event) => ({ x: event.offsetX, y: event.offsetY });
  useDomEvent(surface, 'wheel', (event) => {
    event.preventDefault();
    // Gesture Handler's own wheel listener is unused here, and would force a style recalculation.
    event.stopPropagation();
    const position = getPosition(event);
    gestures.pinch(position, position, wheelZoom(event));
  });
  useDomEvent(surface, 'pointermove', (event) => event.buttons === 0 && gestures.hover(getPosition(event)));
  useDomEvent(surface, 'pointerleave', () => gestures.hover(null));
  // Without this, the browser's synthetic click after a tap can land on the editor that the tap has just opened.
  useDomEvent(surface, 'touchstart', (event) => event.cancelable && event.preventDefault());
  useDomEvent(surface, 'pointerdown', (event) => {
    // Suppresses the compatibility mousemove that would follow each pointermove, and also the default focus change.
    event.preventDefault();
    surface.current.focus();
    setKeyboardFocus(false);
  });
  useDomEvent(surface, 'keyup', ({ key }) => key === 'Tab' && setKeyboardFocus(true));
  useDomEvent(surface, 'blur', () => setKeyboardFocus(false));
  useDomEvent(surface, 'keydown', ({ key }) => key === 'Enter' && hasKeyboardFocus && gestures.tap(view.centre()));

  return (
    <GestureDetector gesture={recogniser}>
      <View
        ref={surface}
        collapsable={false}
        role="application"
        aria-label="Canvas"
        tabIndex={0}
        style={[
          StyleSheet.absoluteFill,
          IS_WEB && { cursor: isAiming ? 'crosshair' : 'default', outlineStyle: 'none' },
        ]}
      >
        {hasKeyboardFocus && (
          <View style={styles.crosshair}>
            <Drawing shapes={crosshairShapes('aim', view.centre())} width={viewport.width} height={viewport.height} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ crosshair: { pointerEvents: 'none' } });
