import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../component/canvas/Figure';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { PracticeProblem } from '../../types/practice';
import { expandUnits } from '../../utils/text/speech';
import { preventUnitBreaks } from '../../utils/text/text';
import { useDiagramHeights } from './useDiagramHeights';

interface QuestionCardProps {
  problem: PracticeProblem;
  /** Replaces the diagram's question mark with the answer. */
  showsAnswer: boolean;
}

export const QuestionCard = memo(function QuestionCard({
  problem,
  showsAnswer,
}: QuestionCardProps): ReactElement {
  const { isSmall } = useWindowLayout();
  const heights = useDiagramHeights();
  return (
    <Card padding="none">
      <View style={styles.text}>
        <AppText
          variant={isSmall ? 'body' : 'reading'}
          aria-label={expandUnits(problem.question)}
          testID="practice-question"
        >
          {preventUnitBreaks(problem.question)}
        </AppText>
        <AppText variant="footnote" color="textMuted" aria-label={expandUnits(problem.instruction)}>
          {preventUnitBreaks(problem.instruction)}
        </AppText>
      </View>
      {problem.kind === 'numeric' && (
        <Figure
          diagram={showsAnswer ? problem.solutionDiagram : problem.questionDiagram}
          height={heights.question}
          isRounded={false}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, padding: SPACING.lg },
});
