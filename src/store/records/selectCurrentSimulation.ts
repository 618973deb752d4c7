import type { Setup } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { selectBoundaryInputs } from '../inputs/boundarySlice';
import { selectActiveExperimentId, selectExperimentInputs } from '../inputs/experimentsSlice';
import { selectPrismInputs } from '../inputs/prismSlice';
import type { RootState } from '../rootReducer';

/** Returns what the tab `setupType` shows. Each call creates a new object. */
export function selectCurrentSimulation(state: RootState, setupType: Setup['type']): Simulation {
  if (setupType === 'prism') {
    return { kind: 'prism', inputs: selectPrismInputs(state) };
  }
  const experimentId = selectActiveExperimentId(state);
  return experimentId === 'boundary'
    ? { kind: 'boundary', inputs: selectBoundaryInputs(state) }
    : { kind: 'experiment', experimentId, inputs: selectExperimentInputs(state, experimentId) };
}
