import { useEffect } from 'react';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { useToast } from '../../../component/overlays/ToastProvider';
import { speakSolution } from '../../../utils/formulas/spokenText';
import { TOTAL_REFLECTION_TITLE } from '../../../utils/formulas/solutions';
import { useCalculatorValues } from '../CalculatorProvider';

/** Announces each solution, and shows one toast on entering total internal reflection. */
export function useSolutionAlerts(): void {
  const { form, solution } = useCalculatorValues();
  const showToast = useToast();
  const isTotallyReflected = solution?.kind === 'totalInternalReflection';
  useAnnouncement(solution && speakSolution(form, solution));
  useEffect(() => {
    if (isTotallyReflected) {
      showToast(TOTAL_REFLECTION_TITLE);
    }
  }, [isTotallyReflected, showToast]);
}
