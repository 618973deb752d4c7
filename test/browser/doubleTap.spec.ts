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
