// The four ways to wire a circuit. Current is tracked on three legs; the first two wirings use only leg 0.
//   ampsPerVA(V)          a leg's current for each VA on it, at fixture voltage V
//   current(legAmps)      the current in a segment's most loaded conductor
//   dropPerOhm(legAmps, leg)   a leg's drop for each ohm of one conductor

const ROOT_3 = Math.sqrt(3);
const LINE_TO_NEUTRAL_VOLTS = { 208: 120, 480: 277 };

const others = (legAmps, leg) => legAmps[(leg + 1) % 3] + legAmps[(leg + 2) % 3];
const lineCurrent = (x, y) => Math.sqrt(x * x + x * y + y * y);

export const WIRINGS = {
  single: {
    name: 'Single-phase',
    explanation: 'Two wires feed every pole.',
    phase: 1,
    conductors: 2,
    legNames: null,
    currentFormula: 'I = VA / V',
    dropFormula: 'VD = 2 · L · R · I / 1000',
    ampsPerVA: (volts) => 1 / volts,
    current: (legAmps) => legAmps[0],
    dropPerOhm: (legAmps, leg) => 2 * legAmps[leg],
  },
  balanced: {
    name: 'Three-phase, balanced',
    explanation: 'Every pole loads all three phases equally.',
    phase: 3,
    conductors: 3,
    legNames: null,
    currentFormula: 'I = VA / (√3 · V)',
    dropFormula: 'VD = √3 · L · R · I / 1000',
    ampsPerVA: (volts) => 1 / (ROOT_3 * volts),
    current: (legAmps) => legAmps[0],
    dropPerOhm: (legAmps, leg) => ROOT_3 * legAmps[leg],
  },
  lineToLine: {
    name: 'Three-phase, poles line to line',
    explanation: 'Three wires. Poles take AB, BC and CA in turn.',
    phase: 3,
    conductors: 3,
    legNames: ['AB', 'BC', 'CA'],
    currentFormula: 'I = √(x² + xy + y²), from the two largest phase currents x and y',
    dropFormula: 'VD = L · R · (2 · own + ½ · others) / 1000',
    ampsPerVA: (volts) => 1 / volts,
    current: ([ab, bc, ca]) => Math.max(lineCurrent(ab, bc), lineCurrent(bc, ca), lineCurrent(ca, ab)),
    dropPerOhm: (legAmps, leg) => 2 * legAmps[leg] + others(legAmps, leg) / 2,
  },
  lineToNeutral: {
    name: 'Three-phase, poles line to neutral',
    explanation: 'Four wires. Poles take A, B and C in turn, at 120 V or 277 V.',
    phase: 3,
    conductors: 4,
    legNames: ['A', 'B', 'C'],
    currentFormula: 'I = the largest phase current',
    dropFormula: 'VD = L · R · (2 · own − ½ · others) / 1000',
    ampsPerVA: (volts) => 1 / volts,
    current: ([a, b, c]) => Math.max(a, b, c),
    dropPerOhm: (legAmps, leg) => 2 * legAmps[leg] - others(legAmps, leg) / 2,
  },
};

export const wiringsFor = (systemVoltage) =>
  systemVoltage in LINE_TO_NEUTRAL_VOLTS ? Object.keys(WIRINGS) : ['single'];

/** The voltage across a fixture: the base of every percentage. */
export const fixtureVoltsOf = ({ systemVoltage, wiring }) =>
  wiring === 'lineToNeutral' ? LINE_TO_NEUTRAL_VOLTS[systemVoltage] : systemVoltage;

/** "277 V single-phase". */
export const supplyName = ({ systemVoltage, wiring }) => `${systemVoltage} V ${WIRINGS[wiring].name.toLowerCase()}`;

/** Each pole's leg, by id. Every pole takes a turn in the order placed, so rewiring moves none of them. */
export function dealLegs({ project, nodes }) {
  const legs = new Map();
  if (!WIRINGS[project.wiring].legNames) return legs;
  for (const node of nodes) if (node.type === 'pole') legs.set(node.id, node.leg ?? legs.size % 3);
  return legs;
}
