import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../component/controls/PillButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { READABLE_WIDTH_STYLE, SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectSetups } from '../../store/records/setupsSlice';
import type { Setup } from '../../types/records';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { NoSetups } from './NoSetups';
import { SetupRow } from './SetupRow';
import { SetupSheets, type SetupSheetName } from './SetupSheets';
import { useLoadSetup } from './useLoadSetup';

export function SavedSetupsScreen({ navigation }: RootScreenProps<'SavedSetups'>): ReactElement {
  const setups = useAppSelector(selectSetups);
  const { isNarrow, hasLargeText } = useWindowLayout();
  const loadSetup = useLoadSetup();
  // The selection outlasts its sheet, which shows the set-up's name while it closes.
  const [selectedSetup, setSelectedSetup] = useState<Setup | null>(null);
  const [openSheet, setOpenSheet] = useState<SetupSheetName | null>(null);

  const openMenu = useCallback((setup: Setup) => {
    setSelectedSetup(setup);
    setOpenSheet('menu');
  }, []);

  const openLinkButton = (
    <PillButton
      icon="link-variant"
      label={isNarrow || hasLargeText ? 'Open link' : 'Open a link or code'}
      spokenLabel="Open a link or code"
      testID="link-open"
      onPress={() => navigation.push('OpenLink')}
    />
  );
  return (
    <Screen
      title="Saved set-ups"
      hasReadableWidth
      actions={openLinkButton}
      onBack={navigation.goBack}
    >
      {setups.length === 0 ? (
        <NoSetups />
      ) : (
        <View style={styles.column}>
          <FlashList
            data={setups}
            keyExtractor={setup => setup.id}
            renderItem={({ item }) => (
              <SetupRow setup={item} onLoad={loadSetup} onOpenMenu={openMenu} />
            )}
            ListHeaderComponent={<StorageStatusCard collectionName="setups" />}
            contentContainerStyle={styles.list}
          />
        </View>
      )}
      {selectedSetup !== null && (
        <SetupSheets
          key={selectedSetup.id}
          setup={selectedSetup}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
          onLoad={loadSetup}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_WIDTH_STYLE, flex: 1 },
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xl },
});
