// Mouse and touch input behind one interface. Positions are { x, y } in page pixels.

export function createMouse(page) {
  return {
    tap: ({ x, y }) => page.mouse.click(x, y),
    async press({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    move: ({ x, y }) => page.mouse.move(x, y),
    release: () => page.mouse.up(),
  };
}

/** `press` and `move` take one position per finger. Playwright's touchscreen can only tap, so they use CDP. */
export function createTouchscreen(page) {
  let cdpSession = null;

  async function dispatchTouch(type, positions) {
    cdpSession ??= await page.context().newCDPSession(page);
    const touchPoints = positions.map(({ x, y }, id) => ({ x, y, id }));
    await cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    press: (...positions) => dispatchTouch('touchStart', positions),
    move: (...positions) => dispatchTouch('touchMove', positions),
    release: () => dispatchTouch('touchEnd', []),
  };
}
