import type { IconName } from '../../component/text/Icon';
import type { ColorName } from '../../component/theme/colors';
import type { ProblemOutcome } from '../../types/practiceRound';

interface OutcomeStyle {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const OUTCOME_STYLES: Record<ProblemOutcome | 'open' | 'current', OutcomeStyle> = {
  open: { label: 'Not answered', icon: 'circle-outline', color: 'textMuted' },
  current: { label: 'Current problem', icon: 'circle-slice-8', color: 'accentText' },
  correct: { label: 'Right first time', icon: 'check-circle', color: 'success' },
  corrected: { label: 'Right on another try', icon: 'check-circle-outline', color: 'accentText' },
  revealed: { label: 'Solution shown', icon: 'eye-circle-outline', color: 'textMuted' },
};
