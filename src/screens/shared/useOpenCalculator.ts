import { useAppDispatch } from '../../store/hooks';
import { calculatorLoaded } from '../../store/inputs/calculatorSlice';
import type { CalculatorInputs } from '../../types/calculator';
import { useOpenTab } from './useOpenTab';

/** Returns a function that loads a problem and shows the Calculator. */
export function useOpenCalculator(): (inputs: CalculatorInputs) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  return inputs => {
    dispatch(calculatorLoaded(inputs));
    openTab('Calculator');
  };
}
