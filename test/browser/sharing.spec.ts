import { expect, test, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { openPreview, readStoredData } from './previewActions';
import { openTransfer, pasteLink, shareSetup } from './sharingActions';

function readCollections(page: Page, scenario: string): Promise<unknown[]> {
  const keys = [
    'customMaterials',
    'setups',
    'sequences',
    'calculations',
    'practicals',
    'practiceProgress',
  ];
  return Promise.all(keys.map(key => readStoredData(page, key, scenario)));
}

test('the rendered QR code decodes to the link', async ({ page }) => {
  await openPreview(page, 'sample');
  const link = await shareSetup(page, 'Syrup tank');

  const screenshot = await page.getByTestId('share-qr-code').locator('svg').screenshot();

  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(link);
});

test('all records arrive identical in another browser profile', async ({ page, browser }) => {
  await openPreview(page, 'sample');
  await openTransfer(page);
  const link = await page.getByTestId('share-link').textContent();
  const otherPage = await browser.newPage();
  await openPreview(otherPage);

  await pasteLink(otherPage, `Here it is:\n${link}\nSee you tomorrow`);
  await otherPage.getByTestId('link-confirm').click();

  await expect(otherPage.getByTestId('setup-row-setup-0')).toBeVisible();
  expect(await readCollections(otherPage, 'default')).toEqual(
    await readCollections(page, 'sample'),
  );
});
