import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../component/layout/EmptyState';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsCollectionUnloaded,
  storageNoticeToggled,
} from '../../store/persistence/storageStatusSlice';
import type { Artwork } from '../../types/lesson';
import { useOpenTab } from '../shared/useOpenTab';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';

const DRAWING_SIZE = { width: 176, height: 120 };
const EMPTY_ARTWORK: Artwork = { kind: 'illustration', illustrationId: 'minimumDeviation' };
const UNLOADED_ARTWORK: Artwork = { kind: 'illustration', illustrationId: 'totalReflection' };

export function NoSetups(): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const areSetupsUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'setups'));
  return (
    <ScrollPage contentContainerStyle={styles.page}>
      {areSetupsUnloaded ? (
        <EmptyState
          drawing={<ArtworkThumbnail artwork={UNLOADED_ARTWORK} {...DRAWING_SIZE} />}
          message="Not loaded. Your set-ups have not been deleted."
          actionLabel="See why and try again"
          onAction={() => dispatch(storageNoticeToggled(true))}
        />
      ) : (
        <EmptyState
          drawing={<ArtworkThumbnail artwork={EMPTY_ARTWORK} {...DRAWING_SIZE} />}
          message="No saved set-ups yet. Use Save in the Lab or Prism."
          actionLabel="Open the Lab"
          onAction={() => openTab('Lab')}
        />
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
});
