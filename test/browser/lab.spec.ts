import { expect, test } from '@playwright/test';
import { dragTouch, openPreview, pickMaterial, pressButton } from './previewActions';

test.beforeEach(({ page }) => openPreview(page));

test('acceptance check 1: air over water at 30° reads 22.0°', async ({ page }) => {
  await page.getByTestId('lab-incidence-input').fill('30');

  await expect(page.getByTestId('lab-theta2')).toHaveText('22.0°');
  await expect(page.getByTestId('lab-canvas')).toHaveAccessibleName(/bends towards the normal/);
});

test('acceptance check 2: water over air at 50° is totally reflected', async ({ page }) => {
  await pickMaterial(page, 'lab-top-picker', 'water');
  await pickMaterial(page, 'lab-bottom-picker', 'air');
  await page.getByTestId('lab-incidence-input').fill('50');

  await expect(page.getByText('Total internal reflection')).toBeVisible();
  await expect(page.getByTestId('ray-refracted')).toHaveCount(0);
  await expect(page.getByTestId('lab-critical-angle')).toHaveText('48.6°');
});

test('a touch drag of the source past the boundary stops at 89.9°', async ({ page }) => {
  await dragTouch(page, 'lab-source', { x: 0, y: 200 });

  await expect(page.getByTestId('lab-incidence-input')).toHaveValue('89.9°');
});

test('a touch drag of the slider to its start gives 0°', async ({ page }) => {
  await dragTouch(page, 'lab-incidence-slider', { x: -150, y: 0 });

  await expect(page.getByTestId('lab-theta2')).toHaveText('0.0°');
});

test('entering total internal reflection does not move the slider', async ({ page }) => {
  const slider = page.getByTestId('lab-incidence-slider');
  const initialBox = await slider.boundingBox();

  await pressButton(page, 'Swap media');
  await page.getByTestId('lab-incidence-input').fill('60');

  expect(await slider.boundingBox()).toEqual(initialBox);
});

for (const screenName of ['lab', 'prism']) {
  test(`the ${screenName} fits a 390×844 phone with a canvas of 310 pt`, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });

    await page.getByTestId(`tab-${screenName}`).click();

    const canvas = page.getByTestId(`${screenName}-canvas`);
    await expect.poll(async () => (await canvas.boundingBox())?.y).toBeGreaterThan(100);
    await expect(page.getByTestId('simulation-footer').last()).toBeInViewport({ ratio: 1 });
    expect((await canvas.boundingBox())?.height).toBeGreaterThanOrEqual(310);
  });
}
