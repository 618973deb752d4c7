import type { PayloadAction } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useToast } from '../../../component/overlays/ToastProvider';
import { useAppStore } from '../../../store/hooks';
import { getCollectionName } from '../../../store/persistence/collectionActions';
import { revertRecord, storeChange } from '../../../store/persistence/persistenceThunks';
import { selectFailureMessage } from '../../../store/persistence/storageStatusSlice';
import type { RecordRevision } from '../../../store/records/listActions';
import type { ListName, ListRecord, StoredData } from '../../../types/records';
import { getRecordId } from '../../../utils/records/collections';

/** An action of a list collection that adds or changes the record `id`. */
export type SaveAction = PayloadAction<{ id: string }>;

export interface FormSave {
  /** Resolves to whether the change was stored. Only then does it show `successMessage`. */
  saveChange(action: SaveAction, successMessage: string): Promise<boolean>;
  /** Reverts the record to its state before the saves that failed or are in progress. */
  discardChanges(): void;
  /** Leaves the record as it is, marked if it is unsaved, for a form that stays mounted. */
  keepChanges(): void;
  /** Why the last save failed. */
  error: string | undefined;
}

function findRevision(data: StoredData, action: SaveAction): RecordRevision {
  const name = getCollectionName(action) as ListName;
  const { id } = action.payload;
  const records: ListRecord[] = data[name];
  return { name, id, record: records.find(record => getRecordId(name, record) === id) };
}

/** Saves the record of a form that also has Cancel or Discard. */
export function useFormSave(): FormSave {
  const store = useAppStore();
  const showToast = useToast();
  const [error, setError] = useState<string>();
  const originalRef = useRef<RecordRevision | null>(null);
  const discardCountRef = useRef(0);

  async function saveChange(action: SaveAction, successMessage: string): Promise<boolean> {
    if (originalRef.current?.id !== action.payload.id) {
      originalRef.current = findRevision(store.getState(), action);
    }
    const { name } = originalRef.current;
    const discardCount = discardCountRef.current;
    setError(undefined);
    const isStored = await store.dispatch(storeChange(action));
    if (discardCount !== discardCountRef.current) {
      return false;
    }
    if (isStored) {
      originalRef.current = null;
      showToast(successMessage);
    } else {
      setError(selectFailureMessage(store.getState(), 'save', name));
    }
    return isStored;
  }

  function resetAttempts(): void {
    originalRef.current = null;
    setError(undefined);
  }

  function discardChanges(): void {
    if (originalRef.current !== null) {
      store.dispatch(revertRecord(originalRef.current));
      discardCountRef.current += 1;
      resetAttempts();
    }
  }

  return { saveChange, discardChanges, keepChanges: resetAttempts, error };
}
