import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { LessonParams } from '../../types/navigation';
import { countSchema, finiteNumberSchema, type Schema } from '../../utils/forms/valueSchemas';
import { calculatorLoaded } from './calculatorSlice';
import { simulationLoaded } from './simulationsSlice';

export const CALCULATOR_TARGET_ID = 'calculator';

/** The "Try it" that the reader has left a lesson to do. */
export interface LessonTask extends LessonParams {
  /** The ID of the simulation that shows the task, or `CALCULATOR_TARGET_ID`. */
  targetId: string;
}

interface LessonTaskState {
  task: LessonTask | null;
  /** Counts the started tasks, after each of which a screen discards its view state. */
  startCount: number;
}

const initialState: LessonTaskState = { task: null, startCount: 0 };

export const lessonTaskStateSchema: Schema<LessonTaskState> = v.object({
  task: v.nullable(
    v.object({
      lessonId: v.string(),
      targetId: v.string(),
      distanceFromEnd: finiteNumberSchema,
      figureValues: v.optional(v.record(v.string(), finiteNumberSchema)),
    }),
  ),
  startCount: countSchema,
});

/** A task is about its own preset, so it ends when other inputs replace that. */
function endTask(state: LessonTaskState, targetId: string): void {
  if (state.task?.targetId === targetId) {
    state.task = null;
  }
}

export const lessonTaskSlice = createSlice({
  name: 'lessonTask',
  initialState,
  reducers: {
    taskStarted(state, { payload }: PayloadAction<LessonTask>) {
      state.task = payload;
      state.startCount += 1;
    },
    taskClosed(state) {
      state.task = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(simulationLoaded, (state, { payload }) => endTask(state, payload.id))
      .addCase(calculatorLoaded, state => endTask(state, CALCULATOR_TARGET_ID)),
  selectors: {
    selectLessonTask: ({ task }, targetId: string) => (task?.targetId === targetId ? task : null),
    selectTaskStartCount: state => state.startCount,
  },
});

export const { taskStarted, taskClosed } = lessonTaskSlice.actions;
export const { selectLessonTask, selectTaskStartCount } = lessonTaskSlice.selectors;
