import { expect, test } from './fixtures.js';
import { createSinglePoleDesign } from './testDesigns.js';

test('the file name comes from the project and circuit, without path separators', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({}, { name: '../Lot 4/5', circuitNumber: 'LP1-3' }));
  expect((await app.exportReport()).name).toBe('Lot 4-5 - LP1-3 - Voltage drop.pdf');
});

test('accents and markup characters print as typed', async ({ app, pdfReader }) => {
  const name = 'Peña <b> (3x4) -> \\n';
  await app.openDesign(createSinglePoleDesign({}, { name }));
  const [firstPage] = await pdfReader.readPageTexts((await app.exportReport()).bytes);
  expect(firstPage).toContain(name);
});

test('the preview names a character that the font lacks', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({}, { name: 'Lot 北' }));
  await app.pressButton('Export');
  await expect(app.page.getByRole('alert')).toContainText('北 (U+5317)');
});

test('without a plan, the overlay page says so', async ({ app, pdfReader }) => {
  await app.openDesign(createSinglePoleDesign());
  const pageTexts = await pdfReader.readPageTexts((await app.exportReport()).bytes);
  expect(pageTexts.at(-1)).toContain('No site plan imported');
});

test('a segment of unknown length blocks export', async ({ app }) => {
  await app.openDesign(createSinglePoleDesign({}, { feetPerUnit: null }));
  await app.pressButton('Export');
  await expect(app.getText('Source → P1 has no length')).toBeVisible();
  await expect(app.getButton('Save PDF')).toBeDisabled();
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('the project date does not shift', async ({ app, pdfReader }) => {
    await app.openDesign(createSinglePoleDesign({}, { date: '2027-01-01' }));
    const [firstPage] = await pdfReader.readPageTexts((await app.exportReport()).bytes);
    expect(firstPage).toContain('Date Jan 1, 2027');
  });
});
