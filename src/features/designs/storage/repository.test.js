import { createMemoryStore } from '../../../../test/standIns/memoryStore.js';
import { designOf } from '../../../../test/support/designs.js';
import { countingIds } from '../../../../test/support/random.js';
import { withProject } from '../../../core/design/create.js';
import { createLocks } from '../../device/createLocks.js';
import { createRepository } from './repository.js';

const IMAGE = Uint8Array.of(1, 2, 3, 4);
const ON_A_PLAN = {
  ...designOf({ name: 'Lot' }, []),
  plan: { fileName: 'a.pdf', pageIndex: 0, widthUnits: 9, heightUnits: 9 },
};

let storage, start, repository, first;
const files = () => [...storage.files.keys()].sort();
const names = (from = repository) =>
  from
    .contents()
    .designs.map((entry) => entry.name)
    .sort();
const save = ({ design, writer }, changes) =>
  repository.save(writer.nextVersion(changes === null ? null : withProject(design, changes)));
const text = (key) => new TextDecoder().decode(storage.files.get(key));

beforeEach(async () => {
  storage = createMemoryStore();
  const services = { storage, withLock: createLocks(), newId: countingIds('w'), now: () => '2027-01-07T12:00:00.000Z' };
  start = async () => {
    const started = createRepository(services);
    await started.refresh();
    return started;
  };
  repository = await start();
  first = repository.begin(ON_A_PLAN, IMAGE);
  await save(first);
});

test('each save is a new file that replaces the last, and the image keeps the name of its first save', async () => {
  await save(first, { company: 'Acme' });
  expect(files()).toEqual(['w2-1.jpg', 'w2-2.json']);
  await save(await repository.open('w1'));
  expect(files()).toEqual(['w2-1.jpg', 'w3-3.json']);
  expect(JSON.parse(text('w3-3.json'))).toMatchObject({
    writer: 'w3',
    history: { w2: 2, w3: 3 },
    project: { id: 'w1', revision: 3 },
  });
});

test.each(['full', 'tear'])('a write that fails (%s) keeps the last good save', async (fault) => {
  storage.fault = fault;
  await expect(save(first, { name: 'Never stored' })).rejects.toThrow();
  expect(files()).toEqual(['w2-1.jpg', 'w2-1.json']);
  expect(names(await start())).toEqual(['Lot']);
});

test('deleting leaves an empty marker, and the image goes with the last design that uses it', async () => {
  const original = await repository.open('w1');
  const copy = repository.begin(original.design, IMAGE);
  await save(copy);
  await save(original, null);
  expect(files()).toEqual(['w2-1.jpg', 'w3-2.json', 'w5-1.json']);
  await save(copy, null);
  expect(files()).toEqual(['w3-2.json', 'w5-2.json']);
  expect(JSON.parse(text('w3-2.json'))).toMatchObject({ deleted: true, nodes: [], segments: [] });
});

test('undoing a change of plan writes the removed image again', async () => {
  await save({ ...first, design: { ...first.design, plan: null } });
  expect(files()).toEqual(['w2-2.json']);
  await save(first);
  expect(storage.files.get('w2-1.jpg')).toEqual(IMAGE);
});

test('two writers keep both edits, and saving the conflict copy makes it a project of its own', async () => {
  const other = await repository.open('w1');
  await save(other, { company: 'One' });
  await save(first, { company: 'Another' });
  expect(names()).toEqual(['Lot', 'Lot (conflict copy)']);
  await save(await repository.open('w1.w2'));
  const { designs } = repository.contents();
  expect(designs.map(({ name, isConflictCopy }) => [name, isConflictCopy]).sort()).toEqual([
    ['Lot (conflict copy)', false],
    ['Lot', false],
  ]);
});

test('damaged and newer files are named and left alone, and hide nothing', async () => {
  const good = text('w2-1.json');
  storage.files.set('torn-1.json', new TextEncoder().encode(good.slice(0, 300).replace('Lot', 'Torn lot')));
  storage.files.set('next-1.json', new TextEncoder().encode(good.replace('"formatVersion":1', '"formatVersion":2')));
  await save(first);
  expect(names()).toEqual(['Lot']);
  expect(repository.contents().unreadable).toMatchObject([
    { name: 'Torn lot', kind: 'damaged' },
    { name: 'Lot', kind: 'newer' },
  ]);
  expect(files()).toEqual(expect.arrayContaining(['torn-1.json', 'next-1.json']));
});

test('the index spares reading designs, and a stale or damaged one does no harm', async () => {
  await repository.keepIndex();
  const get = jest.spyOn(storage, 'get');
  expect(names(await start())).toEqual(['Lot']);
  expect(get.mock.calls).toEqual([['index.json']]);

  await save(first, { name: 'Renamed' });
  expect(names(await start())).toEqual(['Renamed']);
  storage.files.set('index.json', IMAGE);
  expect(names(await start())).toEqual(['Renamed']);
});
