import type { PrismInputs } from '../../../types/simulation';
import { hasCoincidentColors } from './exitRays';
import { describeMedium } from '../../materials/media';
import { formatIndex, formatSpokenAngle } from '../../text/formatting';
import { traceSpectrum, type SpectralRay } from '../../optics/prismSpectrum';
import { AIR_INDEX } from '../../optics/snell';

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
export function describePrismOutcome({ medium, apexDeg, entryDeg }: PrismInputs): string {
  if (medium.refractiveIndex === AIR_INDEX) {
    return 'the beam passes straight through';
  }
  const spectrum = traceSpectrum(medium, apexDeg, entryDeg);
  if (hasCoincidentColors(spectrum) || spectrum.exitedRays.length === 0) {
    return `the beam ${describeRay(spectrum.red)}`;
  }
  return `red ${describeRay(spectrum.red)} and violet ${describeRay(spectrum.violet)}`;
}

/** Describes a prism in one sentence for screen readers. `lightName` starts the sentence. */
export function describePrismPassage(lightName: string, inputs: PrismInputs): string {
  const { medium, apexDeg, entryDeg } = inputs;
  const substance =
    medium.name === null ? `index ${formatIndex(medium.refractiveIndex)}` : describeMedium(medium);
  const prism = `a prism of ${substance} with an apex of ${formatSpokenAngle(apexDeg)}`;
  return `${lightName} enters ${prism} at ${formatSpokenAngle(entryDeg)}: ${describePrismOutcome(inputs)}.`;
}
