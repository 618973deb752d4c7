// Parts of the schemas that validate stored and shared data. Typed text is validated with yup.
import * as v from 'valibot';
import type { NumberRange } from '../../types/simulation';

export type Schema<Value> = v.GenericSchema<unknown, Value>;

/** More than the inputs of any simulation or formula. */
const MAX_ENTRY_COUNT = 50;

export const identifierSchema = v.pipe(v.string(), v.maxLength(50));

export function createEntriesSchema<Value>(
  valueSchema: Schema<Value>,
): Schema<Record<string, Value>> {
  return v.pipe(v.record(identifierSchema, valueSchema), v.maxEntries(MAX_ENTRY_COUNT));
}

export function createRangeSchema({ min, max }: NumberRange): Schema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const finiteNumberSchema = v.pipe(v.number(), v.finite());

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Wider than the forms' range, because a rejected record is removed from the user's list. */
export const storedIndexSchema = createRangeSchema({ min: 1, max: 10 });

export const storedAngleSchema = createRangeSchema({ min: 0, max: 90 });

export const isoDateSchema = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const nullableStringSchema = v.nullish(v.string(), null);

export const flagSchema = v.optional(v.boolean(), false);

export const identityEntries = { id: v.string(), createdAt: isoDateSchema };

export const namedEntries = { ...identityEntries, name: v.string() };
