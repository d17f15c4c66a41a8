// Which saved version supersedes which.
import { nameWithNote } from '../design/create.js';
import { parseKey } from './storedVersion.js';

/** Returns a test of whether any of `versions` supersedes a { writer, revision }. */
export function supersededBy(versions) {
  const covered = new Map();
  for (const { writer: author, history } of versions) {
    for (const writer in history) {
      // A version is in its own history, but supersedes only what came before it.
      const upTo = writer === author ? history[writer] - 1 : history[writer];
      if (upTo > (covered.get(writer) ?? 0)) covered.set(writer, upTo);
    }
  }
  return ({ writer, revision }) => covered.get(writer) >= revision;
}

export const conflictName = (name) => nameWithNote(name, 'conflict copy');

const outranks = (a, b) => (a.revision === b.revision ? a.writer > b.writer : a.revision > b.revision);

/**
 * The designs that a user sees, newest first. Of a project's undeleted heads, the highest keeps the name and the
 * project's id as its `address`. The others are conflict copies.
 */
export function designsAmong(heads) {
  const living = heads.filter((head) => !head.deleted);
  const winners = new Map();
  for (const head of living) {
    if (!winners.has(head.id) || outranks(head, winners.get(head.id))) winners.set(head.id, head);
  }
  return living
    .map((head) =>
      winners.get(head.id) === head
        ? { ...head, address: head.id, isConflictCopy: false }
        : { ...head, address: `${head.id}.${head.writer}`, isConflictCopy: true, name: conflictName(head.name) },
    )
    .sort((a, b) => (a.updatedAt + a.address < b.updatedAt + b.address ? 1 : -1));
}

/**
 * The files that these heads supersede and don't use. A version that can't be read may use any image,
 * so while there is one, every image stays.
 */
export function leftoversAmong(keys, heads, hasUnreadVersion) {
  const isSuperseded = supersededBy(heads);
  const inUse = new Set(heads.map((head) => head.imageKey));
  return keys.filter((key) => {
    const file = parseKey(key);
    return file && isSuperseded(file) && !inUse.has(key) && !(file.isImage && hasUnreadVersion);
  });
}
