import { folderNameFor } from '../../core/versions/pairingCode.js';
import { causeOf, reportingFailure } from '../designs/index.js';
import { syncOnce } from './syncOnce.js';
import { selectSync, STORED_SYNC_STATE, syncChanged } from './syncSlice.js';
import { withTimeLimit } from './withTimeLimit.js';

const RETRY_EVERY_MS = 5 * 60 * 1000;
const NEW_CODE_LENGTH = 6;

const FOLDER_PROBLEMS = {
  full: 'The sync folder refused a file because its storage is full. Free some space there.',
  refused: 'The sync folder refused access. Check its permissions, or choose it again.',
  unreachable: 'The sync folder could not be reached.',
};

const preference = ({ preferences }, name, initial) => ({
  read: async () => JSON.parse(await preferences.getItem(`lotwire.${name}`)) ?? initial,
  write: (value) => preferences.setItem(`lotwire.${name}`, JSON.stringify(value)),
});

const storedState = (services) => preference(services, 'sync', STORED_SYNC_STATE);

const remember =
  (changes) =>
  (dispatch, getState, { services }) =>
    services.withLock('syncSettings', async () => {
      const state = { ...(await storedState(services).read()), ...changes };
      dispatch(syncChanged(state));
      if (changes) await storedState(services).write(state);
      return state;
    });

async function runPass(dispatch, getState, { repository, services }) {
  // Another tab may have changed the settings.
  const { enabled, pairingCode } = await dispatch(remember());
  if (!enabled) return null;
  const status = await services.syncFolder.status();
  dispatch(syncChanged({ folder: status, isSyncing: Boolean(status?.isConnected) }));
  if (!status?.isConnected) return null;

  const folder = withTimeLimit(await services.syncFolder.open(folderNameFor(pairingCode)));
  const marks = preference(services, `uploading.${pairingCode}`, []);
  const { copiedKeys, waiting, storeError } = await syncOnce({ repository, folder, marks });
  dispatch(syncChanged({ waiting }));
  await dispatch(remember({ copiedKeys, ...(!storeError && { lastSyncAt: services.now() }) }));
  return storeError && 'This device’s storage is full, so some designs could not be brought in.';
}

export const syncNow =
  () =>
  (dispatch, getState, { services }) =>
    services.withLock('sync', async () => {
      const problem = await dispatch(runPass).catch((error) => FOLDER_PROBLEMS[causeOf(error)]);
      dispatch(syncChanged({ isSyncing: false, problem }));
    });

const NOTHING_COPIED = { copiedKeys: [], lastSyncAt: null };

/** `change(services, sync)` does its work and returns the settings to store. Then sync runs. */
const changeSettings = (change) =>
  reportingFailure('change the sync settings', async (dispatch, getState, { services }) => {
    await dispatch(remember(await change(services, selectSync(getState()))));
    await dispatch(syncNow());
  });

export const setSyncEnabled = (enabled) =>
  changeSettings(({ newId }, { pairingCode }) => ({
    enabled,
    pairingCode: pairingCode || newId().slice(0, NEW_CODE_LENGTH).toUpperCase(),
  }));

export const setPairingCode = (pairingCode) => changeSettings(() => ({ pairingCode, ...NOTHING_COPIED }));

export const chooseFolder = () => changeSettings(({ syncFolder }) => syncFolder.choose().then(() => NOTHING_COPIED));

export const reconnectFolder = () => changeSettings(({ syncFolder }) => syncFolder.reconnect().then(() => null));

/** Syncs at launch, after each save, on returning to the app, and every five minutes. */
export const startSync =
  () =>
  (dispatch, getState, { repository, services }) => {
    // One pass running and one waiting cover any number of requests.
    let passes = 0;
    async function request() {
      if (passes === 2) return;
      passes++;
      await dispatch(syncNow());
      passes--;
    }
    repository.subscribe((change) => change === 'saved' && request());
    services.lifecycle.onReturn(request);
    setInterval(request, RETRY_EVERY_MS);
    return request();
  };
