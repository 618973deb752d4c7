import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { announceMessage } from '../../../component/hooks/useAnnouncement';
import { useToast } from '../../../component/overlays/ToastProvider';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { commitChange } from '../../../store/persistence/persistenceThunks';
import { selectFailureMessage } from '../../../store/persistence/storageStatusSlice';
import {
  calculationDeleted,
  calculationRestored,
  insertCalculation,
  selectCalculations,
  type HistoryEntry,
} from '../../../store/records/calculationsSlice';
import type { Calculation } from '../../../types/records';
import { useStoreChange } from '../../shared/useStoreChange';

interface History {
  savedCount: number;
  /** The saved calculations, and the one with `deletedId` at the index that it had. */
  rows: readonly Calculation[];
  /** The calculation that `undoDeletion` restores. Any other change to the history drops it. */
  deletedId?: string;
  deleteCalculation(calculation: Calculation): Promise<void>;
  undoDeletion(): void;
}

interface Deletion {
  entry: HistoryEntry;
  /** The store's history directly after the deletion. */
  remainingCalculations: readonly Calculation[];
}

export function useHistory(): History {
  const store = useAppStore();
  const showToast = useToast();
  const storeChange = useStoreChange();
  const calculations = useAppSelector(selectCalculations);
  const [deletion, setDeletion] = useState<Deletion>();
  const deletedEntry =
    deletion?.remainingCalculations === calculations ? deletion.entry : undefined;

  const deleteCalculation = useLatestCallback(async (calculation: Calculation) => {
    const entry = { calculation, index: calculations.indexOf(calculation) };
    if (!(await store.dispatch(commitChange(calculationDeleted(calculation.id))))) {
      showToast(selectFailureMessage(store.getState(), 'delete', 'calculations'), 'top');
      return;
    }
    // A toast could cover the Undo button, whose row already confirms the deletion.
    announceMessage('Calculation deleted');
    setDeletion({ entry, remainingCalculations: selectCalculations(store.getState()) });
  });

  function undoDeletion(): void {
    if (deletedEntry !== undefined) {
      storeChange(calculationRestored(deletedEntry), 'Calculation restored');
    }
  }

  const rows = useMemo(
    () => (deletedEntry ? insertCalculation(calculations, deletedEntry) : calculations),
    [calculations, deletedEntry],
  );
  return {
    savedCount: calculations.length,
    rows,
    deletedId: deletedEntry?.calculation.id,
    deleteCalculation,
    undoDeletion,
  };
}
