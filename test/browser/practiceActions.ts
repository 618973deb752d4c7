import type { Page } from '@playwright/test';
import { encodeClassCode } from '../../src/utils/practice/classCodes/classCode';
import { openPreview, pressButton } from './previewActions';

export async function openPractice(page: Page): Promise<void> {
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
  await page.getByRole('radio', { name: 'Practice' }).click();
}

export async function enterClassCode(page: Page, code: string): Promise<void> {
  await openPractice(page);
  await pressButton(page, 'Open a link or code');
  await page.getByTestId('link-input').fill(code);
  await page.getByTestId('link-submit').click();
}

/** Opens the same round on every run. */
export async function openRound(page: Page, topicId: string, seed = 0): Promise<void> {
  await enterClassCode(page, encodeClassCode({ kind: 'practice', topicId, seed }));
  await page.getByTestId('link-confirm').click();
  await page.getByTestId('link-confirm').waitFor({ state: 'detached' });
}

export async function submitAnswer(page: Page, text: string): Promise<void> {
  await page.getByTestId('practice-answer').fill(text);
  await pressButton(page, 'Check answer');
}
