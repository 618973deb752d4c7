import type { Page } from '@playwright/test';
import { selectExperiment } from '../../../test/browser/experimentActions';
import { openPreview, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

async function openPaperView(page: Page): Promise<void> {
  await pressButton(page, 'More');
  await pressButton(page, /^Paper view/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

for (const experimentId of ['block', 'images', 'mirage']) {
  captureScene(`paper-${experimentId}`, async page => {
    await openPreview(page);
    await selectExperiment(page, experimentId);
    await openPaperView(page);
    await page.getByRole('radio', { name: 'Rays only' }).click();
  });
}

captureScene('paper-hidden-controls', async page => {
  await openPreview(page);
  await page.getByTestId('tab-prism').click();
  await openPaperView(page);
  await pressButton(page, 'Hide controls');
});

captureScene('paper-calculator', async page => {
  await openPreview(page);
  await page.getByTestId('tab-calculator').click();
  await pressButton(page, /^Try this example/);
  await pressButton(page, 'Paper view');
});
