import useLatestCallback from 'use-latest-callback';
import type { Setup } from '../../types/records';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useOpenSimulation } from '../shared/useOpenSimulation';
import { useRestoreSetup } from '../shared/useRestoreSetup';

/** Returns a function that shows a set-up, in presentation mode if the list was opened from it. */
export function useLoadSetup(): (setup: Setup) => void {
  const navigation = useAppNavigation();
  const openSimulation = useOpenSimulation();
  const restoreSetup = useRestoreSetup();
  return useLatestCallback((setup: Setup) => {
    const isPresenting = navigation.getState().routes.some(({ name }) => name === 'Presentation');
    openSimulation(restoreSetup(setup));
    if (isPresenting) {
      navigation.navigate('Presentation', { simulationId: setup.experimentId });
    }
  });
}
