import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../component/controls/PillButton';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { StatisticRow } from '../../component/layout/StatisticRow';
import { AppText } from '../../component/text/AppText';
import { Statistic } from '../../component/text/Statistic';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import type { Medium } from '../../types/material';
import { createMaterialMedium, getMediumLabel } from '../../utils/materials/media';
import type { IndexResult } from '../../utils/practical/analyzeReadings';
import {
  computePercentDifference,
  findMatchingMaterials,
} from '../../utils/practical/materialComparison';
import { formatFixed, formatIndex } from '../../utils/text/formatting';
import { MaterialPickerSheet } from '../shared/materialList/MaterialPickerSheet';

function Difference({ result, medium }: { result: IndexResult; medium: Medium }): ReactElement {
  const percent = computePercentDifference(result.refractiveIndex, medium.refractiveIndex);
  return (
    <>
      <Divider />
      <AppText variant="bodyMedium">{getMediumLabel(medium)}</AppText>
      <StatisticRow>
        <Statistic label="Your index" value={formatFixed(result.refractiveIndex, 3)} />
        <Statistic label="Accepted index" value={formatIndex(medium.refractiveIndex)} />
        <Statistic
          label="Difference"
          value={`${percent > 0 ? '+' : ''}${formatFixed(percent, 1)}%`}
          color="accentText"
          valueTestID="practical-difference"
        />
      </StatisticRow>
    </>
  );
}

interface ComparisonCardProps {
  result: IndexResult;
  referenceMedium: Medium | null;
  onPick(medium: Medium): void;
}

export const ComparisonCard = memo(function ComparisonCard({
  result,
  referenceMedium,
  onPick,
}: ComparisonCardProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const materials = findMatchingMaterials(result, useAppSelector(selectMaterialsById));
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        Compare with a material
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {materials.length > 0
          ? 'Common materials that fit your result:'
          : 'No common material fits your result.'}
      </AppText>
      <View style={styles.row}>
        {materials.map(material => (
          <PillButton
            key={material.id}
            variant={material.id === referenceMedium?.materialId ? 'selected' : 'neutral'}
            label={`${material.name} ${formatIndex(material.nD)}`}
            onPress={() => onPick(createMaterialMedium(material))}
          />
        ))}
        <PillButton
          icon="magnify"
          label="Choose a material"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {referenceMedium !== null && <Difference result={result} medium={referenceMedium} />}
      <MaterialPickerSheet
        isVisible={isPickerOpen}
        title="Compare with"
        selectedMaterialId={referenceMedium?.materialId}
        allowsEnteredIndex
        onPick={onPick}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
