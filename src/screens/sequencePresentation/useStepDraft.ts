import { useMemo, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { answerModeChanged } from '../../store/inputs/simulationsSlice';
import type { SequenceStep } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { useSimulationDraft, type SimulationDraft } from '../shared/simulation/useSimulationDraft';
import { useRestoreSetup } from '../shared/useRestoreSetup';

interface StepDraft {
  draft: SimulationDraft;
  resetStep(): void;
}

/** Changes last until another step is shown. They alter neither the sequence nor the Lab's inputs. */
export function useStepDraft(step: SequenceStep): StepDraft {
  const dispatch = useAppDispatch();
  const restoreSetup = useRestoreSetup();
  const savedSimulation = useMemo(() => restoreSetup(step.setup), [restoreSetup, step.setup]);
  const [edit, setEdit] = useState<{ stepId: number; simulation: Simulation } | null>(null);
  if (edit !== null && edit.stepId !== step.id) {
    setEdit(null);
  }
  const simulation = edit?.simulation ?? savedSimulation;

  function handleChange(changedSimulation: Simulation): void {
    setEdit({ stepId: step.id, simulation: changedSimulation });
    const { answerMode } = changedSimulation.inputs.values;
    // Answers that the presenter hides stay hidden in the following steps.
    if (answerMode !== simulation.inputs.values.answerMode) {
      dispatch(answerModeChanged(answerMode));
    }
  }

  return { draft: useSimulationDraft(simulation, handleChange), resetStep: () => setEdit(null) };
}
