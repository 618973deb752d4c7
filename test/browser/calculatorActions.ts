import type { Page } from '@playwright/test';
import type { FormulaId } from '../../src/types/calculator';
import { openPreview } from './previewActions';

export async function openCalculator(page: Page, scenario?: string): Promise<void> {
  await openPreview(page, scenario);
  await page.getByTestId('tab-calculator').click();
}

export async function fillFields(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [variableId, text] of Object.entries(texts)) {
    const field = page.getByTestId(`calculator-input-${variableId}`);
    await field.fill(text);
    await field.blur();
  }
}

export async function selectFormula(page: Page, formulaId: FormulaId): Promise<void> {
  await page.getByTestId('calculator-formula-picker').click();
  await page.getByTestId(`calculator-formula-${formulaId}`).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function selectChoice(page: Page, choiceId: string, name: string): Promise<void> {
  await page.getByTestId(`calculator-choice-${choiceId}`).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
