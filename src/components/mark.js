/** A pole with an amber lamp. The logo, the app icon and the splash are all drawn from this. */
export const MARK = {
  viewBox: '0 0 32 32',
  pole: 'M16 12V28M8.5 28h15',
  poleWidth: 2.6,
  lamp: 'M10.5 8a5.5 5.5 0 1 1 11 0a5.5 5.5 0 1 1 -11 0Z',
};
