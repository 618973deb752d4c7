import * as v from 'valibot';
import type { PrismSetupState } from '../../../types/records';
import type { SetupCodec } from '../../../types/simulationDefinition';
import {
  createRangeSchema,
  finiteNumberSchema,
  nullableStringSchema,
  storedAngleSchema,
  storedIndexSchema,
} from '../../forms/valueSchemas';
import { inputValuesSchema } from '../definition/setupCodec';
import type { PrismInputs } from './prismModel';

export const prismCodec: SetupCodec<PrismInputs, PrismSetupState> = {
  schema: v.object({
    type: v.literal('prism'),
    experimentId: v.literal('prism'),
    materialId: nullableStringSchema,
    materialName: nullableStringSchema,
    nD: storedIndexSchema,
    cauchyB: finiteNumberSchema,
    apexDeg: createRangeSchema({ min: 1, max: 90 }),
    entryDeg: storedAngleSchema,
    values: inputValuesSchema,
  }),

  encode: ({ values: { apexDeg, entryDeg, ...values }, media: { material } }) => ({
    type: 'prism',
    experimentId: 'prism',
    materialId: material.materialId,
    materialName: material.name,
    nD: material.refractiveIndex,
    cauchyB: material.cauchyB,
    apexDeg,
    entryDeg,
    values,
  }),

  decode: (
    { materialId, materialName, nD, cauchyB, apexDeg, entryDeg, values },
    restoreMedium,
  ) => ({
    values: { ...values, apexDeg, entryDeg },
    media: {
      material: restoreMedium({ materialId, name: materialName, refractiveIndex: nD, cauchyB }),
    },
  }),
};
