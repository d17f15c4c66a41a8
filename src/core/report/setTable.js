import { sumOf } from '../../utils/numbers.js';
import { leading, MARGIN, rule, textLines, TYPE } from './flow.js';
import { headingOf, markLegend } from './tables.js';

const MARK_WIDTH = 10;
const ROW_PADDING = 1.75;
const MIN_COLUMN_GAP = 6;

/** Names wrap, headings take two lines and type shrinks a little, in that order of need, until the table fits. */
function fitColumns(flow, columns, rows) {
  const measureColumns = (size, getHeadingLines) => {
    const [body, head] = [TYPE.body, TYPE.strong].map((style) => ({ ...style, size }));
    const fitted = columns.map((column) => {
      const heading = getHeadingLines(column);
      const texts = new Set([...heading, ...rows.map(column.text)]);
      // Some glyphs, such as "#", are wider at weight 400 than at 600.
      const widths = [...texts].flatMap((text) => [flow.measure(text, head), flow.measure(text, body)]);
      return { ...column, heading, width: Math.max(...widths) };
    });
    return { body, head, fitted, freeWidth: flow.width - sumOf(fitted, (column) => column.width + MARK_WIDTH) };
  };
  const fullSize = measureColumns(TYPE.body.size, (column) => [headingOf(column)]);
  const { body, head, fitted, freeWidth } =
    fullSize.freeWidth >= MIN_COLUMN_GAP * columns.length
      ? fullSize
      : measureColumns(7.5, (column) => headingOf(column).split(/ (?=\(|ft$)/));

  const names = fitted.filter((column) => column.wraps).sort((a, b) => a.width - b.width);
  let availableWidth = sumOf(names, (column) => column.width) + Math.min(freeWidth, 0);
  names.forEach((column, index) => {
    column.width = Math.min(column.width, availableWidth / (names.length - index));
    availableWidth -= column.width;
  });

  let x = MARGIN;
  for (const column of fitted) {
    column.x = column.isNumber ? x + column.width : x;
    column.align = column.isNumber ? 'end' : 'start';
    x += column.width + MARK_WIDTH + Math.max(freeWidth, 0) / (fitted.length - 1);
  }
  return { body, head, fitted };
}

function cellOf(flow, column, row, { body, head }) {
  const mark = column.mark?.(row);
  const style = { ...(mark?.isFailure || row.isTotal ? head : body), ...(mark?.isFailure && { color: 'fail' }) };
  return { column, mark, style, lines: flow.wrap(column.text(row), column.width, style) };
}

const heightOf = (cells) =>
  Math.max(...cells.map(({ lines, style }) => lines.length * leading(style))) + 2 * ROW_PADDING;

function setRow(flow, cells, ruleColor) {
  const top = flow.y + ROW_PADDING;
  for (const { column, lines, style, mark } of cells) {
    flow.add(...textLines(lines, column.x, top, { ...style, align: column.align }));
    if (!mark) continue;
    // A mark hangs after its cell, so figures stay aligned.
    const end = column.isNumber ? column.x : column.x + flow.measure(lines[0], style);
    flow.add(...textLines([mark.sign], end + 2, top, style));
  }
  flow.y += heightOf(cells);
  flow.add(rule(MARGIN, flow.y, flow.width, ruleColor));
}

/** Sets a table that runs on over pages, repeating its headings. */
export function setTable(flow, { title, note, columns, rows }) {
  const table = fitColumns(flow, columns, rows);
  const headings = table.fitted.map((column) => ({ column, lines: column.heading, style: table.head }));
  const notes = [note, markLegend(columns, rows)].filter(Boolean).join('  ');
  const start = (heading) => {
    flow.heading(heading);
    if (notes) flow.paragraph(notes, TYPE.note, { after: 2 });
    setRow(flow, headings, 'ink');
  };

  start(title);
  for (const row of rows) {
    const cells = table.fitted.map((column) => cellOf(flow, column, row, table));
    if (flow.needs(heightOf(cells))) start(`${title}, continued`);
    setRow(flow, cells, 'line');
  }
  flow.y += 6;
}
