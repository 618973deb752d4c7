import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { simulationLoaded } from '../../store/inputs/simulationsSlice';
import type { Simulation } from '../../types/simulation';
import { getDefinition } from '../../utils/simulations/registry/simulations';
import { useOpenTab } from './useOpenTab';

/** Returns a function that loads a simulation and shows the screen that edits it. */
export function useOpenSimulation(): (simulation: Simulation) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  return useCallback(
    simulation => {
      dispatch(simulationLoaded(simulation));
      openTab(getDefinition(simulation.id).screenName);
    },
    [dispatch, openTab],
  );
}
