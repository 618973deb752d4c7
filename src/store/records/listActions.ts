// Actions that apply to any list collection. The root reducer handles them.
import { createAction } from '@reduxjs/toolkit';
import type { ListName, ListRecord } from '../../types/records';
import { getRecordId } from '../../utils/records/collections';

export interface RecordRevision {
  name: ListName;
  id: string;
  /** Undefined when the record did not exist. */
  record: ListRecord | undefined;
}

export const recordReverted = createAction<RecordRevision>('recordReverted');

export function applyRevision(
  records: ListRecord[],
  { name, id, record }: RecordRevision,
): ListRecord[] {
  return records.flatMap(current => (getRecordId(name, current) === id ? (record ?? []) : current));
}

interface ImportedRecords {
  name: ListName;
  records: ListRecord[];
}

export const recordsImported = createAction<ImportedRecords>('recordsImported');

export function prependRecords(
  list: ListRecord[],
  { name, records }: ImportedRecords,
): ListRecord[] {
  const importedIds = new Set(records.map(record => getRecordId(name, record)));
  return [...records, ...list.filter(record => !importedIds.has(getRecordId(name, record)))];
}
