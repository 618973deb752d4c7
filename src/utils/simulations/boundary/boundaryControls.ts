import type { SliderRange } from '../../../types/simulation';
import { createRangeRule } from '../../forms/numberRules';

export const INCIDENCE_RANGE: SliderRange = { min: 0, max: 89.9, step: 0.1 };
export const WAVELENGTH_RANGE: SliderRange = { min: 400, max: 700, step: 1 };

export const validateSliderIncidence = createRangeRule('Angle', INCIDENCE_RANGE, '°');
export const validateWavelength = createRangeRule('Wavelength', WAVELENGTH_RANGE, ' nm');
