import * as v from 'valibot';
import type { Calculation } from '../../../types/records';
import { isValidName } from '../../forms/fieldSchemas';
import {
  createEntriesSchema,
  finiteNumberSchema,
  flagSchema,
  identifierSchema,
  identityEntries,
  type Schema,
} from '../../forms/valueSchemas';
import { FORMULA_IDS } from '../../formulas/formulas';
import { mediumSchema } from '../../materials/mediumSchemas';
import { MAX_NUMBER_TEXT_LENGTH } from '../../text/parseDecimal';

const nullableNumberSchema = v.nullish(finiteNumberSchema, null);

// An optional field can be saved with any amount of white space.
const numberTextSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_NUMBER_TEXT_LENGTH));

const namedMediumSchema = v.pipe(
  mediumSchema,
  v.check(({ name }) => name === null || isValidName(name)),
);

const fieldEntries = {
  texts: v.optional(createEntriesSchema(numberTextSchema)),
  media: v.optional(createEntriesSchema(namedMediumSchema)),
};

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
  solveFor: v.nullish(identifierSchema, null),
  values: createEntriesSchema(finiteNumberSchema),
  choices: v.optional(createEntriesSchema(identifierSchema), {}),
  ...fieldEntries,
});

export const calculationSchema: Schema<Calculation> = v.variant('formulaId', [
  snellCalculationSchema,
  formulaCalculationSchema,
]);
