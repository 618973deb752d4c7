import { lruMemoize } from '@reduxjs/toolkit';
import { useDraft, useDraftValues, type Draft } from '../../component/hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { prismChanged, selectPrismInputs } from '../../store/inputs/prismSlice';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { PrismInputs } from '../../types/simulation';
import { traceSpectrum, type PrismSpectrum } from '../../utils/optics/prismSpectrum';

export interface PrismDraftProps {
  draft: Draft<PrismInputs>;
}

export function usePrismDraft(): Draft<PrismInputs> {
  const dispatch = useAppDispatch();
  const inputs = useAppSelector(selectPrismInputs);
  return useDraft(inputs, changes => dispatch(prismChanged(changes)));
}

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
