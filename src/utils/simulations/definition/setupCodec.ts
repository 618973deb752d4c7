import * as v from 'valibot';
import type { Medium, MediumSnapshot } from '../../../types/material';
import type { ExperimentSetupState } from '../../../types/records';
import type { SimulationInputs } from '../../../types/simulation';
import type { SetupCodec } from '../../../types/simulationDefinition';
import { finiteNumberSchema, type Schema } from '../../forms/valueSchemas';
import { mediumSnapshotSchema } from '../../materials/mediumSchemas';
import { mapValues } from '../../math/collections';

const MAX_ENTRY_COUNT = 50;
const identifierSchema = v.pipe(v.string(), v.maxLength(50));

export function createInputRecordSchema<Value>(
  valueSchema: Schema<Value>,
): Schema<Record<string, Value>> {
  return v.pipe(v.record(identifierSchema, valueSchema), v.maxEntries(MAX_ENTRY_COUNT));
}

/** It has no ranges, because `createSimulation` limits every value to its control's. */
export const inputValuesSchema = v.optional(
  createInputRecordSchema(v.union([v.boolean(), finiteNumberSchema, identifierSchema])),
  {},
);

function createSnapshot({ materialId, name, refractiveIndex, cauchyB }: Medium): MediumSnapshot {
  return { materialId, name, refractiveIndex, cauchyB };
}

export function createExperimentCodec(
  experimentId: string,
): SetupCodec<SimulationInputs, ExperimentSetupState> {
  return {
    schema: v.object({
      type: v.literal('lab'),
      experimentId: v.literal(experimentId),
      values: inputValuesSchema,
      media: v.optional(createInputRecordSchema(mediumSnapshotSchema), {}),
    }),
    encode: ({ values, media }) => ({
      type: 'lab',
      experimentId,
      values,
      media: mapValues(media, createSnapshot),
    }),
    decode: ({ values, media }, restoreMedium) => ({
      values,
      media: mapValues(media, restoreMedium),
    }),
  };
}
