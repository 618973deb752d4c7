import { createListenerMiddleware, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import type { CollectionName, Settings } from '../../types/records';
import { COLLECTION_NAMES } from '../../utils/records/collections';
import { settingsChanged } from '../records/settingsSlice';
import type { Persistence } from './createPersistence';
import { writeFailed } from './storageStatusSlice';

/** The app changes these itself, so the user has nothing to try again when a write fails. */
const AUTOMATIC_SETTINGS: (keyof Settings)[] = ['lastTab', 'openingFactId', 'lastFactId'];

function isAutomaticChange(action: UnknownAction): boolean {
  return settingsChanged.match(action) && AUTOMATIC_SETTINGS.some(name => name in action.payload);
}

/** An action's type starts with the name of its slice. */
function findCollectionName(action: UnknownAction): CollectionName | undefined {
  return COLLECTION_NAMES.find(name => action.type.startsWith(`${name}/`));
}

/**
 * Saves after each action of a collection's slice. An action that changes nothing also counts,
 * because it can repeat one whose write failed.
 */
export function createPersistenceListener(persistence: Persistence): Middleware {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: () => true,
    async effect(action, { dispatch }) {
      const name = findCollectionName(action);
      if (name === undefined) {
        return;
      }
      const isStored = await persistence.saveChanges(name);
      if (!isStored && !isAutomaticChange(action)) {
        dispatch(writeFailed());
      }
    },
  });
  return listener.middleware;
}
