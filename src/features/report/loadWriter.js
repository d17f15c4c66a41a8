export async function loadWriter() {
  // fontkit constructs TextDecoder for "ascii" and "utf-16be", and Expo's polyfill supports only UTF-8.
  const { TextDecoder } = await import('@exodus/bytes/encoding-lite.js');
  globalThis.TextDecoder = TextDecoder;
  return import('./writeReport.js');
}
