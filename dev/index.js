// The real app, with stand-ins on request:
//   ?sync=memory | offline | timeout | refuse | full | tear    a sync folder in memory, with that fault
//   ?storage=memory | full | tear | refuse                     local storage in memory, with that fault
// Change a fault while it runs from the console, as in `standIns.storage.fault = 'full'`.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/createApp.js';
import { createServices } from '../src/services.js';
import { createMemoryStore } from '../test/standIns/memoryStore.js';
import { syncFolderOver } from '../test/standIns/syncFolder.js';

const services = createServices();
const query = new URLSearchParams(window.location?.search);
const standIn = (name) => query.has(name) && createMemoryStore(query.get(name) === 'memory' ? null : query.get(name));

const [sync, storage] = [standIn('sync'), standIn('storage')];
if (sync) services.syncFolder = syncFolderOver(sync);
if (storage) services.storage = storage;
window.standIns = { sync, storage };

registerRootComponent(createApp(services));
