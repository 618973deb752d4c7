import { useCallback, useLayoutEffect, useMemo } from 'react';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppSelector, useAppStore } from '../../store/hooks';
import {
  roundOpened,
  selectMissedTemplateIds,
  selectOpenRound,
  selectUnfinishedRound,
} from '../../store/inputs/practiceRoundsSlice';
import type { PracticeProblem } from '../../types/practice';
import type { PracticeRound } from '../../types/practiceRound';
import { generateRoundProblems } from '../../utils/practice/generateProblems';
import { createRoundDefinition } from '../../utils/practice/practiceRound';
import { useDependencies } from '../shared/DependenciesContext';

interface OpenRound {
  /** Undefined until the round is opened, before the first frame. */
  round: PracticeRound | undefined;
  problems: PracticeProblem[];
  startNewRound(): void;
}

/** Opens the round of `seed`. Without one, continues the unfinished round or starts a new one. */
export function usePracticeRound(topicId: string, seed: number | undefined): OpenRound {
  const store = useAppStore();
  const { generateRandom } = useDependencies();

  const startNewRound = useCallback(() => {
    const missedTemplateIds = selectMissedTemplateIds(store.getState());
    store.dispatch(
      roundOpened(createRoundDefinition(topicId, generateRandom(), missedTemplateIds)),
    );
  }, [store, topicId, generateRandom]);

  useLayoutEffect(() => {
    const definition =
      seed === undefined
        ? selectUnfinishedRound(store.getState(), topicId)?.definition
        : { topicId, seed };
    if (definition === undefined) {
      startNewRound();
    } else {
      store.dispatch(roundOpened(definition));
    }
  }, [store, topicId, seed, startNewRound]);

  const openRound = useAppSelector(selectOpenRound);
  const round = openRound?.definition.topicId === topicId ? openRound : undefined;
  const definition = round?.definition;
  const problems = useMemo(
    () => (definition === undefined ? [] : generateRoundProblems(definition, getBuiltInMedium)),
    [definition],
  );
  return { round, problems, startNewRound };
}
