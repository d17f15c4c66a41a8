import {
  deleteNode,
  moveNode,
  placeNode,
  renameNode,
  setFixtures,
  setLeg,
  setLoad,
  setNodeType,
  shareLoad,
} from './nodeEdits.js';
import { refuse } from './refusals.js';
import { calibrate, changeProject, setPlan } from './sheetEdits.js';
import { deleteNodeKeepingRun, insertNode } from './spliceEdits.js';
import { nodeById, segmentById } from './tree.js';
import {
  changeSegment,
  connect,
  deleteBend,
  deleteSegment,
  feedFrom,
  resizeWires,
  shareWire,
  wireRest,
} from './wireEdits.js';

const EDITS = {
  placeNode,
  moveNode,
  renameNode,
  setNodeType,
  setLoad,
  setFixtures,
  setLeg,
  shareLoad,
  deleteNode,
  deleteNodeKeepingRun,
  insertNode,
  connect,
  feedFrom,
  changeSegment,
  deleteBend,
  deleteSegment,
  shareWire,
  resizeWires,
  wireRest,
  changeProject,
  calibrate,
  setPlan,
};

/**
 * Applies `{ type, ...details }` to a design. Returns { design, notice? } or { refusal }.
 * `newId` supplies the ids of new segments.
 */
export function applyEdit(design, edit, newId) {
  const lacksNode = [edit.nodeId, edit.parentId, edit.childId].some((id) => id && !nodeById(design, id));
  if (lacksNode || (edit.segmentId && !segmentById(design, edit.segmentId))) {
    return refuse('gone', 'That part is no longer in the design.');
  }
  return EDITS[edit.type](design, edit, newId);
}

/** What an edit would give, for a preview. Its ids are placeholders, so the result is never committed. */
export function previewEdit(design, edit) {
  let count = 0;
  return applyEdit(design, edit, () => `preview:${count++}`);
}
