import type { Page } from '@playwright/test';
import { pressButton } from './previewActions';

export async function openSequences(page: Page): Promise<void> {
  await pressButton(page, 'Saved set-ups');
  await page.getByRole('radio', { name: 'Sequences' }).click();
}

export async function openSequence(page: Page, name: string): Promise<void> {
  await openSequences(page);
  await pressButton(page, new RegExp(`^${name},`));
}
