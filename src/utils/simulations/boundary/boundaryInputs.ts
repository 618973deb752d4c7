import type { Medium } from '../../../types/material';
import type { BoundaryInputs, BoundaryOptions } from '../../../types/simulation';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';

const NO_INSTRUMENTS: BoundaryOptions = {
  showProtractor: false,
  showWavelengthControl: false,
  showWavefronts: false,
  showPolarizationControl: false,
  showRefractionChart: false,
  showReflectanceChart: false,
  hidePartialReflection: false,
  hideAnswers: false,
};

/** Creates inputs for unpolarized light of 589 nm, with no instruments. */
export function createBoundaryInputs(
  topMedium: Medium,
  bottomMedium: Medium,
  incidenceDeg: number,
): BoundaryInputs {
  return {
    topMedium,
    bottomMedium,
    incidenceDeg,
    wavelengthNm: REFERENCE_WAVELENGTH_NM,
    polarization: 'unpolarized',
    options: NO_INSTRUMENTS,
  };
}
