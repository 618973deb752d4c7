// Stored records are checked through yup's `isType`. Its `validateSync` allocates a context for
// every field, which is too slow for thousands of records on the start-up path.
import { boolean, mixed, string } from 'yup';

/** The part of a yup schema that checks a stored value. */
export interface StoredSchema<Value> {
  isType(value: unknown): value is Value;
}

type FieldSchemas<Value> = { [Field in keyof Value]-?: StoredSchema<Value[Field]> };

function createSchema<Value>(isValid: (value: unknown) => boolean): StoredSchema<Value> {
  return mixed((value): value is NonNullable<Value> => isValid(value)).defined();
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const stringSchema: StoredSchema<string> = string().defined();

export const booleanSchema: StoredSchema<boolean> = boolean().defined();

export const numberSchema = createSchema<number>(Number.isFinite);

export const isoDateSchema = createSchema<string>(
  value => typeof value === 'string' && !Number.isNaN(Date.parse(value)),
);

export function createRangeSchema(min: number, max: number): StoredSchema<number> {
  return createSchema(value => typeof value === 'number' && value >= min && value <= max);
}

export function createEnumSchema<const Value>(...values: Value[]): StoredSchema<Value> {
  const allowedValues = new Set<unknown>(values);
  return createSchema(value => allowedValues.has(value));
}

export function allowNull<Value>(schema: StoredSchema<Value>): StoredSchema<Value | null> {
  return { isType: value => value === null || schema.isType(value) };
}

export function createUnionSchema<Value>(...schemas: StoredSchema<Value>[]): StoredSchema<Value> {
  return createSchema(value => schemas.some(schema => schema.isType(value)));
}

export function createObjectSchema<Value>(fields: FieldSchemas<Value>): StoredSchema<Value> {
  const names = Object.keys(fields) as (keyof Value & string)[];
  return createSchema(
    value => isObject(value) && names.every(name => fields[name].isType(value[name])),
  );
}

/** Creates the schema of an object with arbitrary keys. */
export function createDictionarySchema<Value>(
  entrySchema: StoredSchema<Value>,
): StoredSchema<Record<string, Value>> {
  return createSchema(
    value => isObject(value) && Object.values(value).every(entry => entrySchema.isType(entry)),
  );
}
