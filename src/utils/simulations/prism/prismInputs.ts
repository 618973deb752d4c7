import type { Medium } from '../../../types/material';
import type { PrismInputs } from '../../../types/simulation';

/** Creates inputs with no instruments. */
export function createPrismInputs(medium: Medium, apexDeg: number, entryDeg: number): PrismInputs {
  return {
    medium,
    apexDeg,
    entryDeg,
    options: { showColorTable: false, showDeviationChart: false },
  };
}
