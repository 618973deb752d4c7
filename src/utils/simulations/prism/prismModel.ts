import type { SimulationInputs, SliderRange } from '../../../types/simulation';
import { traceSpectrum, type PrismSpectrum } from '../../optics/prismSpectrum';

export const ENTRY_RANGE: SliderRange = { min: 0, max: 89, step: 1 };
/** The index of ordinary glass, with which the Prism starts. */
export const DEFAULT_PRISM_INDEX = 1.52;

export type PrismValues = {
  apexDeg: number;
  entryDeg: number;
  showDeviationChart: boolean;
  showColorTable: boolean;
};

export type PrismInputs = SimulationInputs<PrismValues, 'material'>;

export interface PrismModel extends PrismInputs {
  spectrum: PrismSpectrum;
}

export function tracePrismModel(inputs: PrismInputs): PrismModel {
  const { values, media } = inputs;
  return { ...inputs, spectrum: traceSpectrum(media.material, values.apexDeg, values.entryDeg) };
}
