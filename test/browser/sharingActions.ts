import type { Page } from '@playwright/test';
import { pressButton } from './previewActions';

/** Opens the share sheet of the set-up `name` and returns its link. */
export async function shareSetup(page: Page, name: string): Promise<string> {
  await pressButton(page, 'Saved set-ups');
  await pressButton(page, `Options for ${name}`);
  await page.getByTestId('setup-share').click();
  return (await page.getByTestId('share-link').textContent()) ?? '';
}

export async function pasteLink(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Saved set-ups');
  await page.getByTestId('link-open').click();
  await page.getByTestId('link-input').fill(text);
  await page.getByTestId('link-submit').click();
}

export async function openTransfer(page: Page): Promise<void> {
  await page.getByTestId('tab-learn').click();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Move to a new phone');
}
