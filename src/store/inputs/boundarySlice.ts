import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BoundaryInputs, BoundaryOptions } from '../../types/simulation';
import { createBoundaryInputs } from '../../utils/simulations/boundary/boundaryInputs';
import { getBuiltInMedium } from '../builtInMedia';

const initialState = createBoundaryInputs(getBuiltInMedium('air'), getBuiltInMedium('water'), 45);

export const boundarySlice = createSlice({
  name: 'boundary',
  initialState,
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
        state.wavelengthNm = initialState.wavelengthNm;
      }
      if (!state.options.showPolarizationControl) {
        state.polarization = initialState.polarization;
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
