import type { Page } from '@playwright/test';
import type { FormulaId } from '../../../src/types/calculator';
import { FORMULA_IDS } from '../../../src/utils/formulas/formulas';
import {
  fillFields,
  openCalculator,
  selectChoice,
  selectFormula,
} from '../../../test/browser/calculatorActions';
import { dragTouch, pickMaterial, pressButton } from '../../../test/browser/previewActions';
import { captureScene } from '../captureScene';

async function showExample(page: Page, formulaId: FormulaId): Promise<void> {
  await selectFormula(page, formulaId);
  await pressButton(page, 'Try this example');
}

const SNELL_STATES: Record<string, Record<string, string>> = {
  empty: {},
  incomplete: { n1: '1.5' },
  invalid: { n1: '0.8', theta1: '4/0', n2: '1' },
  solved: { n1: '1.5', theta1: '30', n2: '1' },
  'long-values': { n1: '1.5', theta1: '41.8103148', n2: '1.000293' },
  reflection: { n1: '1.5', theta1: '45', n2: '1' },
};

for (const [name, texts] of Object.entries(SNELL_STATES)) {
  captureScene(`calculator-${name}`, async page => {
    await openCalculator(page);
    await fillFields(page, texts);
  });
}

for (const id of FORMULA_IDS) {
  captureScene(`calculator-example-${id}`, async page => {
    await openCalculator(page);
    await showExample(page, id);
    return page.getByLabel(/^Step 2/);
  });
}

captureScene('calculator-formulas', async page => {
  await openCalculator(page);
  await page.getByTestId('calculator-formula-picker').click();
});

for (const [name, query] of Object.entries({ search: 'fish', 'search-empty': 'zebra' })) {
  captureScene(`calculator-formulas-${name}`, async page => {
    await openCalculator(page);
    await page.getByTestId('calculator-formula-picker').click();
    await page.getByTestId('calculator-search').fill(query);
  });
}

const LENS_STATES: Record<string, Record<string, string>> = {
  'virtual-image': { focalLength: '10', objectDistance: '−6', objectHeight: '2' },
  'image-at-infinity': { focalLength: '10', objectDistance: '−10' },
  'object-at-infinity': { focalLength: '10', objectDistance: '∞' },
  'lens-empty': {},
  'virtual-object': { focalLength: '20', objectDistance: '12' },
};

for (const [name, texts] of Object.entries(LENS_STATES)) {
  captureScene(`calculator-${name}`, async page => {
    await openCalculator(page);
    await selectFormula(page, 'thinLens');
    await page.getByTestId('calculator-option-cartesian').click();
    await fillFields(page, texts);
  });
}

captureScene('calculator-two-solutions', async page => {
  await openCalculator(page);
  await selectFormula(page, 'prism');
  await selectChoice(page, 'quantity', 'Deviation');
  await page.getByTestId('calculator-solve-entryDeg').click();
  await fillFields(page, { refractiveIndex: '1.5', apexDeg: '60', deviationDeg: '42' });
  return page.getByLabel(/^Step 5/);
});

captureScene('calculator-spectacles', async page => {
  await openCalculator(page);
  await selectFormula(page, 'thinLens');
  await selectChoice(page, 'quantity', 'Power');
  await page.getByTestId('calculator-solve-power').click();
  await fillFields(page, { objectDistance: '25 cm', imageDistance: '−1 m' });
});

captureScene('calculator-two-positions', async page => {
  await openCalculator(page);
  await selectFormula(page, 'lensAndScreen');
  await page.getByTestId('calculator-solve-objectDistance').click();
  await fillFields(page, { screenDistance: '78', focalLength: '14' });
});

captureScene('calculator-typed-units', async page => {
  await openCalculator(page);
  await selectFormula(page, 'apparentDepth');
  await fillFields(page, { refractiveIndex: '1', observerIndex: '4/3', realDepth: '12 m' });
});

captureScene('calculator-saved-warning', async page => {
  await openCalculator(page);
  await page.getByTestId('calculator-solve-n2').click();
  await pickMaterial(page, 'calculator-fill-n1', 'water');
  await fillFields(page, { theta1: '10', theta2: '14.9' });
  await pressButton(page, 'Save calculation');
  return page.getByText('Tap to reload. Swipe left to delete.');
});

captureScene('calculator-nearest-materials', async page => {
  await openCalculator(page);
  await page.getByTestId('calculator-solve-n2').click();
  await pickMaterial(page, 'calculator-fill-n1', 'silicon');
  await fillFields(page, { theta1: '10', theta2: '27' });
});

captureScene('calculator-range-warning', async page => {
  await openCalculator(page);
  await page.getByTestId('calculator-solve-n2').click();
  await fillFields(page, { n1: '1.33', theta1: '10', theta2: '14.9' });
});

captureScene('calculator-from-surface', async page => {
  await openCalculator(page);
  await selectChoice(page, 'angleReference', 'From the surface');
  await fillFields(page, { n1: '1', theta1: '20', n2: '1.333' });
});

captureScene('calculator-immersed-prism', async page => {
  await openCalculator(page);
  await showExample(page, 'minimumDeviation');
  await pickMaterial(page, 'calculator-fill-ambientIndex', 'water');
});

captureScene('calculator-violet-reflected', async page => {
  await openCalculator(page);
  await selectFormula(page, 'twoWavelengthRefraction');
  await selectChoice(page, 'direction', 'Out of the material');
  await fillFields(page, { redIndex: '1.5', violetIndex: '1.55', theta1: '41' });
  return page.getByLabel(/^Step 1/);
});

captureScene('calculator-large-result', async page => {
  await openCalculator(page);
  await selectFormula(page, 'travelTime');
  await selectChoice(page, 'lengthUnit', 'Kilometres');
  await fillFields(page, { refractiveIndex: '1', pathLength: '384000' });
});

captureScene('calculator-units', async page => {
  await openCalculator(page);
  await selectFormula(page, 'travelTime');
  await page.getByTestId('calculator-choice-timeUnit').click();
});

captureScene('calculator-value-unit', async page => {
  await openCalculator(page);
  await showExample(page, 'thinLens');
  await pressButton(page, 'Change unit: focal length');
});

captureScene('calculator-no-solution', async page => {
  await openCalculator(page);
  await selectFormula(page, 'lightSpeed');
  await page.getByTestId('calculator-solve-refractiveIndex').click();
  await fillFields(page, { lightSpeed: '3.125' });
});

captureScene('calculator-rounded-speed', async page => {
  await openCalculator(page);
  await selectFormula(page, 'lightSpeed');
  await page.getByTestId('calculator-solve-refractiveIndex').click();
  await fillFields(page, { lightSpeed: '3.00' });
});

captureScene('calculator-deleted', async page => {
  await openCalculator(page, 'sample');
  const row = page.getByTestId(/^calculator-history-row-/).first();
  await row.scrollIntoViewIfNeeded();
  await dragTouch(page, String(await row.getAttribute('data-testid')), { x: -180, y: 0 });
  return page.getByRole('button', { name: 'Undo' });
});

captureScene('calculator-history', async page => {
  await openCalculator(page, 'sample');
  await showExample(page, 'apparentDepth');
  await pressButton(page, 'Save calculation');
  return page.getByText('Tap to reload. Swipe left to delete.');
});
