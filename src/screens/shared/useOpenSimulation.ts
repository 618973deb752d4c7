import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { boundaryLoaded } from '../../store/inputs/boundarySlice';
import { experimentLoaded } from '../../store/inputs/experimentsSlice';
import { prismChanged } from '../../store/inputs/prismSlice';
import type { Simulation } from '../../types/simulation';
import { useOpenTab } from './useOpenTab';

function createLoadAction(simulation: Simulation): UnknownAction {
  switch (simulation.kind) {
    case 'boundary':
      return boundaryLoaded(simulation.inputs);
    case 'prism':
      return prismChanged(simulation.inputs);
    case 'experiment':
      return experimentLoaded(simulation);
  }
}

/** Returns a function that loads a simulation into its tab and shows that tab. */
export function useOpenSimulation(): (simulation: Simulation) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  return useCallback(
    simulation => {
      dispatch(createLoadAction(simulation));
      openTab(simulation.kind === 'prism' ? 'Prism' : 'Lab');
    },
    [dispatch, openTab],
  );
}
