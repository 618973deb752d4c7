import { isAction, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import { AUTOMATIC_SETTING_NAMES } from '../../utils/records/schemas/settingsSchema';
import { settingsChanged } from '../records/settingsSlice';
import { findCollectionName } from './collectionActions';
import type { Persistence } from './createPersistence';

function isAutomaticChange(action: UnknownAction): boolean {
  return (
    settingsChanged.match(action) && AUTOMATIC_SETTING_NAMES.some(name => name in action.payload)
  );
}

/**
 * Saves after each action. For a user's change to a collection, `dispatch` returns a promise of
 * whether it was stored, and a failure is reported.
 */
export function createPersistenceMiddleware(persistence: Persistence): Middleware {
  return () => next => action => {
    const result = next(action);
    const name = isAction(action) ? findCollectionName(action) : undefined;
    persistence.scheduleWorkSave();
    if (!isAction(action) || name === undefined) {
      return result;
    }
    persistence.addPendingAction(name, action);
    return isAutomaticChange(action) ? persistence.saveData() : persistence.saveCollection(name);
  };
}
