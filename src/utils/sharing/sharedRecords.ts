import type { CustomMaterial } from '../../types/material';
import type { ListName, ListRecord } from '../../types/records';
import type { SharedRecords } from '../../types/sharing';
import { LIST_COLLECTIONS, LIST_NAMES } from '../records/collections';
import { formatCount, joinWithAnd } from '../text/text';

export interface SharedEntry {
  name: ListName;
  record: ListRecord;
}

/** Returns the records of all collections, in the order of LIST_NAMES. */
export function listEntries(records: SharedRecords): SharedEntry[] {
  return LIST_NAMES.flatMap(name => (records[name] ?? []).map(record => ({ name, record })));
}

export function groupEntries(entries: SharedEntry[]): SharedRecords {
  const groups: Partial<Record<ListName, ListRecord[]>> = {};
  for (const { name, record } of entries) {
    (groups[name] ??= []).push(record);
  }
  return groups as SharedRecords;
}

export function listCollectionNames(records: SharedRecords): ListName[] {
  return LIST_NAMES.filter(name => records[name]?.length);
}

/** Returns the list collections of `data` that have records. */
export function pickAllRecords(data: SharedRecords): SharedRecords {
  return Object.fromEntries(listCollectionNames(data).map(name => [name, data[name]]));
}

/** Returns "2 custom materials and 1 set-up". */
export function describeRecords(records: SharedRecords): string {
  return joinWithAnd(
    listCollectionNames(records).map(name =>
      formatCount(records[name]?.length ?? 0, LIST_COLLECTIONS[name].recordLabel),
    ),
  );
}

/** Returns `records` with those of `customMaterials` whose ID is in any of their fields. */
export function addUsedMaterials(
  records: SharedRecords,
  customMaterials: CustomMaterial[],
): SharedRecords {
  const json = JSON.stringify(records);
  const usedMaterials = customMaterials.filter(({ id }) => json.includes(JSON.stringify(id)));
  return usedMaterials.length === 0 ? records : { ...records, customMaterials: usedMaterials };
}

/** Some messengers do not open the app's links, so the message also says where to paste one. */
export function formatLinkMessage(subject: string, link: string): string {
  return `${subject} for Snellscope. Tap the link, or paste this message into Saved set-ups › Open a link or code.\n${link}`;
}
