import { useState, type ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { AppList } from '../../component/layout/AppList';
import { PageFooter } from '../../component/layout/PageFooter';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { AppText } from '../../component/text/AppText';
import { useAppSelector } from '../../store/hooks';
import { selectIsCollectionUnloaded } from '../../store/persistence/storageStatusSlice';
import { selectSequences } from '../../store/records/sequencesSlice';
import { MAX_SEQUENCE_COUNT } from '../../utils/records/recordLimits';
import { EmptyList } from '../shared/EmptyList';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { NewSequenceSheet } from './NewSequenceSheet';
import { SequenceRow } from './SequenceRow';

const LIMIT_MESSAGE = `You can keep up to ${MAX_SEQUENCE_COUNT} sequences. Delete one to start another.`;

/** The sequences, above the action that creates one. */
function SequenceList({ onCreate }: { onCreate(): void }): ReactElement {
  const sequences = useAppSelector(selectSequences);
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'sequences'));

  if (sequences.length === 0 && !isUnloaded) {
    return (
      <ScrollPage>
        <EmptyList
          illustrationId="rayFan"
          message="No sequences yet. Put set-ups in order, then step through them in class."
          actionLabel="New sequence"
          onAction={onCreate}
        />
      </ScrollPage>
    );
  }

  return (
    <>
      <AppList
        data={sequences}
        keyExtractor={sequence => sequence.id}
        renderItem={({ item }) => <SequenceRow sequence={item} />}
        ListHeaderComponent={<StorageStatusCard collectionName="sequences" />}
      />
      <PageFooter>
        {sequences.length < MAX_SEQUENCE_COUNT ? (
          <Button label="New sequence" onPress={onCreate} />
        ) : (
          <AppText variant="footnote" color="textMuted">
            {LIMIT_MESSAGE}
          </AppText>
        )}
      </PageFooter>
    </>
  );
}

export function SequencesSection(): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <SequenceList onCreate={() => setIsCreating(true)} />
      <NewSequenceSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </>
  );
}
