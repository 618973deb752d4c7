import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../component/controls/PillButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { SPACING } from '../../component/theme/tokens';
import { useAppNavigation } from '../shared/useAppNavigation';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { MaterialList } from '../shared/materialList/MaterialList';

export function MaterialsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowLayout();

  function openEditor(): void {
    navigation.navigate('MaterialEditor', { materialId: null });
  }

  const statusCard = <StorageStatusCard collectionName="customMaterials" style={styles.notice} />;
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
      <MaterialList
        mode="browse"
        renderHeader={() => statusCard}
        onSelect={({ id }) => navigation.navigate('MaterialDetail', { materialId: id })}
        onAddMaterial={openEditor}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginTop: SPACING.xs },
});
