import isEqual from 'react-fast-compare';
import type { ListName, ListRecord, StoredData } from '../../types/records';
import type { SharedRecords } from '../../types/sharing';
import { getRecordId, LIST_COLLECTIONS } from '../records/collections';
import { computeChecksum } from './checksum';
import { groupEntries, listCollectionNames, type SharedEntry } from './sharedRecords';

export interface ImportPlan {
  /** What an import writes, with the IDs that it has on this device. */
  newRecords: SharedRecords;
  /** What this device already has, as it is here. */
  existingRecords: SharedRecords;
  /** What would exceed the limit of its collection. */
  excessRecords: SharedRecords;
  /** How many of `newRecords` are copies. */
  copyCount: number;
}

/** A record's own ID, or its reference to another record. */
const ID_FIELD = /^id$|(material|setup)Id$/i;

/** A record that was only renamed, or saved again, is still the same record. */
function hasSameContent(first: ListRecord, second: ListRecord): boolean {
  const ignoredFields = { name: '', createdAt: '', updatedAt: '' };
  return isEqual({ ...first, ...ignoredFields }, { ...second, ...ignoredFields });
}

/** Practice scores cannot be summed, because a link that is opened twice would count twice. */
function hasMoreAnswers(record: ListRecord, existingRecord: ListRecord): boolean {
  return (
    'answerCount' in record &&
    'answerCount' in existingRecord &&
    record.answerCount > existingRecord.answerCount
  );
}

function replaceIds(record: ListRecord, copyIds: Map<string, string>): ListRecord {
  if (copyIds.size === 0) {
    return record;
  }
  return JSON.parse(JSON.stringify(record), (key, value) =>
    ID_FIELD.test(key) ? (copyIds.get(value) ?? value) : value,
  );
}

/** Progress has no `createdAt`: its ID names a lesson or a topic, so it is never copied. */
function needsCopy(
  record: ListRecord,
  existingRecord: ListRecord | undefined,
  copyIds: Map<string, string>,
): boolean {
  return (
    existingRecord !== undefined &&
    'createdAt' in record &&
    !hasSameContent(record, existingRecord) &&
    !hasSameContent(replaceIds(record, copyIds), existingRecord)
  );
}

/**
 * Decides how `records` join `data`. A record whose ID is reserved, or exists with other content,
 * becomes a copy. Its ID derives from that content, so that a second import finds it.
 */
export function planImport(
  records: SharedRecords,
  data: Pick<StoredData, ListName>,
  reservedIds: ReadonlySet<string>,
): ImportPlan {
  const newEntries: SharedEntry[] = [];
  const existingEntries: SharedEntry[] = [];
  const excessEntries: SharedEntry[] = [];
  const copyIds = new Map<string, string>();

  for (const name of listCollectionNames(records)) {
    const recordsById = new Map(data[name].map(record => [getRecordId(name, record), record]));
    let availableCount = (LIST_COLLECTIONS[name].maxCount ?? Infinity) - data[name].length;
    for (const sharedRecord of records[name] ?? []) {
      const id = getRecordId(name, sharedRecord);
      if (reservedIds.has(id) || needsCopy(sharedRecord, recordsById.get(id), copyIds)) {
        copyIds.set(id, `${id}.${computeChecksum(JSON.stringify(sharedRecord))}`);
      }
      const record = replaceIds(sharedRecord, copyIds);
      const existingRecord = recordsById.get(getRecordId(name, record));
      if (existingRecord === undefined) {
        (availableCount > 0 ? newEntries : excessEntries).push({ name, record });
        availableCount -= 1;
      } else if (hasMoreAnswers(record, existingRecord)) {
        newEntries.push({ name, record });
      } else {
        existingEntries.push({ name, record: existingRecord });
      }
    }
  }
  const newIds = new Set(newEntries.map(({ name, record }) => getRecordId(name, record)));
  return {
    copyCount: [...copyIds.values()].filter(id => newIds.has(id)).length,
    newRecords: groupEntries(newEntries),
    existingRecords: groupEntries(existingEntries),
    excessRecords: groupEntries(excessEntries),
  };
}
