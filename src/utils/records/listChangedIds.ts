import isEqual from 'react-fast-compare';
import type { CollectionData, CollectionName, ListName } from '../../types/records';
import { getRecordId } from './collections';
import { AUTOMATIC_SETTING_NAMES } from './schemas/settingsSchema';

function listEntries(name: CollectionName, data: CollectionData): [id: string, value: unknown][] {
  return Array.isArray(data)
    ? data.map(record => [getRecordId(name as ListName, record), record])
    : Object.entries(data).filter(([id]) => !AUTOMATIC_SETTING_NAMES.includes(id));
}

/** Returns the IDs of the records, or the names of the user's settings, that `storedData` lacks. */
export function listChangedIds(
  name: CollectionName,
  data: CollectionData,
  storedData: CollectionData,
): string[] {
  if (data === storedData) {
    return [];
  }
  const storedValues = new Map(listEntries(name, storedData));
  return listEntries(name, data)
    .filter(([id, value]) => !isEqual(value, storedValues.get(id)))
    .map(([id]) => id);
}
