// Advance widths of IBM Plex Sans SemiBold from space to tilde, in hundredths of an em. Labels are placed
// before any font loads, and in the same places on every platform.
// prettier-ignore
const ASCII_WIDTHS = [
  24, 31, 47, 66, 60, 96, 71, 26, 34, 34, 56, 60, 30, 40, 30, 44, 60, 60, 60, 60, 60, 60, 60, 60, 60, 60, 32, 32, 60,
  60, 60, 49, 90, 67, 66, 64, 69, 60, 58, 71, 72, 42, 55, 68, 52, 82, 72, 71, 64, 71, 66, 61, 58, 69, 64, 95, 66, 63,
  60, 33, 44, 33, 60, 56, 60, 56, 60, 51, 60, 56, 35, 55, 59, 28, 28, 56, 29, 89, 59, 56, 60, 60, 39, 50, 37, 59, 52,
  82, 54, 52, 50, 36, 38, 36, 60,
];

const MIDDLE_DOT = 0xb7;
const FIRST_FULL_WIDTH = 0x2e80;

function widthOf(code) {
  if (code === MIDDLE_DOT) return 35;
  return ASCII_WIDTHS[code - 32] ?? (code < FIRST_FULL_WIDTH ? 72 : 100);
}

export function textWidth(text, size) {
  let width = 0;
  for (let index = 0; index < text.length; index++) width += widthOf(text.charCodeAt(index));
  return (width * size) / 100;
}
