import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ActionRow } from '../../../component/controls/ActionRow';
import { RowCard } from '../../../component/layout/RowList';
import { useToast } from '../../../component/overlays/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { retrySaves } from '../../../store/persistence/persistenceThunks';
import {
  selectIsCollectionUnloaded,
  selectUnsavedIds,
  storageNoticeToggled,
} from '../../../store/persistence/storageStatusSlice';
import type { CollectionName } from '../../../types/records';
import { COLLECTION_NAMES } from '../../../utils/records/collections';
import { joinCollectionLabels } from '../../../utils/records/storageProblems';

interface StorageStatusCardProps {
  /** Limits the card to one collection. */
  collectionName?: CollectionName;
  style?: StyleProp<ViewStyle>;
}

/** Lists the unloaded and the unsaved collections, with a retry. Renders nothing without any. */
export function StorageStatusCard({
  collectionName,
  style,
}: StorageStatusCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const names = collectionName === undefined ? COLLECTION_NAMES : [collectionName];
  const unloadedNames = useAppSelector(
    state => names.filter(name => selectIsCollectionUnloaded(state, name)),
    shallowEqual,
  );
  const unsavedNames = useAppSelector(
    state => names.filter(name => selectUnsavedIds(state, name).length > 0),
    shallowEqual,
  );
  const hasUnloadedData = unloadedNames.length > 0;
  const hasUnsavedData = unsavedNames.length > 0;

  async function retrySaving(): Promise<void> {
    if (await dispatch(retrySaves(unsavedNames))) {
      showToast('Changes saved');
    }
  }

  if (!hasUnloadedData && !hasUnsavedData) {
    return null;
  }
  return (
    <RowCard style={style}>
      {hasUnloadedData && (
        <ActionRow
          icon="alert-outline"
          label="Not loaded"
          description={`Your ${joinCollectionLabels(unloadedNames)} did not load. See why and try again.`}
          onPress={() => dispatch(storageNoticeToggled(true))}
        />
      )}
      {hasUnsavedData && (
        <ActionRow
          icon="content-save-alert-outline"
          label="Try saving again"
          description={`Changes to your ${joinCollectionLabels(unsavedNames)} will be lost if the app closes.`}
          onPress={retrySaving}
        />
      )}
    </RowCard>
  );
}
