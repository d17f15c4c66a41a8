import { countOf } from '../../utils/text.js';
import { createNode, startingLoad } from '../design/create.js';
import { LOAD_RANGE } from '../design/fields.js';
import { MAX_LOAD_VA } from '../design/limits.js';
import { labelNumber, nextLabel, nodeLabelled } from './labels.js';
import { addNode, patchNodes } from './lists.js';
import { refuse, refuseAnotherNode } from './refusals.js';
import { nodeById, polesOf } from './tree.js';
import { connect } from './wireEdits.js';

const loadOf = ({ loadVA, fixtureCount }) => ({ loadVA, fixtureCount });

const headCount = (pole) => Math.max(pole.fixtureCount, 1);

export const fixtureVA = (pole) => (pole.loadVA === null ? null : pole.loadVA / headCount(pole));

/** A new pole copies the load of the pole `loadFrom`, or else of the last pole placed. */
export function placeNode(design, { id, nodeType, point, parentId, loadFrom }, newId) {
  const refused = refuseAnotherNode(design);
  if (refused) return refused;
  const poles = nodeType === 'pole' ? polesOf(design) : [];
  const model = poles.find((pole) => pole.id === loadFrom) ?? poles.at(-1);
  const node = { ...createNode(id, nodeType, nextLabel(design, nodeType), point), ...(model && loadOf(model)) };
  const placed = addNode(design, node);
  return parentId ? connect(placed, { parentId, childId: id }, newId) : { design: placed };
}

const change = (design, nodeId, changes) => ({ design: patchNodes(design, (node) => node.id === nodeId && changes) });

export const moveNode = (design, { nodeId, point }) => change(design, nodeId, { x: point.x, y: point.y });

export const setLeg = (design, { nodeId, leg }) => change(design, nodeId, { leg });

export function renameNode(design, { nodeId, label }) {
  const holder = nodeLabelled(design, label);
  if (holder && holder.id !== nodeId) return refuse('label', `Another node is already called ${holder.label}.`);
  return change(design, nodeId, { label });
}

export function setNodeType(design, { nodeId, nodeType }) {
  const node = nodeById(design, nodeId);
  if (node.type === nodeType) return { design };
  if (node.type === 'source' || nodeType === 'source') return refuse('source', 'A design has exactly one source.');
  const label = labelNumber(node.type, node.label) ? nextLabel(design, nodeType) : node.label;
  return change(design, nodeId, { type: nodeType, label, ...startingLoad(nodeType) });
}

export function setLoad(design, { nodeId, loadVA, fixtureCount }) {
  const node = nodeById(design, nodeId);
  if (node.type !== 'pole') return refuse('load', `${node.label} is not a pole, so it carries no load.`);
  if (loadVA > MAX_LOAD_VA) return refuse('load', LOAD_RANGE);
  return change(design, nodeId, { loadVA, fixtureCount: fixtureCount ?? headCount(node) });
}

/** Sets the count or the VA of each fixture and keeps the other, so a second head is never left out. */
export function setFixtures(design, edit) {
  const pole = nodeById(design, edit.nodeId);
  const { nodeId, fixtureCount = headCount(pole), eachVA = fixtureVA(pole) } = edit;
  return setLoad(design, { nodeId, fixtureCount, loadVA: eachVA === null ? null : fixtureCount * eachVA });
}

export function shareLoad(design, { nodeId, onlyUnloaded }) {
  const model = nodeById(design, nodeId);
  const takesIt = (node) => node.type === 'pole' && node !== model && (!onlyUnloaded || node.loadVA === null);
  return {
    design: patchNodes(design, (node) => takesIt(node) && loadOf(model)),
    notice: `Gave ${model.label}’s load to ${countOf(design.nodes.filter(takesIt).length, 'pole')}.`,
  };
}

export function deleteNode(design, { nodeId }) {
  if (nodeById(design, nodeId).type === 'source') {
    return refuse('source', 'The source can’t be deleted: every design has one. Drag it to move it.');
  }
  return {
    design: {
      ...design,
      nodes: design.nodes.filter((node) => node.id !== nodeId),
      segments: design.segments.filter((segment) => segment.fromNodeId !== nodeId && segment.toNodeId !== nodeId),
    },
  };
}
