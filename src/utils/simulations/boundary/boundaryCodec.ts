import * as v from 'valibot';
import type { BoundarySetupState } from '../../../types/records';
import type { SetupCodec } from '../../../types/simulationDefinition';
import {
  finiteNumberSchema,
  nullableStringSchema,
  storedAngleSchema,
  storedIndexSchema,
} from '../../forms/valueSchemas';
import { inputValuesSchema } from '../definition/setupCodec';
import type { BoundaryInputs } from './boundaryModel';

export const boundaryCodec: SetupCodec<BoundaryInputs, BoundarySetupState> = {
  schema: v.object({
    type: v.literal('lab'),
    experimentId: v.literal('boundary'),
    topMaterialId: nullableStringSchema,
    topMaterialName: nullableStringSchema,
    n1: storedIndexSchema,
    topCauchyB: finiteNumberSchema,
    bottomMaterialId: nullableStringSchema,
    bottomMaterialName: nullableStringSchema,
    n2: storedIndexSchema,
    bottomCauchyB: finiteNumberSchema,
    incidenceDeg: storedAngleSchema,
    values: inputValuesSchema,
  }),

  encode: ({ values: { incidenceDeg, ...values }, media: { top, bottom } }) => ({
    type: 'lab',
    experimentId: 'boundary',
    topMaterialId: top.materialId,
    topMaterialName: top.name,
    n1: top.refractiveIndex,
    topCauchyB: top.cauchyB,
    bottomMaterialId: bottom.materialId,
    bottomMaterialName: bottom.name,
    n2: bottom.refractiveIndex,
    bottomCauchyB: bottom.cauchyB,
    incidenceDeg,
    values,
  }),

  decode: (state, restoreMedium) => ({
    values: { ...state.values, incidenceDeg: state.incidenceDeg },
    media: {
      top: restoreMedium({
        materialId: state.topMaterialId,
        name: state.topMaterialName,
        refractiveIndex: state.n1,
        cauchyB: state.topCauchyB,
      }),
      bottom: restoreMedium({
        materialId: state.bottomMaterialId,
        name: state.bottomMaterialName,
        refractiveIndex: state.n2,
        cauchyB: state.bottomCauchyB,
      }),
    },
  }),
};
