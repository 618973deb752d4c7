import { lruMemoize } from '@reduxjs/toolkit';
import { useDraftValues, type Draft } from '../../component/hooks/useDraft';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { PrismInputs } from '../../types/simulation';
import { traceSpectrum, type PrismSpectrum } from '../../utils/optics/prismSpectrum';

interface TracedPrism {
  inputs: PrismInputs;
  spectrum: PrismSpectrum;
  precision: number;
}

// The canvas, the readout, the notes and the table share one trace per move.
const traceLatestSpectrum = lruMemoize(traceSpectrum);

/** Returns the prism as the user sees it, and re-renders on every move of a drag. */
export function useTracedPrism(draft: Draft<PrismInputs>): TracedPrism {
  const inputs = useDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  const spectrum = traceLatestSpectrum(inputs.medium, inputs.apexDeg, inputs.entryDeg);
  return { inputs, spectrum, precision };
}
