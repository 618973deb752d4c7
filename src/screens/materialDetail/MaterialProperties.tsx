import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { RowCard } from '../../component/layout/RowList';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { Material } from '../../types/material';
import { listMaterialProperties } from '../../utils/materials/materialProperties';
import { expandUnits } from '../../utils/text/speech';

export function MaterialProperties({ material }: { material: Material }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <RowCard>
      {listMaterialProperties(material).map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={expandUnits(`${label}: ${value}`)}
          style={[styles.property, !hasLargeText && styles.row]}
        >
          <AppText color="textMuted" style={!hasLargeText && styles.label}>
            {label}
          </AppText>
          <AppText style={!hasLargeText && styles.value}>{value}</AppText>
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  property: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { width: 108 },
  value: { flex: 1 },
});
