import { useAppDispatch } from '../../../store/hooks';
import { calculatorLoaded } from '../../../store/inputs/calculatorSlice';
import type { SimulationAction } from '../../../types/simulationResult';
import { useOpenSimulation } from '../useOpenSimulation';
import { useOpenTab } from '../useOpenTab';
import type { SimulationDraft } from './useSimulationDraft';

export function useRunAction(draft: SimulationDraft): (action: SimulationAction) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const openSimulation = useOpenSimulation();

  return function runAction(action) {
    if ('changes' in action) {
      draft.commitChanges(action.changes);
    } else if ('simulation' in action) {
      openSimulation(action.simulation);
    } else {
      dispatch(calculatorLoaded(action.calculatorInputs));
      openTab('Calculator');
    }
  };
}
