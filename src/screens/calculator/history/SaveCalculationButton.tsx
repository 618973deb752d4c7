import { type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { useAppStore } from '../../../store/hooks';
import { calculationSaved, selectCalculations } from '../../../store/records/calculationsSlice';
import {
  createCalculation,
  getCalculationInputs,
  isSameProblem,
} from '../../../utils/formulas/calculations';
import { readInputs } from '../../../utils/formulas/form/readForm';
import { useDependencies } from '../../shared/DependenciesContext';
import { useStoreChange } from '../../shared/useStoreChange';
import { useCalculatorValues } from '../CalculatorProvider';

export function SaveCalculationButton(): ReactElement {
  const { form, solution } = useCalculatorValues();
  const { generateId, getCurrentDate } = useDependencies();
  const store = useAppStore();
  const storeChange = useStoreChange();
  const canSave = solution?.kind === 'solved' || solution?.kind === 'totalInternalReflection';

  function saveCalculation(): void {
    if (solution === null) {
      return;
    }
    const inputs = readInputs(form);
    // Reusing the ID keeps a double tap, or a retry after a failed write, from adding a duplicate.
    const savedCalculation = selectCalculations(store.getState()).find(calculation =>
      isSameProblem(getCalculationInputs(calculation), inputs),
    );
    const identity = {
      id: savedCalculation?.id ?? generateId(),
      createdAt: getCurrentDate().toISOString(),
    };
    Keyboard.dismiss();
    storeChange(
      calculationSaved(createCalculation(inputs, solution, identity)),
      'Calculation saved',
    );
  }

  return <Button label="Save calculation" disabled={!canSave} onPress={saveCalculation} />;
}
