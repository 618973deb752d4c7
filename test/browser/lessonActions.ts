import type { Page } from '@playwright/test';
import { openPreview } from './previewActions';

/** The list mounts every row only in a window this tall. */
const TALL_VIEWPORT = { width: 390, height: 1600 };

export async function openLesson(page: Page, lessonId: string): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.setViewportSize(TALL_VIEWPORT);
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
  await page.getByTestId(`lesson-row-${lessonId}`).click();
  await page.setViewportSize(viewport);
}
