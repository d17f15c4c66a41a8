import { formatFeet, formatPercent } from '../../utils/numbers.js';
import { previewEdit } from '../circuit/applyEdit.js';
import { labelOf, nodeById } from '../circuit/tree.js';
import { analyse } from '../electrical/analyse.js';
import { stepTool } from './stepTool.js';

function wireCaption(design, nodeId) {
  const { runTo, worst } = analyse(design);
  const { lengthFt, cumulativeVolts } = runTo.get(nodeId);
  const length = lengthFt === null ? 'uncalibrated' : formatFeet(lengthFt, 0);
  return worst && cumulativeVolts !== null
    ? `${length} · worst case ${formatPercent(worst.cumulativePercent)}`
    : length;
}

/**
 * What an event would do, from the same tool and edit that will do it: { from?, to, nodeType?, caption?, refusal? }.
 * With no event, or one that edits nothing, a wire trails from the parent to the pointer.
 */
export function previewOf(state, event, pointer, design) {
  const { edit, notice } = event ? stepTool(state, { id: 'preview', ...event }, design) : {};
  const from = nodeById(design, state.parentId);
  if (notice) return { to: event.hit.node, caption: `Feed from ${labelOf(design, event.hit.node.id)} next` };
  if (!edit) return from && !event?.hit.node ? { from, to: pointer } : null;

  const { design: edited, refusal } = previewEdit(design, edit);
  if (refusal) return { from, to: nodeById(design, edit.childId) ?? pointer, refusal };
  const to = nodeById(edited, edit.childId ?? edit.id);
  const caption = edit.type === 'insertNode' ? 'Insert into this run' : from && wireCaption(edited, to.id);
  return { from, to, nodeType: edit.nodeType, caption };
}
