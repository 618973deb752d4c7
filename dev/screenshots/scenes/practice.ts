import type { Page } from '@playwright/test';
import {
  enterClassCode,
  openPractice,
  openRound,
  submitAnswer,
} from '../../../test/browser/practiceActions';
import { dragTouch, pressButton } from '../../../test/browser/previewActions';
import { CROWN_GLASS_SEED } from '../../../test/support/practiceSeeds';
import { captureScene } from '../captureScene';

/** Whether the question gives an index or a speed, the answer is c divided by that number. */
async function solveSpeedProblem(page: Page): Promise<void> {
  const question = await page.getByTestId('practice-question').innerText();
  const knownValue = Number(question.match(/\d\.\d+/)?.[0]);
  await submitAnswer(page, (2.998 / knownValue).toFixed(2));
}

captureScene('practice-topics', page => openPractice(page));

captureScene('practice-topics-end', async page => {
  await openPractice(page);
  return page.getByTestId('practice-topic-lensConcepts');
});

captureScene('practice-continue', async page => {
  await openRound(page, 'snell');
  await pressButton(page, 'Show solution');
  await pressButton(page, 'Back');
});

captureScene('practice-hint', async page => {
  await openRound(page, 'thinLens');
  await pressButton(page, 'Show hint');
});

captureScene('practice-invalid-answer', async page => {
  await openRound(page, 'wavelength');
  await submitAnswer(page, '5 kg');
});

captureScene('practice-wrong-answer', async page => {
  await openRound(page, 'brewster');
  await submitAnswer(page, '12');
});

captureScene('practice-two-mistakes', async page => {
  await openRound(page, 'snell', CROWN_GLASS_SEED);
  await submitAnswer(page, '0.3');
  return page.getByRole('note').last();
});

captureScene('practice-correct', async page => {
  await openRound(page, 'lightSpeed');
  await solveSpeedProblem(page);
});

captureScene('practice-solution', async page => {
  await openRound(page, 'minimumDeviation');
  await pressButton(page, 'Show solution');
  return page.getByRole('button', { name: 'Open in Calculator' });
});

captureScene('practice-draw-ray', async page => {
  await openRound(page, 'drawRay');
  await dragTouch(page, 'practice-handle', { x: -65, y: 20 });
  await pressButton(page, 'Check answer');
  return page.getByTestId('practice-canvas');
});

captureScene('practice-place-image', async page => {
  await openRound(page, 'placeImage');
  await pressButton(page, 'Answer without dragging');
  return page.getByTestId('practice-canvas');
});

captureScene('practice-drawing-solution', async page => {
  await openRound(page, 'placeImage');
  await pressButton(page, 'Show solution');
});

captureScene('practice-concept', async page => {
  await openRound(page, 'lensConcepts');
  await page.getByTestId('practice-option-0').click();
  await pressButton(page, 'Check answer');
});

captureScene('practice-concept-solution', async page => {
  await openRound(page, 'lensConcepts');
  await pressButton(page, 'Show solution');
});

captureScene('practice-class-code', async page => {
  await openRound(page, 'mixed');
  await pressButton(page, 'Class code');
});

captureScene('practice-class-code-error', page => enterClassCode(page, '3K7-4PO'));

captureScene('practice-summary', async page => {
  await openRound(page, 'lightSpeed');
  for (let problemIndex = 0; problemIndex < 5; problemIndex++) {
    await (problemIndex === 2 ? pressButton(page, 'Show solution') : solveSpeedProblem(page));
    await pressButton(page, /Next problem|See results/);
  }
});
