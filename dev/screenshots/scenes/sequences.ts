import type { Page } from '@playwright/test';
import { openPreview, pressButton } from '../../../test/browser/previewActions';
import { openSequence, openSequences } from '../../../test/browser/sequenceActions';
import { captureScene } from '../captureScene';

async function openSampleSequence(page: Page): Promise<void> {
  await openPreview(page, 'sample');
  await openSequence(page, 'Year 9 refraction');
}

for (const [state, text] of [
  ['results', 'prism'],
  ['no-match', 'telescope'],
] as const) {
  captureScene(`setups-search-${state}`, async page => {
    await openPreview(page, 'sample');
    await pressButton(page, 'Saved set-ups');
    await page.getByTestId('setups-search').fill(text);
  });
}

for (const [state, scenario] of [
  ['list', 'sample'],
  ['list-empty', 'default'],
  ['list-full', 'large'],
] as const) {
  captureScene(`sequence-${state}`, async page => {
    await openPreview(page, scenario);
    await openSequences(page);
  });
}

captureScene('sequence-choice', async page => {
  await openPreview(page, 'sample');
  await pressButton(page, 'Saved set-ups');
  await pressButton(page, 'Options for Demo 1');
  await pressButton(page, 'Add to a sequence');
  await page.getByText('New sequence').waitFor();
});

captureScene('sequence-empty', async page => {
  await openPreview(page);
  await openSequences(page);
  await pressButton(page, 'New sequence');
  await page.getByTestId('setup-name-input').fill('Refraction for Year 10, the second group');
  await pressButton(page, 'Save');
  await page.getByText(/^No steps yet/).waitFor();
});

captureScene('sequence-step-menu', async page => {
  await openSampleSequence(page);
  await pressButton(page, /^Step 2,/);
});

captureScene('sequence-steps', openSampleSequence);

captureScene('sequence-add-steps', async page => {
  await openSampleSequence(page);
  await pressButton(page, 'Add set-ups');
  await page.getByRole('checkbox', { name: /^Demo 1/ }).click();
});

captureScene('sequence-caption', async page => {
  await openSampleSequence(page);
  await pressButton(page, /^Caption and answers of step 2/);
  await page.getByTestId('step-caption-input').waitFor();
});

for (const [state, stepName] of [
  ['question', /^Step 2,/],
  ['bench', /^Step 5,/],
] as const) {
  captureScene(`sequence-presentation-${state}`, async page => {
    await openSampleSequence(page);
    await pressButton(page, stepName);
    await pressButton(page, 'Present from here');
  });
}
