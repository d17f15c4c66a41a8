// The top of page 1: the header, both verdicts, the headline figures and any findings.
import { formatDay } from '../../utils/dates.js';
import { UNKNOWN } from '../../utils/numbers.js';
import { baselineAt, boxPath, circlePath, downPath, figurePath } from '../drawing/paths.js';
import { LOADING_WORDS, problemsOf, verdictWords } from '../electrical/problems.js';
import { leading, MARGIN, rule, textLines, TYPE } from './flow.js';
import { circuitFacts, headlineFigures } from './tables.js';

const GAP = 18;
const PADDING = 11;
const BADGE = { width: 166, height: 21 };
const BADGE_TEXT = { size: 9, weight: 600, color: 'white' };
// prettier-ignore
const TICK = [[-2.8, 0.2], [-0.8, 2.2], [2.9, -2]];

export function setHeader(flow, { name, company, circuitNumber, date }) {
  const top = flow.y;
  let right = MARGIN + flow.width;
  let bottom = top;
  const fields = [
    ['Date', formatDay(date), 70],
    ['Circuit', circuitNumber || UNKNOWN, 80],
    ['Company', company || UNKNOWN, 135],
  ].map(([label, value, widest]) => {
    const lines = flow.wrap(value, widest, TYPE.value);
    const x = right - Math.max(flow.measure(label, TYPE.note), ...lines.map((line) => flow.measure(line, TYPE.value)));
    right = x - GAP;
    bottom = Math.max(bottom, top + 20 + lines.length * leading(TYPE.value));
    return [...textLines([label], x, top + 9, TYPE.note), ...textLines(lines, x, top + 20, TYPE.value)];
  });

  const titleIn = (style) => ({ style, lines: flow.wrap(name, right - MARGIN, style) });
  const large = titleIn(TYPE.title);
  const { style, lines } = large.lines.length <= 2 ? large : titleIn({ ...TYPE.title, size: 13 });
  flow.y = Math.max(bottom, top + 11 + lines.length * leading(style)) + 6;
  flow.add(
    ...textLines(['VOLTAGE DROP CALCULATION'], MARGIN, top, { ...TYPE.note, weight: 500 }),
    ...textLines(lines, MARGIN, top + 11, style),
    ...fields.reverse().flat(),
    rule(MARGIN, flow.y, flow.width, 'ink', 1.5),
  );
  flow.y += 11;
}

function badge(verdict, text, x, y) {
  const icon = { x: x + 13, y: y + BADGE.height / 2 };
  const sign =
    verdict === 'pass'
      ? figurePath(icon, TICK)
      : downPath(icon.x, icon.y - 3.3, 4) + downPath(icon.x, icon.y + 1.8, 1.5);
  return [
    { d: boxPath({ x, y, ...BADGE }, BADGE.height / 2), fill: verdict },
    { d: circlePath(icon, 5.75), fill: 'white' },
    { d: sign, stroke: verdict, width: 1.4 },
    { ...BADGE_TEXT, text, x: x + 24, y: baselineAt(icon.y, BADGE_TEXT.size) },
  ];
}

export function setSummary(flow, design, analysis) {
  const [left, top] = [MARGIN + PADDING, flow.y + PADDING];
  const { verdict, loadingVerdict } = analysis;
  const loadingWords = loadingVerdict === 'fail' ? `Wire loading fails: ${LOADING_WORDS.fail}` : LOADING_WORDS.pass;
  flow.add(
    ...badge(verdict, verdictWords(analysis), left, top),
    ...badge(loadingVerdict, loadingWords, left, top + BADGE.height + 4),
  );

  let x = left + BADGE.width + GAP;
  const widths = [125, 82, 95];
  const figures = headlineFigures(analysis).map((figure, index) => ({
    ...figure,
    lines: flow.wrap(figure.label, widths[index], TYPE.quiet),
  }));
  const labelHeight = Math.max(...figures.map(({ lines }) => lines.length)) * leading(TYPE.quiet);
  figures.forEach(({ lines, text, color }, index) => {
    const size = TYPE.figure.size * Math.min(1, widths[index] / flow.measure(text, TYPE.figure));
    flow.add(
      ...textLines(lines, x, top + 6, TYPE.quiet),
      ...textLines([text], x, top + 7 + labelHeight, { ...TYPE.figure, size, color }),
    );
    x += widths[index] + 12;
  });

  const height = 2 * PADDING + Math.max(2 * BADGE.height + 4, labelHeight + 30);
  flow.add({ d: boxPath({ x: MARGIN, y: flow.y, width: flow.width, height }, 5), stroke: 'line', width: 0.75 });
  flow.y += height + 6;

  flow.paragraph(circuitFacts(design, analysis), TYPE.quiet);
  for (const { severity, message } of problemsOf(design, analysis)) {
    const isFailure = severity === 'fail';
    flow.paragraph(
      `${isFailure ? 'Fails' : 'Note'}: ${message}`,
      { ...TYPE.body, color: isFailure ? 'fail' : 'ink' },
      { after: 1 },
    );
  }
}
