import type { Dispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/records';
import { COLLECTION_NAMES } from '../../utils/collections';
import { settingsChanged } from '../records/settingsSlice';
import type { Persistence } from './createPersistence';
import { writeFailed } from './storageStatusSlice';

/** The app changes these itself, so the user has nothing to try again when a write fails. */
const AUTOMATIC_SETTINGS: (keyof Settings)[] = ['lastTab', 'openingFactId', 'lastFactId'];

function isAutomaticChange(action: UnknownAction): boolean {
  return settingsChanged.match(action) && AUTOMATIC_SETTINGS.some(name => name in action.payload);
}

/**
 * Saves after an action of a collection's slice. An action that changes nothing also counts,
 * because it can repeat one whose write failed.
 */
export async function persistAction(
  action: UnknownAction,
  persistence: Persistence,
  dispatch: Dispatch,
): Promise<void> {
  const collectionName = COLLECTION_NAMES.find(name => action.type.startsWith(`${name}/`));
  if (collectionName === undefined) {
    return;
  }
  const isStored = await persistence.saveChanges(collectionName);
  if (!isStored && !isAutomaticChange(action)) {
    dispatch(writeFailed());
  }
}
