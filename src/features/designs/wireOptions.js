import { optionsFrom } from '../../components/Choices.js';
import { MATERIAL_NAMES, SIZES } from '../../core/electrical/tables.js';

export const MATERIAL_OPTIONS = optionsFrom(MATERIAL_NAMES);
export const SIZE_OPTIONS = SIZES.map((value) => ({ value, label: `#${value}` }));
