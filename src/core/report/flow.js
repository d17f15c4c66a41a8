// Sets text down pages, from the top. A page is { width, height, shapes }, in points from its top left.
// Besides paths and text, its shapes may be { planImage: box } or { group: shapes, box, scale }.
import { acrossPath } from '../drawing/paths.js';

export const PORTRAIT = { width: 612, height: 792 };
export const LANDSCAPE = { width: 792, height: 612 };
export const MARGIN = 40;
const FOOTER_HEIGHT = 52;

export const TYPE = {
  title: { size: 18, weight: 600, color: 'ink' },
  figure: { size: 15, weight: 600, color: 'ink' },
  heading: { size: 10.5, weight: 600, color: 'ink' },
  value: { size: 9.5, weight: 500, color: 'ink' },
  body: { size: 8.5, weight: 400, color: 'ink' },
  strong: { size: 8.5, weight: 600, color: 'ink' },
  quiet: { size: 8.5, weight: 400, color: 'muted' },
  note: { size: 7.5, weight: 400, color: 'muted' },
};

export const leading = ({ size }) => size * 1.35;

export const rule = (x, y, length, stroke = 'line', width = 0.6) => ({ d: acrossPath(x, y, length), stroke, width });

/** Lines of text, with `top` above the first. */
export const textLines = (lines, x, top, style) =>
  lines.map((text, index) => ({ ...style, text, x, y: top + style.size + index * leading(style) }));

/** `measure(text, style)` gives a width in points. `runningTitle` heads every page after the first. */
export function createFlow(measure, runningTitle) {
  const pages = [];

  /** Breaks at spaces, and inside a word only when it alone is too wide. */
  function wrap(text, width, style) {
    const fits = (line) => measure(line, style) <= width + 0.01;
    if (fits(text)) return [text];
    const lines = [''];
    const append = (piece, joiner) => {
      const longer = lines.at(-1) ? lines.at(-1) + joiner + piece : piece;
      if (fits(longer)) lines[lines.length - 1] = longer;
      else lines.push(piece);
    };
    for (const word of text.split(' ')) {
      const pieces = fits(word) ? [word] : [...word];
      pieces.forEach((piece, index) => append(piece, index === 0 ? ' ' : ''));
    }
    return lines;
  }

  const runningLines = (size) => wrap(runningTitle, size.width - 2 * MARGIN, TYPE.strong);

  /** The room on a later page, between its running title and its footer. */
  function roomOn(size) {
    const y = MARGIN + runningLines(size).length * leading(TYPE.strong) + 10;
    return { x: MARGIN, y, width: size.width - 2 * MARGIN, height: size.height - FOOTER_HEIGHT - y };
  }

  const flow = {
    pages,
    measure,
    wrap,
    roomOn,
    y: MARGIN,
    width: PORTRAIT.width - 2 * MARGIN,
    remaining: () => pages.at(-1).height - FOOTER_HEIGHT - flow.y,
    add: (...shapes) => pages.at(-1).shapes.push(...shapes),

    newPage(size = PORTRAIT) {
      const room = roomOn(size);
      const title = textLines(runningLines(size), MARGIN, MARGIN - 6, TYPE.strong);
      pages.push({ ...size, shapes: [...title, rule(MARGIN, room.y - 11, room.width, 'ink', 1)] });
      flow.y = room.y;
      flow.width = room.width;
    },

    /** Starts a new page unless this much fits. Says whether it did. */
    needs(height) {
      const isShort = flow.remaining() < height;
      if (isShort) flow.newPage();
      return isShort;
    },

    paragraph(text, style, { indent = 0, after = 4 } = {}) {
      const lines = wrap(text, flow.width - indent, style);
      flow.needs(lines.length * leading(style));
      flow.add(...textLines(lines, MARGIN + indent, flow.y, style));
      flow.y += lines.length * leading(style) + after;
    },

    /** `keepWith` is the height of what must follow on the same page. */
    heading(text, keepWith = 70) {
      if (!flow.needs(keepWith + 30) && flow.y > roomOn(pages.at(-1)).y) flow.y += 10;
      flow.paragraph(text, TYPE.heading);
    },
  };

  pages.push({ ...PORTRAIT, shapes: [] });
  return flow;
}
