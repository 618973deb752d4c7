import { expect, test } from '@playwright/test';
import { PRECISE_READINGS, SCATTERED_READINGS } from '../support/practicalFactories';
import { selectExperiment } from './experimentActions';
import { pasteReadings } from './practicalActions';
import { openPreview, pressButton } from './previewActions';

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'default&keys');
  await selectExperiment(page, 'practical');
});

test('seven readings are typed with only digits and the Next key', async ({ page }) => {
  await pressButton(page, 'Add reading');

  for (const { incidenceText, refractionText } of SCATTERED_READINGS) {
    for (const text of [incidenceText, refractionText]) {
      await page.keyboard.type(text);
      await pressButton(page, 'Next field');
    }
  }

  await expect(page.getByTestId('practical-index')).toHaveText('1.538 ± 0.028');
});

test('a pasted table gives its index', async ({ page }) => {
  await pasteReadings(page, PRECISE_READINGS);

  await expect(page.getByTestId('practical-index')).toHaveText('1.455 ± 0.009');
});

test('typing continues after a math key that was inserted at the cursor', async ({ page }) => {
  await pressButton(page, 'Add reading');
  await page.keyboard.type('905');
  await page.keyboard.press('ArrowLeft');

  await pressButton(page, 'Divide');
  await page.keyboard.type('1.');

  await expect(page.getByTestId('reading-1-incidence')).toHaveValue('90/1.5');
});
