import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { FormulaId } from '../../../src/types/calculator';
import { pressElement, typeText } from '../../support/userActions';

export const GLASS_TO_AIR = { n1: '1.5', theta1: '30', n2: '1' };

export function getField(variableId: string): ReactTestInstance {
  return screen.getByTestId(`calculator-input-${variableId}`);
}

export function getResult(): ReactTestInstance {
  return screen.getByTestId('calculator-result');
}

export async function fillFields(texts: Record<string, string>): Promise<void> {
  for (const [variableId, text] of Object.entries(texts)) {
    await typeText(`calculator-input-${variableId}`, text);
  }
}

export function selectUnknown(variableId: string): Promise<void> {
  return pressElement(screen.getByTestId(`calculator-solve-${variableId}`));
}

export async function selectFormula(formulaId: FormulaId): Promise<void> {
  await pressElement(screen.getByTestId('calculator-formula-picker'));
  await pressElement(screen.getByTestId(`calculator-formula-${formulaId}`));
}
