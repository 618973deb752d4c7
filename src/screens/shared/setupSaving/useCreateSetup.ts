import isEqual from 'react-fast-compare';
import { useAppStore } from '../../../store/hooks';
import { selectUnsavedIds } from '../../../store/persistence/storageStatusSlice';
import { selectSetups } from '../../../store/records/setupsSlice';
import type { Setup } from '../../../types/records';
import type { Simulation } from '../../../types/simulation';
import { createSetupState } from '../../../utils/records/setupState';
import { useDependencies } from '../DependenciesContext';

/** Returns a function that creates the record of `simulation`, or finds an equal unsaved one. */
export function useCreateSetup(simulation: Simulation): (setupId: string, name: string) => Setup {
  const store = useAppStore();
  const { getCurrentDate } = useDependencies();

  return function createSetup(setupId, name) {
    const content = { ...createSetupState(simulation), name };
    const unsavedIds = selectUnsavedIds(store.getState(), 'setups');
    // The record of a failed attempt is still in memory, and a repeat must not duplicate it.
    const unsavedSetup = selectSetups(store.getState()).find(
      setup => unsavedIds.includes(setup.id) && isEqual(setup, { ...setup, ...content }),
    );
    return unsavedSetup ?? { id: setupId, createdAt: getCurrentDate().toISOString(), ...content };
  };
}
