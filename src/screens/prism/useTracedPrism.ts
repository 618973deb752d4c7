import { lruMemoize } from '@reduxjs/toolkit';
import { useThrottledDraftValues, type Draft } from '../../component/hooks/useDraft';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { PrismInputs } from '../../types/simulation';
import { traceSpectrum, type PrismSpectrum } from '../../utils/optics/prismSpectrum';

interface TracedPrism {
  inputs: PrismInputs;
  spectrum: PrismSpectrum;
  precision: number;
}

// The readout, the notes and the table share one trace.
const traceLatestSpectrum = lruMemoize(traceSpectrum);

/** Returns the prism for a readout. During a drag it has the draft's throttled values. */
export function useTracedPrism(draft: Draft<PrismInputs>): TracedPrism {
  const inputs = useThrottledDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  const spectrum = traceLatestSpectrum(inputs.medium, inputs.apexDeg, inputs.entryDeg);
  return { inputs, spectrum, precision };
}
