import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../component/canvas/Figure';
import { Button } from '../../component/controls/Button';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { PageFooter } from '../../component/layout/PageFooter';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { useAppDispatch } from '../../store/hooks';
import { nextProblemRequested } from '../../store/inputs/practiceRoundsSlice';
import type { PracticeProblem } from '../../types/practice';
import type { PracticeRound, ProblemResponse } from '../../types/practiceRound';
import { AnswerForm } from './AnswerForm';
import { AutoScrollPage } from './AutoScrollPage';
import { ProblemSolution } from './ProblemSolution';
import { Question } from './Question';
import { useAnswerForm } from './useAnswerForm';
import { useDiagramHeights } from './useDiagramHeights';

// Every key of a typed answer re-renders the page.
const QuestionFigure = memo(Figure);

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
  const form = useAnswerForm(problem, response);
  const heights = useDiagramHeights();
  const question = <Question round={round} problem={problem} />;

  return (
    <View style={styles.columns}>
      {isSideBySide && (
        <View style={styles.questionColumn}>
          <ScrollPage enabled={false}>{question}</ScrollPage>
        </View>
      )}
      <View style={styles.answerColumn}>
        <AutoScrollPage>
          {!isSideBySide && question}
          {problem.kind === 'numeric' && (
            <QuestionFigure
              diagram={outcome === null ? problem.questionDiagram : problem.solutionDiagram}
              height={heights.question}
            />
          )}
          {outcome === null ? (
            <AnswerForm problem={problem} response={response} form={form} />
          ) : (
            <ProblemSolution problem={problem} outcome={outcome} />
          )}
        </AutoScrollPage>
        {outcome === null && problem.kind !== 'numeric' && (
          <PageFooter>
            <Button label="Check answer" onPress={form.checkAnswer} />
          </PageFooter>
        )}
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
  columns: { flex: 1, flexDirection: 'row' },
  questionColumn: { flex: 4 },
  answerColumn: { flex: 5 },
});
