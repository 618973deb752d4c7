import type { Page } from '@playwright/test';
import { openPreview, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

async function openPractice(page: Page): Promise<void> {
  await openPreview(page);
  await page.getByTestId('tab-learn').click();
  await page.getByRole('radio', { name: 'Practice' }).click();
}

async function startRound(page: Page, topicId: string): Promise<void> {
  await openPractice(page);
  await page.getByTestId(`practice-topic-${topicId}`).click();
}

/** Whether the question gives an index or a speed, the answer is c divided by that number. */
async function solveSpeedProblem(page: Page): Promise<void> {
  const question = await page.getByTestId('practice-question').innerText();
  const givenValue = Number(question.match(/\d\.\d+/)?.[0]);
  await page.getByTestId('practice-answer').fill((2.998 / givenValue).toFixed(2));
  await pressButton(page, 'Check answer');
}

captureScene('practice-topics', page => openPractice(page));

captureScene('practice-continue', async page => {
  await startRound(page, 'snell');
  await pressButton(page, 'Show solution');
  await pressButton(page, 'Back');
});

captureScene('practice-hint', async page => {
  await startRound(page, 'lightSpeed');
  await pressButton(page, 'Show hint');
});

captureScene('practice-invalid-answer', async page => {
  await startRound(page, 'wavelength');
  await page.getByTestId('practice-answer').fill('4/3');
  await pressButton(page, 'Check answer');
});

captureScene('practice-wrong-answer', async page => {
  await startRound(page, 'snell');
  await page.getByTestId('practice-answer').fill('0.6');
  await pressButton(page, 'Check answer');
});

captureScene('practice-mistake-and-hint', async page => {
  await startRound(page, 'snell');
  await page.getByTestId('practice-answer').fill('0.6');
  await pressButton(page, 'Check answer');
  await pressButton(page, 'Show hint');
});

captureScene('practice-correct', async page => {
  await startRound(page, 'lightSpeed');
  await solveSpeedProblem(page);
});

captureScene('practice-solution', async page => {
  await startRound(page, 'minimumDeviation');
  await pressButton(page, 'Show solution');
  return page.getByRole('button', { name: 'Open in Calculator' });
});

captureScene('practice-summary', async page => {
  await startRound(page, 'lightSpeed');
  for (let problemIndex = 0; problemIndex < 5; problemIndex++) {
    await (problemIndex === 2 ? pressButton(page, 'Show solution') : solveSpeedProblem(page));
    await pressButton(page, /Next problem|See results/);
  }
});
