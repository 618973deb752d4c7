import { expect, test } from '@playwright/test';
import { openPreview, pressButton } from './previewActions';

test.use({ viewport: { width: 375, height: 667 } });

test('a double tap on Next problem does not reveal the next solution', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
  await page.getByRole('radio', { name: 'Practice' }).click();
  await page.getByTestId('practice-topic-snell').click();
  await pressButton(page, 'Show solution');

  await page.getByRole('button', { name: 'Next problem' }).dblclick();

  await expect(page.getByRole('button', { name: 'Show solution' })).toBeVisible();
});

test('a double tap on the editor’s Save does not open an empty editor', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('tab-materials').click();
  await pressButton(page, 'Add material');
  await page.getByTestId('material-name-input').fill('Test resin');
  await page.getByTestId('material-index-input').fill('1.56');

  await page.getByRole('button', { name: 'Save material' }).dblclick();

  await expect(page.getByRole('button', { name: /^Test resin, Custom/ })).toBeVisible();
});

test('a later tap on a sheet’s backdrop closes the sheet', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Save set-up');

  await page.getByTestId('sheet-backdrop').click({ position: { x: 100, y: 100 } });

  await expect(page.getByRole('dialog')).toBeHidden();
});
