import { expect, test, type Page } from '@playwright/test';
import { dragTouch, findCenter, openPreview } from './previewActions';

/** Returns the angle between the normal and the line from the canvas's center to `testID`. */
async function measureAngle(page: Page, testID: string): Promise<number> {
  const center = await findCenter(page.getByTestId('lab-canvas'));
  const { x, y } = await findCenter(page.getByTestId(testID));
  return (Math.atan2(Math.abs(x - center.x), Math.abs(y - center.y)) * 180) / Math.PI;
}

test.beforeEach(({ page }) => openPreview(page));

test('a drag to grazing incidence turns the refracted ray to 48.6°', async ({ page }) => {
  await dragTouch(page, 'lab-source', { x: 0, y: 200 });

  await expect.poll(() => measureAngle(page, 'ray-refracted')).toBeCloseTo(48.6, 1);
});

test('the source stays at 45° after a rotation', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => measureAngle(page, 'lab-source')).toBeCloseTo(45, 0);
});

test('a tap moves the protractor to the second face of the prism', async ({ page }) => {
  await page.getByTestId('tab-prism').click();
  await page.getByRole('switch', { name: 'Protractor' }).click();

  await page.getByTestId('prism-protractor-1').tap();

  // The yellow ray leaves the default prism at 48.9°.
  await expect(page.getByTestId('inset-outgoing-reading')).toContainText('50');
});
