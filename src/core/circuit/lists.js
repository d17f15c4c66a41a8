// Small copying updates. Each returns what it was given when nothing changes, so no empty undo step is made.

export function patched(item, changes) {
  const differs = changes && Object.keys(changes).some((key) => changes[key] !== item[key]);
  return differs ? { ...item, ...changes } : item;
}

const patchList = (key) => (design, changesFor) => {
  const items = design[key].map((item) => patched(item, changesFor(item)));
  return items.some((item, index) => item !== design[key][index]) ? { ...design, [key]: items } : design;
};

/** `changesFor(item)` returns an item's new fields, or something falsy to leave it alone. */
export const patchNodes = patchList('nodes');
export const patchSegments = patchList('segments');

export const addNode = (design, node) => ({ ...design, nodes: [...design.nodes, node] });
export const addSegments = (design, segments) => ({ ...design, segments: [...design.segments, ...segments] });
