import { useIsFocused } from '@react-navigation/native';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import type { PrismInputs } from '../../types/simulation';
import { describePrismOutcome } from '../../utils/simulations/prism/describePrismPassage';
import { capitalizeFirstLetter } from '../../utils/text/text';

/** Announces the outcome while the calling screen is focused. */
export function usePrismAnnouncement(inputs: PrismInputs): void {
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? capitalizeFirstLetter(describePrismOutcome(inputs)) : null);
}
