const CHANNEL_TOLERANCE = 24;

async function findColorBoundsInPage({ imageUrl, rgb, tolerance, maxY }) {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, image.width, image.height * maxY);

  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = 4 * (y * width + x);
      if (rgb.some((channel, index) => Math.abs(data[offset + index] - channel) > tolerance)) continue;
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = Math.max(bounds.bottom, y + 1);
    }
  }
  return { ...bounds, imageWidth: width };
}

/**
 * Returns { x, y, imageWidth }: the centre of the bounding box of all pixels that match `rgb`.
 * `maxY` limits the search to that fraction of the image height. Throws if no pixel matches.
 */
export async function findColorCenter(page, imageUrl, rgb, maxY = 1) {
  const options = { imageUrl, rgb, tolerance: CHANNEL_TOLERANCE, maxY };
  const { left, top, right, bottom, imageWidth } = await page.evaluate(findColorBoundsInPage, options);
  if (left > right) throw new Error(`No pixel matches rgb(${rgb})`);
  return { x: (left + right) / 2, y: (top + bottom) / 2, imageWidth };
}
