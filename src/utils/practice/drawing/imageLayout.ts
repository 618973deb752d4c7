// The lens is at the canvas's center. As in a textbook, heights have a larger scale than distances.
import type { Point, Viewport } from '../../../types/geometry';
import type { ImagePlacement, LensSetup } from '../../../types/practice';
import type { SliderRange } from '../../../types/simulation';
import { snapToRange } from '../../math/rounding';
import { HANDLE_INSET } from '../../scene/source';
import { locateOnAxis, type AxisLayout } from '../../simulations/images/axisLayout';

const MAX_DISTANCE_FOCAL_LENGTHS = 3.5;
/** Of the canvas's height. It limits the margin on a thumbnail. */
const MAX_MARGIN_FRACTION = 0.12;

/** Limits the magnitude of an image's height, in cm. */
export const HEIGHT_RANGE: SliderRange = { min: 0.2, max: 6, step: 0.1 };

/** Limits the magnitude of an image's distance, in cm. */
export function createDistanceRange({ focalLengthCm }: LensSetup): SliderRange {
  return { min: 1, max: MAX_DISTANCE_FOCAL_LENGTHS * Math.abs(focalLengthCm), step: 0.5 };
}

export function createAxisLayout(setup: LensSetup, { width, height }: Viewport): AxisLayout {
  const margin = Math.min(HANDLE_INSET.y, height * MAX_MARGIN_FRACTION);
  return {
    origin: { x: width / 2, y: height / 2 },
    scale: (width / 2 - margin) / createDistanceRange(setup).max,
    apertureRadius: height / 2 - margin,
    dimensionY: height,
  };
}

/** Returns the points per centimeter of height. */
export function computeHeightScale({ apertureRadius }: AxisLayout): number {
  return apertureRadius / HEIGHT_RANGE.max;
}

export function locateTip({ distanceCm, heightCm }: ImagePlacement, layout: AxisLayout): Point {
  return locateOnAxis(layout, distanceCm, heightCm * computeHeightScale(layout));
}

function snapMagnitude(value: number, range: SliderRange): number {
  return (value < 0 ? -1 : 1) * snapToRange(Math.abs(value), range);
}

/** The inverse of `locateTip`, snapped to the ranges. */
export function computePlacement(
  { x, y }: Point,
  setup: LensSetup,
  viewport: Viewport,
): ImagePlacement {
  const layout = createAxisLayout(setup, viewport);
  return {
    distanceCm: snapMagnitude((x - layout.origin.x) / layout.scale, createDistanceRange(setup)),
    heightCm: snapMagnitude((layout.origin.y - y) / computeHeightScale(layout), HEIGHT_RANGE),
  };
}
