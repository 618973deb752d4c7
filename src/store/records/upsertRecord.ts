/** Replaces the record that has the ID of `record`, or else prepends `record`. */
export function upsertRecord<Item extends { id: string }>(
  records: readonly Item[],
  record: Item,
): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map(other => (other.id === record.id ? record : other))
    : [record, ...records];
}
