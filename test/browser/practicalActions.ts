import type { Page } from '@playwright/test';
import type { Reading } from '../../src/types/practical';

export async function previewPaste(page: Page, text: string): Promise<void> {
  await page.getByTestId('practical-paste').click();
  await page.getByTestId('practical-paste-input').fill(text);
}

export async function pasteReadings(page: Page, readings: readonly Reading[]): Promise<void> {
  const lines = readings.map(reading => `${reading.incidenceText}\t${reading.refractionText}`);
  await previewPaste(page, lines.join('\n'));
  await page.getByTestId('practical-paste-confirm').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
