import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { PillButton } from '../../component/controls/PillButton';
import { AppList } from '../../component/layout/AppList';
import { Screen } from '../../component/layout/Screen';
import { useToast } from '../../component/overlays/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { practicalOpened } from '../../store/inputs/currentPracticalSlice';
import { selectIsCollectionUnloaded } from '../../store/persistence/storageStatusSlice';
import { practicalDeleted, selectPracticals } from '../../store/records/practicalsSlice';
import type { Practical } from '../../types/practical';
import { MAX_PRACTICAL_COUNT } from '../../utils/practical/practicals';
import { isolateText } from '../../utils/text/text';
import { useDependencies } from '../shared/DependenciesContext';
import { EmptyList } from '../shared/EmptyList';
import { DeleteSheet } from '../shared/storage/DeleteSheet';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { PracticalRow } from './PracticalRow';

export function PracticalListScreen({
  navigation,
}: RootScreenProps<'PracticalList'>): ReactElement {
  const { generateId } = useDependencies();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const practicals = useAppSelector(selectPracticals);
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'practicals'));
  // `selection` is never cleared, because the sheet shows its name while closing.
  const [selection, setSelection] = useState({ id: '', name: '' });
  const [isConfirming, setIsConfirming] = useState(false);

  const openPractical = useLatestCallback((practicalId: string) => {
    dispatch(practicalOpened(practicalId));
    navigation.goBack();
  });

  const requestDeletion = useLatestCallback((practical: Practical) => {
    setSelection(practical);
    setIsConfirming(true);
  });

  function startPractical(): void {
    if (practicals.length < MAX_PRACTICAL_COUNT) {
      openPractical(generateId());
    } else {
      showToast(
        `You can keep up to ${MAX_PRACTICAL_COUNT} practicals. Delete one to start another.`,
      );
    }
  }

  const emptyState = (
    <EmptyList
      illustrationId="rayFan"
      message="Each practical is saved here as you type its readings."
      actionLabel="Start a practical"
      onAction={startPractical}
    />
  );
  return (
    <Screen
      title="My practicals"
      actions={
        <PillButton icon="plus" label="New" spokenLabel="New practical" onPress={startPractical} />
      }
      hasReadableWidth
      onBack={navigation.goBack}
    >
      <AppList
        data={practicals}
        keyExtractor={practical => practical.id}
        renderItem={({ item }) => (
          <PracticalRow practical={item} onOpen={openPractical} onDelete={requestDeletion} />
        )}
        ListHeaderComponent={<StorageStatusCard collectionName="practicals" />}
        ListEmptyComponent={isUnloaded ? null : emptyState}
      />

      <DeleteSheet
        isVisible={isConfirming}
        title="Delete this practical?"
        message={`“${isolateText(selection.name)}” and its readings will be removed from this device. This cannot be undone.`}
        action={practicalDeleted(selection.id)}
        successMessage="Practical deleted"
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
