import { useEffect, useRef } from 'react';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { useToast } from '../../../component/overlays/ToastProvider';
import { speakSolution } from '../../../utils/formulas/spokenText';
import { useDeferredCalculatorValues } from '../CalculatorProvider';

/** Longer than the interval between two digits, of which the first alone can give a reflection. */
const TOAST_DELAY_MS = 800;

/** Announces each solution, and shows one toast when typing stops in total internal reflection. */
export function useSolutionAlerts(): void {
  const { form, solution } = useDeferredCalculatorValues();
  const showToast = useToast();
  const hideToast = useRef<() => void>(null);
  useAnnouncement(solution && speakSolution(form, solution));
  useEffect(() => {
    if (solution?.kind !== 'totalInternalReflection') {
      hideToast.current?.();
      hideToast.current = null;
      return;
    }
    const timer = setTimeout(() => {
      hideToast.current ??= showToast(solution.notice.title);
    }, TOAST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [solution, showToast]);
}
