import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../component/controls/PillButton';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { Statistic } from '../../component/text/Statistic';
import { SPACING } from '../../component/theme/tokens';
import type { Analysis } from '../../utils/practical/analyzeReadings';
import { formatIndexResult } from '../../utils/practical/resultText';
import { formatCount } from '../../utils/text/text';
import { SineGraphView } from '../shared/readings/SineGraphView';

const GRAPH_HEIGHTS = { phone: 160, tablet: 320 };

interface MysteryGraphCardProps {
  analysis: Analysis;
  /** While false, the slope is hidden, because it is the answer. */
  isRevealed: boolean;
  onEnterAnswer(): void;
}

export function MysteryGraphCard({
  analysis,
  isRevealed,
  onEnterAnswer,
}: MysteryGraphCardProps): ReactElement {
  const { measurements, result } = analysis;
  const { isTablet } = useWindowLayout();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" role="heading">
            {formatCount(measurements.length, 'reading')}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            The slope is the index
          </AppText>
        </View>
        {!isRevealed && <PillButton label="Enter my answer" onPress={onEnterAnswer} />}
        {isRevealed && result !== null && (
          <Statistic
            label="Your slope"
            value={formatIndexResult(result)}
            variant="number"
            color="refractionAngle"
          />
        )}
      </View>
      <SineGraphView analysis={analysis} height={GRAPH_HEIGHTS[isTablet ? 'tablet' : 'phone']} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
