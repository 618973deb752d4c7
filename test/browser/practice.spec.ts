import { expect, test } from '@playwright/test';
import { openRound, submitAnswer } from './practiceActions';
import { dragTouch, findCenter, pressButton } from './previewActions';

test.describe('in landscape', () => {
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 568, height: 320 });
    await openRound(page, 'snell');
    await pressButton(page, 'Show hint');
    await submitAnswer(page, '500');
  });

  test('feedback above an open hint is in view beside the question', async ({ page }) => {
    await expect(page.getByRole('note')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('practice-question')).toBeInViewport({ ratio: 0.5 });
  });

  test('the answer is in view when the solution replaces the feedback', async ({ page }) => {
    await pressButton(page, 'Show solution');

    await expect(page.getByText(/^The answer is/)).toBeInViewport({ ratio: 1 });
  });
});

test('a ray dragged across the normal is graded', async ({ page }) => {
  await openRound(page, 'drawRay');
  const center = await findCenter(page.getByTestId('practice-canvas'));
  const handle = await findCenter(page.getByTestId('practice-handle'));
  await dragTouch(page, 'practice-handle', { x: 2 * (center.x - handle.x), y: 0 });
  await pressButton(page, 'Check answer');

  await expect(page.getByText('Your ray is on the wrong side of the normal')).toBeVisible();
});
