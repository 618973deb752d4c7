import { useAppDispatch } from '../../store/hooks';
import { simulationLoaded } from '../../store/inputs/simulationsSlice';
import type { Simulation } from '../../types/simulation';
import { getDefinition } from '../../utils/simulations/registry/simulations';
import { useAppNavigation } from './useAppNavigation';
import { useOpenTab } from './useOpenTab';

/** Returns a function that loads a simulation and shows the screen that edits it. */
export function useOpenSimulation(): (simulation: Simulation) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return simulation => {
    dispatch(simulationLoaded(simulation));
    const { screenName } = getDefinition(simulation.id);
    if (screenName === 'Bench') {
      navigation.navigate('Tabs', undefined, { pop: true });
      navigation.navigate('Bench');
    } else {
      openTab(screenName);
    }
  };
}
