// Drawings are lists of shapes, which the canvas and the PDF only paint. Colours are the theme's names.
//   path   { d, fill?, stroke?, width?, dash?, opacity? }
//   text   { text, x, y, size, weight, color, align? }, with y at the baseline

const short = (value) => Math.round(value * 100) / 100;

export const linePath = (points) => `M${points.map(({ x, y }) => `${short(x)} ${short(y)}`).join('L')}`;

/** A line through [dx, dy] offsets from a centre. */
export const figurePath = ({ x, y }, offsets, scale = 1) =>
  linePath(offsets.map(([dx, dy]) => ({ x: x + dx * scale, y: y + dy * scale })));

export const acrossPath = (x, y, length) => `M${short(x)} ${short(y)}h${short(length)}`;

export const downPath = (x, y, length) => `M${short(x)} ${short(y)}v${short(length)}`;

export function circlePath({ x, y }, radius) {
  const r = short(radius);
  return `M${short(x - r)} ${short(y)}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;
}

export function boxPath({ x, y, width, height }, radius = 0) {
  const [r, across, down] = [short(radius), short(width - 2 * radius), short(height - 2 * radius)];
  const corner = (dx, dy) => (r ? `a${r} ${r} 0 0 1 ${dx} ${dy}` : '');
  return (
    `M${short(x + r)} ${short(y)}h${across}${corner(r, r)}v${down}${corner(-r, r)}` +
    `h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}Z`
  );
}

const CAPITAL_HEIGHT = 0.7;

/** The baseline that centres a line of text on a height. */
export const baselineAt = (middleY, size) => middleY + (CAPITAL_HEIGHT * size) / 2;

export const centredText = (text, box, { size, weight }, color = 'ink') => ({
  text,
  x: short(box.x + box.width / 2),
  y: short(baselineAt(box.y + box.height / 2, size)),
  size,
  weight,
  color,
  align: 'middle',
});
