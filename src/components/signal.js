import { useSyncExternalStore } from 'react';

/** A value that changes too often for the store, and that only its own listeners hear of. */
export function createSignal(value = null) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSignal = (signal) => useSyncExternalStore(signal.subscribe, signal.get);
