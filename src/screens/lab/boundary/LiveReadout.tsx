// During a drag only these strings re-render. The views around them show the committed values to
// screen readers and stay as they are.
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import { solveBoundaryInputs } from '../../../utils/simulations/boundary/boundaryModel';
import {
  formatBoundaryReadout,
  type BoundaryReadout,
} from '../../../utils/simulations/boundary/boundaryReadout';
import type { BoundaryDraftProps } from './useBoundaryDraft';

const ReadoutContext = createContext<BoundaryReadout | null>(null);

interface LiveReadoutProviderProps extends BoundaryDraftProps {
  children: ReactNode;
}

export function LiveReadoutProvider({ draft, children }: LiveReadoutProviderProps): ReactElement {
  const inputs = useThrottledDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  const readout = formatBoundaryReadout(inputs, solveBoundaryInputs(inputs), precision);
  return <ReadoutContext value={readout}>{children}</ReadoutContext>;
}

interface LiveValueProps {
  selectValue(readout: BoundaryReadout): string;
}

export function LiveValue({ selectValue }: LiveValueProps): string {
  const readout = useContext(ReadoutContext);
  if (readout === null) {
    throw new Error('LiveValue requires a LiveReadoutProvider ancestor');
  }
  return selectValue(readout);
}
