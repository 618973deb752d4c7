import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useDraft, type Draft } from '../../../component/hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSimulation, simulationChanged } from '../../../store/inputs/simulationsSlice';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { InputChanges, Simulation } from '../../../types/simulation';
import type { SimulationDefinition } from '../../../types/simulationDefinition';
import type { SimulationResult } from '../../../types/simulationResult';
import { changeInputs } from '../../../utils/simulations/definition/inputs';
import { getDefinition } from '../../../utils/simulations/registry/simulations';

export interface SimulationDraft extends Draft<SimulationResult, InputChanges> {
  definition: SimulationDefinition;
}

export interface SimulationDraftProps {
  draft: SimulationDraft;
}

/** Traces `simulation`, and traces it once more on each move of a drag. */
export function useSimulationDraft(
  { id, inputs }: Simulation,
  onChange: (simulation: Simulation) => void,
): SimulationDraft {
  const definition = getDefinition(id);
  const precision = useAppSelector(selectPrecision);
  const committedResult = useMemo(
    () => definition.traceInputs(inputs, precision),
    [definition, inputs, precision],
  );
  const traceChanges = useCallback(
    (result: SimulationResult, changes: InputChanges) => {
      const nextInputs = changeInputs(result.inputs, changes);
      // A move of less than one step of the slider renders nothing.
      const isUnchanged =
        shallowEqual(nextInputs.values, result.inputs.values) &&
        shallowEqual(nextInputs.media, result.inputs.media);
      return isUnchanged ? result : definition.traceInputs(nextInputs, precision);
    },
    [definition, precision],
  );
  const draft = useDraft(
    committedResult,
    changes => onChange(definition.createSimulation(changeInputs(inputs, changes))),
    traceChanges,
  );
  return useMemo(() => ({ ...draft, definition }), [draft, definition]);
}

/** Returns the draft of the inputs that the store holds for `simulationId`. */
export function useStoredSimulationDraft(simulationId: string): SimulationDraft {
  const dispatch = useAppDispatch();
  const simulation = useAppSelector(state => selectSimulation(state, simulationId));
  return useSimulationDraft(simulation, changed => dispatch(simulationChanged(changed)));
}
