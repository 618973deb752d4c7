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

const traceLatestSpectrum = lruMemoize(traceSpectrum);

/** The canvas, its inset, the readout, the notes and the table share one trace. */
export function traceInputs({ medium, apexDeg, entryDeg }: PrismInputs): PrismSpectrum {
  return traceLatestSpectrum(medium, apexDeg, entryDeg);
}

/** Returns the prism for a readout. During a drag it has the draft's throttled values. */
export function useTracedPrism(draft: Draft<PrismInputs>): TracedPrism {
  const inputs = useThrottledDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  return { inputs, spectrum: traceInputs(inputs), precision };
}
