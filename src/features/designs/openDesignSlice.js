import { createSelector, createSlice, lruMemoize, original } from '@reduxjs/toolkit';
import { analyse } from '../../core/electrical/analyse.js';

const UNDO_STEPS = 200;

/**
 * `status` is closed, opening, open or gone. `addresses` is every address that the design has had while open,
 * ending with the current one: a conflict can change it.
 */
const CLOSED = { status: 'closed', addresses: [], design: null, past: [], future: [] };

// These reducers return new state from the plain old one, which spares Immer a walk through 500 nodes.
const plain = (reduce) => (state, action) => reduce(original(state), action.payload);

export const openDesignSlice = createSlice({
  name: 'openDesign',
  initialState: CLOSED,
  reducers: {
    designRequested: (_, { payload: address }) => ({ ...CLOSED, status: 'opening', addresses: [address] }),
    designLoaded: plain((state, design) => ({ ...state, status: 'open', design, past: [], future: [] })),
    designGone: plain(({ addresses }) => ({ ...CLOSED, addresses, status: 'gone' })),
    designClosed: () => CLOSED,
    designRenamed: plain((state, design) => ({ ...state, design })),
    addressChanged: plain((state, address) => ({ ...state, addresses: [...state.addresses, address] })),

    editCommitted: plain((state, { design, joinsLastStep }) => ({
      ...state,
      design,
      past: joinsLastStep && state.past.length > 0 ? state.past : [...state.past, state.design].slice(-UNDO_STEPS),
      future: [],
    })),
    undo: plain((state) => {
      const { design, past, future } = state;
      return past.length === 0
        ? state
        : { ...state, design: past.at(-1), past: past.slice(0, -1), future: [design, ...future] };
    }),
    redo: plain((state) => {
      const { design, past, future } = state;
      return future.length === 0
        ? state
        : { ...state, design: future[0], past: [...past, design], future: future.slice(1) };
    }),
  },
});

export const {
  designRequested,
  designLoaded,
  designGone,
  designClosed,
  designRenamed,
  addressChanged,
  editCommitted,
  undo,
  redo,
} = openDesignSlice.actions;

export const selectDesign = (state) => state.openDesign.design;
export const selectCanUndo = (state) => state.openDesign.past.length > 0;
export const selectCanRedo = (state) => state.openDesign.future.length > 0;
export const selectAnalysis = createSelector([selectDesign], (design) => (design ? analyse(design) : null), {
  memoize: lruMemoize,
});
