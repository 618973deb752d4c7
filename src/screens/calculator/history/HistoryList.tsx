import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppList } from '../../../component/layout/AppList';
import { Divider } from '../../../component/layout/Divider';
import { ScrollPage } from '../../../component/layout/ScrollPage';
import { AppText } from '../../../component/text/AppText';
import { SectionHeading } from '../../../component/text/SectionHeading';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectCalculatorLoadCount } from '../../../store/inputs/calculatorSlice';
import { selectIsCollectionUnloaded } from '../../../store/persistence/storageStatusSlice';
import type { Calculation } from '../../../types/records';
import { MAX_CALCULATION_COUNT } from '../../../utils/records/recordLimits';
import { StorageStatusCard } from '../../shared/storage/StorageStatusCard';
import { DeletedRow } from './DeletedRow';
import { HistoryRow } from './HistoryRow';
import { useHistory } from './useHistory';

/** FlashList would render a whole window of rows, even while the form fills the window. */
const INITIAL_ROW_COUNT = 4;

/** The saved calculations, which scroll together with the `children` above them. */
export function HistoryList({ children }: { children: ReactNode }): ReactElement {
  const { savedCount, rows, deletedId, deleteCalculation, undoDeletion } = useHistory();
  const loadCount = useAppSelector(selectCalculatorLoadCount);
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'calculations'));
  const [showsAllRows, setShowsAllRows] = useState(false);
  const listRef = useRef<FlashListRef<Calculation>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [loadCount]);

  function renderRow({ item }: ListRenderItemInfo<Calculation>): ReactElement {
    return item.id === deletedId ? (
      <DeletedRow onUndo={undoDeletion} />
    ) : (
      <HistoryRow calculation={item} onDelete={deleteCalculation} />
    );
  }

  const isEmpty = rows.length === 0;
  return (
    <AppList
      ref={listRef}
      data={showsAllRows ? rows : rows.slice(0, INITIAL_ROW_COUNT)}
      renderItem={renderRow}
      keyExtractor={calculation => calculation.id}
      onScroll={() => setShowsAllRows(true)}
      onEndReached={() => setShowsAllRows(true)}
      onEndReachedThreshold={0.1}
      renderScrollComponent={ScrollPage}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      // An element, not an inline component, which would remount the form and lose its focus.
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeading
            title="History"
            detail={isEmpty ? undefined : `${savedCount} of ${MAX_CALCULATION_COUNT}`}
          />
          <StorageStatusCard collectionName="calculations" />
        </View>
      }
      ListFooterComponent={
        isEmpty && isUnloaded ? null : (
          <AppText variant={isEmpty ? 'body' : 'footnote'} color="textMuted" style={styles.note}>
            {isEmpty
              ? 'Calculations you save appear here.'
              : 'Tap to reload. Swipe left to delete.'}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
