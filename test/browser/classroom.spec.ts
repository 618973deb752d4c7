// `page` is the teacher's browser profile, and `pupilPage` is a separate one.
import { test as baseTest, expect, type Page } from '@playwright/test';
import { selectExperiment } from './experimentActions';
import { openPractice } from './practiceActions';
import { closeSheet, openPreview, pressButton, readStoredData } from './previewActions';
import { openSequence } from './sequenceActions';
import { pasteLink } from './sharingActions';

const test = baseTest.extend<{ pupilPage: Page }>({
  async pupilPage({ browser }, runTest) {
    const pupilPage = await browser.newPage();
    await openPreview(pupilPage);
    await runTest(pupilPage);
    await pupilPage.close();
  },
});

async function openPastedText(page: Page, text: string): Promise<void> {
  await pasteLink(page, text);
  await page.getByTestId('link-confirm').click();
}

async function readSheetText(page: Page, buttonName: string, testID: string): Promise<string> {
  await pressButton(page, buttonName);
  const text = await page.getByTestId(testID).textContent();
  await closeSheet(page);
  return text ?? '';
}

/** Returns the spoken description of the canvas at each of five steps. */
async function presentSteps(page: Page): Promise<(string | null)[]> {
  const descriptions = [];
  for (const stepNumber of [1, 2, 3, 4, 5]) {
    // A key press is not subject to the double-tap guard.
    await page
      .getByRole('button', { name: stepNumber === 1 ? 'Present' : 'Next', exact: true })
      .press('Enter');
    await expect(page.getByTestId('step-position')).toHaveText(`${stepNumber} of 5`);
    descriptions.push(await page.getByTestId('presentation-canvas').getAttribute('aria-label'));
  }
  return descriptions;
}

async function readQuestions(page: Page): Promise<string[]> {
  const questions = [];
  for (let index = 0; index < 5; index++) {
    await page.getByRole('button', { name: 'Show solution' }).press('Enter');
    questions.push(await page.getByTestId('practice-question').innerText());
    await page.getByRole('button', { name: /Next problem|See results/ }).press('Enter');
  }
  return questions;
}

async function readMysteryMedium(page: Page): Promise<unknown> {
  const state = await readStoredData<{ round: { medium: unknown } }>(page, 'work.mystery');
  return state.round.medium;
}

test('a five-step sequence with a Bench and a custom material arrives identical', async ({
  page,
  pupilPage,
}) => {
  await openPreview(page, 'sample');
  await openSequence(page, 'Year 9 refraction');

  await openPastedText(pupilPage, await readSheetText(page, 'Share', 'share-link'));

  expect(await readStoredData(pupilPage, 'sequences')).toEqual(
    await readStoredData(page, 'sequences', 'sample'),
  );
  expect(await readStoredData(pupilPage, 'customMaterials')).toMatchObject([
    { name: 'Clear jelly', nD: 1.35 },
  ]);
  expect(await presentSteps(pupilPage)).toEqual(await presentSteps(page));
});

test('a class code gives both the same five questions', async ({ page, pupilPage }) => {
  await openPractice(page);
  await pressButton(page, /Mixed round/);
  const code = await readSheetText(page, 'Class code', 'class-code');

  await openPastedText(pupilPage, code.toLowerCase());

  expect(await readQuestions(pupilPage)).toEqual(await readQuestions(page));
});

test('a class code gives both the same Mystery material', async ({ page, pupilPage }) => {
  await openPreview(page);
  await selectExperiment(page, 'mystery');

  await openPastedText(pupilPage, await readSheetText(page, 'Class code', 'class-code'));

  expect(await readMysteryMedium(pupilPage)).toEqual(await readMysteryMedium(page));
});
