import { createMemoryStore } from '../standIns/memoryStore.js';

/** A cloud drive that carries each file between devices late, in any order, and sometimes half at first. */
export function createCloud(random, deviceCount) {
  const server = new Map();
  const replicas = Array.from({ length: deviceCount }, () => ({ store: createMemoryStore(), seen: new Map() }));
  const set = (files, key, bytes) => (bytes ? files.set(key, bytes) : files.delete(key));

  function carry({ store: { files }, seen }, key, mayTear) {
    if (files.get(key) !== seen.get(key)) set(server, key, files.get(key));
    const bytes = server.get(key);
    const isTorn = bytes && bytes !== files.get(key) && mayTear && random.chance(0.15);
    set(files, key, isTorn ? bytes.slice(0, bytes.length >> 1) : bytes);
    set(seen, key, files.get(key));
  }

  const keysOf = ({ store, seen }) => new Set([...server.keys(), ...store.files.keys(), ...seen.keys()]);

  return {
    server,
    folders: replicas.map((replica) => replica.store),
    deliverSome() {
      const replica = random.pick(replicas);
      for (const key of keysOf(replica)) if (random.chance(0.7)) carry(replica, key, true);
    },
    deliverAll() {
      for (const replica of [...replicas, ...replicas]) for (const key of keysOf(replica)) carry(replica, key, false);
    },
  };
}
