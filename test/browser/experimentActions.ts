import type { Page } from '@playwright/test';
import type { TracedExperimentId } from '../../src/types/simulation';

export async function selectExperiment(
  page: Page,
  experimentId: TracedExperimentId | 'mystery',
): Promise<void> {
  await page.getByTestId('lab-experiment-picker').click();
  await page.getByTestId(`lab-experiment-${experimentId}`).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
