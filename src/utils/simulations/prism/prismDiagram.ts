import type { Point } from '../../../types/geometry';
import type { MediumTint } from '../../../types/scene';
import type { PrismSpectrum } from '../../optics/prismSpectrum';
import type { Projection } from '../../scene/projection';

/** What a drawing of a prism shows. */
export interface PrismDiagram {
  tint: MediumTint;
  spectrum: PrismSpectrum;
  projection: Projection;
  /** The color of the light wherever its wavelengths have not separated. */
  beamColor: string;
  /** The position of the handle. Without one, the beam comes from outside the canvas. */
  source: Point | null;
}

/** Returns the heading of the first face's outward normal. */
export function computeNormalHeading(apexDeg: number): number {
  return 180 + apexDeg / 2;
}

/** Returns the heading from the entry point to the source. */
export function computeSourceHeading({ apexDeg, entryDeg }: PrismSpectrum): number {
  return computeNormalHeading(apexDeg) - entryDeg;
}
