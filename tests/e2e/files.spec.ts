import { readFile } from 'node:fs/promises';

import { collectErrors, getButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';
import { openRoute } from './support/routes';

const FIELD_KML = `<kml><Placemark><name>River 40</name><Polygon><outerBoundaryIs><LinearRing>
  <coordinates>-95,41 -94.995,41 -94.995,41.004 -95,41.004 -95,41</coordinates>
</LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;

test.describe('on the free plan', () => {
  test.use({ licenseCount: 0 });

  test('the season downloads as CSV', async ({ page, farm }) => {
    await signInDesktop(page, farm.email, '/transactions');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Export season as CSV').click(),
    ]);
    const [, ...lines] = (await readFile(await download.path(), 'utf8')).trim().split('\n');
    expect(download.suggestedFilename()).toMatch(/^cartload-transactions-\d{4}\.csv$/);
    expect(lines).toHaveLength(farm.transactions.length);
  });
});

test('a load ticket prints under the Content Security Policy', async ({ page, farm }) => {
  const errors = collectErrors(page);
  const printedTexts: string[] = [];
  await page.exposeFunction('reportPrint', (text: string) => printedTexts.push(text));
  await page.addInitScript('window.print = () => reportPrint(document.body.textContent)');
  await signInDesktop(page, farm.email, `/transactions/${farm.transactions[0]!.id}`);
  await getButton(page, 'Load ticket').click();
  await expect.poll(() => printedTexts.join()).toContain(farm.transactions[0]!.weightLb.toLocaleString('en-US'));
  expect(errors).toEqual([]);
});

test('a boundary file opens from the file chooser', async ({ sharedDesktop: page }) => {
  await openRoute(page, '/boundary-import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
  await chooser.setFiles({ name: 'fields.kml', mimeType: 'application/xml', buffer: Buffer.from(FIELD_KML) });
  await expect(getButton(page, 'Import 1 field')).toBeEnabled();
});
