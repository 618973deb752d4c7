import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { PracticeProblem } from '../../types/practice';
import { expandUnits } from '../../utils/speech';

const ILLUSTRATION_HEIGHT = 132;

export const QuestionCard = memo(function QuestionCard({
  problem,
}: {
  problem: PracticeProblem;
}): ReactElement {
  const { isShort, isNarrow } = useWindowLayout();
  return (
    <Card padding="none">
      {!isShort && !isNarrow && (
        <Thumbnail
          height={ILLUSTRATION_HEIGHT}
          isRounded={false}
          simulation={problem.illustration}
        />
      )}
      <View style={styles.text}>
        <AppText
          variant="reading"
          aria-label={expandUnits(problem.question)}
          testID="practice-question"
        >
          {problem.question}
        </AppText>
        <AppText variant="footnote" color="textMuted" aria-label={expandUnits(problem.instruction)}>
          {problem.instruction}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, padding: SPACING.lg },
});
