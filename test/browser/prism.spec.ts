import { expect, test } from '@playwright/test';
import { dragTouch, openPreview } from './previewActions';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('tab-prism').click();
});

test('acceptance check 6: seven rays exit, and violet deviates more than red', async ({ page }) => {
  await page.getByTestId('prism-index-input').fill('1.52');
  await page.getByTestId('prism-apex-input').fill('60');
  await page.getByTestId('prism-entry-input').fill('50');

  await expect(page.getByTestId(/^ray-exit-/)).toHaveCount(7);
  await expect(page.getByTestId('prism-red-deviation')).toHaveText('38.6°');
  await expect(page.getByTestId('prism-violet-deviation')).toHaveText('40.2°');
  await expect(page.getByTestId('prism-spread')).toHaveText('1.6°');
});

test('acceptance check 7: an index of 1.00 bends nothing and shows the note', async ({ page }) => {
  await page.getByTestId('prism-index-input').fill('1.00');

  await expect(page.getByTestId('prism-red-deviation')).toHaveText('0.0°');
  await expect(page.getByTestId('prism-violet-deviation')).toHaveText('0.0°');
  await expect(page.getByText('No bending: same index as air')).toBeInViewport({ ratio: 1 });
});

test('a touch drag of the source toward the base raises the entry angle', async ({ page }) => {
  await dragTouch(page, 'prism-source', { x: 20, y: 40 });

  await expect(page.getByTestId('prism-entry-input')).toHaveValue(/^7\d\.0°$/);
});

test('a touch drag past the normal stops at 0°', async ({ page }) => {
  await dragTouch(page, 'prism-source', { x: 60, y: -150 });

  await expect(page.getByTestId('prism-entry-input')).toHaveValue('0.0°');
});

for (const size of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`a note and "Reflected" move no slider at a width of ${size.width}`, async ({ page }) => {
    await page.setViewportSize(size);
    const input = page.getByTestId('prism-index-input');
    await input.fill('1.5');
    const initialBox = await input.boundingBox();

    await input.fill('2.4');

    await expect(page.getByTestId('prism-red-deviation')).toHaveText('Reflected');
    expect(await input.boundingBox()).toEqual(initialBox);
  });
}

test('a note that disappears from the end of a scrolled page moves no slider', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 600 });
  const input = page.getByTestId('prism-entry-input');
  const note = page.getByText(/does not exit through the second face/);
  await input.fill('10');
  await note.scrollIntoViewIfNeeded();
  const initialBox = await input.boundingBox();

  await input.fill('50');

  await expect(note).toBeHidden();
  expect(await input.boundingBox()).toEqual(initialBox);
});

for (const size of [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
]) {
  test(`the chart opens in view with its button and the note at a width of ${size.width}`, async ({
    page,
  }) => {
    await page.setViewportSize(size);
    await page.getByTestId('prism-entry-input').fill('10');

    await page.getByRole('switch', { name: 'Chart' }).click();

    await expect(page.getByRole('img', { name: /^Chart/ })).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Go to minimum deviation')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(/reflects inside/)).toBeInViewport({ ratio: 0.6 });
  });
}
