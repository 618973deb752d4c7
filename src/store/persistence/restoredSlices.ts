import * as v from 'valibot';
import type { Schema } from '../../utils/forms/valueSchemas';
import { calculatorStateSchema } from '../../utils/formulas/problemSchemas';
import { practiceStateSchema } from '../../utils/practice/practiceStateSchema';
import { benchStateSchema } from '../inputs/benchSlice';
import { currentPracticalStateSchema } from '../inputs/currentPracticalSlice';
import { mysteryStateSchema } from '../inputs/mysterySlice';
import { lessonTaskStateSchema } from '../inputs/lessonTaskSlice';
import { simulationsStateSchema } from '../inputs/simulationsSlice';
import type { RootState } from '../rootReducer';

/** The slices of unfinished work that a restart restores, each with the schema of its state. */
export const RESTORED_SLICE_SCHEMAS: { [Name in keyof RootState]?: Schema<RootState[Name]> } = {
  calculator: calculatorStateSchema,
  simulations: simulationsStateSchema,
  bench: benchStateSchema,
  mystery: mysteryStateSchema,
  currentPractical: currentPracticalStateSchema,
  lessonTask: lessonTaskStateSchema,
  // This schema loads every Practice topic.
  practiceRounds: v.lazy(() => practiceStateSchema),
};
