/** Returns `records` with `record` in place of the one with its ID, or else as the first. */
export function upsertRecord<Item extends { id: string }>(
  records: readonly Item[],
  record: Item,
): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map(other => (other.id === record.id ? record : other))
    : [record, ...records];
}
