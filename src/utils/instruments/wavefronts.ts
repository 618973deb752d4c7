import type { Size } from '../../types/geometry';
import { REFERENCE_WAVELENGTH_NM } from '../optics/dispersion';
import { computeWavelengthInMedium } from '../optics/waves';
import { cosDeg, DOWN_DEG, UP_DEG } from '../math/angles';
import { computeDiagonal } from '../scene/viewport';
import type { BoundaryDiagram } from '../simulations/boundary/boundaryDiagram';
import { computeBoundaryLayout } from '../simulations/boundary/boundaryLayout';

/** The distance between drawn crests of 589 nm light in a vacuum, as a fraction of `sourceRadius`. */
const REFERENCE_SPACING_FRACTION = 0.17;
const BEAM_WIDTH_FRACTION = 0.42;

/** Parallel crests that travel along one ray. Distances are from the point of incidence. */
export interface WaveTrain {
  id: 'incident' | 'reflected' | 'refracted';
  /** The medium to which the crests are clipped. */
  side: 'top' | 'bottom';
  /** The direction of travel. */
  headingDeg: number;
  startDistance: number;
  endDistance: number;
  /** At phase 0 a crest lies at every multiple of this distance. */
  spacing: number;
  beamWidth: number;
}

/** Returns the greatest distance that a crest extends to each side of its ray. */
export function computeCrestExtent({ hasWavefronts }: BoundaryDiagram, size: Size): number {
  return hasWavefronts ? (computeBoundaryLayout(size).sourceRadius * BEAM_WIDTH_FRACTION) / 2 : 0;
}

/**
 * Returns the incident wave and the refracted or totally reflected one. Both cover the same length
 * of the boundary and have a crest at the point of incidence together, so their crests meet.
 */
export function createWaveTrains(diagram: BoundaryDiagram, size: Size): WaveTrain[] {
  const { result, wavelengthNm = REFERENCE_WAVELENGTH_NM } = diagram;
  const { n1, n2, incidenceDeg, refraction } = result;
  const { sourceRadius } = computeBoundaryLayout(size);
  const pointsPerNm = (sourceRadius * REFERENCE_SPACING_FRACTION) / REFERENCE_WAVELENGTH_NM;
  const outgoingDeg = refraction.kind === 'refracted' ? refraction.refractionDeg : incidenceDeg;
  const maxCosine = cosDeg(Math.min(incidenceDeg, outgoingDeg));
  const coveredLength = Math.min((sourceRadius * BEAM_WIDTH_FRACTION) / maxCosine, sourceRadius);

  const incidentTrain: WaveTrain = {
    id: 'incident',
    side: 'top',
    headingDeg: DOWN_DEG - incidenceDeg,
    startDistance: -sourceRadius,
    endDistance: sourceRadius / 2,
    spacing: computeWavelengthInMedium(wavelengthNm, n1) * pointsPerNm,
    beamWidth: coveredLength * cosDeg(incidenceDeg),
  };
  if (diagram.hidesOutcome) {
    return [incidentTrain];
  }
  const extent = { startDistance: -sourceRadius / 2, endDistance: computeDiagonal(size) / 2 };
  if (refraction.kind === 'totalInternalReflection') {
    const headingDeg = UP_DEG + incidenceDeg;
    return [incidentTrain, { ...incidentTrain, ...extent, id: 'reflected', headingDeg }];
  }
  const refractedTrain: WaveTrain = {
    ...extent,
    id: 'refracted',
    side: 'bottom',
    headingDeg: DOWN_DEG - outgoingDeg,
    spacing: computeWavelengthInMedium(wavelengthNm, n2) * pointsPerNm,
    beamWidth: coveredLength * cosDeg(outgoingDeg),
  };
  return [incidentTrain, refractedTrain];
}
