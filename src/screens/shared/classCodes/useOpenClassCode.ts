import { getBuiltInMaterials } from '../../../store/builtInMedia';
import { useAppDispatch } from '../../../store/hooks';
import { mysteryRoundStarted } from '../../../store/inputs/mysterySlice';
import type { ClassCodeContent } from '../../../types/classCode';
import { getMysteryMedium } from '../../../utils/practice/classCodes/mysterySeed';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that starts the round of a class code and opens its screen. */
export function useOpenClassCode(): (content: ClassCodeContent) => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return content => {
    if (content.kind === 'practice') {
      navigation.navigate(
        'PracticeRound',
        { topicId: content.topicId, seed: content.seed },
        { pop: true },
      );
    } else {
      dispatch(mysteryRoundStarted(getMysteryMedium(content.seed, getBuiltInMaterials())));
      navigation.navigate('MysteryMaterial', undefined, { pop: true });
    }
  };
}
