import type { FormulaId } from '../../types/calculator';
import type { FormulaDefinition } from '../../types/formula';
import { apparentDepth } from './definitions/depth/apparentDepth';
import { layeredDepth } from './definitions/depth/layeredDepth';
import { curvedSurface } from './definitions/lenses/curvedSurface';
import { lensAndScreen } from './definitions/lenses/lensAndScreen';
import { lensmaker } from './definitions/lenses/lensmaker';
import { lensPair } from './definitions/lenses/lensPair';
import { lensPower } from './definitions/lenses/lensPower';
import { magnification } from './definitions/lenses/magnification';
import { thinLens } from './definitions/lenses/thinLens';
import { minimumDeviation } from './definitions/prisms/minimumDeviation';
import { prism } from './definitions/prisms/prism';
import { thinPrism } from './definitions/prisms/thinPrism';
import { twoWavelengthRefraction } from './definitions/prisms/twoWavelengthRefraction';
import { brewster } from './definitions/reflection/brewster';
import { criticalAngle } from './definitions/reflection/criticalAngle';
import { escapeCircle } from './definitions/reflection/escapeCircle';
import { fibre } from './definitions/reflection/fibre';
import { relativeIndex } from './definitions/refraction/relativeIndex';
import { slab } from './definitions/refraction/slab';
import { snell } from './definitions/refraction/snell';
import { waveSpeeds } from './definitions/refraction/waveSpeeds';
import { frequency } from './definitions/waves/frequency';
import { lightSpeed } from './definitions/waves/lightSpeed';
import { travelTime } from './definitions/waves/travelTime';
import { wavelength } from './definitions/waves/wavelength';

/** Metro loads a module when its function is first called. */
const LOADERS: Record<FormulaId, () => FormulaDefinition> = {
  apparentDepth: () => apparentDepth,
  brewster: () => brewster,
  criticalAngle: () => criticalAngle,
  curvedSurface: () => curvedSurface,
  escapeCircle: () => escapeCircle,
  fibre: () => fibre,
  frequency: () => frequency,
  layeredDepth: () => layeredDepth,
  lensAndScreen: () => lensAndScreen,
  lensmaker: () => lensmaker,
  lensPair: () => lensPair,
  lensPower: () => lensPower,
  lightSpeed: () => lightSpeed,
  magnification: () => magnification,
  minimumDeviation: () => minimumDeviation,
  prism: () => prism,
  relativeIndex: () => relativeIndex,
  slab: () => slab,
  snell: () => snell,
  thinLens: () => thinLens,
  thinPrism: () => thinPrism,
  travelTime: () => travelTime,
  twoWavelengthRefraction: () => twoWavelengthRefraction,
  wavelength: () => wavelength,
  waveSpeeds: () => waveSpeeds,
};

export const FORMULA_IDS = Object.keys(LOADERS) as FormulaId[];

export function getFormula(formulaId: FormulaId): FormulaDefinition {
  return LOADERS[formulaId]();
}
