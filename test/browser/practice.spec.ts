import { expect, test } from '@playwright/test';
import { openPreview, pressButton } from './previewActions';

test('the explanation of a wrong answer scrolls into view in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
  await page.getByRole('radio', { name: 'Practice' }).click();
  await page.getByTestId('practice-topic-snell').click();

  await page.getByTestId('practice-answer').fill('500');
  await pressButton(page, 'Check answer');

  await expect(page.getByText(/^Write the formula down/)).toBeInViewport({ ratio: 1 });
});
