import type { FormulaId } from '../../types/calculator';
import type { FormulaDefinition } from '../../types/formula';
import { apparentDepth } from './definitions/apparentDepth';
import { brewster } from './definitions/brewster';
import { criticalAngle } from './definitions/criticalAngle';
import { fibre } from './definitions/fibre';
import { lightSpeed } from './definitions/lightSpeed';
import { minimumDeviation } from './definitions/minimumDeviation';
import { prism } from './definitions/prism';
import { slab } from './definitions/slab';
import { snell } from './definitions/snell';
import { travelTime } from './definitions/travelTime';
import { twoWavelengthRefraction } from './definitions/twoWavelengthRefraction';
import { wavelength } from './definitions/wavelength';

/** In the order of the formula picker. */
export const FORMULAS: Record<FormulaId, FormulaDefinition> = {
  snell,
  criticalAngle,
  lightSpeed,
  wavelength,
  travelTime,
  apparentDepth,
  brewster,
  minimumDeviation,
  prism,
  twoWavelengthRefraction,
  slab,
  fibre,
};
