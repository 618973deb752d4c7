import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import { selectIsCollectionUnloaded } from '../../store/persistence/storageStatusSlice';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { CustomMaterial } from '../../types/material';
import type { SetupState } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { summarizeSimulation } from '../../utils/records/setupSummary';
import { useRestoreSetup } from './useRestoreSetup';

interface SetupSummary {
  simulation: Simulation;
  summary: string;
}

/** Returns what a row shows of `setup`. `sharedMaterials` are those that arrived with it in a link. */
export function useSetupSummary(
  setup: SetupState,
  sharedMaterials?: CustomMaterial[],
): SetupSummary {
  const library = useAppSelector(selectMaterialsById);
  const precision = useAppSelector(selectPrecision);
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'customMaterials'));
  const restoreSetup = useRestoreSetup();
  const simulation = restoreSetup(setup);
  const materialsById = sharedMaterials
    ? new Map([...library, ...sharedMaterials.map(material => [material.id, material] as const)])
    : library;
  const absence = isUnloaded ? 'not loaded' : 'removed';
  return {
    simulation,
    summary: summarizeSimulation(simulation, materialsById, precision, absence),
  };
}
