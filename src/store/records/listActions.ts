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
