export { PlanDropZone } from './PlanDropZone.js';
export { PlanImportDialog } from './PlanImportDialog.js';
export { usePlanImport } from './usePlanImport.js';
