import { readPairingCode } from './pairingCode.js';

test.each(['AB12CD', 'ab12cd', ' ab 12 cd ', 'Ab12-cd'])('%j pairs as AB12CD', (typed) =>
  expect(readPairingCode(typed)).toEqual({ value: 'AB12CD' }),
);

test.each(['../code', 'a/b/c/d', 'C:\\code', '....', 'ab', ''])('%j is refused', (typed) =>
  expect(readPairingCode(typed)).toEqual({ error: expect.stringMatching(/letters/) }),
);
