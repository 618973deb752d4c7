import * as v from 'valibot';
import type { CollectionName, StoredData } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';
import { SCHEMA_VERSION } from '../../utils/records/migrations';
import { validateCollection, type ValidatedData } from '../../utils/records/validateCollection';

export type ParsedCollection<Data> = ValidatedData<Data> | { data: null; problem: 'newerVersion' };

/** The text of every key. */
export const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    data: v.optional(v.unknown()),
  }),
);

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}

export function parseCollection<Name extends CollectionName>(
  name: Name,
  text: string,
): ParsedCollection<StoredData[Name]> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    return { data: INITIAL_DATA[name], problem: 'reset' };
  }
  const { version, data } = envelope.output;
  return version > SCHEMA_VERSION
    ? { data: null, problem: 'newerVersion' }
    : validateCollection(name, data, version);
}
