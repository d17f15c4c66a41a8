// The .lotwire file that travels: a design with its plan image inside.
import base64 from 'base64-js';
import { damaged, designFrom, designJson, jsonBytes, parseDesignJson } from './fileFormat.js';
import { travellingDesignSchema } from './schema.js';

const sheetOf = ({ fileName, pageIndex, widthUnits, heightUnits }) => ({
  fileName,
  pageIndex,
  widthUnits,
  heightUnits,
});

const isWholeJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8 && bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;

export function writeDesignFile(design, stamp, image) {
  const plan = design.plan && { ...sheetOf(design.plan), imageBase64: base64.fromByteArray(image) };
  return jsonBytes(designJson({ ...design, plan }, stamp));
}

/** Returns { design, image }, or throws UnreadableDesign. */
export function readDesignFile(bytes) {
  const json = parseDesignJson(bytes);
  const design = designFrom(json, travellingDesignSchema);
  if (!design.plan) return { design, image: null };
  const { imageBase64 } = design.plan;
  const image = imageBase64.length % 4 === 0 ? base64.toByteArray(imageBase64) : [];
  if (!isWholeJpeg(image)) throw damaged('its plan image is not a whole JPEG', json);
  return { design: { ...design, plan: sheetOf(design.plan) }, image };
}
