export { Results } from './Results.js';
export { SizeWiresDialog } from './SizeWiresDialog.js';
