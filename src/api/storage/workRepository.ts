// Unfinished work, which has one key for each slice of the store.
import * as v from 'valibot';
import type { KeyValueStorage } from '../../types/dependencies';
import type { Schema } from '../../utils/forms/valueSchemas';
import { SCHEMA_VERSION } from '../../utils/records/migrations';
import { envelopeSchema, serializeEnvelope } from './collectionFormat';

function getWorkKey(sliceName: string): string {
  return `work.${sliceName}`;
}

/**
 * Resolves to undefined when the state is absent or invalid. Rejects when the read fails or the
 * version is newer, and the key must then not be overwritten.
 */
export async function readWork<State>(
  storage: KeyValueStorage,
  sliceName: string,
  schema: Schema<State>,
): Promise<State | undefined> {
  const envelope = v.safeParse(envelopeSchema, await storage.getItem(getWorkKey(sliceName)));
  if (!envelope.success) {
    return undefined;
  }
  const { version, data } = envelope.output;
  if (version > SCHEMA_VERSION) {
    throw new Error(`Version ${version} of slice "${sliceName}" is newer than ${SCHEMA_VERSION}`);
  }
  try {
    return v.parse(schema, data);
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
