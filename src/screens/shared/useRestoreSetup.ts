import { useCallback } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectAnswerMode } from '../../store/inputs/simulationsSlice';
import { selectMaterialsById } from '../../store/materialSelectors';
import type { SetupState } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { restoreSimulation } from '../../utils/records/setupState';
import { getStricterAnswerMode } from '../../utils/simulations/definition/answers';
import { changeSimulation } from '../../utils/simulations/definition/inputs';

/** Returns a function that restores a set-up, hiding whatever it or the present mode hides. */
export function useRestoreSetup(): (setup: SetupState) => Simulation {
  const materialsById = useAppSelector(selectMaterialsById);
  const currentMode = useAppSelector(selectAnswerMode);
  return useCallback(
    setup => {
      const simulation = restoreSimulation(setup, materialsById);
      const answerMode = getStricterAnswerMode(currentMode, simulation.inputs.values.answerMode);
      return changeSimulation(simulation, { values: { answerMode } });
    },
    [materialsById, currentMode],
  );
}
