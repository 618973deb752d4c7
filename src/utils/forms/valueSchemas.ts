// Parts of the schemas that validate stored and shared data. Typed text is validated with yup.
import * as v from 'valibot';

export type Schema<Value> = v.GenericSchema<unknown, Value>;

export function createRangeSchema(min: number, max: number): Schema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const finiteNumberSchema = v.pipe(v.number(), v.finite());

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Wider than the forms' range, because a rejected record is removed from the user's list. */
export const storedIndexSchema = createRangeSchema(1, 10);

export const storedAngleSchema = createRangeSchema(0, 90);

export const isoDateSchema = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const nullableStringSchema = v.nullish(v.string(), null);

export const flagSchema = v.optional(v.boolean(), false);

export const identityEntries = { id: v.string(), createdAt: isoDateSchema };

export const namedEntries = { ...identityEntries, name: v.string() };
