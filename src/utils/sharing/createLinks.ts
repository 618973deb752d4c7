import { strToU8 } from 'fflate';
import type { SharedRecords } from '../../types/sharing';
import { compressText, MAX_CONTENT_BYTE_COUNT } from './compression';
import { formatLink, MAX_DATA_LENGTH } from './linkText';
import { groupEntries, listEntries, type SharedEntry } from './sharedRecords';

/** About as many as fit a link, so that a part is seldom compressed twice. */
const MAX_PART_RECORD_COUNT = 400;

/** Returns null when `records` exceed a limit of a link. */
function encodeRecords(records: SharedRecords): string | null {
  const json = JSON.stringify(records);
  if (strToU8(json).length > MAX_CONTENT_BYTE_COUNT) {
    return null;
  }
  const data = compressText(json);
  return data.length > MAX_DATA_LENGTH ? null : data;
}

/** Returns null when `records` are too large for one link. */
export function createLink(records: SharedRecords): string | null {
  const data = encodeRecords(records);
  return data === null ? null : formatLink(data);
}

/** Returns the first of `entries` up to MAX_PART_RECORD_COUNT. Each step counts as a record. */
function takePartEntries(entries: SharedEntry[]): SharedEntry[] {
  const partEntries: SharedEntry[] = [];
  let recordCount = 0;
  for (const entry of entries) {
    recordCount += 1 + ('steps' in entry.record ? entry.record.steps.length : 0);
    if (recordCount > MAX_PART_RECORD_COUNT) {
      break;
    }
    partEntries.push(entry);
  }
  return partEntries;
}

/** Encodes, in reverse order, as many of the first `entries` as fit one link. */
function encodePart(entries: SharedEntry[]): { data: string; entryCount: number } | null {
  const data = encodeRecords(groupEntries([...entries].reverse()));
  if (data !== null) {
    return { data, entryCount: entries.length };
  }
  return entries.length === 1 ? null : encodePart(entries.slice(0, Math.ceil(entries.length / 2)));
}

/**
 * Divides `records` among links that each open on their own, and yields the completed fraction
 * after each. Returns null if one record alone is too large for a link.
 */
export function* createLinkParts(records: SharedRecords): Generator<number, string[] | null> {
  // An import prepends, so the oldest records go first: opening the parts in turn keeps the order.
  const entries = listEntries(groupEntries(listEntries(records).reverse()));
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < entries.length) {
    const part = encodePart(takePartEntries(entries.slice(startIndex)));
    if (part === null) {
      return null;
    }
    parts.push(part.data);
    startIndex += part.entryCount;
    yield startIndex / entries.length;
  }
  const count = parts.length;
  return parts.map((data, index) =>
    formatLink(data, count === 1 ? null : { number: index + 1, count }),
  );
}
