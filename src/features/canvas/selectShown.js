import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareLayouts } from '../../core/circuit/compareLayouts.js';
import { selectAnalysis, selectDesign } from '../designs/index.js';

const LAST_ONLY = { memoize: lruMemoize };

const selectPreviewedLayout = ({ tools }) => (tools.tool === 'wireRest' ? tools.layout : null);

export const selectLayoutOptions = createSelector(
  [selectDesign, (state) => selectPreviewedLayout(state) !== null],
  (design, isComparing) => (isComparing ? compareLayouts(design) : []),
  LAST_ONLY,
);

/** The { design, analysis } that the canvas draws: the open one, or Wire the rest's preview. */
export const selectShown = createSelector(
  [selectDesign, selectAnalysis, selectLayoutOptions, selectPreviewedLayout],
  (design, analysis, options, layout) => options.find((option) => option.layout === layout) ?? { design, analysis },
  LAST_ONLY,
);
