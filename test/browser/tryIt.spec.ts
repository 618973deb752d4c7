import { expect, test } from '@playwright/test';
import { openLesson } from './lessonActions';
import { dragTouch, findCenter, pressButton } from './previewActions';

test('the way back from a task leads to the same position in the lesson', async ({ page }) => {
  await openLesson(page, 'partial-reflection');
  const button = page.getByRole('button', { name: 'Try it' });
  await button.click({ trial: true });
  const expectedCenter = await findCenter(button);
  await button.click();

  await pressButton(page, 'Back to the lesson');

  await expect
    .poll(async () => Math.abs((await findCenter(button)).y - expectedCenter.y))
    .toBeLessThan(2);
});

test('the chart of a task is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openLesson(page, 'prisms');

  await pressButton(page, 'Try it');

  await expect(page.getByRole('img', { name: /^Chart of the deviation/ })).toBeInViewport({
    ratio: 0.95,
  });
});

test('dragging the object inside F makes a virtual image', async ({ page }) => {
  await openLesson(page, 'images');
  await pressButton(page, 'Try it');
  await page.getByTestId('lesson-page').waitFor({ state: 'detached' });

  await dragTouch(page, 'experiment-object', { x: 45, y: 0 });

  await expect(page.getByTestId('experiment-type')).toHaveText('Virtual');
});
