import type { Page } from '@playwright/test';
import { closeSheet, pressButton } from './previewActions';

export async function selectExperiment(page: Page, experimentId: string): Promise<void> {
  await page.getByTestId('lab-experiment-picker').click();
  await page.getByTestId(`lab-experiment-${experimentId}`).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function toggleInstruments(page: Page, names: readonly string[]): Promise<void> {
  await pressButton(page, 'More');
  for (const name of names) {
    await page.getByRole('dialog').getByRole('switch', { name, exact: true }).click();
  }
  await closeSheet(page);
}

export async function selectAnswerMode(page: Page, name: string): Promise<void> {
  await page.getByRole('switch', { name: 'Answers' }).click();
  await page.getByRole('radio', { name }).click();
}
