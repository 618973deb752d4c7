import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../component/controls/Touchable';
import { Card } from '../../../component/layout/Card';
import { Columns } from '../../../component/layout/Columns';
import { AppText } from '../../../component/text/AppText';
import { ColorDot } from '../../../component/text/ColorDot';
import { getCategoryColor } from '../../../component/theme/colors';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectAllMaterials } from '../../../store/materialSelectors';
import { findNearestMaterials } from '../../../utils/formulas/nearestMaterials';
import { createMaterialMedium, getMediumLabel } from '../../../utils/materials/media';
import { formatIndex } from '../../../utils/text/formatting';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function NearestMaterials({ refractiveIndex }: { refractiveIndex: number }): ReactElement {
  const navigation = useAppNavigation();
  const materials = useAppSelector(selectAllMaterials);
  return (
    <Card>
      <AppText variant="caption" color="textMuted" role="heading">
        Nearest materials
      </AppText>
      <Columns>
        {findNearestMaterials(materials, refractiveIndex).map(material => (
          <Touchable
            key={material.id}
            accessibilityHint="Opens the material"
            onPress={() => navigation.navigate('MaterialDetail', { materialId: material.id })}
          >
            <View style={styles.index}>
              <ColorDot color={getCategoryColor(material.category)} />
              <AppText variant="number">{formatIndex(material.nD)}</AppText>
            </View>
            <AppText variant="footnoteStrong" color="accentText">
              {getMediumLabel(createMaterialMedium(material))}
            </AppText>
          </Touchable>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  index: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
