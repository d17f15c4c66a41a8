import { sumOf } from '../../utils/numbers.js';
import { analyse } from '../electrical/analyse.js';
import { routeLengthFt } from '../geometry/lengths.js';
import { previewEdit } from './applyEdit.js';
import { LAYOUT_NAMES } from './autoWire.js';

/** What Wire the rest would give in each layout: { layout, design, analysis, trenchFt } for the new trench. */
export function compareLayouts(start) {
  return Object.keys(LAYOUT_NAMES).map((layout) => {
    const design = previewEdit(start, { type: 'wireRest', layout }).design ?? start;
    const added = design.segments.slice(start.segments.length);
    const trenchFt = design.project.feetPerUnit && sumOf(added, (segment) => routeLengthFt(design, segment));
    return { layout, design, analysis: analyse(design), trenchFt };
  });
}
