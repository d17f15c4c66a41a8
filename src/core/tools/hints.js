// What the next tap does. A hint is { text, name?, suggests? }: `name` ends the text and `suggests` is a tool.
import { labelOf, sourceOf } from '../circuit/tree.js';
import { OVERLOAD_SIGN } from '../electrical/loading.js';

function getNextStepHint(design, { poles, gaps, totalVA, verdict, breakerOverload, wireOverloads }) {
  const isUncalibrated = design.project.feetPerUnit === null;
  if (poles.length === 0 && isUncalibrated && !design.plan) {
    return { text: 'Start by importing a site plan, or add poles on the grid', suggests: 'plan' };
  }
  if (isUncalibrated && (poles.length === 0 || gaps.unmeasured.length > 0)) {
    return { text: 'Next, calibrate the scale from a distance that you know', suggests: 'calibrate' };
  }
  if (poles.length === 0) return { text: 'Drag the source to the panel, then add poles', suggests: 'pole' };
  if (gaps.unconnected.length > 0) return { text: 'Next, connect what is outlined in orange', suggests: 'connect' };
  if (gaps.unloaded.length > 0 || totalVA === 0) {
    return { text: 'Tap a pole to enter its load, starting with ', name: (gaps.unloaded[0] ?? poles[0]).label };
  }
  if (breakerOverload) return { text: 'The breaker is overloaded. To see why, tap ', name: sourceOf(design).label };
  if (wireOverloads.size > 0) return { text: `Runs marked ${OVERLOAD_SIGN} are overloaded. Tap one to resize it` };
  if (verdict === 'fail') return { text: 'Tap a run to try a larger wire' };
  return { text: 'Ready to export. Tap a pole or a run to change it' };
}

function selectHint({ selection }, design, analysis) {
  if (!selection) return getNextStepHint(design, analysis);
  if (selection.kind === 'node')
    return { text: 'Tap the ground to finish, or drag ', name: labelOf(design, selection.id) };
  if (selection.bendIndex !== undefined) return { text: 'Drag the bend to move it, or remove it in the editor' };
  return { text: 'Drag the selected run to bend it round an obstacle' };
}

function placeHint({ parentId, tool }, design) {
  if (!parentId) return { text: 'Tap to place, or tap Source first to wire as you go' };
  return { text: `Tap to place a ${tool === 'pole' ? 'pole' : 'box'} fed from `, name: labelOf(design, parentId) };
}

function connectHint({ parentId, carried }, design) {
  if (!parentId) return { text: 'Tap the node that feeds, then the one it feeds' };
  return {
    text: `Tap ${carried ? 'the next pole' : 'a pole or box'} to feed it from `,
    name: labelOf(design, parentId),
  };
}

const CALIBRATION_STEPS = [
  'Tap one end of a distance that you know',
  'Tap the other end',
  'Zoom in and drag the points to fine-tune them',
];

const HINTS = {
  select: selectHint,
  pole: placeHint,
  jbox: placeHint,
  connect: connectHint,
  calibrate: ({ points }) => ({ text: CALIBRATION_STEPS[points.length] }),
  wireRest: () => ({ text: 'This is a preview. Tap a layout to compare it' }),
};

export const hintFor = (state, design, analysis) => HINTS[state.tool](state, design, analysis);
