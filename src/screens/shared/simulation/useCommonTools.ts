import { useState } from 'react';
import type { ToolbarItem } from '../../../component/layout/Toolbar';
import type { AnswerMode } from '../../../types/scene';

interface CommonTools {
  commonItems: ToolbarItem[];
  /** Whether the caller shows its `AnswerModeControl`. */
  areModesOpen: boolean;
}

/** Returns the Answers and More items that every simulation's toolbar has. */
export function useCommonTools(answerMode: AnswerMode, onOpenMore: () => void): CommonTools {
  const [areModesOpen, setAreModesOpen] = useState(false);
  const hidesAnswers = answerMode !== 'all';
  return {
    commonItems: [
      {
        icon: hidesAnswers ? 'eye-off-outline' : 'eye-outline',
        label: 'Answers',
        spokenLabel: hidesAnswers ? 'Answers, hidden' : 'Answers',
        isExpanded: areModesOpen,
        isHighlighted: areModesOpen || hidesAnswers,
        onPress: () => setAreModesOpen(!areModesOpen),
      },
      { icon: 'tune-variant', label: 'More', onPress: onOpenMore },
    ],
    areModesOpen,
  };
}
