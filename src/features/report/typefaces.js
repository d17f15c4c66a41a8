import * as fontkit from '@cantoo/fontkit';

const STAND_IN = '\ufffd';

function cached(compute) {
  const values = new Map();
  return (key) => values.get(key) ?? values.set(key, compute(key)).get(key);
}

/**
 * Embeds the fonts, given as { weight: bytes }. A character that they lack prints as a visible stand-in,
 * and is collected in `missing` for the preview to name.
 */
export async function embedTypefaces(document, fontFiles) {
  document.registerFontkit(fontkit);
  const missing = new Set();
  const faces = {};
  for (const [weight, bytes] of Object.entries(fontFiles)) {
    const font = await document.embedFont(bytes, { subset: true });
    const available = new Set(font.getCharacterSet());
    // Setting one character at a time is quick, and makes no ligatures, so copied text reads as it was typed.
    const glyphFor = cached((character) => {
      const isAvailable = available.has(character.codePointAt(0));
      if (!isAvailable) missing.add(character);
      const printed = isAvailable ? character : STAND_IN;
      return { code: font.encodeText(printed).asString(), width: font.widthOfTextAtSize(printed, 1) };
    });
    faces[weight] = { font, glyphsOf: cached((text) => [...text.normalize('NFC').replace(/\s/g, ' ')].map(glyphFor)) };
  }

  return {
    faces,
    missing,
    measure: (text, { size, weight }) =>
      size * faces[weight].glyphsOf(text).reduce((sum, glyph) => sum + glyph.width, 0),
  };
}
