import { expect, test } from '@playwright/test';
import { openPreview, pressButton } from './previewActions';

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
  await page.getByRole('radio', { name: 'Practice' }).click();
  await page.getByTestId('practice-topic-snell').click();
  await page.getByTestId('practice-answer').fill('500');
  await pressButton(page, 'Check answer');
});

test('the explanation of a wrong answer scrolls into view in landscape', async ({ page }) => {
  await expect(page.getByText(/^Write the formula down/)).toBeInViewport({ ratio: 1 });
});

test('the question stays in view beside an explanation and a hint', async ({ page }) => {
  await pressButton(page, 'Show hint');

  await expect(page.getByRole('math')).toBeInViewport();
  await expect(page.getByTestId('practice-question')).toBeInViewport({ ratio: 0.5 });
});

test('the answer is in view when the solution replaces the advice', async ({ page }) => {
  await pressButton(page, 'Show solution');

  await expect(page.getByText(/^The answer is/)).toBeInViewport({ ratio: 1 });
});
