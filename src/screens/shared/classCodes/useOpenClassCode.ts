import { getBuiltInMaterials } from '../../../store/builtInMedia';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { mysteryRoundStarted, selectMystery } from '../../../store/inputs/mysterySlice';
import type { RootState } from '../../../store/rootReducer';
import type { ClassCodeContent } from '../../../types/classCode';
import { hasUnansweredReadings } from '../../../utils/practical/mystery/mysteryRound';
import { getMysteryMedium } from '../../../utils/practice/classCodes/mysterySeed';
import { useAppNavigation } from '../useAppNavigation';

/** Returns whether the unanswered Mystery round already hides the material of `seed`. */
function isMysteryOpen(state: RootState, seed: number): boolean {
  const { round } = selectMystery(state);
  const { materialId, refractiveIndex } = getMysteryMedium(seed, getBuiltInMaterials());
  return (
    round?.answer === null &&
    round.medium.materialId === materialId &&
    round.medium.refractiveIndex === refractiveIndex
  );
}

/** Returns whether opening `content` would discard the readings of an unanswered Mystery round. */
export function useDiscardsReadings(content: ClassCodeContent): boolean {
  return useAppSelector(
    state =>
      content.kind === 'mystery' &&
      hasUnansweredReadings(selectMystery(state).round) &&
      !isMysteryOpen(state, content.seed),
  );
}

/** Returns a function that starts or continues the round of a class code, and opens its screen. */
export function useOpenClassCode(): (content: ClassCodeContent) => void {
  const navigation = useAppNavigation();
  const { dispatch, getState } = useAppStore();
  return content => {
    const { seed } = content;
    if (content.kind === 'practice') {
      navigation.navigate('PracticeRound', { topicId: content.topicId, seed }, { pop: true });
      return;
    }
    if (!isMysteryOpen(getState(), seed)) {
      dispatch(mysteryRoundStarted(getMysteryMedium(seed, getBuiltInMaterials())));
    }
    navigation.navigate('MysteryMaterial', undefined, { pop: true });
  };
}
