import type { Dispersion } from '../../types/material';
import { computeIndexAtWavelength } from './dispersion';
import { computeEntryFraction, tracePrism, type ExitedPrismRay, type PrismRay } from './prism';
import { RED_LINE, SPECTRUM, VIOLET_LINE, type SpectralLine } from './spectrum';

export type SpectralRay = PrismRay & { line: SpectralLine; refractiveIndex: number };
export type ExitedSpectralRay = SpectralRay & ExitedPrismRay;

/** White light after a prism. Each list runs from red to violet. */
export interface PrismSpectrum {
  apexDeg: number;
  entryDeg: number;
  rays: SpectralRay[];
  exitedRays: ExitedSpectralRay[];
  /** The rays that do not exit through the second face. */
  reflectedRays: SpectralRay[];
  red: SpectralRay;
  violet: SpectralRay;
  /** Violet's deviation minus red's, or null unless both exit. */
  spreadDeg: number | null;
}

/** Traces the seven colors from one entry point. An index is relative to the surroundings. */
export function traceColors(
  computeIndex: (wavelengthNm: number) => number,
  apexDeg: number,
  entryDeg: number,
): PrismSpectrum {
  // Violet is bent the most, so it meets the second face nearest to the base.
  const violetIndex = computeIndex(VIOLET_LINE.wavelengthNm);
  const entryFraction = computeEntryFraction(violetIndex, apexDeg, entryDeg);

  function traceLine(line: SpectralLine): SpectralRay {
    const refractiveIndex = computeIndex(line.wavelengthNm);
    const ray = tracePrism(refractiveIndex, apexDeg, entryDeg, entryFraction);
    return { ...ray, line, refractiveIndex };
  }

  const red = traceLine(RED_LINE);
  const violet = traceLine(VIOLET_LINE);
  const rays = [red, ...SPECTRUM.slice(1, -1).map(traceLine), violet];
  const haveBothExited = red.kind === 'exited' && violet.kind === 'exited';
  return {
    apexDeg,
    entryDeg,
    rays,
    exitedRays: rays.filter(ray => ray.kind === 'exited'),
    reflectedRays: rays.filter(ray => ray.kind !== 'exited'),
    red,
    violet,
    spreadDeg: haveBothExited ? violet.deviationDeg - red.deviationDeg : null,
  };
}

export function traceSpectrum(
  dispersion: Dispersion,
  apexDeg: number,
  entryDeg: number,
): PrismSpectrum {
  return traceColors(
    wavelengthNm => computeIndexAtWavelength(dispersion, wavelengthNm),
    apexDeg,
    entryDeg,
  );
}
