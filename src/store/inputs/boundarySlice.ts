import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BoundaryInputs, BoundaryOptions } from '../../types/simulation';
import { REFERENCE_WAVELENGTH_NM } from '../../utils/optics/dispersion';
import { getBuiltInMedium } from '../builtInMedia';

export const DEFAULT_BOUNDARY_INPUTS: BoundaryInputs = {
  topMedium: getBuiltInMedium('air'),
  bottomMedium: getBuiltInMedium('water'),
  incidenceDeg: 45,
  wavelengthNm: REFERENCE_WAVELENGTH_NM,
  polarization: 'unpolarized',
  options: {
    showProtractor: false,
    showWavelengthControl: false,
    showWavefronts: false,
    showPolarizationControl: false,
    showRefractionChart: false,
    showReflectanceChart: false,
    hidePartialReflection: false,
    hideAnswers: false,
  },
};

export const boundarySlice = createSlice({
  name: 'boundary',
  initialState: DEFAULT_BOUNDARY_INPUTS,
  reducers: {
    /** A control of the Lab changed. */
    boundaryChanged(state, { payload }: PayloadAction<Partial<BoundaryInputs>>) {
      Object.assign(state, payload);
    },
    /** Another screen sent inputs to the Lab, which also switches to the Boundary experiment. */
    boundaryLoaded(state, { payload }: PayloadAction<Partial<BoundaryInputs>>) {
      Object.assign(state, payload);
    },
    mediaSwapped(state) {
      [state.topMedium, state.bottomMedium] = [state.bottomMedium, state.topMedium];
    },
    boundaryOptionsChanged(state, { payload }: PayloadAction<Partial<BoundaryOptions>>) {
      Object.assign(state.options, payload);
      // A hidden control must not affect the results.
      if (!state.options.showWavelengthControl) {
        state.wavelengthNm = DEFAULT_BOUNDARY_INPUTS.wavelengthNm;
      }
      if (!state.options.showPolarizationControl) {
        state.polarization = DEFAULT_BOUNDARY_INPUTS.polarization;
      }
    },
  },
  selectors: {
    selectBoundaryInputs: state => state,
  },
});

export const { boundaryChanged, boundaryLoaded, mediaSwapped, boundaryOptionsChanged } =
  boundarySlice.actions;
export const { selectBoundaryInputs } = boundarySlice.selectors;
