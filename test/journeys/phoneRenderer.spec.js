import { distance } from '../../src/core/geometry/routes.js';
import { loadPhoneRenderer } from '../support/phoneRenderer.js';
import { findColorCenter } from '../support/pixels.js';
import { createPasswordProtectedPlan, MARKER_RGB, PLAN_VARIANTS } from '../support/planPdfs.js';
import { expect, test } from './fixtures.js';

for (const { name, createFile, expected } of PLAN_VARIANTS) {
  test(`${name}: the phone renderer returns the expected size and marker position`, async ({ page }) => {
    const { pageNumber, widthUnits, heightUnits, marker } = expected;
    const openPdf = await loadPhoneRenderer(page);
    const pdf = await openPdf((await createFile()).bytes);
    const { jpegBase64, ...size } = await pdf.render({ pageIndex: pageNumber - 1, pixels: widthUnits * heightUnits });
    expect(size).toEqual({ widthUnits, heightUnits });

    const center = await findColorCenter(page, `data:image/jpeg;base64,${jpegBase64}`, MARKER_RGB);
    expect(distance(center, marker)).toBeLessThan(2);
  });
}

test('the phone renderer rejects a password-protected PDF with PasswordException', async ({ page }) => {
  const openPdf = await loadPhoneRenderer(page);
  const { bytes } = await createPasswordProtectedPlan();
  await expect(openPdf(bytes)).rejects.toMatchObject({ name: 'PasswordException' });
});
