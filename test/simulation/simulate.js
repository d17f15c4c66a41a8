// Three devices with two tabs each run the real repository and sync code while everything goes wrong.
// Each edit adds a pole with a label of its own, so the edits that a design holds can be read off it.
import { applyEdit } from '../../src/core/circuit/applyEdit.js';
import { addNode } from '../../src/core/circuit/lists.js';
import { createNode, nextCircuitOn } from '../../src/core/design/create.js';
import { createLocks } from '../../src/features/device/createLocks.js';
import { createRepository } from '../../src/features/designs/storage/repository.js';
import { syncOnce } from '../../src/features/sync/syncOnce.js';
import { createMemoryStore } from '../standIns/memoryStore.js';
import { designOf } from '../support/designs.js';
import { countingIds, createRandom } from '../support/random.js';
import { createCloud } from './cloud.js';

const ROUNDS = 45;
const SETTLING_ROUNDS = 4;
const INJECTED_ERRORS = [
  'Crash',
  'TimeoutError',
  'NetworkError',
  'NotAllowedError',
  'QuotaExceededError',
  'AbortError',
];

const editsIn = (design) => design.nodes.slice(1).map((node) => node.label);

/** The store as one tab sees it: slow by turns, and gone for good once the tab has crashed, even mid-write. */
function asSeenBy(tab, store, random) {
  const guarded = (method) => async (key, bytes) => {
    for (let wait = random.int(0, 3); wait > 0; wait--) await null;
    if (--tab.callsLeft > 0) return store[method](key, bytes);
    if (tab.callsLeft === 0 && method === 'put') await store.put(key, bytes.slice(0, random.int(0, bytes.length)));
    throw Object.assign(new Error('The tab crashed.'), { name: 'Crash' });
  };
  return Object.fromEntries(Object.keys(store).map((method) => [method, guarded(method)]));
}

function createWorld(seed) {
  const random = createRandom(seed);
  const nextNumber = countingIds('n');
  const newId = () => random.int(10, 99) + nextNumber();
  const cloud = createCloud(random, 3);
  const devices = cloud.folders.map((folder) => {
    let marked = [];
    const marks = { read: async () => marked, write: async (keys) => (marked = keys) };
    return { folder, marks, storage: createMemoryStore(), withLock: createLocks() };
  });

  function startTab(device) {
    const tab = { device, callsLeft: Infinity, open: null };
    const [storage, folder, marks] = [device.storage, device.folder, device.marks].map((each) =>
      asSeenBy(tab, each, random),
    );
    tab.repository = createRepository({
      storage,
      withLock: device.withLock,
      newId,
      now: () => '2027-01-07T12:00:00.000Z',
    });
    tab.sync = () => device.withLock('sync', () => syncOnce({ repository: tab.repository, folder, marks }));
    return tab;
  }
  return { random, newId, cloud, devices, startTab, saved: new Set(), deleted: new Set(), maybeDeleted: new Set() };
}

function actionsIn({ random, newId, cloud, saved, deleted, maybeDeleted }) {
  async function openAny({ repository }) {
    await repository.refresh();
    return repository.open(random.pick(repository.contents().designs)?.address);
  }

  async function edit(tab) {
    tab.open ??= (await openAny(tab)) ?? tab.repository.begin(designOf({}, []));
    const { open } = tab;
    const label = newId();
    open.design = addNode(open.design, createNode(label, 'pole', label, { x: 0, y: 0 }));
    if (random.chance(0.25)) {
      const image = open.writer.holdImage(new Uint8Array(random.int(20, 60)));
      const newPlan = { fileName: 'plan.pdf', pageIndex: 0, widthUnits: 100, heightUnits: 100, ...image };
      const plan = open.undonePlan && random.chance(0.5) ? open.undonePlan : newPlan;
      open.undonePlan = open.design.plan;
      open.design = applyEdit(open.design, { type: 'setPlan', plan }).design;
    }
    const version = open.writer.nextVersion(open.design);
    open.design = version.design;
    await tab.repository.save(version);
    editsIn(version.design).forEach((each) => saved.add(each));
  }

  async function remove(tab) {
    const open = await openAny(tab);
    if (!open) return;
    editsIn(open.design).forEach((each) => maybeDeleted.add(each));
    await tab.repository.save(open.writer.nextVersion(null));
    editsIn(open.design).forEach((each) => deleted.add(each));
  }

  async function nextCircuit(tab) {
    const open = await openAny(tab);
    if (open) tab.open = tab.repository.begin(nextCircuitOn(open.design), open.writer.imageOf(open.design));
    await edit(tab);
  }

  const close = (tab) => (tab.open = null);
  const sync = (tab) => tab.sync();
  const deliver = () => [1, 2, 3].forEach(cloud.deliverSome);
  const crashSoon = (tab) => (tab.callsLeft = Math.min(tab.callsLeft, random.int(1, 10)));
  const troubleDisk = ({ device }) => (device.storage.fault = random.pick([null, null, null, 'full', 'tear']));
  const troubleFolder = ({ device }) =>
    (device.folder.fault = random.chance(0.6) ? null : random.pick(['timeout', 'offline', 'refuse', 'full', 'tear']));

  const often = [edit, sync, deliver].flatMap((action) => Array(6).fill(action));
  return [...often, close, close, close, remove, nextCircuit, crashSoon, troubleDisk, troubleFolder];
}

async function settle({ cloud, devices, startTab }) {
  for (const device of devices) device.storage.fault = device.folder.fault = null;
  const tabs = devices.map(startTab);
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    for (const tab of tabs) {
      cloud.deliverAll();
      await tab.sync();
    }
  }
  return tabs.map((tab) => tab.repository);
}

async function faultsIn(repositories, { saved, deleted, maybeDeleted }) {
  const faults = [];
  const lists = repositories.map((each) =>
    each
      .contents()
      .designs.map(({ key, name }) => `${key} ${name}`)
      .join(),
  );
  if (new Set(lists).size > 1) faults.push(`the devices disagree: ${lists.join(' | ')}`);
  for (const repository of repositories) {
    const kept = new Set();
    for (const { address } of repository.contents().designs) {
      const { design, writer } = await repository.open(address);
      editsIn(design).forEach((each) => kept.add(each));
      if (deleted.has(editsIn(design).at(-1))) faults.push(`${address} came back with no new edit`);
      if (design.plan && !writer.imageOf(design)) faults.push(`${address} lost its plan`);
    }
    for (const edit of saved) if (!kept.has(edit) && !maybeDeleted.has(edit)) faults.push(`edit ${edit} was lost`);
  }
  return faults;
}

/** Returns { faults, savedEdits, conflictCopies } for one seeded run. */
export async function simulate(seed) {
  const world = createWorld(seed);
  const { random, startTab } = world;
  const actions = actionsIn(world);
  let tabs = [...world.devices, ...world.devices].map(startTab);

  for (let round = 0; round < ROUNDS; round++) {
    const busy = tabs.filter(() => random.chance(0.35)).map(async (tab) => random.pick(actions)(tab));
    for (const { reason } of await Promise.allSettled(busy)) {
      if (reason && !INJECTED_ERRORS.includes(reason.name)) throw reason;
    }
    tabs = tabs.map((tab) => (tab.callsLeft > 0 ? tab : startTab(tab.device)));
  }

  const repositories = await settle(world);
  const conflictCopies = repositories[0].contents().designs.filter(({ name }) => name.includes('conflict')).length;
  return { faults: await faultsIn(repositories, world), savedEdits: world.saved.size, conflictCopies };
}

/** Adds up seeds 1 to `runs`. */
export async function simulateMany(runs) {
  const totals = { runs, faults: [], savedEdits: 0, conflictCopies: 0 };
  for (let seed = 1; seed <= runs; seed++) {
    const { faults, savedEdits, conflictCopies } = await simulate(seed);
    totals.faults.push(...faults.map((fault) => `seed ${seed}: ${fault}`));
    totals.savedEdits += savedEdits;
    totals.conflictCopies += conflictCopies;
  }
  return totals;
}
