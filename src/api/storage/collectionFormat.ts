import type { CollectionName, StoredData } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';
import {
  calculationSchema,
  customMaterialSchema,
  lessonProgressSchema,
  practiceProgressSchema,
  settingsSchema,
  setupSchema,
} from './recordSchemas';
import type { StoredSchema } from './schemaBuilders';

const SCHEMA_VERSION = 1;

interface ValidatedData<Data> {
  data: Data;
  problem: 'reset' | 'repaired' | null;
}

export type ParsedCollection<Data> = ValidatedData<Data> | { data: null; problem: 'newerVersion' };

/** Keeps the records of `list` that match `schema` and whose `idField` is not a duplicate. */
function validateList<Item>(
  list: unknown,
  schema: StoredSchema<Item>,
  idField: keyof Item,
): ValidatedData<Item[]> {
  if (!Array.isArray(list)) {
    return { data: [], problem: 'reset' };
  }
  const recordsById = new Map<unknown, Item>();
  for (const record of list) {
    if (schema.isType(record) && !recordsById.has(record[idField])) {
      recordsById.set(record[idField], record);
    }
  }
  const data = [...recordsById.values()];
  if (data.length === list.length) {
    return { data, problem: null };
  }
  return { data, problem: data.length === 0 ? 'reset' : 'repaired' };
}

// Metro inlines imports at their first use, so yup loads only when one of these functions runs.
const VALIDATORS: { [Name in CollectionName]: (data: unknown) => ValidatedData<StoredData[Name]> } =
  {
    customMaterials: data => validateList(data, customMaterialSchema, 'id'),
    setups: data => validateList(data, setupSchema, 'id'),
    calculations: data => validateList(data, calculationSchema, 'id'),
    lessonProgress: data => validateList(data, lessonProgressSchema, 'lessonId'),
    practiceProgress: data => validateList(data, practiceProgressSchema, 'topicId'),
    settings: data =>
      settingsSchema.isType(data)
        ? { data, problem: null }
        : { data: INITIAL_DATA.settings, problem: 'reset' },
  };

/** Text that is not a JSON object gives no `version` and no `data`. */
function parseEnvelope(text: string): { version?: unknown; data?: unknown } {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

export function parseCollection<Name extends CollectionName>(
  name: Name,
  text: string,
): ParsedCollection<StoredData[Name]> {
  const { version, data } = parseEnvelope(text);
  if (version === SCHEMA_VERSION) {
    return VALIDATORS[name](data);
  }
  return typeof version === 'number' && version > SCHEMA_VERSION
    ? { data: null, problem: 'newerVersion' }
    : { data: INITIAL_DATA[name], problem: 'reset' };
}

export function serializeCollection(data: StoredData[CollectionName]): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}
