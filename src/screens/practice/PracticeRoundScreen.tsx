import type { ReactElement } from 'react';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectMissedTemplateIds } from '../../store/inputs/practiceRoundsSlice';
import { encodeClassCode } from '../../utils/practice/classCodes/classCode';
import { getRoundTitle, REVIEW_TOPIC_ID } from '../../utils/practice/practiceTopics';
import { ClassCodeButton } from '../shared/classCodes/ClassCodeButton';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { ProblemPage } from './ProblemPage';
import { RoundSummary } from './RoundSummary';
import { usePracticeRound } from './usePracticeRound';

export function PracticeRoundScreen({
  navigation,
  route,
}: RootScreenProps<'PracticeRound'>): ReactElement {
  const { topicId, seed } = route.params;
  const { round, problems, startNewRound } = usePracticeRound(topicId, seed);
  const hasMistakes = useAppSelector(state => selectMissedTemplateIds(state).length > 0);
  const { isShort, isNarrow } = useWindowLayout();
  // A review round depends on one student's mistakes, so it has no class code.
  const isReview = topicId === REVIEW_TOPIC_ID;
  const problem = round && problems[round.currentIndex];
  const response = round?.responses[round.currentIndex];
  const codeButton = round && !isReview && (
    <ClassCodeButton
      code={encodeClassCode({ kind: 'practice', ...round.definition })}
      subject="these five problems"
      hasLabel={!isNarrow}
    />
  );
  return (
    <Screen
      title={getRoundTitle(topicId)}
      actions={codeButton}
      hasReadableWidth={!isShort}
      onBack={navigation.goBack}
    >
      {problem && response && (
        <ProblemPage
          key={`${round.definition.seed}/${round.currentIndex}`}
          round={round}
          problem={problem}
          response={response}
        />
      )}
      {round && !problem && (
        <RoundSummary
          round={round}
          problems={problems}
          onRestart={isReview && !hasMistakes ? undefined : startNewRound}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}
