/** Returns withLock(name, work), which runs each piece of work under a name after the one before it. */
export function createLocks() {
  const queues = new Map();
  return function withLock(name, work) {
    const result = Promise.allSettled([queues.get(name)]).then(() => work());
    queues.set(name, result);
    return result;
  };
}
