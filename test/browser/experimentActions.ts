import type { Page } from '@playwright/test';
import { closeSheet, pressButton } from './previewActions';

export async function selectExperiment(page: Page, experimentId: string): Promise<void> {
  await page.getByTestId('lab-experiment-picker').click();
  await page.getByTestId(`lab-experiment-${experimentId}`).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function toggleInstruments(page: Page, names: readonly string[]): Promise<void> {
  await page.getByRole('toolbar').waitFor();
  for (const name of names) {
    const toggle = page.getByRole('switch', { name, exact: true });
    if (await toggle.isVisible()) {
      await toggle.click();
    } else {
      await pressButton(page, 'More');
      await toggle.click();
      await closeSheet(page);
    }
  }
}

export async function selectAnswerMode(page: Page, name: string): Promise<void> {
  await page.getByTestId('tool-answers').click();
  await page.getByRole('radio', { name }).click();
}
