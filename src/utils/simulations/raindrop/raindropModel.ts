import type { Medium } from '../../../types/material';
import { computeAngleBetween, ORIGIN } from '../../math/vectors';
import { computeIndexAtWavelength } from '../../optics/dispersion';
import { createArcFace } from '../../optics/faces';
import { computeRainbowEntryHeight } from '../../optics/rainbow';
import { AIR_INDEX } from '../../optics/snell';
import { SPECTRUM, type SpectralLine } from '../../optics/spectrum';
import type { Ray } from '../../optics/surfaces';
import { traceRay, type RayTrace } from '../../optics/traceRay';
import { LEFT, RIGHT } from '../definition/modelGeometry';

const DROP_FACE = createArcFace({ center: ORIGIN, radius: 1, startDeg: 0, sweepDeg: 360 });

export interface RaindropInputs {
  /** `entryHeight` is the ray's distance from the drop's axis, as a fraction of the radius. */
  values: Record<'entryHeight' | 'reflectionCount', number>;
  media: Record<'drop', Medium>;
}

interface DropRay {
  trace: RayTrace;
  /** Between the exit ray and the direction back to the Sun. */
  returnDeg: number;
}

interface ColoredDropRay extends DropRay {
  line: SpectralLine;
}

/** The drop's center is the origin, and the unit of length is its radius. */
export interface RaindropModel extends RaindropInputs {
  /** The ray at the wavelength of the material's listed index. */
  referenceRay: DropRay;
  /** The light that leaves the drop at each reflection, none of which is total. */
  transmittedRays: Ray[];
  coloredRays: ColoredDropRay[];
  rainbow: { entryHeight: number; angleDeg: number } | null;
}

/** Returns the sign of y on the half that light must enter to leave downward, toward an observer. */
export function getEntrySide(reflectionCount: number): number {
  return reflectionCount === 1 ? -1 : 1;
}

function traceDropRay(dropIndex: number, entryY: number, reflectionCount: number): DropRay {
  const drop = { id: 'drop', face: DROP_FACE, insideIndex: dropIndex, outsideIndex: AIR_INDEX };
  const origin = { x: -2, y: entryY };
  // Nothing reflects between equal media.
  const partialReflectionIndexes = dropIndex === AIR_INDEX ? [] : [1, 2].slice(0, reflectionCount);
  const trace = traceRay({ origin, direction: RIGHT }, [drop], { partialReflectionIndexes });
  return { trace, returnDeg: Math.abs(computeAngleBetween(LEFT, trace.finalRay.direction)) };
}

function traceRainbow(dropIndex: number, reflectionCount: number): RaindropModel['rainbow'] {
  const entryHeight = computeRainbowEntryHeight(dropIndex, reflectionCount);
  if (entryHeight === null) {
    return null;
  }
  return { entryHeight, angleDeg: traceDropRay(dropIndex, entryHeight, reflectionCount).returnDeg };
}

export function traceRaindrop(inputs: RaindropInputs): RaindropModel {
  const { entryHeight, reflectionCount } = inputs.values;
  const { drop } = inputs.media;
  const entryY = getEntrySide(reflectionCount) * entryHeight;
  const coloredRays = SPECTRUM.map(line => {
    const dropIndex = computeIndexAtWavelength(drop, line.wavelengthNm);
    return { line, ...traceDropRay(dropIndex, entryY, reflectionCount) };
  });
  return {
    ...inputs,
    referenceRay: traceDropRay(drop.refractiveIndex, entryY, reflectionCount),
    transmittedRays: Array.from(
      { length: reflectionCount },
      (_, count) => traceDropRay(drop.refractiveIndex, entryY, count).trace.finalRay,
    ),
    coloredRays,
    rainbow: traceRainbow(drop.refractiveIndex, reflectionCount),
  };
}
