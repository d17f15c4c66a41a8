import { between, distance } from '../../../core/geometry/routes.js';

const TAP_SLOP = { mouse: 4, touch: 10 };

/**
 * Tells taps, drags and pinches apart. Each method takes the pointers that changed, as { id, x, y }.
 * `handlers` has tap(place), startDrag(place), drag(place), drop(place), cancelDrag() and pinch(from, to, factor).
 */
export function trackPointers(handlers) {
  const places = new Map();
  // The one-finger gesture, until it ends or a second finger cancels it.
  let press = null;

  function cancel() {
    if (press?.isDragging) handlers.cancelDrag();
    press = null;
  }

  function follow(place) {
    if (!press.isDragging && distance(press.start, place) < press.slop) return;
    if (!press.isDragging) handlers.startDrag(press.start);
    press.isDragging = true;
    handlers.drag(place);
  }

  return {
    down(pointers, isMouse) {
      for (const pointer of pointers) places.set(pointer.id, pointer);
      cancel();
      if (places.size === 1)
        press = { start: pointers[0], slop: TAP_SLOP[isMouse ? 'mouse' : 'touch'], isDragging: false };
    },

    move(pointers) {
      const before = [...places.values()];
      for (const pointer of pointers) if (places.has(pointer.id)) places.set(pointer.id, pointer);
      const [first, second] = places.values();
      if (press) follow(first);
      if (!second) return;
      const spread = (a, b) => Math.max(distance(a, b), 1);
      handlers.pinch(
        between(before[0], before[1], 0.5),
        between(first, second, 0.5),
        spread(first, second) / spread(...before),
      );
    },

    up(pointers) {
      for (const pointer of pointers) places.delete(pointer.id);
      if (!press) return;
      follow(pointers[0]);
      const { isDragging, start } = press;
      press = null;
      if (isDragging) handlers.drop(pointers[0]);
      else handlers.tap(start);
    },

    reset() {
      places.clear();
      cancel();
    },
  };
}
