import * as v from 'valibot';
import type { Medium, MediumSnapshot } from '../../../types/material';
import type { ExperimentSetupState } from '../../../types/records';
import type { SimulationInputs } from '../../../types/simulation';
import type { SetupCodec } from '../../../types/simulationDefinition';
import {
  createEntriesSchema,
  finiteNumberSchema,
  identifierSchema,
} from '../../forms/valueSchemas';
import { mediumSnapshotSchema } from '../../materials/mediumSchemas';
import { mapValues } from '../../math/collections';

/** It has no ranges, because `createSimulation` limits every value to its control's. */
export const inputValuesSchema = v.optional(
  createEntriesSchema(v.union([v.boolean(), finiteNumberSchema, identifierSchema])),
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
      media: v.optional(createEntriesSchema(mediumSnapshotSchema), {}),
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
