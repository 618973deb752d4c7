import { expect, test } from '@playwright/test';
import { openPreview, pickMaterial, pressButton } from './previewActions';

test('acceptance check 9: a saved set-up loads after a restart', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Swap media');
  await page.getByTestId('lab-incidence-input').fill('30');
  await pressButton(page, 'Save set-up');
  await page.getByTestId('setup-name-input').fill('Demo 1');
  await pressButton(page, 'Save');
  await page.getByText('Set-up saved').waitFor();

  await openPreview(page);
  // A restart restores the last inputs, which must differ from those of the set-up.
  await pickMaterial(page, 'lab-top-picker', 'diamond');
  await page.getByTestId('lab-incidence-input').fill('10');
  await pressButton(page, 'Saved set-ups');
  await pressButton(page, /^Demo 1,/);

  await expect(page.getByTestId('lab-incidence-input')).toHaveValue('30.0°');
  await expect(page.getByTestId('lab-top-picker')).toContainText('Water');
  await expect(page.getByTestId('lab-bottom-picker')).toContainText('Air');
});

test('acceptance check 12: deleted data stays deleted after a restart', async ({ page }) => {
  await openPreview(page, 'sample');
  await page.getByTestId('tab-learn').click();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete all');
  await page.getByText('All your data has been deleted').waitFor();

  await openPreview(page, 'sample');

  await pressButton(page, 'Saved set-ups');
  await expect(page.getByText(/^No saved set-ups yet/)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByTestId('tab-materials').click();
  await page.getByTestId('materials-search').fill('Clear jelly');
  await expect(page.getByText('No material matches')).toBeVisible();
  await page.getByTestId('tab-calculator').click();
  await expect(page.getByText('Calculations you save appear here.')).toBeVisible();
});

test('the rename sheet takes the focus from the menu that opened it', async ({ page }) => {
  await openPreview(page, 'sample');
  await pressButton(page, 'Saved set-ups');
  await pressButton(page, 'Options for Demo 1');

  await pressButton(page, 'Rename');

  await expect(page.getByTestId('setup-name-input')).toBeFocused();
});
