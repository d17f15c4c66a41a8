export const UNKNOWN = '—';

// 3.005 is stored as 3.00499…; the nudge makes such halves round up, as they do on paper.
const FLOAT_NUDGE = 1e-7;

/** The one rounding rule, for display and for verdicts: halves go away from zero. */
export function roundTo(value, digits) {
  const scale = 10 ** digits;
  const magnitude = Math.round(Math.abs(value) * scale + FLOAT_NUDGE) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** "1,234.50", or a dash for a value that is not known. */
export function formatNumber(value, digits = 0) {
  if (value == null) return UNKNOWN;
  return roundTo(value, digits)
    .toFixed(digits)
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** A number as someone would type it: no grouping, no trailing zeros, empty when not known. */
export const formatPlain = (value, digits = 2) => (value == null ? '' : String(roundTo(value, digits)));

const withUnit =
  (unit, usualDigits) =>
  (value, digits = usualDigits) =>
    value == null ? UNKNOWN : formatNumber(value, digits) + unit;

export const formatPercent = withUnit('%', 2);
export const formatVolts = withUnit(' V', 2);
export const formatAmps = withUnit(' A', 2);
export const formatFeet = withUnit(' ft', 1);
export const formatVA = withUnit(' VA', 0);

export const clamp = (value, lowest, highest) => Math.min(Math.max(value, lowest), highest);

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** The first item with the lowest score, or null for an empty list. */
export function leastBy(items, scoreOf) {
  let best = null;
  let bestScore = Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score < bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}
