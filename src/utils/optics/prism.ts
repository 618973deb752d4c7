// A prism stands in air with its apex at the origin, its base below and faces of length 1.
// Light enters the left face (the first) and is bent toward the base at the right one (the second).
import type { Point } from '../../types/geometry';
import { cosDeg } from '../math/angles';
import { computeAngleBetween, createDirection, movePoint, scaleVector } from '../math/vectors';
import { createFlatFace } from './faces';
import {
  AIR_INDEX,
  computeCriticalAngle,
  computeRefractionAngle,
  refractRay,
  solveIndex,
} from './snell';
import type { Surface } from './surfaces';
import { endTrace, traceRay, type RayTrace } from './traceRay';

/** The entry and at most four reflections. */
const MAX_HIT_COUNT = 5;

interface PrismTrace {
  entryPoint: Point;
  trace: RayTrace;
  firstRefractionDeg: number;
  /** Negative when `firstRefractionDeg` exceeds the apex angle. */
  secondIncidenceDeg: number;
}

export interface ExitedPrismRay extends PrismTrace {
  kind: 'exited';
  /** From the second face's normal: positive toward the base, negative toward the apex. */
  exitDeg: number;
  deviationDeg: number;
}

export type PrismRay =
  | ExitedPrismRay
  | (PrismTrace & { kind: 'totalInternalReflection' })
  // Possible only for an apex angle of 90° or more.
  | (PrismTrace & { kind: 'missesSecondFace' });

type MinimumDeviation =
  | { kind: 'exited'; entryDeg: number; deviationDeg: number }
  // No entry angle lets a ray exit unless the apex angle is below `maxApexDeg`.
  | { kind: 'totalInternalReflection'; maxApexDeg: number };

type PrismVertices = [apex: Point, right: Point, left: Point];

export function getPrismVertices(apexDeg: number): PrismVertices {
  return [{ x: 0, y: 0 }, createDirection(90 - apexDeg / 2), createDirection(90 + apexDeg / 2)];
}

function createPrismSurfaces([apex, right, left]: PrismVertices, insideIndex: number): Surface[] {
  const media = { insideIndex, outsideIndex: AIR_INDEX };
  return [
    { id: 'first', face: createFlatFace({ start: left, end: apex }), ...media },
    { id: 'second', face: createFlatFace({ start: apex, end: right }), ...media },
    { id: 'base', face: createFlatFace({ start: right, end: left }), ...media },
  ];
}

/** Returns the distance from the apex at which a ray must enter to reach the second face. */
export function computeEntryFraction(
  refractiveIndex: number,
  apexDeg: number,
  entryDeg: number,
): number {
  const refractionDeg = computeRefractionAngle(AIR_INDEX, refractiveIndex, entryDeg);
  const cornerFraction = cosDeg(apexDeg - refractionDeg) / cosDeg(refractionDeg);
  return apexDeg - refractionDeg < 90 ? Math.min(0.5, 0.9 * cornerFraction) : 0.5;
}

/**
 * Traces one wavelength. `apexDeg` is in (0, 180) and `entryDeg` in (-90, 90). The trace follows the
 * partial reflection at each hit of `partialReflectionIndexes`.
 */
export function tracePrism(
  refractiveIndex: number,
  apexDeg: number,
  entryDeg: number,
  entryFraction = computeEntryFraction(refractiveIndex, apexDeg, entryDeg),
  partialReflectionIndexes: readonly number[] = [],
): PrismRay {
  const [apex, right, left] = getPrismVertices(apexDeg);
  const surfaces = createPrismSurfaces([apex, right, left], refractiveIndex);
  const entryPoint = scaleVector(left, entryFraction);
  const direction = createDirection(apexDeg / 2 - entryDeg);
  // A ray that grazes a face, before or after the prism, must not meet the vertex at its end.
  const origin = movePoint(entryPoint, direction, -0.9 * entryFraction);
  const trace = endTrace(
    traceRay({ origin, direction }, surfaces, {
      maxHitCount: MAX_HIT_COUNT,
      partialReflectionIndexes,
    }),
    'escaped',
    (hit, hitIndex) => hitIndex > 0 && hit.kind === 'refracted',
  );

  const secondHit = trace.hits[1];
  const firstRefractionDeg = computeRefractionAngle(AIR_INDEX, refractiveIndex, entryDeg);
  const secondIncidenceDeg = apexDeg - firstRefractionDeg;
  const prismTrace = { entryPoint, trace, firstRefractionDeg, secondIncidenceDeg };
  if (secondHit?.surfaceId !== 'second') {
    return { ...prismTrace, kind: 'missesSecondFace' };
  }
  if (secondHit.kind !== 'refracted') {
    return { ...prismTrace, kind: 'totalInternalReflection' };
  }
  return {
    ...prismTrace,
    kind: 'exited',
    exitDeg: computeAngleBetween(secondHit.forwardNormal, secondHit.outgoingDirection),
    deviationDeg: computeAngleBetween(direction, secondHit.outgoingDirection),
  };
}

/** The deviation is least when the ray crosses the prism symmetrically. */
export function computeMinimumDeviation(
  refractiveIndex: number,
  apexDeg: number,
): MinimumDeviation {
  const refraction = refractRay(refractiveIndex, AIR_INDEX, apexDeg / 2);
  if (refraction.kind === 'totalInternalReflection') {
    return { kind: 'totalInternalReflection', maxApexDeg: 2 * refraction.criticalAngleDeg };
  }
  const entryDeg = refraction.refractionDeg;
  return { kind: 'exited', entryDeg, deviationDeg: 2 * entryDeg - apexDeg };
}

/** Inverts `computeMinimumDeviation`. Returns null when the entry angle is not in (0, 90]. */
export function solveIndexFromMinimumDeviation(
  deviationDeg: number,
  apexDeg: number,
): number | null {
  const entryDeg = (apexDeg + deviationDeg) / 2;
  const solution = solveIndex(AIR_INDEX, entryDeg, apexDeg / 2);
  const isPossible = solution.kind === 'solved' && entryDeg > 0 && entryDeg <= 90;
  return isPossible ? solution.refractiveIndex : null;
}

/** Returns the least entry angle at which a ray exits the second face, or null when none does. */
export function computeMinimumEntryAngle(refractiveIndex: number, apexDeg: number): number | null {
  const criticalAngleDeg = computeCriticalAngle(refractiveIndex, AIR_INDEX) ?? 90;
  const reversed = refractRay(refractiveIndex, AIR_INDEX, Math.max(0, apexDeg - criticalAngleDeg));
  return reversed.kind === 'refracted' ? reversed.refractionDeg : null;
}
