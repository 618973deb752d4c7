import type { Page } from '@playwright/test';
import { LESSONS } from '../../../src/api/lessons';
import { openLesson } from '../../../test/browser/lessonActions';
import { launchPreview, openPreview, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

async function openLearn(page: Page): Promise<void> {
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
}

/** Reads the lessons in sequence until lesson `order` is open. */
async function readLessons(page: Page, order: number): Promise<void> {
  await openLearn(page);
  await pressButton(page, /^Up next/);
  for (const { title } of LESSONS.slice(1, order)) {
    await pressButton(page, `Next lesson: ${title}`);
  }
}

captureScene('launch-fact', async page => {
  await launchPreview(page);
  await page.getByTestId('fact-text').waitFor();
});

captureScene('learn-lessons', page => openLearn(page));

captureScene('learn-progress', async page => {
  await readLessons(page, 5);
  await pressButton(page, 'Back');
});

captureScene('learn-all-read', async page => {
  await readLessons(page, LESSONS.length);
  await pressButton(page, 'Back to all lessons');
});

captureScene('learn-facts', async page => {
  await openLearn(page);
  await page.getByRole('radio', { name: 'Facts' }).click();
});

captureScene('lesson-start', page => openLesson(page, 'refractive-index'));

captureScene('lesson-table', async page => {
  await openLesson(page, 'refractive-index');
  return page.getByText('Olive oil', { exact: true });
});

for (const [name, text] of [
  ['worked-example', 'For the one under water'],
  ['common-mistake', 'A ball that rolls'],
  ['end', 'Next lesson'],
] as const) {
  captureScene(`lesson-${name}`, async page => {
    await openLesson(page, 'speed-of-light');
    return page.getByText(text);
  });
}

for (const { id, body } of LESSONS) {
  [...body.matchAll(/```figure\n(\w+)/g)].forEach(([, figureId], figureIndex) => {
    captureScene(`lesson-figure-${figureId}`, async page => {
      await openLesson(page, id);
      return page.getByTestId('lesson-figure').nth(figureIndex);
    });
  });
}

for (const lessonId of ['images', 'partial-reflection', 'prisms', 'snells-law']) {
  captureScene(`lesson-task-${lessonId}`, async page => {
    await openLesson(page, lessonId);
    await pressButton(page, 'Try it');
  });
}
