import type { ReactElement } from 'react';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { getRoundTitle } from '../../utils/practice/practiceTopics';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { ProblemPage } from './ProblemPage';
import { RoundSummary } from './RoundSummary';
import { usePracticeRound } from './usePracticeRound';

export function PracticeRoundScreen({
  navigation,
  route,
}: RootScreenProps<'PracticeRound'>): ReactElement {
  const { topicId } = route.params;
  const [round, startRound] = usePracticeRound(topicId);
  const { isShort } = useWindowLayout();
  const entry = round?.entries[round.currentIndex];
  return (
    <Screen title={getRoundTitle(topicId)} hasReadableWidth={!isShort} onBack={navigation.goBack}>
      {round && entry && <ProblemPage key={round.currentIndex} round={round} entry={entry} />}
      {round && !entry && (
        <RoundSummary round={round} onRestart={startRound} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
