import type { Point, Viewport } from '../../types/geometry';
import type { LightSegment } from '../../types/instruments';
import type { Scene } from '../../types/scene';
import { computeDistance, computeDotProduct, computeHeading } from '../math/vectors';
import { REFERENCE_WAVELENGTH_NM } from '../optics/dispersion';
import { RAY_COLOR, WHITE_LIGHT_COLOR } from '../optics/spectrum';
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
const MIN_LAMP_WIDTH = 12;
/** The period is proportional to the wavelength, so that every color has one speed in a vacuum. */
const PERIOD_MS_PER_NM = 1.5;
/** A new period restarts the animation, so a drag of the wavelength changes it in steps. */
const PERIOD_STEP_MS = 50;

type LightPath = Scene['lightPath'];

/** Returns the segments of each ray of `lightPath`. */
function splitRays(lightPath: LightPath): LightPath[] {
  const rays: LightPath[] = [];
  lightPath.forEach((segment, index) => {
    if (segment.start !== lightPath[index - 1]?.end) {
      rays.push([]);
    }
    rays.at(-1)?.push(segment);
  });
  return rays;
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
 * Widens one ray into a beam of crests. The phase is 0 at the source and continuous along the ray.
 * Each medium divides the spacing by its index, so by Snell's law the crests join at every surface.
 */
function createTrains(
  segments: LightPath,
  wavelengthNm: number,
  viewport: Viewport,
): Scene['waves'] {
  const canvasSide = Math.min(viewport.width, viewport.height);
  const aperture = segments[0]?.aperture ?? Infinity;
  const fullWidth = Math.min(canvasSide * BEAM_WIDTH_FRACTION, aperture / MAX_FOOTPRINT_RATIO);
  // A grazing ray can run for hundreds of canvas widths, and each crest takes native memory.
  const maxLength = computeDiagonal(viewport) + END_MARGIN_RATIO * fullWidth;
  const beamWidths = computeBeamWidths(segments, fullWidth);
  const pointsPerNm = (canvasSide * REFERENCE_SPACING_FRACTION) / REFERENCE_WAVELENGTH_NM;
  const periodMs = Math.round((wavelengthNm * PERIOD_MS_PER_NM) / PERIOD_STEP_MS) * PERIOD_STEP_MS;

  let cycleCount = 0;
  return segments.map((segment, index) => {
    const { id, start, direction, color, hit } = segment;
    const length =
      hit === null
        ? computeEdgeDistance({ origin: start, direction }, viewport) + END_MARGIN_RATIO * fullWidth
        : computeDistance(start, segment.end);
    const spacing = computeWavelengthInMedium(wavelengthNm, segment.refractiveIndex) * pointsPerNm;
    const startCycleCount = cycleCount;
    cycleCount += length / spacing;
    return {
      id,
      start,
      // White light has no single wavelength, so the crests are those of its yellow part.
      color: color === WHITE_LIGHT_COLOR ? RAY_COLOR : color,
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
}

export function addWaves(scene: Scene, wavelengthNm: number, viewport: Viewport): Scene {
  const waves = splitRays(scene.lightPath).flatMap(segments =>
    createTrains(segments.slice(0, MAX_TRAIN_COUNT), wavelengthNm, viewport),
  );
  const beamWidth = Math.max(MIN_LAMP_WIDTH, Math.ceil(waves[0]?.beamWidth ?? 0));
  return {
    ...scene,
    waves,
    lamps: scene.lamps.map(lamp => ({ beamWidth, ...lamp, kind: 'beam' })),
  };
}
