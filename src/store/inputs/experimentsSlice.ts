import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExperimentId, ExperimentInputs, TracedExperimentId } from '../../types/simulation';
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
    /** Another screen sent inputs to the Lab, which also switches to that experiment. */
    experimentLoaded(state, { payload }: PayloadAction<ExperimentPayload>) {
      state.activeId = payload.experimentId;
      state.inputsById[payload.experimentId] = payload.inputs;
    },
  },
  extraReducers: builder => {
    builder.addCase(boundaryLoaded, state => {
      state.activeId = 'boundary';
    });
  },
  selectors: {
    selectActiveExperimentId: state => state.activeId,
  },
});

export const { experimentSelected, experimentLoaded } = experimentsSlice.actions;
export const { selectActiveExperimentId } = experimentsSlice.selectors;
