import { useRef } from 'react';
import isEqual from 'react-fast-compare';
import { setupSaved } from '../../../store/records/setupsSlice';
import type { SetupState } from '../../../types/records';
import type { Simulation } from '../../../types/simulation';
import { createSetupState } from '../../../utils/records/setupState';
import { useDependencies } from '../DependenciesContext';
import { useStoreChange } from '../useStoreChange';

interface SaveAttempt {
  id: string;
  content: SetupState & { name: string };
}

/** Returns a function that saves the current inputs and resolves to whether they were stored. */
export function useSaveSetup(
  simulation: Simulation,
): (setupId: string, name: string) => Promise<boolean> {
  const storeChange = useStoreChange();
  const { getCurrentDate } = useDependencies();
  const failedAttemptRef = useRef<SaveAttempt | null>(null);

  return async function saveSetup(setupId, name) {
    const content = {
      ...createSetupState(simulation),
      name,
    };
    // The record of a failed attempt is still in memory, and a repeat must replace it.
    const failedAttempt = failedAttemptRef.current;
    const isRepeat = failedAttempt !== null && isEqual(failedAttempt.content, content);
    const id = isRepeat ? failedAttempt.id : setupId;
    const setup = { ...content, id, createdAt: getCurrentDate().toISOString() };
    const isStored = await storeChange(setupSaved(setup), 'Set-up saved');
    failedAttemptRef.current = isStored ? null : { id, content };
    return isStored;
  };
}
