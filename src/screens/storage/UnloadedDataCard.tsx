import type { ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { Card } from '../../component/layout/Card';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasUnloadedData,
  storageNoticeToggled,
} from '../../store/persistence/storageStatusSlice';

/** Reopens the storage notice. Renders nothing when all stored data has loaded. */
export function UnloadedDataCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasUnloadedData = useAppSelector(selectHasUnloadedData);
  if (!hasUnloadedData) {
    return null;
  }
  return (
    <Card padding="rows">
      <ActionRow
        icon="alert-outline"
        label="Some saved data has not loaded"
        description="See why and try again"
        onPress={() => dispatch(storageNoticeToggled(true))}
      />
    </Card>
  );
}
