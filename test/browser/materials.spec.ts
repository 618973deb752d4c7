import { expect, test } from '@playwright/test';
import { openPreview, pressButton } from './previewActions';

const RESIN_ROW_NAME = 'Test resin, Custom, index 1.560';

test('acceptance check 8: a custom material is listed, picked in the Lab and deleted', async ({
  page,
}) => {
  const picker = page.getByRole('dialog');
  await openPreview(page);
  await page.getByTestId('tab-materials').click();
  await pressButton(page, 'Custom');
  await pressButton(page, 'Add material');
  await page.getByTestId('material-name-input').fill('Test resin');
  await page.getByTestId('material-index-input').fill('1.56');
  await pressButton(page, 'Save material');
  await expect(page.getByRole('button', { name: RESIN_ROW_NAME })).toBeVisible();

  await page.getByTestId('tab-lab').click();
  await page.getByTestId('lab-bottom-picker').click();
  await picker.getByTestId('materials-search').fill('Test resin');
  await picker.getByRole('button', { name: RESIN_ROW_NAME }).click();
  await expect(page.getByTestId('lab-n2')).toHaveText('1.560');

  await page.getByTestId('tab-materials').click();
  await pressButton(page, RESIN_ROW_NAME);
  await pressButton(page, 'Delete material');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No custom materials yet')).toBeVisible();

  await page.getByTestId('tab-lab').click();
  await page.getByTestId('lab-top-picker').click();
  await picker.getByTestId('materials-search').fill('Test resin');
  await expect(picker.getByText('No material matches')).toBeVisible();
});

test('a search in a scrolled list shows its best match', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('tab-materials').click();
  await page.getByTestId('material-row-air').hover();
  await page.mouse.wheel(0, 4000);
  await expect(page.getByTestId('material-row-air')).not.toBeInViewport();
  await page.getByTestId('materials-search').fill('glass');

  await expect(page.getByTestId('material-row-crown-glass')).toBeInViewport();
});

test('clearing a search returns to the top of the list', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('tab-materials').click();
  await page.getByTestId('materials-search').fill('water');
  await pressButton(page, 'Clear text');

  await expect(page.getByTestId('material-row-acetone')).toBeInViewport();
});

test('the list keeps its position and its few mounted rows under a material’s page', async ({
  page,
}) => {
  const row = page.getByTestId('material-row-diamond');
  await openPreview(page);
  await page.getByTestId('tab-materials').click();
  await page.getByTestId('material-row-air').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await row.click();
  await page.getByTestId('material-index').waitFor();
  await pressButton(page, 'Back');

  await expect(row).toBeInViewport();
  expect(await page.getByTestId(/^material-row-/).count()).toBeLessThan(40);
});
