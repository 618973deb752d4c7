import { useCallback } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import type { Setup } from '../../types/records';
import { restoreSimulation } from '../../utils/records/setupState';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useOpenSimulation } from '../shared/useOpenSimulation';

const PRESENTATION_ROUTE_NAMES = {
  boundary: 'BoundaryPresentation',
  experiment: 'ExperimentPresentation',
  prism: 'PrismPresentation',
} as const;

/** Returns a function that shows a set-up, in presentation mode if the list was opened from it. */
export function useLoadSetup(): (setup: Setup) => void {
  const navigation = useAppNavigation();
  const openSimulation = useOpenSimulation();
  const materialsById = useAppSelector(selectMaterialsById);
  return useCallback(
    setup => {
      const simulation = restoreSimulation(setup, materialsById);
      const routeNames = navigation.getState().routes.map(route => route.name);
      const isPresenting = Object.values(PRESENTATION_ROUTE_NAMES).some(name =>
        routeNames.includes(name),
      );
      openSimulation(simulation);
      if (isPresenting) {
        navigation.navigate(PRESENTATION_ROUTE_NAMES[simulation.kind]);
      }
    },
    [navigation, openSimulation, materialsById],
  );
}
