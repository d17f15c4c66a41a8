import { movePoint, tapToCalibrate } from './calibrateTool.js';
import { link, tapToConnect } from './connectTool.js';
import { tapToPlace } from './placeTool.js';
import { tapToSelect } from './selectTool.js';
import { idle, isAddTool, START } from './toolState.js';

const TAPS = {
  select: tapToSelect,
  pole: tapToPlace,
  jbox: tapToPlace,
  connect: tapToConnect,
  calibrate: tapToCalibrate,
  wireRest: (state) => ({ state }),
};

function withTool(state, tool) {
  if (isAddTool(tool) && isAddTool(state.tool) && tool !== state.tool) return { ...state, tool };
  return { ...START, loadFrom: state.loadFrom, tool, pattern: isAddTool(tool) ? 'chain' : 'pairs' };
}

const EVENTS = {
  tap: (state, event, design) => TAPS[state.tool](state, event, design),
  link,
  movePoint,
  edit: (state, { edit }) => ({ state, edit }),
  chooseTool: (state, { tool }) => ({ state: withTool(state, tool) }),
  choosePattern: (state, { pattern }) => ({ state: { ...state, pattern } }),
  chooseLayout: (state, { layout }) => ({ state: { ...state, layout } }),
  select: (state, { selection }) => ({ state: { ...withTool(state, 'select'), selection } }),
  cancel: (state) => ({ state: state.parentId ? idle(state) : withTool(state, 'select') }),
};

/**
 * Returns { state } and perhaps an `edit`, a `notice`, a `refusal`, or the `stateIfRefused`.
 * A tap is { type: 'tap', point, hit, zoom, id }, where `id` is for any node that it places.
 */
export const stepTool = (state, event, design) => EVENTS[event.type](state, event, design);
