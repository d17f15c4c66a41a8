const SHORTEST = 4;
const LONGEST = 32;

/** Case, spaces and dashes don't matter. Nothing else is allowed, so a code can never name a path. */
export function readPairingCode(text) {
  const code = text
    .normalize('NFKC')
    .replace(/[\s\-‐-―]/g, '')
    .toUpperCase();
  if (/[^A-Z0-9]/.test(code)) return { error: 'Use only the letters A to Z and digits.' };
  if (code.length < SHORTEST || code.length > LONGEST)
    return { error: `Use ${SHORTEST} to ${LONGEST} letters or digits.` };
  return { value: code };
}

export const folderNameFor = (code) => `${code}-Lotwire`;
