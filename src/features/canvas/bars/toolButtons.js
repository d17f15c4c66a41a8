/** The toolbar, in order. "plan" opens the file picker; the others are tools. */
export const TOOL_BUTTONS = [
  { tool: 'select', name: 'Select', shortName: 'Select', icon: 'cursor-default-outline', shortcut: 'V' },
  { tool: 'pole', name: 'Add Pole', shortName: 'Pole', icon: 'record-circle-outline', shortcut: 'P' },
  { tool: 'jbox', name: 'Add Junction Box', shortName: 'Box', icon: 'square-outline', shortcut: 'J' },
  { tool: 'connect', name: 'Connect', shortName: 'Connect', icon: 'vector-line', shortcut: 'C' },
  { tool: 'plan', name: 'Import Plan', shortName: 'Plan', icon: 'file-upload-outline', shortcut: 'I' },
  { tool: 'calibrate', name: 'Calibrate', shortName: 'Calibrate', icon: 'ruler', shortcut: 'K' },
];
