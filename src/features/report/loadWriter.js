import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

export function loadWriter() {
  // fontkit asks for ascii and utf-16be as it loads, and a phone's own decoder knows only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  return import('./writeReport.js');
}
