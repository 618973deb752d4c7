// Unfinished work, which has one key for each slice of the store.
import * as v from 'valibot';
import type { KeyValueStorage } from '../../types/dependencies';
import type { Schema } from '../../utils/forms/valueSchemas';
import { envelopeSchema, serializeEnvelope } from './collectionFormat';

function getWorkKey(sliceName: string): string {
  return `work.${sliceName}`;
}

/** Resolves to undefined when the state is absent or invalid. Rejects when the read fails. */
export async function readWork<State>(
  storage: KeyValueStorage,
  sliceName: string,
  schema: Schema<State>,
): Promise<State | undefined> {
  const text = await storage.getItem(getWorkKey(sliceName));
  try {
    return text === null ? undefined : v.parse(schema, v.parse(envelopeSchema, text).data);
  } catch {
    return undefined;
  }
}

export function writeWork(
  storage: KeyValueStorage,
  sliceName: string,
  state: unknown,
): Promise<void> {
  return storage.setItem(getWorkKey(sliceName), serializeEnvelope(state));
}
