import * as v from 'valibot';
import type { Setup } from '../../../types/records';
import {
  createRangeSchema,
  finiteNumberSchema,
  flagSchema,
  namedEntries,
  nullableStringSchema,
  storedAngleSchema,
  storedIndexSchema,
  type Schema,
} from '../../forms/valueSchemas';
import { mediumSnapshotSchema } from '../../materials/mediumSchemas';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';

const boundarySetupSchema = v.object({
  type: v.literal('lab'),
  experimentId: v.literal('boundary'),
  ...namedEntries,
  topMaterialId: nullableStringSchema,
  topMaterialName: nullableStringSchema,
  n1: storedIndexSchema,
  topCauchyB: finiteNumberSchema,
  bottomMaterialId: nullableStringSchema,
  bottomMaterialName: nullableStringSchema,
  n2: storedIndexSchema,
  bottomCauchyB: finiteNumberSchema,
  incidenceDeg: storedAngleSchema,
  wavelengthNm: v.optional(createRangeSchema(300, 900), REFERENCE_WAVELENGTH_NM),
  polarization: v.optional(v.picklist(['unpolarized', 's', 'p']), 'unpolarized'),
  options: v.optional(
    v.object({
      showProtractor: flagSchema,
      showWavelengthControl: flagSchema,
      showWavefronts: flagSchema,
      showPolarizationControl: flagSchema,
      showRefractionChart: flagSchema,
      showReflectanceChart: flagSchema,
      hidePartialReflection: flagSchema,
      hideAnswers: flagSchema,
    }),
    {},
  ),
});

const experimentSetupSchema = v.object({
  type: v.literal('lab'),
  experimentId: v.picklist(['block', 'halfDisc', 'depth', 'fibre', 'lens', 'raindrop']),
  ...namedEntries,
  values: v.optional(v.record(v.string(), finiteNumberSchema), {}),
  media: v.optional(v.record(v.string(), mediumSnapshotSchema), {}),
});

const prismSetupSchema = v.object({
  type: v.literal('prism'),
  ...namedEntries,
  materialId: nullableStringSchema,
  materialName: nullableStringSchema,
  nD: storedIndexSchema,
  cauchyB: finiteNumberSchema,
  apexDeg: createRangeSchema(1, 90),
  entryDeg: storedAngleSchema,
  options: v.optional(v.object({ showColorTable: flagSchema, showDeviationChart: flagSchema }), {}),
});

export const setupSchema: Schema<Setup> = v.variant('type', [
  v.variant('experimentId', [boundarySetupSchema, experimentSetupSchema]),
  prismSetupSchema,
]);
