import type { Medium } from '../../../types/material';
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

/** A medium without dispersion stands for one wavelength, unless it is a vacuum. */
export function isMonochromatic({ cauchyB, refractiveIndex }: Medium): boolean {
  return cauchyB === 0 && refractiveIndex > 1;
}
