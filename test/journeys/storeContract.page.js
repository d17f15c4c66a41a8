// Bundled by storeContract.spec.js, and run in the browser.
import { createLocalStore } from '../../src/features/device/localStore.web.js';
import { syncFolder } from '../../src/features/device/syncFolder.web.js';
import { STORE_CONTRACT } from '../support/storeContract.js';

async function createSyncStore() {
  await syncFolder.choose();
  return syncFolder.open('CONTRACT-Lotwire');
}

const STORE_FACTORIES = { IndexedDB: createLocalStore, 'sync directory': createSyncStore };

window.runContractCase = async ({ storeName, caseIndex }) =>
  STORE_CONTRACT[caseIndex].run(await STORE_FACTORIES[storeName]());
