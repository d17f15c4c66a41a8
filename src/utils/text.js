import { formatNumber } from './numbers.js';

/** "1 pole", "24 poles". */
export const countOf = (count, noun, plural = `${noun}s`) => `${formatNumber(count)} ${count === 1 ? noun : plural}`;

/** "P1", "P1 and P2", "P1, P2, P3 and 9 more". */
export function listNames(names, most = 4) {
  const shown = names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} more`] : names;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}

/** One line, with accents composed and single spaces. */
export const tidyText = (text) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** For matching text whatever its case and accents. */
export const foldText = (text) => tidyText(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const padDigits = (text) => foldText(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Orders P2 before P10. */
export const compareNames = (a, b) => padDigits(a).localeCompare(padDigits(b));

// Two long parts and a suffix still fit the 255 bytes that file systems allow.
const FILE_NAME_PART_BYTES = 100;

function shortenToBytes(text, most) {
  const characters = [...text].slice(0, most);
  while (new TextEncoder().encode(characters.join('')).length > most) characters.pop();
  return characters.join('');
}

function replaceUnsafeCharacters(text) {
  // On Android, expo-file-system passes "[", "]" and "^" unencoded to java.net.URI, which rejects them.
  return text
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[/\\:|]/g, '-')
    .replace(/[<>"?*%#^\p{Cf}]/gu, '');
}

/** A name that every file system accepts, and that cannot be read as a path. */
export function createFileName(parts, extension) {
  const safeParts = parts
    .map((part) => tidyText(replaceUnsafeCharacters(part)))
    .map((part) => shortenToBytes(part, FILE_NAME_PART_BYTES).replace(/^[-. ]+|[. ]+$/g, ''))
    .filter(Boolean);
  return `${safeParts.join(' - ') || 'Lotwire'}.${extension}`;
}
