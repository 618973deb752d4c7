import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Sequence, SequenceStep, Setup } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';
import { MAX_STEP_COUNT } from '../../utils/records/recordLimits';
import { appendStep } from '../../utils/records/sequences';
import { upsertRecord } from './upsertRecord';

/** `id` is the ID of the sequence. */
type StepAction<Fields> = PayloadAction<{ id: string } & Fields>;

function updateSteps(
  sequences: Sequence[],
  sequenceId: string,
  getSteps: (steps: SequenceStep[]) => SequenceStep[],
): void {
  const sequence = sequences.find(({ id }) => id === sequenceId);
  if (sequence !== undefined) {
    sequence.steps = getSteps(sequence.steps);
  }
}

/** The sequences, newest first. */
export const sequencesSlice = createSlice({
  name: 'sequences',
  initialState: INITIAL_DATA.sequences,
  reducers: {
    sequenceSaved(state, { payload }: PayloadAction<Sequence>) {
      return upsertRecord(state, payload);
    },
    sequenceDeleted(state, { payload: sequenceId }: PayloadAction<string>) {
      return state.filter(sequence => sequence.id !== sequenceId);
    },
    stepsAdded(state, { payload: { id, setups } }: StepAction<{ setups: Setup[] }>) {
      updateSteps(state, id, steps => setups.reduce(appendStep, steps).slice(0, MAX_STEP_COUNT));
    },
    stepEdited(state, { payload: { id, step } }: StepAction<{ step: SequenceStep }>) {
      updateSteps(state, id, steps => steps.map(other => (other.id === step.id ? step : other)));
    },
    stepMoved(state, { payload }: StepAction<{ stepId: number; toIndex: number }>) {
      updateSteps(state, payload.id, steps => {
        const newSteps = steps.filter(step => step.id !== payload.stepId);
        newSteps.splice(payload.toIndex, 0, ...steps.filter(step => step.id === payload.stepId));
        return newSteps;
      });
    },
    stepRemoved(state, { payload: { id, stepId } }: StepAction<{ stepId: number }>) {
      updateSteps(state, id, steps => steps.filter(step => step.id !== stepId));
    },
  },
  selectors: {
    selectSequences: state => state,
    selectSequence: (state, sequenceId: string) => state.find(({ id }) => id === sequenceId),
  },
});

export const { sequenceSaved, sequenceDeleted, stepsAdded, stepEdited, stepMoved, stepRemoved } =
  sequencesSlice.actions;
export const { selectSequences, selectSequence } = sequencesSlice.selectors;
