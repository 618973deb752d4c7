import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { SearchField } from '../../../component/controls/SearchField';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { useDeferredText } from '../../../component/hooks/useDeferredText';
import { AppList } from '../../../component/layout/AppList';
import { READABLE_WIDTH_STYLE, SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectMaterialsById } from '../../../store/materialSelectors';
import { selectSetups } from '../../../store/records/setupsSlice';
import type { Setup } from '../../../types/records';
import { searchSetups } from '../../../utils/records/searchSetups';
import { formatCount } from '../../../utils/text/text';
import { EmptyList } from '../EmptyList';
import { StorageStatusCard } from '../storage/StorageStatusCard';

interface SetupListProps {
  renderRow: ListRenderItem<Setup>;
}

interface SetupResultsProps extends SetupListProps {
  text: string;
  onClearSearch(): void;
}

const SetupResults = memo(function SetupResults({
  text,
  renderRow,
  onClearSearch,
}: SetupResultsProps): ReactElement {
  const setups = useAppSelector(selectSetups);
  const materialsById = useAppSelector(selectMaterialsById);
  const results = useMemo(
    () => searchSetups(setups, text, materialsById),
    [setups, text, materialsById],
  );
  const listRef = useRef<FlashListRef<Setup>>(null);
  useAnnouncement(text === '' ? null : `${formatCount(results.length, 'set-up')} found`);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  return (
    <AppList
      ref={listRef}
      data={results}
      keyExtractor={setup => setup.id}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<StorageStatusCard collectionName="setups" />}
      ListEmptyComponent={
        <EmptyList
          illustrationId="totalReflection"
          message="No set-up matches. Try a name, an experiment or a material."
          actionLabel="Clear search"
          onAction={onClearSearch}
        />
      }
    />
  );
});

/** The saved set-ups under a search field. */
export function SetupList({ renderRow }: SetupListProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const text = useDeferredText(typedText);
  const clearSearch = useCallback(() => setTypedText(''), []);
  return (
    <View style={styles.column}>
      <View style={styles.search}>
        <SearchField
          label="Search set-ups"
          placeholder="Search set-ups"
          testID="setups-search"
          text={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <SetupResults text={text} renderRow={renderRow} onClearSearch={clearSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_WIDTH_STYLE, flex: 1 },
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
