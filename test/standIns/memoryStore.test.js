import { STORE_CONTRACT } from '../support/storeContract.js';
import { createMemoryStore } from './memoryStore.js';

test.each(STORE_CONTRACT)('$name', async ({ run, expected }) => {
  expect(await run(createMemoryStore())).toEqual(expected);
});
