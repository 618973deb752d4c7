import type { UnknownAction } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useToast } from '../../../component/overlays/ToastProvider';
import { useAppStore } from '../../../store/hooks';
import { getCollectionName } from '../../../store/persistence/collectionActions';
import { commitChange } from '../../../store/persistence/persistenceThunks';
import { selectStorageProblems } from '../../../store/persistence/storageStatusSlice';
import { describeWriteFailure } from '../../../utils/records/storageProblems';

interface Deletion {
  /** Resolves to whether the record was deleted. Only then does it show `successMessage`. */
  deleteRecord(action: UnknownAction, successMessage: string): Promise<boolean>;
  /** Why the last deletion failed. */
  error: string | undefined;
  clearError(): void;
}

/** Deletes a record from storage and then from memory, so that a failure changes nothing. */
export function useDeletion(): Deletion {
  const store = useAppStore();
  const showToast = useToast();
  const [error, setError] = useState<string>();

  async function deleteRecord(action: UnknownAction, successMessage: string): Promise<boolean> {
    // Clears the error of a previous attempt, so that another failure is announced again.
    setError(undefined);
    const isDeleted = await store.dispatch(commitChange(action));
    if (isDeleted) {
      showToast(successMessage);
    } else {
      const problems = selectStorageProblems(store.getState());
      setError(describeWriteFailure('delete', problems[getCollectionName(action)]));
    }
    return isDeleted;
  }

  return { deleteRecord, error, clearError: () => setError(undefined) };
}
