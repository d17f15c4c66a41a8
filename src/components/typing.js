// Text still being typed must apply before anything acts on the design, even if its field never loses focus.
const fields = new Set();

export function whileMounted(finish) {
  fields.add(finish);
  return () => fields.delete(finish);
}

export const finishTyping = () => [...fields].forEach((finish) => finish());

export const afterTyping = (action) => () => {
  finishTyping();
  action();
};
