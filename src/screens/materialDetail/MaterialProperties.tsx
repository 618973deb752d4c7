import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { Material } from '../../types/material';
import { listMaterialProperties } from '../../utils/materials/materialProperties';

export function MaterialProperties({ material }: { material: Material }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <Card padding="rows">
      {listMaterialProperties(material).map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible style={[styles.property, !hasLargeText && styles.row]}>
            <AppText color="textMuted" style={!hasLargeText && styles.label}>
              {label}
            </AppText>
            <AppText style={!hasLargeText && styles.value}>{value}</AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  property: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { width: 108 },
  value: { flex: 1 },
});
