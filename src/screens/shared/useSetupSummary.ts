import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import { selectIsCollectionUnloaded } from '../../store/persistence/storageStatusSlice';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { SetupState } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import type { MaterialsById } from '../../utils/records/setupState';
import { summarizeSimulation } from '../../utils/records/setupSummary';
import { useRestoreSetup } from './useRestoreSetup';

interface SetupSummary {
  simulation: Simulation;
  summary: string;
}

/** Returns what a row shows of `setup`. `materialsById` replaces the user's library. */
export function useSetupSummary(setup: SetupState, materialsById?: MaterialsById): SetupSummary {
  const library = useAppSelector(selectMaterialsById);
  const precision = useAppSelector(selectPrecision);
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'customMaterials'));
  const restoreSetup = useRestoreSetup();
  const simulation = restoreSetup(setup);
  const absence = isUnloaded ? 'not loaded' : 'removed';
  return {
    simulation,
    summary: summarizeSimulation(simulation, materialsById ?? library, precision, absence),
  };
}
