const PREFIXES = { pole: 'P', jbox: 'J' };

/** The n of an automatic label such as P12, or 0 for any other label. */
export const labelNumber = (type, label) =>
  Number(label.match(new RegExp(`^${PREFIXES[type]}(\\d{1,6})$`, 'i'))?.[1] ?? 0);

export const nodeLabelled = (design, label) =>
  design.nodes.find((node) => node.label.toLowerCase() === label.toLowerCase());

export function nextLabel(design, type) {
  let number = Math.max(...design.nodes.map((node) => labelNumber(type, node.label))) + 1;
  while (nodeLabelled(design, PREFIXES[type] + number)) number++;
  return PREFIXES[type] + number;
}
