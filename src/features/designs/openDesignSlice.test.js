import { combineSlices, configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { countingIds } from '../../../test/support/random.js';
import { createEdit, editSequenceArbitrary, PROPERTY_OPTIONS } from '../../../test/support/randomEdits.js';
import { editDesign } from './editDesign.js';
import { designLoaded, openDesignSlice, redo, selectDesign, undo } from './openDesignSlice.js';

function createEditedStore({ initialDesign, editParameters }) {
  const services = { newId: countingIds(), signalRefusal: () => {} };
  const store = configureStore({
    reducer: combineSlices(openDesignSlice),
    middleware: (getDefaults) =>
      getDefaults({ thunk: { extraArgument: { services } }, immutableCheck: false, serializableCheck: false }),
  });
  store.dispatch(designLoaded(initialDesign));
  for (const parameters of editParameters) {
    store.dispatch(editDesign(createEdit(selectDesign(store.getState()), parameters, services.newId)));
  }
  return store;
}

function dispatchRepeatedly(store, action, repeatCount) {
  for (let index = 0; index < repeatCount; index++) store.dispatch(action);
}

test('undoing every random edit restores the initial design', () => {
  const property = fc.property(editSequenceArbitrary, (sequence) => {
    const expectedDesign = JSON.parse(JSON.stringify(sequence.initialDesign));
    const store = createEditedStore(sequence);
    dispatchRepeatedly(store, undo(), sequence.editParameters.length);
    expect(selectDesign(store.getState())).toEqual(expectedDesign);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('redoing every undone edit restores the final design', () => {
  const property = fc.property(editSequenceArbitrary, (sequence) => {
    const store = createEditedStore(sequence);
    const expectedDesign = selectDesign(store.getState());
    dispatchRepeatedly(store, undo(), sequence.editParameters.length);
    dispatchRepeatedly(store, redo(), sequence.editParameters.length);
    expect(selectDesign(store.getState())).toEqual(expectedDesign);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
