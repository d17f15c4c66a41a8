import { createSlice } from '@reduxjs/toolkit';
import { followDesign } from '../../core/tools/followDesign.js';
import { stepTool } from '../../core/tools/stepTool.js';
import { START } from '../../core/tools/toolState.js';
import { editCommitted, editDesign, selectDesign, showRefusal, showToast } from '../designs/index.js';

export const toolsSlice = createSlice({
  name: 'tools',
  initialState: START,
  reducers: { toolsChanged: (_, { payload }) => payload },
  extraReducers: (builder) =>
    builder.addCase(editCommitted, (state, { payload: { edit } }) => {
      if (edit.type === 'setLoad' || edit.type === 'setFixtures') state.loadFrom = edit.nodeId;
    }),
});

export const selectTools = (state) => state.tools;

/** Updates the tools in the same step as the design, so nothing ever sees a selection that no longer exists. */
export const withToolsFollowingDesign = (reducer) => (previous, action) => {
  const state = reducer(previous, action);
  const [before, after] = [selectDesign(previous ?? state), selectDesign(state)];
  if (before === after) return state;
  return { ...state, tools: before && after ? followDesign(state.tools, before, after) : START };
};

export const sendToTool =
  (event) =>
  (dispatch, getState, { services }) => {
    const before = selectTools(getState());
    const step = stepTool(before, { id: services.newId(), ...event }, selectDesign(getState()));
    const wasRefused = step.edit && dispatch(editDesign(step.edit));
    const after = wasRefused ? (step.stateIfRefused ?? before) : step.state;
    if (after !== before) dispatch(toolsSlice.actions.toolsChanged(after));
    if (step.notice) dispatch(showToast({ message: step.notice }));
    if (step.refusal) dispatch(showRefusal(step.refusal));
  };

export const chooseTool = (tool) => sendToTool({ type: 'chooseTool', tool });
export const cancelTool = () => sendToTool({ type: 'cancel' });

/** Selects { kind, id }, and the canvas brings it into view. */
export const showOnCanvas = (target) => sendToTool({ type: 'select', selection: { ...target } });
