const ERRORS = {
  timeout: ['TimeoutError', 'The operation timed out.'],
  offline: ['NetworkError', 'The folder is offline.'],
  refuse: ['NotAllowedError', 'Permission denied.'],
  full: ['QuotaExceededError', 'The quota has been exceeded.'],
  tear: ['AbortError', 'The write was interrupted.'],
};

const errorFor = (fault) => Object.assign(new Error(ERRORS[fault][1]), { name: ERRORS[fault][0] });

/**
 * A store in memory. Set `fault` to 'timeout', 'offline' or 'refuse' to fail every call, to 'full' to fail
 * writes, or to 'tear' to leave half of each write behind.
 */
export function createMemoryStore(fault = null, files = new Map()) {
  const reachable =
    (work) =>
    async (...details) => {
      if (['timeout', 'offline', 'refuse'].includes(store.fault)) throw errorFor(store.fault);
      return work(...details);
    };

  const store = {
    files,
    fault,
    get: reachable((key) => files.get(key)?.slice() ?? null),
    list: reachable(() => [...files.keys()]),
    delete: reachable((key) => void files.delete(key)),
    put: reachable((key, bytes) => {
      if (store.fault !== 'full')
        files.set(key, bytes.slice(0, store.fault === 'tear' ? bytes.length >> 1 : undefined));
      if (store.fault) throw errorFor(store.fault);
    }),
  };
  return store;
}
