import { describeMedium } from '../../materials/media';
import { formatIndex, formatSpokenAngle } from '../../text/formatting';
import type { SpectralRay } from '../../optics/prismSpectrum';
import { AIR_INDEX } from '../../optics/snell';
import { isMonochromatic, type PrismModel } from './prismModel';
import { hasCoincidentColors } from './exitRays';

function describeRay(ray: SpectralRay): string {
  switch (ray.kind) {
    case 'exited':
      return `is deviated by ${formatSpokenAngle(ray.deviationDeg)}`;
    case 'totalInternalReflection':
      return 'is totally reflected at the second face';
    case 'missesSecondFace':
      return 'misses the second face';
  }
}

/** Describes the outcome as a clause: "red is deviated by 38.6 degrees and …". */
function describeColors({ media, spectrum }: PrismModel): string {
  if (media.material.refractiveIndex === AIR_INDEX) {
    return 'the beam passes straight through';
  }
  if (hasCoincidentColors(spectrum) || spectrum.exitedRays.length === 0) {
    return `the beam ${describeRay(spectrum.red)}`;
  }
  return `red ${describeRay(spectrum.red)} and violet ${describeRay(spectrum.violet)}`;
}

export function describePrismQuestion({ values, media: { material } }: PrismModel): string {
  const substance =
    material.name === null
      ? `index ${formatIndex(material.refractiveIndex)}`
      : describeMedium(material);
  const light = isMonochromatic(material) ? 'Light' : 'White light';
  return `${light} enters a prism of ${substance} with an apex of ${formatSpokenAngle(values.apexDeg)} at ${formatSpokenAngle(values.entryDeg)}`;
}

export function describePrismOutcome(model: PrismModel): string {
  return `${describePrismQuestion(model)}: ${describeColors(model)}.`;
}
