import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { EmptyState } from '../../component/layout/EmptyState';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppSelector } from '../../store/hooks';
import { selectStorageProblems } from '../../store/persistence/storageStatusSlice';
import { createBoundaryInputs } from '../../utils/boundary/boundaryInputs';
import { isUnloaded } from '../../utils/storageProblems';
import { useOpenTab } from '../navigation/useOpenTab';
import { UnloadedDataCard } from '../storage/UnloadedDataCard';

export function NoSetups(): ReactElement {
  const openTab = useOpenTab();
  const areSetupsUnloaded = isUnloaded(useAppSelector(selectStorageProblems).setups);
  const inputs = createBoundaryInputs(getBuiltInMedium('air'), getBuiltInMedium('water'), 48);
  return (
    <ScrollPage contentContainerStyle={styles.page}>
      <UnloadedDataCard />
      {!areSetupsUnloaded && (
        <View style={styles.centered}>
          <EmptyState
            drawing={
              <Thumbnail width={176} height={120} simulation={{ kind: 'boundary', inputs }} />
            }
            message="No saved set-ups yet. Use Save in the Lab or Prism."
            actionLabel="Open the Lab"
            onAction={() => openTab('Lab')}
          />
        </View>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
