import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExperimentId, ExperimentInputs, TracedExperimentId } from '../../types/simulation';
import { EXPERIMENTS } from '../../utils/simulations/registry/experiments';
import { boundaryLoaded } from './boundarySlice';

interface ExperimentsState {
  activeId: ExperimentId;
  /** An experiment that is absent has its default inputs. */
  inputsById: Partial<Record<TracedExperimentId, ExperimentInputs>>;
}

interface ExperimentPayload {
  experimentId: TracedExperimentId;
  inputs: ExperimentInputs;
}

const initialState: ExperimentsState = { activeId: 'boundary', inputsById: {} };

export const experimentsSlice = createSlice({
  name: 'experiments',
  initialState,
  reducers: {
    experimentSelected(state, { payload }: PayloadAction<ExperimentId>) {
      state.activeId = payload;
    },
    /** A control of the Lab changed. */
    experimentChanged(state, { payload }: PayloadAction<ExperimentPayload>) {
      state.inputsById[payload.experimentId] = payload.inputs;
    },
    /** Another screen sent inputs to the Lab, which also switches to that experiment. */
    experimentLoaded(state, { payload }: PayloadAction<ExperimentPayload>) {
      const { experimentId, inputs } = payload;
      state.activeId = experimentId;
      state.inputsById[experimentId] = EXPERIMENTS[experimentId].completeInputs(inputs);
    },
  },
  extraReducers: builder => {
    builder.addCase(boundaryLoaded, state => {
      state.activeId = 'boundary';
    });
  },
  selectors: {
    selectActiveExperimentId: state => state.activeId,
    selectExperimentInputs: (state, experimentId: TracedExperimentId) =>
      state.inputsById[experimentId] ?? EXPERIMENTS[experimentId].defaultInputs,
  },
});

export const { experimentSelected, experimentChanged, experimentLoaded } = experimentsSlice.actions;
export const { selectActiveExperimentId, selectExperimentInputs } = experimentsSlice.selectors;
