import * as v from 'valibot';
import type { Calculation } from '../../../types/records';
import {
  finiteNumberSchema,
  flagSchema,
  identityEntries,
  nullableStringSchema,
  type Schema,
} from '../../forms/valueSchemas';
import { FORMULA_IDS, mediumRecordSchema, textRecordSchema } from '../../formulas/problemSchemas';

const nullableNumberSchema = v.nullish(finiteNumberSchema, null);

const fieldEntries = { texts: v.optional(textRecordSchema), media: v.optional(mediumRecordSchema) };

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
  ...fieldEntries,
});

const formulaCalculationSchema = v.object({
  formulaId: v.picklist(FORMULA_IDS.filter(id => id !== 'snell')),
  ...identityEntries,
  solveFor: nullableStringSchema,
  values: v.record(v.string(), finiteNumberSchema),
  choices: v.optional(textRecordSchema, {}),
  ...fieldEntries,
});

export const calculationSchema: Schema<Calculation> = v.variant('formulaId', [
  snellCalculationSchema,
  formulaCalculationSchema,
]);
