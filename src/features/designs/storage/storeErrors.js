// A store (the specification's SyncStore) keeps bytes under flat keys, on the device or in the sync folder:
//   put(key, bytes)   get(key) → bytes, or null if absent   list() → keys   delete(key), quietly if absent
// Each returns a promise, and rejects with the platform's own error.

/** Sorts a store's error into 'full', 'refused' or 'unreachable'. */
export function causeOf({ name, message }) {
  if (/quota|ENOSPC|no space|enough space|out of space/i.test(`${name} ${message}`)) return 'full';
  return /NotAllowed|Security|permission|EACCES/i.test(`${name} ${message}`) ? 'refused' : 'unreachable';
}
