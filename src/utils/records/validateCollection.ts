import * as v from 'valibot';
import type {
  CollectionName,
  ListName,
  ListRecord,
  Settings,
  StoredData,
} from '../../types/records';
import { getRecordId, INITIAL_DATA, LIST_COLLECTIONS } from './collections';
import { migrateRecord, type RawRecord } from './migrations';
import { settingsSchema } from './schemas/settingsSchema';

export interface ValidatedData<Data> {
  data: Data;
  problem: 'reset' | 'repaired' | null;
}

function isRawRecord(value: unknown): value is RawRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns null for an invalid `record`, including one on which a migration throws. */
function parseRecord<Name extends ListName>(
  name: Name,
  record: RawRecord,
  version: number,
): ListRecord<Name> | null {
  try {
    return v.parse(LIST_COLLECTIONS[name].schema, migrateRecord(name, record, version));
  } catch {
    return null;
  }
}

/** Keeps the records of `list` that are valid and whose ID is not a duplicate. */
export function validateList<Name extends ListName>(
  name: Name,
  list: unknown,
  version: number,
): ValidatedData<ListRecord<Name>[]> {
  if (!Array.isArray(list)) {
    return { data: [], problem: 'reset' };
  }
  const recordsById = new Map<string, ListRecord<Name>>();
  for (const rawRecord of list.filter(isRawRecord)) {
    const record = parseRecord(name, rawRecord, version);
    if (record !== null && !recordsById.has(getRecordId(name, record))) {
      recordsById.set(getRecordId(name, record), record);
    }
  }
  const data = [...recordsById.values()];
  if (data.length === list.length) {
    return { data, problem: null };
  }
  return { data, problem: data.length === 0 ? 'reset' : 'repaired' };
}

/** Gives each missing or invalid setting its default, and keeps the others. */
function validateSettings(rawSettings: unknown, version: number): ValidatedData<Settings> {
  if (!isRawRecord(rawSettings)) {
    return { data: INITIAL_DATA.settings, problem: 'reset' };
  }
  const entries = Object.entries(migrateRecord('settings', rawSettings, version));
  const validEntries = entries.filter(([name, value]) => v.is(settingsSchema, { [name]: value }));
  return {
    data: v.parse(settingsSchema, Object.fromEntries(validEntries)),
    problem: validEntries.length === entries.length ? null : 'repaired',
  };
}

/** Migrates `data` from `version`, which must be from 1 to SCHEMA_VERSION, and validates it. */
export function validateCollection<Name extends CollectionName>(
  name: Name,
  data: unknown,
  version: number,
): ValidatedData<StoredData[Name]> {
  const result =
    name === 'settings' ? validateSettings(data, version) : validateList(name, data, version);
  return result as ValidatedData<StoredData[Name]>;
}
