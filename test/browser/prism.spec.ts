import { expect, test, type Page } from '@playwright/test';
import type { Point } from '../../src/types/geometry';
import { openPreview } from './previewActions';

const MOVE_COUNT = 10;

/** Drags the source by `offset` with touch events. */
async function dragSource(page: Page, offset: Point): Promise<void> {
  const box = await page.getByTestId('prism-source').boundingBox();
  if (box === null) {
    throw new Error('Element "prism-source" is not visible');
  }
  const cdpSession = await page.context().newCDPSession(page);
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const x = box.x + box.width / 2 + (offset.x * moveIndex) / MOVE_COUNT;
    const y = box.y + box.height / 2 + (offset.y * moveIndex) / MOVE_COUNT;
    const type = moveIndex === 0 ? 'touchStart' : 'touchMove';
    await cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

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
  await dragSource(page, { x: 20, y: 40 });

  await expect(page.getByTestId('prism-entry-input')).toHaveValue(/^7\d\.0°$/);
});

test('a touch drag past the normal stops at 0°', async ({ page }) => {
  await dragSource(page, { x: 60, y: -150 });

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
