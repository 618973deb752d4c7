import { expect, test, type Page } from '@playwright/test';
import { fillFields, openCalculator, selectFormula } from './calculatorActions';
import { dragTouch, pressButton } from './previewActions';

const HISTORY_ROW_ID = /^calculator-history-row-/;

async function swipeNewestRow(page: Page, distance: number): Promise<void> {
  const row = page.getByTestId(HISTORY_ROW_ID).filter({ hasText: '48.59°' });
  // A trial tap scrolls to the row and waits until it is still and uncovered.
  await row.tap({ trial: true });
  await dragTouch(page, String(await row.getAttribute('data-testid')), { x: -distance, y: 0 });
}

test('acceptance check 3: 1.5, 30° and 1 give 48.59°, with the substitution', async ({ page }) => {
  await openCalculator(page);
  await fillFields(page, { n1: '1.5', theta1: '30', n2: '1' });

  await expect(page.getByTestId('calculator-result')).toHaveText('48.59°');
  await expect(page.getByText('1.5 · sin 30° / 1 = 0.75')).toBeVisible();
});

test('acceptance check 4: 1.5, 45° and 1 give an alert, a toast and no angle', async ({ page }) => {
  await openCalculator(page);
  await fillFields(page, { n1: '1.5', theta1: '45', n2: '1' });

  await expect(page.getByText('Total internal reflection', { exact: true })).toHaveCount(2);
  await expect(page.getByRole('alert')).toContainText('critical angle of 41.81°');
  await expect(page.getByTestId('calculator-result')).toHaveText('None');
});

test('acceptance check 5: an index of 0.8 gives an inline error and no result', async ({
  page,
}) => {
  await openCalculator(page);
  await fillFields(page, { n1: '0.8', theta1: '30', n2: '1' });

  await expect(page.getByRole('alert')).toContainText('n ≥ 1 for real media');
  await expect(page.getByTestId('calculator-result')).not.toHaveText(/\d/);
});

test('a field keeps its focus while the working appears above the history', async ({ page }) => {
  await openCalculator(page, 'sample');
  await fillFields(page, { n1: '1.5', n2: '1' });

  await page.getByTestId('calculator-input-theta1').click();
  await page.keyboard.type('45.25');

  await expect(page.getByTestId('calculator-input-theta1')).toHaveValue('45.25');
});

test.describe('with two saved calculations', () => {
  test.beforeEach(async ({ page }) => {
    await openCalculator(page);
    for (const theta1 of ['20', '30']) {
      await fillFields(page, { n1: '1.5', theta1, n2: '1' });
      await pressButton(page, 'Save calculation');
    }
    await fillFields(page, { theta1: '10' });
  });

  test('a swipe deletes one row and leaves the next one closed', async ({ page }) => {
    const rows = page.getByTestId(HISTORY_ROW_ID);

    await swipeNewestRow(page, 180);

    await expect(rows).toHaveText([/30\.87°/]);
    await expect(rows.getByText('= 30.87°')).toBeInViewport({ ratio: 1 });
  });

  test('Undo restores a swiped row in its closed state', async ({ page }) => {
    await swipeNewestRow(page, 180);
    await pressButton(page, 'Undo');

    await expect(page.getByTestId(HISTORY_ROW_ID).getByText('= 48.59°')).toBeInViewport({
      ratio: 1,
    });
  });

  test('a swipe does not reload its row', async ({ page }) => {
    await swipeNewestRow(page, 180);

    await expect(page.getByText('1 of 50')).toBeVisible();
    await expect(page.getByTestId('calculator-input-theta1')).toHaveValue('10');
  });
});

test('another formula starts with its fields in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalculator(page);
  await page.getByText('Calculations you save appear here.').scrollIntoViewIfNeeded();

  await selectFormula(page, 'criticalAngle');

  await expect(page.getByTestId('calculator-input-n1')).toBeInViewport({ ratio: 1 });
});

test('a lens problem is typed as its book prints it', async ({ page }) => {
  await openCalculator(page);
  await selectFormula(page, 'thinLens');
  await page.getByRole('radio', { name: 'Cartesian' }).click();

  await fillFields(page, { focalLength: '+0.10 m', objectDistance: '−25 cm' });

  await expect(page.getByTestId('calculator-result')).toHaveText('16.67 cm');
});
