import type { Point, Viewport } from '../../types/geometry';
import type { LightSegment } from '../../types/instruments';
import type { Scene } from '../../types/scene';
import { computeDistance, computeDotProduct, computeHeading } from '../math/vectors';
import { REFERENCE_WAVELENGTH_NM } from '../optics/dispersion';
import { computeWavelengthInMedium } from '../optics/waves';
import { computeEdgeDistance } from '../scene/canvasLayout';
import { computeDiagonal } from '../scene/viewport';

// These lengths are fractions of the shorter side of the canvas.
const REFERENCE_SPACING_FRACTION = 0.056;
const BEAM_WIDTH_FRACTION = 0.135;

/** The beam narrows so that it covers at most this many full widths of any surface. */
const MAX_FOOTPRINT_RATIO = 2.2;
/** Limits the width of the beam that follows grazing incidence. */
const MIN_COSINE = 1e-3;
/** The last beam continues this many widths past the canvas's edge, which it may meet obliquely. */
const END_MARGIN_RATIO = 2;
const MAX_TRAIN_COUNT = 6;
/** The period is proportional to the wavelength, so that every color has one speed in a vacuum. */
const PERIOD_MS_PER_NM = 1.5;
/** A new period restarts the animation, so a drag of the wavelength changes it in steps. */
const PERIOD_STEP_MS = 50;

/** Returns the segments up to the first one that starts another ray. */
function getFirstRay(lightPath: Scene['lightPath']): Scene['lightPath'] {
  const lastIndex = lightPath.findIndex(({ end }, index) => lightPath[index + 1]?.start !== end);
  return lightPath.slice(0, lastIndex + 1);
}

function computeCosine(normal: Point, { direction }: LightSegment): number {
  return Math.max(MIN_COSINE, Math.abs(computeDotProduct(normal, direction)));
}

/** Returns the width of each segment's beam. Beams that meet cover the same part of the surface. */
function computeBeamWidths(segments: readonly LightSegment[], fullWidth: number): number[] {
  let relativeWidth = 1;
  let maxFootprint = MAX_FOOTPRINT_RATIO;
  const relativeWidths = segments.map((segment, index) => {
    const ownWidth = relativeWidth;
    if (segment.hit !== null) {
      const normal = segment.hit.forwardNormal;
      const footprint = ownWidth / computeCosine(normal, segment);
      maxFootprint = Math.max(maxFootprint, footprint);
      relativeWidth = footprint * computeCosine(normal, segments[index + 1] ?? segment);
    }
    return ownWidth;
  });
  return relativeWidths.map(width => (width * fullWidth * MAX_FOOTPRINT_RATIO) / maxFootprint);
}

/** Returns the heading of `normal` or of its reverse, whichever is nearer to `direction`. */
function computeForwardHeading(direction: Point, normal = direction): number {
  return computeHeading(normal) + (computeDotProduct(normal, direction) < 0 ? 180 : 0);
}

/**
 * Widens the light path into a beam of crests. The phase is continuous along the path and each
 * medium divides the spacing by its index, so by Snell's law the crests join at every surface.
 */
export function addWaves(scene: Scene, wavelengthNm: number, viewport: Viewport): Scene {
  const segments = getFirstRay(scene.lightPath).slice(0, MAX_TRAIN_COUNT);
  const canvasSide = Math.min(viewport.width, viewport.height);
  const aperture = segments[0]?.aperture ?? Infinity;
  const fullWidth = Math.min(canvasSide * BEAM_WIDTH_FRACTION, aperture / MAX_FOOTPRINT_RATIO);
  // A grazing ray can run for hundreds of canvas widths, and each crest takes native memory.
  const maxLength = computeDiagonal(viewport) + END_MARGIN_RATIO * fullWidth;
  const beamWidths = computeBeamWidths(segments, fullWidth);
  const pointsPerNm = (canvasSide * REFERENCE_SPACING_FRACTION) / REFERENCE_WAVELENGTH_NM;
  const periodMs = Math.round((wavelengthNm * PERIOD_MS_PER_NM) / PERIOD_STEP_MS) * PERIOD_STEP_MS;

  // Cycles are counted from the first hit, where a drag leaves the crests in position.
  let cycleCount = 0;
  const waves = segments.map((segment, index) => {
    const { id, start, direction, color, hit } = segment;
    const length =
      hit === null
        ? computeEdgeDistance({ origin: start, direction }, viewport) + END_MARGIN_RATIO * fullWidth
        : computeDistance(start, segment.end);
    const spacing = computeWavelengthInMedium(wavelengthNm, segment.refractiveIndex) * pointsPerNm;
    const startCycleCount = index === 0 ? -length / spacing : cycleCount;
    cycleCount = startCycleCount + length / spacing;
    return {
      id,
      start,
      color,
      length: Math.min(length, maxLength),
      spacing,
      periodMs,
      headingDeg: computeHeading(direction),
      beamWidth: beamWidths[index] ?? 0,
      overhang: (fullWidth * MAX_FOOTPRINT_RATIO) / 2,
      startNormalDeg: computeForwardHeading(direction, segments[index - 1]?.hit?.forwardNormal),
      endNormalDeg: computeForwardHeading(direction, hit?.forwardNormal) + 180,
      crestOffset: (Math.ceil(startCycleCount) - startCycleCount) * spacing,
    };
  });
  const beamWidth = Math.ceil(beamWidths[0] ?? 0);
  return {
    ...scene,
    waves,
    lamps: scene.lamps.map(lamp => ({ ...lamp, kind: 'beam', beamWidth })),
  };
}
