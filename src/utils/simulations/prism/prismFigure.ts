import type { Size, Viewport } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { Scene } from '../../../types/scene';
import { cosDeg, sinDeg } from '../../math/angles';
import type { Projection } from '../../scene/projection';
import type { PrismParameters } from './prismDiagram';
import { buildPrismScene } from './prismScene';
import { traceSpectrum } from '../../optics/prismSpectrum';
import { RAY_COLOR, WHITE_LIGHT_COLOR } from '../../optics/spectrum';

/** The largest fractions of a figure's height and width that the prism covers. */
const HEIGHT_FRACTION = 0.74;
const WIDTH_FRACTION = 0.56;

/** A medium without dispersion stands for one wavelength, unless it is a vacuum. */
export function isMonochromatic({ cauchyB, refractiveIndex }: Medium): boolean {
  return cauchyB === 0 && refractiveIndex > 1;
}

function computeProjection(apexDeg: number, { width, height }: Size): Projection {
  const faceLength = Math.min(
    (height * HEIGHT_FRACTION) / cosDeg(apexDeg / 2),
    (width * WIDTH_FRACTION) / (2 * sinDeg(apexDeg / 2)),
  );
  // The prism is left of the center, which leaves more space for the spectrum.
  const apex = { x: width * 0.44, y: (height - faceLength * cosDeg(apexDeg / 2)) / 2 };
  return { origin: apex, scale: faceLength };
}

export function buildPrismFigure(
  inputs: PrismParameters,
  viewport: Viewport,
  spectrum = traceSpectrum(inputs.medium, inputs.apexDeg, inputs.entryDeg),
): Scene {
  const { medium, apexDeg } = inputs;
  const beamColor = isMonochromatic(medium) ? RAY_COLOR : WHITE_LIGHT_COLOR;
  const projection = computeProjection(apexDeg, viewport);
  return buildPrismScene(
    { inputs, spectrum, projection, beamColor, precision: 1, source: null },
    viewport,
  );
}
