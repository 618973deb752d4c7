import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { MaterialThumbnail } from '../../component/materials/MaterialThumbnail';
import { AppText } from '../../component/text/AppText';
import { Statistic } from '../../component/text/Statistic';
import type { ColorName } from '../../component/theme/colors';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../component/theme/tokens';
import type { Medium } from '../../types/material';
import { getMediumLabel } from '../../utils/materials/media';
import { gradeAnswer, type Accuracy } from '../../utils/practical/gradeAnswer';
import { formatFixed, formatIndex } from '../../utils/text/formatting';

const FEEDBACK: Record<Accuracy, { message: string; color: ColorName }> = {
  excellent: { message: 'An excellent measurement.', color: 'success' },
  close: { message: 'Close. Readings at large angles are the most precise.', color: 'accentText' },
  inaccurate: { message: 'Not quite. Divide the sines, not the angles.', color: 'danger' },
};

interface ResultCardProps {
  medium: Medium;
  answer: number;
  /** The slope of the best-fit line, or null when there is no line. */
  slope: number | null;
  onNextRound(): void;
}

export function ResultCard({ medium, answer, slope, onNextRound }: ResultCardProps): ReactElement {
  const { errorPercent, accuracy } = gradeAnswer(answer, medium.refractiveIndex);
  const { message, color } = FEEDBACK[accuracy];
  const name = getMediumLabel(medium);
  const indexText = formatIndex(medium.refractiveIndex);
  const errorText = `${formatFixed(errorPercent, 1)}%`;
  useAnnouncement(`The material was ${name}, index ${indexText}. Your error is ${errorText}.`);

  return (
    <Card style={styles.card}>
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
      <View style={styles.statistics}>
        <Statistic label="Your answer" value={formatIndex(answer)} />
        <Statistic label="Actual index" value={indexText} valueTestID="mystery-index" />
        <Statistic label="Error" value={errorText} color={color} valueTestID="mystery-error" />
      </View>
      <AppText variant="footnote" color="textMuted">
        {slope === null ? message : `${message} Your line has a slope of ${formatFixed(slope, 3)}.`}
      </AppText>
      <Button label="Next round" trailingIcon="arrow-right" onPress={onNextRound} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
