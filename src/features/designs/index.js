export { editDesign, showRefusal } from './editDesign.js';
export { saveOpenAsFile } from './fileActions.js';
export { closeDesign, holdPlanImage, planImageOf } from './libraryActions.js';
export { LibraryGate } from './LibraryGate.js';
export { librarySlice, selectDesigns } from './librarySlice.js';
export { DesignList } from './list/DesignList.js';
export { NextCircuitDialog } from './NextCircuitDialog.js';
export {
  editCommitted,
  openDesignSlice,
  redo,
  selectAnalysis,
  selectCanRedo,
  selectCanUndo,
  selectDesign,
  undo,
} from './openDesignSlice.js';
export { ProblemList } from './ProblemList.js';
export { ServicesContext, useServices } from './services.js';
export { ProjectForm } from './setup/ProjectForm.js';
export { useProjectForm } from './setup/useProjectForm.js';
export { startLibrary } from './startLibrary.js';
export { createRepository } from './storage/repository.js';
export { causeOf } from './storage/storeErrors.js';
export { ToastHost } from './ToastHost.js';
export { reportingFailure, showToast, toastSlice } from './toastSlice.js';
export { UnsavedBanner } from './UnsavedBanner.js';
export { useDesignHeading } from './useDesignHeading.js';
export { useOpenDesign } from './useOpenDesign.js';
export { DropBadge, LoadingBadge, VERDICT_LOOKS } from './Verdicts.js';
export { MATERIAL_OPTIONS, SIZE_OPTIONS } from './wireOptions.js';
export { createWorkspace } from './workspace.js';
