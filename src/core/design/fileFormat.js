// What a .lotwire file and a stored version have in common.
import { safeParse } from 'valibot';
import { treeFault } from '../circuit/treeFault.js';
import { WIRINGS } from '../electrical/wirings.js';
import { drawnLengthFt } from '../geometry/lengths.js';

export const FORMAT_VERSION = 1;

/** `message` finishes the sentence "The file …". `kind` is 'damaged' or 'newer'. */
export class UnreadableDesign extends Error {
  constructor(kind, message, designName) {
    super(message);
    this.kind = kind;
    this.designName = typeof designName === 'string' ? designName : null;
  }
}

export const damaged = (cause, json) => new UnreadableDesign('damaged', `is damaged: ${cause}.`, json?.project?.name);

export const jsonBytes = (json) => new TextEncoder().encode(JSON.stringify(json));

export function parseDesignJson(bytes) {
  const text = new TextDecoder().decode(bytes);
  let json;
  try {
    json = JSON.parse(text);
  } catch {
    const cause = text === '' ? 'it is empty' : 'it is cut short, or is not a Lotwire design (UTF-8 JSON)';
    throw damaged(cause, { project: { name: text.match(/"name":\s*"([^"]{1,200})"/)?.[1] } });
  }
  if (json?.formatVersion > FORMAT_VERSION) {
    const message = 'is from a newer version of Lotwire. Update the app to open it.';
    throw new UnreadableDesign('newer', message, json.project?.name);
  }
  if (json?.formatVersion !== FORMAT_VERSION) throw damaged('it has no format version, as a Lotwire design has', json);
  return json;
}

export function checkAgainst(schema, json) {
  const { success, output, issues } = safeParse(schema, json, { abortEarly: true });
  if (success) return output;
  const [{ path, message }] = issues;
  const place = path.map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  throw damaged(`${place.slice(1)} ${message}`, json);
}

export function designFrom(json, schema) {
  const design = checkAgainst(schema, json);
  const fault = treeFault(design);
  if (fault) throw damaged(fault, json);
  return design;
}

/** `stamp` is { id, createdAt, updatedAt, revision }. Phase and drawn lengths are written for other readers. */
export const designJson = (design, stamp) => ({
  formatVersion: FORMAT_VERSION,
  project: { ...stamp, ...design.project, phase: WIRINGS[design.project.wiring].phase },
  plan: design.plan,
  nodes: design.nodes,
  segments: design.segments.map((segment) => ({ ...segment, drawnLengthFt: drawnLengthFt(design, segment) })),
});
