import type { ReactElement } from 'react';
import { Screen } from '../../component/layout/Screen';
import { getRoundTitle } from '../../utils/practice/practiceTopics';
import type { RootScreenProps } from '../navigation/useAppNavigation';
import { ProblemPage } from './ProblemPage';
import { RoundSummary } from './RoundSummary';
import { usePracticeRound } from './usePracticeRound';

export function PracticeRoundScreen({
  navigation,
  route,
}: RootScreenProps<'PracticeRound'>): ReactElement {
  const { topicId } = route.params;
  const [round, startRound] = usePracticeRound(topicId);
  const entry = round?.entries[round.currentIndex];
  return (
    <Screen title={getRoundTitle(topicId)} onBack={navigation.goBack}>
      {round && entry && <ProblemPage key={round.currentIndex} round={round} entry={entry} />}
      {round && !entry && (
        <RoundSummary round={round} onRestart={startRound} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
