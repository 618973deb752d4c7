import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { StatisticRow } from '../../component/layout/StatisticRow';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import { Statistic } from '../../component/text/Statistic';
import type { ColorName } from '../../component/theme/colors';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../component/theme/tokens';
import type { Medium } from '../../types/material';
import { getMediumLabel } from '../../utils/materials/media';
import type { Analysis } from '../../utils/practical/analyzeReadings';
import { createFeedback, type Accuracy } from '../../utils/practical/mystery/feedback';
import { formatFixed, formatIndex } from '../../utils/text/formatting';

const ACCURACY_COLORS: Record<Accuracy, ColorName> = {
  excellent: 'success',
  close: 'accentText',
  inaccurate: 'danger',
};

interface ResultCardProps {
  medium: Medium;
  answer: number;
  analysis: Analysis;
  onNextRound(): void;
}

export function ResultCard({
  medium,
  answer,
  analysis,
  onNextRound,
}: ResultCardProps): ReactElement {
  const { errorPercent, accuracy, message } = createFeedback(
    answer,
    medium.refractiveIndex,
    analysis,
  );
  const color = ACCURACY_COLORS[accuracy];
  const name = getMediumLabel(medium);
  const indexText = formatIndex(medium.refractiveIndex);
  const errorText = `${formatFixed(errorPercent, 1)}%`;
  useAnnouncement(`The material was ${name}, index ${indexText}. Your error is ${errorText}.`);

  return (
    <Card>
      <View style={styles.identity}>
        <MaterialThumbnail category={medium.category} refractiveIndex={medium.refractiveIndex} />
        <View accessible role="heading" style={styles.name}>
          <AppText variant="caption" color="textMuted">
            The material was
          </AppText>
          <AppText
            variant="title"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            testID="mystery-material"
          >
            {name}
          </AppText>
        </View>
      </View>
      <Divider />
      <StatisticRow>
        <Statistic label="Your answer" value={formatIndex(answer)} />
        <Statistic label="Actual index" value={indexText} valueTestID="mystery-index" />
        <Statistic label="Error" value={errorText} color={color} valueTestID="mystery-error" />
      </StatisticRow>
      <AppText>{message}</AppText>
      <Button label="Next round" trailingIcon="arrow-right" onPress={onNextRound} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
