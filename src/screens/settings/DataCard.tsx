import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowContent } from '../../component/controls/RowContent';
import { RowCard } from '../../component/layout/RowList';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAllData } from '../../store/persistence/persistenceThunks';
import { selectIsCollectionUnloaded } from '../../store/persistence/storageStatusSlice';
import type { RootState } from '../../store/rootReducer';
import { LIST_COLLECTIONS } from '../../utils/records/collections';
import { capitalizeFirstLetter, formatCount, joinWithAnd } from '../../utils/text/text';
import { useAppNavigation } from '../shared/useAppNavigation';

const COUNTED_NAMES = ['setups', 'customMaterials', 'calculations'] as const;

function selectRecordCounts(state: RootState): string {
  const counts = COUNTED_NAMES.map(name => {
    const { label, recordLabel } = LIST_COLLECTIONS[name];
    return selectIsCollectionUnloaded(state, name)
      ? `${label} (not loaded)`
      : formatCount(state[name].length, recordLabel);
  });
  return capitalizeFirstLetter(joinWithAnd(counts));
}

export function DataCard(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const recordCounts = useAppSelector(selectRecordCounts);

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
    <RowCard>
      <RowContent
        icon="bookmark-multiple-outline"
        label="In your lists"
        description={recordCounts}
      />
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
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete all your data?"
        message="This removes your saved set-ups, sequences, custom materials, calculations, practicals, progress, unfinished work and settings from this device. It cannot be undone."
        confirmLabel="Delete all"
        error={hasFailed ? 'Could not delete all your data. Try again' : undefined}
        onConfirm={deleteData}
        onCancel={closeConfirmation}
      />
    </RowCard>
  );
}
