// The app's comings and goings in a browser, where it may run in several tabs and any of them may close mid-write.
import { createLocks } from './createLocks.js';

const RESCUE_PREFIX = 'lotwire.rescue.';
const channel = new BroadcastChannel('lotwire');

// Web Locks need https or localhost.
export const withLock = navigator.locks
  ? (name, work) => navigator.locks.request(`lotwire.${name}`, () => work())
  : createLocks();

const onVisibility = (state, listener) =>
  document.addEventListener('visibilitychange', () => document.visibilityState === state && listener());

export const lifecycle = {
  onLeave(listener) {
    window.addEventListener('pagehide', listener);
    onVisibility('hidden', listener);
  },
  onReturn(listener) {
    window.addEventListener('focus', listener);
    onVisibility('visible', listener);
  },

  tabs: {
    announceChange: () => channel.postMessage('changed'),
    onChange: (listener) => channel.addEventListener('message', listener),
    askBeforeClosingIf: (isAtRisk) =>
      window.addEventListener('beforeunload', (event) => isAtRisk() && event.preventDefault()),

    /** Keeps a version at once, unlike IndexedDB. False if there is no room. */
    keepRescueCopy({ key, bytes }) {
      try {
        localStorage.setItem(RESCUE_PREFIX + key, new TextDecoder().decode(bytes));
        return true;
      } catch {
        return false;
      }
    },
    dropRescueCopy: (key) => localStorage.removeItem(RESCUE_PREFIX + key),
    rescueCopies: () =>
      Object.entries(localStorage)
        .filter(([name]) => name.startsWith(RESCUE_PREFIX))
        .map(([name, text]) => ({ key: name.slice(RESCUE_PREFIX.length), bytes: new TextEncoder().encode(text) })),
  },
};
