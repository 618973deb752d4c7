import * as v from 'valibot';
import type { Calculation } from '../../../types/records';
import {
  finiteNumberSchema,
  flagSchema,
  identityEntries,
  nullableStringSchema,
  type Schema,
} from '../../forms/valueSchemas';

const nullableNumberSchema = v.nullish(finiteNumberSchema, null);

const snellCalculationSchema = v.object({
  formulaId: v.literal('snell'),
  ...identityEntries,
  n1: nullableNumberSchema,
  theta1: nullableNumberSchema,
  n2: nullableNumberSchema,
  theta2: nullableNumberSchema,
  solveFor: v.picklist(['n1', 'theta1', 'n2', 'theta2']),
  angleReference: v.optional(v.picklist(['normal', 'surface']), 'normal'),
  result: nullableNumberSchema,
  tir: flagSchema,
});

const formulaCalculationSchema = v.object({
  formulaId: v.picklist([
    'criticalAngle',
    'lightSpeed',
    'wavelength',
    'travelTime',
    'apparentDepth',
    'brewster',
    'minimumDeviation',
    'prism',
    'twoWavelengthRefraction',
    'slab',
    'fibre',
  ]),
  ...identityEntries,
  solveFor: nullableStringSchema,
  values: v.record(v.string(), finiteNumberSchema),
  choices: v.optional(v.record(v.string(), v.string()), {}),
});

export const calculationSchema: Schema<Calculation> = v.variant('formulaId', [
  snellCalculationSchema,
  formulaCalculationSchema,
]);
