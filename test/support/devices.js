/** Playwright context options for the four supported screen sizes. */
export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  phoneLandscape: { viewport: { width: 844, height: 390 }, hasTouch: true },
  tablet: { viewport: { width: 1180, height: 820 }, hasTouch: true },
  desktop: { viewport: { width: 1440, height: 900 }, hasTouch: false },
};
