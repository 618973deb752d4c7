import type { Point } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { PrismSpectrum } from '../../optics/prismSpectrum';
import { movePoint } from '../../math/vectors';

export interface PrismParameters {
  medium: Medium;
  apexDeg: number;
  entryDeg: number;
}

/** Where a prism is on a canvas, and how large. */
export interface PrismPlacement {
  apex: Point;
  faceLength: number;
}

/** What a drawing of a prism shows. */
export interface PrismDiagram {
  inputs: PrismParameters;
  spectrum: PrismSpectrum;
  placement: PrismPlacement;
  /** The color of the light wherever its wavelengths have not separated. */
  beamColor: string;
  /** The number of decimals of the angle labels. */
  precision: number;
  /** The position of the handle. Without one, the beam comes from outside the canvas. */
  source: Point | null;
}

/** Converts `point` from the coordinates of `tracePrism` to those of the canvas. */
export function projectPrismPoint(point: Point, { apex, faceLength }: PrismPlacement): Point {
  return movePoint(apex, point, faceLength);
}

/** Returns the heading of the first face's outward normal. */
export function computeNormalHeading(apexDeg: number): number {
  return 180 + apexDeg / 2;
}

/** Returns the heading from the entry point to the source. */
export function computeSourceHeading({ apexDeg, entryDeg }: PrismParameters): number {
  return computeNormalHeading(apexDeg) - entryDeg;
}
