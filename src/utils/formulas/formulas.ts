import type { FormulaId } from '../../types/calculator';
import type { FormulaDefinition } from '../../types/formula';
import { apparentDepth } from './definitions/depth/apparentDepth';
import { layeredDepth } from './definitions/depth/layeredDepth';
import { curvedSurface } from './definitions/lenses/curvedSurface';
import { lensmaker } from './definitions/lenses/lensmaker';
import { lensPair } from './definitions/lenses/lensPair';
import { lensPower } from './definitions/lenses/lensPower';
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

export const FORMULAS: Record<FormulaId, FormulaDefinition> = {
  apparentDepth,
  brewster,
  criticalAngle,
  curvedSurface,
  escapeCircle,
  fibre,
  frequency,
  layeredDepth,
  lensmaker,
  lensPair,
  lensPower,
  lightSpeed,
  minimumDeviation,
  prism,
  relativeIndex,
  slab,
  snell,
  thinLens,
  thinPrism,
  travelTime,
  twoWavelengthRefraction,
  wavelength,
  waveSpeeds,
};

export interface FormulaTopic {
  title: string;
  formulas: readonly FormulaDefinition[];
}

/** The sections of the formula picker. */
export const FORMULA_TOPICS: readonly FormulaTopic[] = [
  { title: 'Refraction', formulas: [snell, relativeIndex, waveSpeeds, slab] },
  { title: 'Reflection', formulas: [criticalAngle, escapeCircle, fibre, brewster] },
  { title: 'Speed and waves', formulas: [lightSpeed, wavelength, frequency, travelTime] },
  { title: 'Depth', formulas: [apparentDepth, layeredDepth] },
  { title: 'Prisms', formulas: [prism, minimumDeviation, thinPrism, twoWavelengthRefraction] },
  { title: 'Lenses', formulas: [thinLens, lensPower, lensPair, lensmaker, curvedSurface] },
];
