import type { UnknownAction } from '@reduxjs/toolkit';
import type { CollectionName } from '../../types/records';
import { COLLECTION_NAMES } from '../../utils/records/collections';

/** An action's type starts with the name of its slice. */
export function findCollectionName(action: UnknownAction): CollectionName | undefined {
  return COLLECTION_NAMES.find(name => action.type.startsWith(`${name}/`));
}

export function getCollectionName(action: UnknownAction): CollectionName {
  const name = findCollectionName(action);
  if (name === undefined) {
    throw new Error(`Action type "${action.type}" does not belong to a collection's slice`);
  }
  return name;
}
