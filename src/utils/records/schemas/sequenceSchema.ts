import * as v from 'valibot';
import type { Sequence } from '../../../types/records';
import { countSchema, namedEntries, type Schema } from '../../forms/valueSchemas';
import { MAX_STEP_COUNT } from '../recordLimits';
import { isValidCaption } from '../sequences';
import { setupStateSchema } from './setupSchema';

const stepSchema = v.object({
  id: countSchema,
  name: v.string(),
  caption: v.optional(v.pipe(v.string(), v.check(isValidCaption)), ''),
  setup: setupStateSchema,
});

export const sequenceSchema: Schema<Sequence> = v.object({
  ...namedEntries,
  steps: v.pipe(
    v.array(stepSchema),
    v.maxLength(MAX_STEP_COUNT),
    v.check(steps => new Set(steps.map(step => step.id)).size === steps.length),
  ),
});
