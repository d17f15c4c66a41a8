// The method, its assumptions, and the box for the preparer's signature.
import { formatAmps, formatNumber, formatVolts, sumOf } from '../../utils/numbers.js';
import { segmentName } from '../circuit/tree.js';
import { boxPath } from '../drawing/paths.js';
import { LIMIT_PERCENT } from '../electrical/solve.js';
import { leading, MARGIN, rule, textLines, TYPE } from './flow.js';

const TOPIC_WIDTH = 76;
const TOPIC_GAP = 3;
const SIGNATURE_HEIGHT = 130;
const SEAL_WIDTH = 170;

const PHASE_NOTE =
  ' Own is the current on the phase that the row names, and others is the sum of the other two. Each phase is added ' +
  'up separately along the path. A pole shows its own phase, and a junction box the worst of the three.';

function workedExample(design, { wiring, runs, worst }) {
  const run = runs.find((each) => each.amps > 0) ?? worst;
  const own = run.legAmps[run.leg];
  const others = run.legAmps.reduce((sum, amps) => sum + amps) - own;
  const values = { L: formatNumber(run.lengthFt, 1), R: formatNumber(run.ohmsPer1000Ft, 2) };
  Object.assign(values, { I: formatNumber(own, 2), own: formatNumber(own, 2), others: formatNumber(others, 2) });
  const filled = wiring.dropFormula.replace(/\b(L|R|I|own|others)\b/g, (symbol) => values[symbol]);
  return (
    `${segmentName(design, run.segment)}: ${filled} = ${formatVolts(run.dropVolts)}. ` +
    'Figures are rounded only for printing, so a check by hand can differ in the last digit.'
  );
}

function topics(design, analysis) {
  const { wiring, fixtureVolts, sourceAmps } = analysis;
  return {
    Current: `${wiring.currentFormula}. ${
      wiring.legNames ? 'A phase current is that phase’s VA downstream ÷ V' : 'VA is the whole load downstream'
    }, and V is ${fixtureVolts} V.`,
    'Voltage drop':
      `${wiring.dropFormula}. L is the one-way length in feet, with slack and risers. R is the AC resistance in ohms ` +
      `per 1,000 ft from NEC Chapter 9, Table 9. The cumulative drop is the sum from the source, as a percentage ` +
      `of ${fixtureVolts} V.${wiring.legNames ? PHASE_NOTE : ''}`,
    Example: workedExample(design, analysis),
    Limit:
      `The worst case is the loaded pole with the largest drop, and it passes at ${LIMIT_PERCENT}.00% or less. ` +
      'This is a design limit, which the NEC gives in an informational note to 210.19.',
    'Wire loading':
      '125% of each segment’s current must be within its ampacity (Table 310.16, 60 °C column), and the breaker ' +
      `within what 240.4 allows for each wire. 125% of the ${formatAmps(sourceAmps)} leaving the source must be within ` +
      'the breaker. An assumed breaker is the smallest standard size that meets this.',
    Assumptions: 'Resistance only, conductors at 75 °C in PVC conduit, nominal voltage at the source, all lights on.',
    'Not checked':
      'Drop ahead of the source, ground size under 250.122(B), conduit fill and derating, fault clearing, limits ' +
      'on lighting circuits above 20 A, and wiring inside poles.',
  };
}

function addSignatureBox(flow) {
  flow.y += TOPIC_GAP;
  const blankWidth = flow.width - SEAL_WIDTH - 24;
  const seal = { x: MARGIN + flow.width - SEAL_WIDTH, y: flow.y, width: SEAL_WIDTH, height: SIGNATURE_HEIGHT };
  const blanks = ['Prepared by', 'License number', 'Signature and date'].flatMap((label, index) => {
    const y = flow.y + 36 + index * 41;
    return [rule(MARGIN, y, blankWidth, 'muted'), ...textLines([label], MARGIN, y + 2, TYPE.note)];
  });
  flow.add(
    ...blanks,
    { d: boxPath(seal, 5), stroke: 'muted', width: 0.6 },
    ...textLines(['Seal'], seal.x + 8, seal.y + 5, TYPE.note),
  );
  flow.y += SIGNATURE_HEIGHT;
}

/** Keeps the method and the signature box on one page, so the signature is next to the stated assumptions. */
export function addMethodSection(flow, design, analysis) {
  const entries = Object.entries(topics(design, analysis));
  const measureEntry = ([, text]) =>
    flow.wrap(text, flow.width - TOPIC_WIDTH, TYPE.body).length * leading(TYPE.body) + TOPIC_GAP;
  flow.heading('Method and assumptions', sumOf(entries, measureEntry) + SIGNATURE_HEIGHT);
  for (const [topic, text] of entries) {
    flow.add(...textLines([topic], MARGIN, flow.y, TYPE.strong));
    flow.paragraph(text, TYPE.body, { indent: TOPIC_WIDTH, after: TOPIC_GAP });
  }
  addSignatureBox(flow);
}
