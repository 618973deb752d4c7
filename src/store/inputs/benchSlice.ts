import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Bench, HitReference } from '../../types/bench';
import type { Schema } from '../../utils/forms/valueSchemas';
import { findGalleryEntry } from '../../utils/simulations/bench/gallery/gallery';
import { benchSchema } from '../../utils/simulations/bench/model/benchSchema';
import { EMPTY_BENCH } from '../../utils/simulations/bench/model/createBench';
import { recordReverted } from '../records/listActions';
import { setupSaved } from '../records/setupsSlice';
import { simulationLoaded } from './simulationsSlice';

/** The user's own Bench, which nothing that is opened replaces. */
export const OWN_BENCH_ID = 'own';
/** The Bench that came last from a set-up, a link or the Prism. */
export const LOADED_BENCH_ID = 'loaded';
/** Starts the ID of a stored Bench that was read only after another had taken its ID. */
export const RECOVERED_BENCH_ID_PREFIX = 'recovered-';

export interface BenchState {
  /** One of the IDs above, or that of a gallery entry. */
  activeId: string;
  /** A gallery entry is here only once it has been changed. */
  benchesById: Partial<Record<string, Bench>>;
  hasUnsavedLoadedBench: boolean;
  /** A loaded Bench that awaits confirmation, because it would replace unsaved changes. */
  pendingBench: Bench | null;
  isSnapping: boolean;
}

const initialState: BenchState = {
  activeId: OWN_BENCH_ID,
  benchesById: {},
  hasUnsavedLoadedBench: false,
  pendingBench: null,
  isSnapping: true,
};

/** An invalid Bench is dropped, and the others are kept. */
export const benchStateSchema: Schema<BenchState> = v.object({
  activeId: v.string(),
  benchesById: v.record(v.string(), v.fallback(v.optional(benchSchema), undefined)),
  hasUnsavedLoadedBench: v.boolean(),
  pendingBench: v.fallback(v.nullable(benchSchema), null),
  isSnapping: v.boolean(),
});

function getActiveBench({ activeId, benchesById }: BenchState): Bench {
  return benchesById[activeId] ?? findGalleryEntry(activeId)?.bench ?? EMPTY_BENCH;
}

export const benchSlice = createSlice({
  name: 'bench',
  initialState,
  reducers: {
    benchOpened(state, { payload: benchId }: PayloadAction<string>) {
      state.activeId = benchId;
      state.pendingBench = null;
    },
    benchEdited(state, { payload }: PayloadAction<Bench>) {
      state.benchesById[state.activeId] = payload;
      state.hasUnsavedLoadedBench ||= state.activeId === LOADED_BENCH_ID;
    },
    hitMarked(state, { payload: markedHit }: PayloadAction<HitReference | null>) {
      state.benchesById[state.activeId] = { ...getActiveBench(state), markedHit };
    },
    pendingBenchAccepted(state) {
      state.benchesById[LOADED_BENCH_ID] = state.pendingBench ?? getActiveBench(state);
      state.hasUnsavedLoadedBench = false;
      state.pendingBench = null;
    },
    pendingBenchRejected(state) {
      state.pendingBench = null;
    },
    snappingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSnapping = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(simulationLoaded, (state, { payload }) => {
        const { bench } = payload.inputs;
        if (bench === undefined) {
          return;
        }
        state.activeId = LOADED_BENCH_ID;
        if (state.hasUnsavedLoadedBench) {
          state.pendingBench = bench;
        } else {
          state.benchesById[LOADED_BENCH_ID] = bench;
        }
      })
      .addCase(setupSaved, (state, { payload }) => {
        if ('bench' in payload && payload.bench === original(state)?.benchesById[LOADED_BENCH_ID]) {
          state.hasUnsavedLoadedBench = false;
        }
      })
      .addCase(recordReverted, (state, { payload: { name, record } }) => {
        // The new set-up whose save was canceled may have been the loaded Bench.
        state.hasUnsavedLoadedBench ||=
          name === 'setups' && record === undefined && state.activeId === LOADED_BENCH_ID;
      }),
  selectors: {
    selectBenchState: state => state,
    selectActiveBench: getActiveBench,
  },
});

export const {
  benchOpened,
  benchEdited,
  hitMarked,
  pendingBenchAccepted,
  pendingBenchRejected,
  snappingChanged,
} = benchSlice.actions;
export const { selectBenchState, selectActiveBench } = benchSlice.selectors;
