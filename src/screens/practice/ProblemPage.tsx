import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { PageFooter } from '../../component/layout/PageFooter';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { AppText } from '../../component/text/AppText';
import { SPACED_ROW_STYLE, SPACING } from '../../component/theme/tokens';
import { useAppDispatch } from '../../store/hooks';
import { nextProblemRequested } from '../../store/inputs/practiceRoundsSlice';
import type { PracticeProblem } from '../../types/practice';
import type { PracticeRound, ProblemResponse } from '../../types/practiceRound';
import { describePosition } from '../../utils/practice/practiceRound';
import { AnswerForm } from './AnswerForm';
import { AutoScrollPage } from './AutoScrollPage';
import { OutcomeIcons } from './OutcomeIcons';
import { ProblemSolution } from './ProblemSolution';
import { QuestionCard } from './QuestionCard';

function RoundProgress({ round }: { round: PracticeRound }): ReactElement {
  const position = describePosition(round.currentIndex);
  useAnnouncement(position);
  return (
    <View style={styles.progress}>
      <AppText variant="title" role="heading">
        {position}
      </AppText>
      <OutcomeIcons round={round} iconSize={18} />
    </View>
  );
}

interface ProblemPageProps {
  round: PracticeRound;
  /** The current problem of `round`. */
  problem: PracticeProblem;
  response: ProblemResponse;
}

export function ProblemPage({ round, problem, response }: ProblemPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort, hasLargeText } = useWindowLayout();
  // In a short window the question has its own column, so that feedback cannot scroll it away.
  const isSideBySide = isShort && !hasLargeText;
  const isLast = round.currentIndex === round.responses.length - 1;
  const { outcome } = response;
  const question = (
    <>
      <RoundProgress round={round} />
      <QuestionCard problem={problem} showsAnswer={outcome !== null} />
    </>
  );

  return (
    <View style={styles.columns}>
      {isSideBySide && (
        <View style={styles.questionColumn}>
          <ScrollPage enabled={false} contentContainerStyle={styles.questionContent}>
            {question}
          </ScrollPage>
        </View>
      )}
      <View style={styles.answerColumn}>
        <AutoScrollPage>
          {!isSideBySide && question}
          {outcome === null ? (
            <AnswerForm problem={problem} response={response} />
          ) : (
            <ProblemSolution problem={problem} outcome={outcome} />
          )}
        </AutoScrollPage>
        {outcome !== null && (
          <PageFooter>
            <Button
              label={isLast ? 'See results' : 'Next problem'}
              trailingIcon="arrow-right"
              onPress={() => dispatch(nextProblemRequested())}
            />
          </PageFooter>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { ...SPACED_ROW_STYLE, paddingHorizontal: SPACING.xs },
  columns: { flex: 1, flexDirection: 'row' },
  questionColumn: { flex: 4 },
  questionContent: { paddingRight: 0 },
  answerColumn: { flex: 5 },
});
