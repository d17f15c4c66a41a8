import { useEffect, useState } from 'react';

const LOADING = {};

/**
 * Runs `load(signal)` whenever that function changes, and returns {}, then { value } or { error }.
 * The signal aborts when the value is no longer wanted, which is also the time to release it.
 */
export function useLoaded(load) {
  const [result, setResult] = useState(LOADING);
  useEffect(() => {
    const wanted = new AbortController();
    const settle = (outcome) => !wanted.signal.aborted && setResult({ load, ...outcome });
    load(wanted.signal).then(
      (value) => settle({ value }),
      (error) => settle({ error }),
    );
    return () => wanted.abort();
  }, [load]);
  return result.load === load ? result : LOADING;
}
