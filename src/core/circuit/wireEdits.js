import { countOf, listNames } from '../../utils/text.js';
import { createSegment } from '../design/create.js';
import { wireName } from '../electrical/tables.js';
import { planLinks } from './autoWire.js';
import { addSegments, patchSegments } from './lists.js';
import { refuse, refuseParent, refuseWire } from './refusals.js';
import { feedOf, labelOf, rootOf, segmentById, segmentsAbove, segmentsBelow } from './tree.js';

export function connect(design, { parentId, childId }, newId) {
  const refused = refuseWire(design, parentId, childId);
  return refused ?? { design: addSegments(design, [createSegment(design.project, newId(), parentId, childId)]) };
}

const reversed = ({ fromNodeId, toNodeId, bends }) => ({
  fromNodeId: toNodeId,
  toNodeId: fromNodeId,
  bends: [...bends].reverse(),
});

/** Moves a node and all below it to another parent. A stray group is turned round instead, so it stays whole. */
export function feedFrom(design, link, newId) {
  const { parentId, childId } = link;
  const refused = refuseParent(design, parentId, childId);
  if (refused) return refused;
  const feed = feedOf(design, childId);
  if (!feed) return connect(design, link, newId);
  if (feed.fromNodeId === parentId) return { design };

  const nowFed = `${labelOf(design, childId)} is now fed from ${labelOf(design, parentId)}.`;
  const root = rootOf(design, childId);
  if (root.type !== 'source' && root !== rootOf(design, parentId)) {
    const upstream = new Set(segmentsAbove(design, childId));
    const turned = patchSegments(design, (segment) => upstream.has(segment) && reversed(segment));
    return { ...connect(turned, link, newId), notice: `${nowFed} Its group’s wires were turned round and kept.` };
  }

  const lost = [feed.bends.length > 0 && 'bends', feed.overrideLengthFt !== null && 'manual length'].filter(Boolean);
  const moved = { fromNodeId: parentId, bends: [], overrideLengthFt: null };
  return {
    design: patchSegments(design, (segment) => segment === feed && moved),
    notice: lost.length > 0 ? `${nowFed} Removed the wire’s ${listNames(lost)}.` : nowFed,
  };
}

/** `changes` holds any of awg, material, overrideLengthFt, allowanceFt and bends. */
export const changeSegment = (design, { segmentId, changes }) => ({
  design: patchSegments(design, (segment) => segment.id === segmentId && changes),
});

export function deleteBend(design, { segmentId, bendIndex }) {
  const bends = segmentById(design, segmentId).bends.filter((_, index) => index !== bendIndex);
  return changeSegment(design, { segmentId, changes: { bends } });
}

export const deleteSegment = (design, { segmentId }) => ({
  design: { ...design, segments: design.segments.filter((segment) => segment.id !== segmentId) },
});

export function shareWire(design, { segmentId }) {
  const { awg, material, toNodeId } = segmentById(design, segmentId);
  const downstream = new Set(segmentsBelow(design, toNodeId));
  return {
    design: patchSegments(design, (segment) => downstream.has(segment) && { awg, material }),
    notice: `Set ${countOf(downstream.size, 'run')} downstream to ${wireName({ awg, material })}.`,
  };
}

/** `sizes` lists [segmentId, awg] pairs. */
export function resizeWires(design, { sizes }) {
  const awgOf = new Map(sizes);
  return {
    design: patchSegments(design, ({ id }) => awgOf.has(id) && { awg: awgOf.get(id) }),
    notice: `Resized ${countOf(sizes.length, 'run')}.`,
  };
}

export function wireRest(design, { layout }, newId) {
  const links = planLinks(design, layout);
  if (links.length === 0) return refuse('connected', 'Everything is already connected.');
  const segments = links.map(([parent, child]) => createSegment(design.project, newId(), parent.id, child.id));
  return { design: addSegments(design, segments), notice: `Added ${countOf(segments.length, 'run')}.` };
}
