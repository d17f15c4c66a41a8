// One save of one design. Its envelope is { id, createdAt, updatedAt, revision, writer, history }.
import {
  checkAgainst,
  damaged,
  designFrom,
  designJson,
  FORMAT_VERSION,
  jsonBytes,
  parseDesignJson,
} from '../design/fileFormat.js';
import { envelopeSchema, storedDesignSchema } from '../design/schema.js';

export const versionKey = ({ writer, revision }) => `${writer}-${revision}.json`;

/** An image is named after the save that introduced it. */
export const imageKeyFor = ({ writer, revision }) => `${writer}-${revision}.jpg`;

/** { writer, revision, isImage }, or null for a file that isn't Lotwire's. */
export function parseKey(key) {
  const [, writer, revision, ending] = key.match(/^([a-z0-9]+)-(\d+)\.(json|jpg)$/) ?? [];
  return writer ? { writer, revision: Number(revision), isImage: ending === 'jpg' } : null;
}

export const isVersionKey = (key) => parseKey(key)?.isImage === false;

/** What a new design descends from. */
export const firstEnvelope = (id, now) => ({ id, createdAt: now, updatedAt: now, revision: 0, history: {} });

export function nextEnvelope({ id, createdAt, revision, history }, writer, now) {
  return {
    id,
    createdAt,
    updatedAt: now,
    revision: revision + 1,
    writer,
    history: { ...history, [writer]: revision + 1 },
  };
}

export const stampOf = ({ id, createdAt, updatedAt, revision }) => ({ id, createdAt, updatedAt, revision });

/** With no design, this is the empty version that marks a deletion. */
export function writeVersion(envelope, design) {
  const stamp = stampOf(envelope);
  const content = design
    ? designJson(design, stamp)
    : { formatVersion: FORMAT_VERSION, deleted: true, project: stamp, plan: null, nodes: [], segments: [] };
  return jsonBytes({ ...content, writer: envelope.writer, history: envelope.history });
}

/** Returns { envelope, design }, with no design for a deletion, or throws UnreadableDesign. */
export function readVersion(key, bytes) {
  const json = parseDesignJson(bytes);
  const { project, writer, history, deleted } = checkAgainst(envelopeSchema, json);
  const envelope = { ...project, writer, history };
  if (versionKey(envelope) !== key || history[writer] !== envelope.revision) {
    throw damaged('its revision does not match its name and history', json);
  }
  return { envelope, design: deleted ? null : designFrom(json, storedDesignSchema) };
}
