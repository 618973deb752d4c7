import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowCard } from '../../component/layout/RowList';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/persistence/persistenceThunks';
import { useAppNavigation } from '../shared/useAppNavigation';

export function DataCard(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    setHasFailed(false);
  }

  async function deleteData(): Promise<void> {
    // Clears the error of a previous attempt, so that another failure is announced again.
    setHasFailed(false);
    const isDeleted = await dispatch(deleteAllData());
    setHasFailed(!isDeleted);
    if (isDeleted) {
      setIsConfirming(false);
      showToast('All your data has been deleted');
    }
  }

  return (
    <>
      <RowCard>
        <ActionRow
          icon="cellphone-arrow-down"
          label="Move to a new phone"
          description="Send your records and progress as a link"
          onPress={() => navigation.navigate('Transfer')}
        />
        <ActionRow
          icon="trash-can-outline"
          label="Delete all my data"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete all your data?"
        message="This removes your saved set-ups, sequences, custom materials, calculations, practicals, progress, unfinished work and settings from this device. It cannot be undone."
        confirmLabel="Delete all"
        error={hasFailed ? 'Could not delete all your data. Try again' : undefined}
        onConfirm={deleteData}
        onCancel={closeConfirmation}
      />
    </>
  );
}
