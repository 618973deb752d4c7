import { expect, test } from '@playwright/test';
import { listDefinitions } from '../../src/utils/simulations/registry/simulations';
import { selectExperiment } from './experimentActions';
import { dragTouch, openPreview } from './previewActions';

test.beforeEach(({ page }) => openPreview(page));

test('a touch drag round the half disc reaches total internal reflection', async ({ page }) => {
  await selectExperiment(page, 'halfDisc');

  await dragTouch(page, 'experiment-source', { x: -30, y: 180 });

  await expect(page.getByText('Total internal reflection')).toBeVisible();
  await expect(page.getByTestId('experiment-refraction')).toHaveText('None');
});

test('a touch drag to an oblique view explains the smaller depth', async ({ page }) => {
  await selectExperiment(page, 'depth');

  await dragTouch(page, 'experiment-source', { x: 120, y: 0 });

  await expect(page.getByText(/30.01 cm, holds only from above/)).toBeVisible();
});

test('every experiment fits a 390×844 phone without scrolling', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });

  for (const { id } of listDefinitions().filter(({ tile }) => tile !== undefined)) {
    await selectExperiment(page, id);

    await expect(page.getByTestId('simulation-footer')).toBeInViewport({ ratio: 0.95 });
  }
});
