// Questions about a design's tree. Lists are never changed in place, so each is indexed once.

function oncePerList(index) {
  const indexes = new WeakMap();
  return (list) => indexes.get(list) ?? indexes.set(list, index(list)).get(list);
}

const byId = oncePerList((items) => {
  const index = new Map();
  for (const item of items) index.set(item.id, item);
  return index;
});

const linksOf = oncePerList((segments) => {
  const feeds = new Map();
  const branches = new Map();
  for (const segment of segments) {
    feeds.set(segment.toNodeId, segment);
    if (!branches.get(segment.fromNodeId)?.push(segment)) branches.set(segment.fromNodeId, [segment]);
  }
  return { feeds, branches };
});

export const nodeById = (design, id) => byId(design.nodes).get(id);
export const segmentById = (design, id) => byId(design.segments).get(id);
export const labelOf = (design, nodeId) => nodeById(design, nodeId).label;
export const sourceOf = (design) => design.nodes.find((node) => node.type === 'source');
export const polesOf = (design) => design.nodes.filter((node) => node.type === 'pole');

/** "J2 → P5". */
export const segmentName = (design, segment) =>
  `${labelOf(design, segment.fromNodeId)} → ${labelOf(design, segment.toNodeId)}`;

/** The segment that feeds a node, if any. */
export const feedOf = (design, nodeId) => linksOf(design.segments).feeds.get(nodeId);

/** The segments that leave a node. */
export const branchesOf = (design, nodeId) => linksOf(design.segments).branches.get(nodeId) ?? [];

/** Every segment downstream of a node, in order along each branch. */
export function segmentsBelow(design, nodeId) {
  const { branches } = linksOf(design.segments);
  const found = [];
  const visit = (segment) => {
    found.push(segment);
    branches.get(segment.toNodeId)?.forEach(visit);
  };
  branches.get(nodeId)?.forEach(visit);
  return found;
}

/** The segments from a node back to the top of its group, nearest first. */
export function segmentsAbove(design, nodeId) {
  const path = [];
  for (let feed = feedOf(design, nodeId); feed; feed = feedOf(design, feed.fromNodeId)) path.push(feed);
  return path;
}

/** The node at the top of a node's group: the source, if the node is connected. */
export const rootOf = (design, nodeId) => nodeById(design, segmentsAbove(design, nodeId).at(-1)?.fromNodeId ?? nodeId);

export const isAncestor = (design, ancestorId, nodeId) =>
  segmentsAbove(design, nodeId).some((segment) => segment.fromNodeId === ancestorId);

/** The top node of each group that doesn't reach the source. */
export const strayRoots = (design) => design.nodes.filter((node) => node.type !== 'source' && !feedOf(design, node.id));
