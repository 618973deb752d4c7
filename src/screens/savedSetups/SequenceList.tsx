import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../component/controls/ActionRow';
import { AppList } from '../../component/layout/AppList';
import { Divider } from '../../component/layout/Divider';
import { Notice } from '../../component/text/Notice';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectIsCollectionUnloaded } from '../../store/persistence/storageStatusSlice';
import { selectSequences } from '../../store/records/sequencesSlice';
import type { Sequence } from '../../types/records';
import { MAX_SEQUENCE_COUNT } from '../../utils/records/recordLimits';
import { EmptyList } from '../shared/setupList/EmptyList';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';

const LIMIT_MESSAGE = `You can keep up to ${MAX_SEQUENCE_COUNT} sequences. Delete one to start another.`;

interface SequenceListProps {
  renderRow: ListRenderItem<Sequence>;
  onCreate(): void;
}

/** The sequences, under the action that creates one. */
export function SequenceList({ renderRow, onCreate }: SequenceListProps): ReactElement {
  const sequences = useAppSelector(selectSequences);
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'sequences'));

  const emptyState = (
    <EmptyList
      illustrationId="rayFan"
      message="No sequences yet. Put set-ups in order, then step through them in class."
      actionLabel="New sequence"
      onAction={onCreate}
    />
  );
  const header = (
    <View style={styles.header}>
      <StorageStatusCard collectionName="sequences" />
      {sequences.length < MAX_SEQUENCE_COUNT ? (
        <View>
          <ActionRow icon="plus" label="New sequence" onPress={onCreate} />
          <Divider />
        </View>
      ) : (
        <Notice tone="info" message={LIMIT_MESSAGE} />
      )}
    </View>
  );
  return (
    <AppList
      data={sequences}
      keyExtractor={sequence => sequence.id}
      renderItem={renderRow}
      ListHeaderComponent={sequences.length === 0 && !isUnloaded ? emptyState : header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginHorizontal: SPACING.xs },
});
