import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { SPACED_ROW_STYLE, SPACING } from '../../component/theme/tokens';
import type { PracticeProblem } from '../../types/practice';
import type { PracticeRound } from '../../types/practiceRound';
import { describePosition } from '../../utils/practice/practiceRound';
import { expandUnits } from '../../utils/text/speech';
import { preventUnitBreaks } from '../../utils/text/text';
import { OutcomeIcons } from './OutcomeIcons';

interface QuestionProps {
  round: PracticeRound;
  /** The current problem of `round`. */
  problem: PracticeProblem;
}

export function Question({
  round,
  problem: { question, instruction },
}: QuestionProps): ReactElement {
  const { isSmall, isTablet } = useWindowLayout();
  const position = describePosition(round.currentIndex);
  // "Next problem" unmounts the element that a screen reader had focused.
  useAnnouncement(expandUnits(`${position}. ${question}`));
  return (
    <View style={styles.question}>
      <View style={SPACED_ROW_STYLE}>
        <AppText variant="title" role="heading">
          {position}
        </AppText>
        <OutcomeIcons round={round} iconSize={18} />
      </View>
      <AppText
        variant={isSmall ? 'body' : 'reading'}
        aria-label={expandUnits(question)}
        testID="practice-question"
        style={isTablet && styles.tabletText}
      >
        {preventUnitBreaks(question)}
      </AppText>
      <AppText
        variant={isTablet ? 'body' : 'footnote'}
        color="textMuted"
        aria-label={expandUnits(instruction)}
      >
        {preventUnitBreaks(instruction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  tabletText: { fontSize: 21, lineHeight: 32 },
});
