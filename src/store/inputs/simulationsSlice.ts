import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { AnswerMode } from '../../types/scene';
import type { InputChanges, Simulation } from '../../types/simulation';
import { countSchema, createEntriesSchema, type Schema } from '../../utils/forms/valueSchemas';
import { mediumSchema } from '../../utils/materials/mediumSchemas';
import { boundarySimulation } from '../../utils/simulations/boundary/boundarySimulation';
import { ANSWER_MODES } from '../../utils/simulations/definition/answers';
import { changeSimulation } from '../../utils/simulations/definition/inputs';
import { inputValuesSchema } from '../../utils/simulations/definition/setupCodec';
import { findDefinition, getDefinition } from '../../utils/simulations/registry/simulations';

interface SimulationsState {
  /** The ID of the simulation that the Lab shows. */
  experimentId: string;
  /** One mode for all simulations, so that switching to another reveals nothing. */
  answerMode: AnswerMode;
  /** `selectSimulation` gives absent inputs their defaults. */
  inputsById: Record<string, InputChanges>;
  /** Counts loads and resets, after each of which the fields discard their typed text. */
  loadCount: number;
}

const initialState: SimulationsState = {
  experimentId: boundarySimulation.id,
  answerMode: 'all',
  inputsById: {},
  loadCount: 0,
};

export const simulationsStateSchema: Schema<SimulationsState> = v.object({
  experimentId: v.pipe(
    v.string(),
    v.check(id => findDefinition(id)?.screenName === 'Lab'),
  ),
  answerMode: v.picklist(ANSWER_MODES),
  inputsById: createEntriesSchema(
    v.object({ values: inputValuesSchema, media: createEntriesSchema(mediumSchema) }),
  ),
  loadCount: countSchema,
});

function storeSimulation(state: SimulationsState, { id, inputs }: Simulation): void {
  state.inputsById[id] = inputs;
  state.answerMode = inputs.values.answerMode;
}

export const simulationsSlice = createSlice({
  name: 'simulations',
  initialState,
  reducers: {
    experimentSelected(state, { payload: simulationId }: PayloadAction<string>) {
      state.experimentId = simulationId;
    },
    answerModeChanged(state, { payload }: PayloadAction<AnswerMode>) {
      state.answerMode = payload;
    },
    /** A control changed. */
    simulationChanged(state, { payload }: PayloadAction<Simulation>) {
      storeSimulation(state, payload);
    },
    /** Another screen sent inputs. */
    simulationLoaded(state, { payload }: PayloadAction<Simulation>) {
      storeSimulation(state, payload);
      state.loadCount += 1;
      if (getDefinition(payload.id).screenName === 'Lab') {
        state.experimentId = payload.id;
      }
    },
    /** A presented Bench has no starting value, so it is kept. */
    simulationReset(state, { payload: simulationId }: PayloadAction<string>) {
      state.inputsById[simulationId] = { ...state.inputsById[simulationId], values: {}, media: {} };
      state.loadCount += 1;
    },
  },
  selectors: {
    selectExperimentId: state => state.experimentId,
    selectAnswerMode: state => state.answerMode,
    selectLoadCount: state => state.loadCount,
    selectSimulation: createSelector(
      [
        (_: SimulationsState, simulationId: string) => getDefinition(simulationId),
        (state: SimulationsState, simulationId: string) => state.inputsById[simulationId],
        (state: SimulationsState) => state.answerMode,
      ],
      (definition, inputs, answerMode) =>
        changeSimulation(definition.createSimulation(inputs), { values: { answerMode } }),
    ),
  },
});

export const {
  experimentSelected,
  answerModeChanged,
  simulationChanged,
  simulationLoaded,
  simulationReset,
} = simulationsSlice.actions;
export const { selectExperimentId, selectAnswerMode, selectLoadCount, selectSimulation } =
  simulationsSlice.selectors;
