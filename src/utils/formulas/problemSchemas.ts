// The schemas of the Calculator's stored data.
import * as v from 'valibot';
import type { CalculatorState, FormValues } from '../../types/calculator';
import { countSchema, nullableStringSchema, type Schema } from '../forms/valueSchemas';
import { mediumSchema } from '../materials/mediumSchemas';
import { FORMULA_IDS } from './formulas';
import { getSolvableVariables } from './quantities';

const textRecordSchema = v.record(v.string(), v.string());

function hasSolvableUnknown(form: FormValues): boolean {
  const solvableIds = getSolvableVariables(form).map(({ id }) => id);
  return form.solveFor === null ? solvableIds.length === 0 : solvableIds.includes(form.solveFor);
}

const formValuesSchema: Schema<FormValues> = v.object({
  formulaId: v.picklist(FORMULA_IDS),
  solveFor: nullableStringSchema,
  choices: textRecordSchema,
  texts: textRecordSchema,
  media: v.record(v.string(), mediumSchema),
});

/** An invalid form is dropped, and the others are kept. */
export const calculatorStateSchema: Schema<CalculatorState> = v.object({
  formulaId: v.picklist(FORMULA_IDS),
  forms: v.record(
    v.picklist(FORMULA_IDS),
    v.fallback(v.optional(v.pipe(formValuesSchema, v.check(hasSolvableUnknown))), undefined),
  ),
  rememberedChoices: textRecordSchema,
  loadCount: countSchema,
});
