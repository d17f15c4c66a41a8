import { simulateMany } from './simulate.js';

test('three unlucky devices lose no saved edit, revive no deleted design, and agree', async () => {
  const { faults, savedEdits, conflictCopies } = await simulateMany(150);
  expect(faults).toEqual([]);
  expect(savedEdits).toBeGreaterThan(2000);
  expect(conflictCopies).toBeGreaterThan(100);
}, 120_000);
