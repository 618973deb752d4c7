import type { Page } from '@playwright/test';
import { selectExperiment } from '../../../test/browser/experimentActions';
import { openPreview, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

const ANGLES = ['10', '20', '30', '40', '50'];

async function openMystery(page: Page, recordedAngles: string[] = []): Promise<void> {
  await openPreview(page);
  await selectExperiment(page, 'mystery');
  if (recordedAngles.length > 0) {
    await page.getByRole('switch', { name: 'Read θ₂ for me' }).click();
  }
  for (const angle of recordedAngles) {
    await page.getByTestId('mystery-incidence-input').fill(angle);
    await pressButton(page, 'Record reading');
  }
}

async function typeAnswer(page: Page): Promise<void> {
  await openMystery(page, ANGLES);
  await pressButton(page, 'Enter my answer');
  await page.getByTestId('mystery-answer-input').fill('1.52');
}

captureScene('mystery-start', page => openMystery(page));
captureScene('mystery-readings', page => openMystery(page, ANGLES));
captureScene('mystery-answer', typeAnswer);

captureScene('mystery-table', async page => {
  await openMystery(page, ANGLES);
  return page.getByTestId('reading-2-incidence');
});

captureScene('mystery-result', async page => {
  await typeAnswer(page);
  await pressButton(page, 'Reveal the material');
});

captureScene('mystery-new-round', async page => {
  await openMystery(page);
  await pressButton(page, 'New round');
});

captureScene('mystery-discard', async page => {
  await openMystery(page, ANGLES);
  await pressButton(page, 'New round');
  await pressButton(page, 'Random material');
});

captureScene('mystery-invalid', async page => {
  await openMystery(page);
  await page.getByTestId('mystery-refraction-input').fill('95');
});
