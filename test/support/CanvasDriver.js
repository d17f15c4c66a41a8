import { createMouse, createTouchscreen } from './pointers.js';

const DRAG_STEP_COUNT = 6;

/** Page object for the drawing surface. A `point` is { x, y } in plan units; a `position` is in page pixels. */
export class CanvasDriver {
  constructor(page, hasTouch) {
    this.page = page;
    this.pointer = hasTouch ? createTouchscreen(page) : createMouse(page);
    this.element = page.getByTestId('canvas');
    this.labels = page.getByTestId('drawing').locator('text');
    this.planImage = page.getByTestId('plan').locator('img');
  }

  /** Returns { x, y, zoom }, the transform from plan units to page pixels, once pending layout has applied. */
  getCamera() {
    return this.page.getByTestId('camera').evaluate(async (element) => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      const { x, y } = element.getBoundingClientRect();
      return { x, y, zoom: new DOMMatrix(getComputedStyle(element).transform).a };
    });
  }

  async getPosition(point) {
    const camera = await this.getCamera();
    return { x: camera.x + point.x * camera.zoom, y: camera.y + point.y * camera.zoom };
  }

  async tapPoints(...points) {
    for (const point of points) await this.pointer.tap(await this.getPosition(point));
  }

  async hoverPoint(point) {
    await this.pointer.move(await this.getPosition(point));
  }

  /** Presses at `fromPoint` and moves to `toPoint`, without releasing. */
  async startDrag(fromPoint, toPoint) {
    const from = await this.getPosition(fromPoint);
    const to = await this.getPosition(toPoint);
    await this.pointer.press(from);
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      await this.pointer.move({ x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction });
    }
  }

  async dragPoint(fromPoint, toPoint) {
    await this.startDrag(fromPoint, toPoint);
    await this.pointer.release();
  }
}
