import { wiringsFor } from '../electrical/wirings.js';
import { scaleFrom } from '../geometry/scale.js';
import { sheetOf } from '../geometry/sheet.js';
import { patched, patchNodes, patchSegments } from './lists.js';
import { refuse } from './refusals.js';

export const SAME_POINTS = 'The two points must be different. Pick one at each end of a known distance.';

export function changeProject(design, { changes }) {
  const project = patched(design.project, changes);
  if (!wiringsFor(project.systemVoltage).includes(project.wiring)) {
    return refuse('wiring', 'Three-phase needs 208 V or 480 V.');
  }
  return { design: patched(design, { project }) };
}

export function calibrate(design, { points, distanceFt }) {
  const feetPerUnit = scaleFrom(points, distanceFt);
  return feetPerUnit ? changeProject(design, { changes: { feetPerUnit } }) : refuse('samePoints', SAME_POINTS);
}

/** The circuit keeps its place on the sheet. The scale goes, since a half-size sheet would halve every drop. */
export function setPlan(design, { plan }) {
  const old = sheetOf(design);
  const carried = ({ x, y }) => ({
    x: (x - old.x) * (plan.widthUnits / old.width),
    y: (y - old.y) * (plan.heightUnits / old.height),
  });
  const moved = patchSegments(patchNodes(design, carried), ({ bends }) => ({ bends: bends.map(carried) }));
  return changeProject({ ...moved, plan }, { changes: { feetPerUnit: null } });
}

/** The old scale, if a new plan is on a sheet of the same size and so may share it. */
export function scaleToConfirm({ plan: old, project }, plan) {
  const isAlike = (side) => Math.abs(old[side] - plan[side]) < 0.5;
  return old && isAlike('widthUnits') && isAlike('heightUnits') ? project.feetPerUnit : null;
}
