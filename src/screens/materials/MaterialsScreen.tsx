import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../component/controls/PillButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { SPACING } from '../../component/theme/tokens';
import type { Material } from '../../types/material';
import { useAppNavigation } from '../shared/useAppNavigation';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { MaterialList } from '../shared/materialList/MaterialList';
import { MaterialRow } from '../shared/materialList/MaterialRow';
import { useMaterialSearch } from '../shared/materialList/useMaterialSearch';

interface MaterialLibraryProps {
  header: ReactElement;
  onAddMaterial(): void;
}

/** Holds the search state, so that a keystroke does not re-render the screen's header. */
function MaterialLibrary({ header, onAddMaterial }: MaterialLibraryProps): ReactElement {
  const navigation = useAppNavigation();
  const search = useMaterialSearch();
  const { hasLargeText } = useWindowLayout();
  const openMaterial = useCallback(
    (material: Material) => navigation.navigate('MaterialDetail', { materialId: material.id }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<Material>>(
    ({ item }) => (
      <MaterialRow
        material={item}
        mode="browse"
        isSelected={false}
        unavailableReason={null}
        hasLargeText={hasLargeText}
        onSelect={openMaterial}
      />
    ),
    [hasLargeText, openMaterial],
  );
  return (
    <MaterialList
      search={search}
      renderRow={renderRow}
      header={header}
      onAddMaterial={onAddMaterial}
    />
  );
}

export function MaterialsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowLayout();

  function openEditor(): void {
    navigation.navigate('MaterialEditor', { materialId: null });
  }

  const addButton = (
    <PillButton
      icon="plus"
      label={isNarrow ? 'Add' : 'Add material'}
      spokenLabel="Add material"
      onPress={openEditor}
    />
  );
  return (
    <Screen title="Materials" hasReadableWidth actions={addButton}>
      <MaterialLibrary
        header={<StorageStatusCard collectionName="customMaterials" style={styles.notice} />}
        onAddMaterial={openEditor}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginTop: SPACING.xs },
});
