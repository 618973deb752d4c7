import type { SimulationAction } from '../../../types/simulationResult';
import { useOpenCalculator } from '../useOpenCalculator';
import { useOpenSimulation } from '../useOpenSimulation';
import type { SimulationDraft } from './useSimulationDraft';

export function useRunAction(draft: SimulationDraft): (action: SimulationAction) => void {
  const openCalculator = useOpenCalculator();
  const openSimulation = useOpenSimulation();

  return function runAction(action) {
    if ('changes' in action) {
      draft.commitChanges(action.changes);
    } else if ('simulation' in action) {
      openSimulation(action.simulation);
    } else {
      openCalculator(action.calculatorInputs);
    }
  };
}
