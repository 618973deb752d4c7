import type { UnknownAction } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../component/overlays/ConfirmSheet';
import type { VisibilityProps } from '../../../component/overlays/Sheet';
import { useToast } from '../../../component/overlays/ToastProvider';
import { useAppStore } from '../../../store/hooks';
import { getCollectionName } from '../../../store/persistence/collectionActions';
import { commitChange } from '../../../store/persistence/persistenceThunks';
import { selectFailureMessage } from '../../../store/persistence/storageStatusSlice';

interface DeleteSheetProps extends VisibilityProps {
  title: string;
  message: string;
  confirmLabel?: string;
  /** The action of a collection's slice that deletes the record. */
  action: UnknownAction;
  successMessage: string;
  onDeleted?(): void;
}

/** Asks, then deletes a record from storage and from memory. A failure changes nothing. */
export function DeleteSheet({
  action,
  successMessage,
  onDeleted,
  onClose,
  ...sheetProps
}: DeleteSheetProps): ReactElement {
  const store = useAppStore();
  const showToast = useToast();
  const [error, setError] = useState<string>();

  function closeSheet(): void {
    setError(undefined);
    onClose();
  }

  async function deleteRecord(): Promise<void> {
    // Clears the error of a previous attempt, so that another failure is announced again.
    setError(undefined);
    if (await store.dispatch(commitChange(action))) {
      showToast(successMessage);
      onClose();
      onDeleted?.();
    } else {
      setError(selectFailureMessage(store.getState(), 'delete', getCollectionName(action)));
    }
  }

  return (
    <ConfirmSheet
      confirmLabel="Delete"
      {...sheetProps}
      error={error}
      onConfirm={deleteRecord}
      onCancel={closeSheet}
    />
  );
}
