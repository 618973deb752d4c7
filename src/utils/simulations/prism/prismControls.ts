import type { SliderRange } from '../../../types/simulation';
import { createRangeRule } from '../../forms/numberRules';

/** A material or a typed index may exceed this range. */
export const INDEX_SLIDER_RANGE: SliderRange = { min: 1, max: 2.5, step: 0.01 };
export const APEX_RANGE: SliderRange = { min: 20, max: 80, step: 1 };
export const ENTRY_RANGE: SliderRange = { min: 0, max: 89, step: 1 };

export const validateApex = createRangeRule('Apex angle', APEX_RANGE, '°');
export const validateEntry = createRangeRule('Entry angle', ENTRY_RANGE, '°');
