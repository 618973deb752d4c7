import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionRow } from '../../component/controls/ActionRow';
import { Card } from '../../component/layout/Card';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasUnloadedData,
  selectIsCollectionUnloaded,
  storageNoticeToggled,
} from '../../store/persistence/storageStatusSlice';
import type { CollectionName } from '../../types/records';

interface UnloadedDataCardProps {
  /** Limits the card to the data of one collection. */
  collectionName?: CollectionName;
  style?: StyleProp<ViewStyle>;
}

/** Reopens the storage notice. Renders nothing when the stored data has loaded. */
export function UnloadedDataCard({
  collectionName,
  style,
}: UnloadedDataCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasUnloadedData = useAppSelector(state =>
    collectionName === undefined
      ? selectHasUnloadedData(state)
      : selectIsCollectionUnloaded(state, collectionName),
  );
  if (!hasUnloadedData) {
    return null;
  }
  return (
    <Card padding="rows" style={style}>
      <ActionRow
        icon="alert-outline"
        label="Some saved data has not loaded"
        description="See why and try again"
        onPress={() => dispatch(storageNoticeToggled(true))}
      />
    </Card>
  );
}
