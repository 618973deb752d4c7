import type { Dispersion } from '../../types/material';
import { computeIndexAtWavelength } from './dispersion';
import { computeEntryFraction, tracePrism, type ExitedPrismRay, type PrismRay } from './prism';
import { RED_LINE, SPECTRUM, VIOLET_LINE, type SpectralLine } from './spectrum';

export type SpectralRay = PrismRay & { line: SpectralLine };
export type ExitedSpectralRay = ExitedPrismRay & { line: SpectralLine };

/** White light after a prism. Each list runs from red to violet. */
export interface PrismSpectrum {
  rays: SpectralRay[];
  exitedRays: ExitedSpectralRay[];
  /** The rays that do not exit through the second face. */
  reflectedRays: SpectralRay[];
  red: SpectralRay;
  violet: SpectralRay;
  /** Violet's deviation minus red's, or null unless both exit. */
  spreadDeg: number | null;
}

/** Traces the seven colors from one entry point. */
export function traceSpectrum(
  dispersion: Dispersion,
  apexDeg: number,
  entryDeg: number,
): PrismSpectrum {
  // Violet is bent the most, so it meets the second face nearest to the base.
  const violetIndex = computeIndexAtWavelength(dispersion, VIOLET_LINE.wavelengthNm);
  const entryFraction = computeEntryFraction(violetIndex, apexDeg, entryDeg);

  function traceLine(line: SpectralLine): SpectralRay {
    const refractiveIndex = computeIndexAtWavelength(dispersion, line.wavelengthNm);
    return { ...tracePrism(refractiveIndex, apexDeg, entryDeg, entryFraction), line };
  }

  const red = traceLine(RED_LINE);
  const violet = traceLine(VIOLET_LINE);
  const rays = [red, ...SPECTRUM.slice(1, -1).map(traceLine), violet];
  const haveBothExited = red.kind === 'exited' && violet.kind === 'exited';
  return {
    rays,
    exitedRays: rays.filter(ray => ray.kind === 'exited'),
    reflectedRays: rays.filter(ray => ray.kind !== 'exited'),
    red,
    violet,
    spreadDeg: haveBothExited ? violet.deviationDeg - red.deviationDeg : null,
  };
}
