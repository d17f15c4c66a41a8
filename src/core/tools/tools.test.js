import { designOf, wiresOf } from '../../../test/support/designs.js';
import { countingIds } from '../../../test/support/random.js';
import { applyEdit } from '../circuit/applyEdit.js';
import { stepTool } from './stepTool.js';
import { PATTERN_NAMES, START } from './toolState.js';

const FIVE_POLES = designOf(
  {},
  ['P1', 'P2', 'P3', 'P4', 'P5'].map((label) => ({ label })),
);

/** Each word is a tool, a pattern, "cancel", a node's label to tap, or "." to tap the ground. */
function play(script, start = FIVE_POLES) {
  const newId = countingIds();
  let [state, design, said] = [START, start, null];
  for (const word of script.split(' ')) {
    const node = design.nodes.find((each) => each.label === word);
    let event = word === 'cancel' ? { type: 'cancel' } : { type: 'chooseTool', tool: word };
    if (word in PATTERN_NAMES) event = { type: 'choosePattern', pattern: word };
    if (node || word === '.') event = { type: 'tap', hit: { node }, point: { x: 0, y: 0 }, id: newId() };
    const step = stepTool(state, event, design);
    const result = step.edit ? applyEdit(design, step.edit, newId) : { design };
    state = result.refusal ? step.stateIfRefused : step.state;
    design = result.design ?? design;
    said = result.refusal?.reason ?? step.notice ?? null;
  }
  const parent = design.nodes.find((each) => each.id === state.parentId)?.label;
  return {
    state: parent ? `${state.carried ? 'Carried' : 'Picked'}(${parent})` : 'Idle',
    wires: wiresOf(design).join(' '),
    said,
  };
}

test.each([
  ['connect P1', 'Picked(P1)', '', null],
  ['connect Source . ', 'Picked(Source)', '', null],
  ['connect Source P1 P3 P4', 'Idle', 'P3>P4 Source>P1', null],
  ['connect Source Source', 'Idle', '', null],
  ['connect Source P1 P1 Source', 'Idle', 'Source>P1', 'source'],
  ['connect Source P1 P2 P1', 'Idle', 'Source>P1', 'secondParent'],
  ['connect P1 P2 P2 P1', 'Idle', 'P1>P2', 'loop'],
  ['connect chain Source P1 P2', 'Carried(P2)', 'P1>P2 Source>P1', null],
  ['connect radial Source P1 P2', 'Carried(Source)', 'Source>P1 Source>P2', null],
  ['connect chain Source P1 P1', 'Picked(P1)', 'Source>P1', null],
  ['connect chain Source P1 Source', 'Picked(Source)', 'Source>P1', 'No wire added. Now feeding from Source'],
  ['connect chain P1 P2 P1', 'Picked(P1)', 'P1>P2', 'No wire added. Now feeding from P1'],
  ['connect chain Source P1 radial P2 P3', 'Carried(P1)', 'P1>P2 P1>P3 Source>P1', null],
  ['connect chain Source P1 cancel', 'Idle', 'Source>P1', null],
  ['pole . .', 'Idle', '', null],
  ['pole Source . .', 'Carried(P7)', 'P6>P7 Source>P6', null],
  ['pole pairs Source . .', 'Idle', 'Source>P6', null],
  ['pole Source P1', 'Picked(P1)', '', null],
  ['pole Source . P6', 'Picked(P6)', 'Source>P6', null],
  ['pole Source . P6 P6', 'Idle', 'Source>P6', null],
  ['jbox Source . pole radial . .', 'Carried(J1)', 'J1>P6 J1>P7 Source>J1', null],
  ['pole Source connect', 'Idle', '', null],
])('%s ends %s with wires [%s]', (script, state, wires, said) =>
  expect(play(script.trim())).toEqual({ state, wires, said }),
);

const orderings = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) => orderings(items.filter((other) => other !== item)).map((rest) => [item, ...rest]));

test('every tree of five poles, entered as pairs in every order, comes out as entered', () => {
  const labels = FIVE_POLES.nodes.map((node) => node.label);
  const poles = [1, 2, 3, 4, 5];
  const orders = orderings(poles);
  let treeCount = 0;
  for (let code = 0; code < 6 ** 5; code++) {
    const parentOf = (pole) => (pole === 0 ? 0 : Math.floor(code / 6 ** (pole - 1)) % 6);
    if (poles.some((pole) => poles.reduce(parentOf, pole) !== 0)) continue;
    treeCount++;
    const pair = (pole, joiner) => labels[parentOf(pole)] + joiner + labels[pole];
    const drawn = new Set(
      orders.map((order) => play(`connect ${order.map((pole) => pair(pole, ' ')).join(' ')}`).wires),
    );
    expect([...drawn]).toEqual([
      poles
        .map((pole) => pair(pole, '>'))
        .sort()
        .join(' '),
    ]);
  }
  // Cayley's formula for six labelled nodes.
  expect(treeCount).toBe(6 ** 4);
});
