import { formatDay, isDay } from './dates.js';
import { formatNumber } from './numbers.js';
import { compareNames, createFileName, listNames } from './text.js';

test.each([
  [3.005, '3.01'],
  [3.004, '3.00'],
  [1.005, '1.01'],
  [-0.001, '0.00'],
  [-1234.565, '-1,234.57'],
  [null, '—'],
])('formats %p as %s', (value, text) => expect(formatNumber(value, 2)).toBe(text));

test('a day is read from its text, not from a clock', () => {
  expect(formatDay('2027-01-01')).toBe('Jan 1, 2027');
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '1/7/2027'].map(isDay)).toEqual([true, false, false, false]);
});

test('names sort and list as people expect', () => {
  expect(['P10', 'p2', 'J1'].sort(compareNames)).toEqual(['J1', 'p2', 'P10']);
  expect(listNames(['A', 'B', 'C', 'D', 'E'])).toBe('A, B, C and 2 more');
});

test('a file name keeps its words and cannot be a path', () => {
  expect(createFileName(['Café <b>lot', 'LP-1/3'], 'pdf')).toBe('Café blot - LP-1-3.pdf');
  expect(createFileName(['../..\\up', ''], 'pdf')).toBe('up.pdf');
  expect(createFileName(['???'], 'pdf')).toBe('Lotwire.pdf');
  expect(new TextEncoder().encode(createFileName(['駐'.repeat(200), '車'.repeat(60)], 'pdf')).length).toBeLessThan(230);
});

test('a file name has no character that java.net.URI rejects', () => {
  expect(createFileName(['Lot [Rev A]^'], 'pdf')).toBe('Lot (Rev A).pdf');
});
