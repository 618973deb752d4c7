import { type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { useAppStore } from '../../../store/hooks';
import { calculationSaved, selectCalculations } from '../../../store/records/calculationsSlice';
import type { Solution } from '../../../types/solution';
import {
  createCalculation,
  getCalculationInputs,
  isSameProblem,
} from '../../../utils/formulas/calculations';
import { readInputs, solveForm } from '../../../utils/formulas/form/readForm';
import { useDependencies } from '../../shared/DependenciesContext';
import { useStoreChange } from '../../shared/useStoreChange';
import { useCalculatorControls, useDeferredCalculatorValues } from '../CalculatorProvider';

function isSavable(solution: Solution | null): solution is Solution {
  return solution !== null && solution.kind !== 'noSolution';
}

export function SaveCalculationButton(): ReactElement {
  const { getForm } = useCalculatorControls();
  const { generateId, getCurrentDate } = useDependencies();
  const store = useAppStore();
  const storeChange = useStoreChange();
  const canSave = isSavable(useDeferredCalculatorValues().solution);

  function saveCalculation(): void {
    const form = getForm();
    const solution = solveForm(form);
    if (!isSavable(solution)) {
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
