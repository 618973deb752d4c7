import type { Readout } from '../../../types/experiment';
import { formatAngle } from '../../text/formatting';
import type { PrismRay } from '../../optics/prism';
import type { PrismSpectrum, SpectralRay } from '../../optics/prismSpectrum';
import { expandUnits } from '../../text/speech';
import { capitalizeFirstLetter } from '../../text/text';

export function formatDeviation(ray: PrismRay, precision: number): string {
  return ray.kind === 'exited' ? formatAngle(ray.deviationDeg, precision) : 'Reflected';
}

export function createDeviationReadout(ray: SpectralRay, precision: number): Readout {
  return {
    id: ray.line.name,
    label: `${capitalizeFirstLetter(ray.line.name)} deviation`,
    value: formatDeviation(ray, precision),
    tone: ray.kind === 'exited' ? 'neutral' : 'danger',
    dotColor: ray.line.color,
  };
}

export function formatSpread({ spreadDeg }: PrismSpectrum, precision: number): string {
  return spreadDeg === null ? '—' : formatAngle(spreadDeg, precision);
}

export const RAY_ANGLE_NAMES = ['Face 1', 'Face 2', 'Exit', 'Deviation'];

/** Returns the angles in the order of `RAY_ANGLE_NAMES`. A reflected ray has only the first two. */
export function formatRayAngles(ray: PrismRay, precision: number): string[] {
  const anglesDeg = [ray.firstRefractionDeg, ray.secondIncidenceDeg];
  if (ray.kind === 'exited') {
    anglesDeg.push(ray.exitDeg, ray.deviationDeg);
  }
  return anglesDeg.map(angleDeg => formatAngle(angleDeg, precision));
}

/** Describes one row of the color table for screen readers. */
export function describeRayAngles(ray: SpectralRay, precision: number): string {
  const parts = formatRayAngles(ray, precision).map(
    (angle, index) => `${RAY_ANGLE_NAMES[index]}: ${angle}`,
  );
  if (ray.kind !== 'exited') {
    parts.push('Reflected');
  }
  const color = `${capitalizeFirstLetter(ray.line.name)}, ${ray.line.wavelengthNm} nm`;
  return expandUnits([color, ...parts].join('. '));
}
