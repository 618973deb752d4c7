import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { PracticeProblem } from '../../types/practice';
import { preventUnitBreaks } from '../../utils/text/text';
import { findTopic } from '../../utils/practice/practiceTopics';
import { expandUnits } from '../../utils/text/speech';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';

const ILLUSTRATION_HEIGHTS = { phone: 132, tablet: 280 };

/** The problem's diagram without its labels, or else the artwork of its topic. */
function Illustration({ problem }: { problem: PracticeProblem }): ReactElement | undefined {
  const { isTablet } = useWindowLayout();
  const frame = { height: ILLUSTRATION_HEIGHTS[isTablet ? 'tablet' : 'phone'], isRounded: false };
  if (problem.diagram !== null) {
    return <Thumbnail simulation={problem.diagram} {...frame} />;
  }
  const topic = findTopic(problem.inputs.formulaId);
  return topic && <ArtworkThumbnail artwork={topic.artwork} {...frame} />;
}

export const QuestionCard = memo(function QuestionCard({
  problem,
}: {
  problem: PracticeProblem;
}): ReactElement {
  const { isShort, isNarrow } = useWindowLayout();
  return (
    <Card padding="none">
      {!isShort && !isNarrow && <Illustration problem={problem} />}
      <View style={styles.text}>
        <AppText
          variant="reading"
          aria-label={expandUnits(problem.question)}
          testID="practice-question"
        >
          {preventUnitBreaks(problem.question)}
        </AppText>
        <AppText variant="footnote" color="textMuted" aria-label={expandUnits(problem.instruction)}>
          {preventUnitBreaks(problem.instruction)}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, padding: SPACING.lg },
});
