import { useCallback, useLayoutEffect } from 'react';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppSelector, useAppStore } from '../../store/hooks';
import {
  roundResumed,
  roundStarted,
  selectPracticeRound,
} from '../../store/inputs/practiceRoundsSlice';
import type { PracticeRound } from '../../types/practice';
import { generateRoundProblems } from '../../utils/practice/generateProblems';
import { isFinished } from '../../utils/practice/practiceRound';
import { createProblemSource } from '../../utils/practice/problemSource';
import { useDependencies } from '../shared/DependenciesContext';

/** Continues the unfinished round of `topicId` or starts one. The function starts another. */
export function usePracticeRound(topicId: string | null): [PracticeRound | undefined, () => void] {
  const store = useAppStore();
  const { generateRandom } = useDependencies();

  const startRound = useCallback(() => {
    const source = createProblemSource(generateRandom, getBuiltInMedium);
    store.dispatch(roundStarted({ topicId, problems: generateRoundProblems(topicId, source) }));
  }, [store, topicId, generateRandom]);

  useLayoutEffect(() => {
    const latestRound = selectPracticeRound(store.getState(), topicId);
    if (latestRound === undefined || isFinished(latestRound)) {
      startRound();
    } else {
      store.dispatch(roundResumed({ topicId }));
    }
  }, [store, topicId, startRound]);

  return [useAppSelector(state => selectPracticeRound(state, topicId)), startRound];
}
