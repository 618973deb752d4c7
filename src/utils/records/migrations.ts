import type { CollectionName } from '../../types/records';
import { migrateVersion1Calculation } from './migrateVersion1Calculation';
import { migrateVersion1Setup } from './migrateVersion1Setup';

/** The version of the records that this release stores and shares. */
export const SCHEMA_VERSION = 2;

export type RawRecord = Record<string, unknown>;

type Migration = Partial<Record<CollectionName, (record: RawRecord) => RawRecord>>;

/**
 * `MIGRATIONS[n]` converts a record from version n to n + 1, before validation. A collection needs
 * no entry when its records are unchanged, or have gained only fields with defaults.
 */
const MIGRATIONS: Record<number, Migration> = {
  1: { setups: migrateVersion1Setup, calculations: migrateVersion1Calculation },
};

export function migrateRecord(name: CollectionName, record: RawRecord, version: number): RawRecord {
  if (version === SCHEMA_VERSION) {
    return record;
  }
  return migrateRecord(name, MIGRATIONS[version]?.[name]?.(record) ?? record, version + 1);
}
