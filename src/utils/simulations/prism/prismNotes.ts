import type { PrismInputs } from '../../../types/simulation';
import { computeIndexAtWavelength } from '../../optics/dispersion';
import { computeMinimumEntryAngle } from '../../optics/prism';
import type { PrismSpectrum } from '../../optics/prismSpectrum';
import { AIR_INDEX } from '../../optics/snell';
import { RED_LINE } from '../../optics/spectrum';
import { capitalizeFirstLetter, joinWithAnd } from '../../text/text';
import { ENTRY_RANGE } from './prismControls';

export interface PrismNote {
  id: 'noBending' | 'reflection' | 'absorption';
  tone: 'info' | 'warning';
  message: string;
}

const REFLECTION_CLAUSE = 'reflects inside and does not exit through the second face.';

/** Names the change that lets red light out. */
function suggestRemedy({ medium, apexDeg }: PrismInputs): string {
  const redIndex = computeIndexAtWavelength(medium, RED_LINE.wavelengthNm);
  const entryDeg = computeMinimumEntryAngle(redIndex, apexDeg);
  const canExit = entryDeg !== null && entryDeg <= ENTRY_RANGE.max;
  return canExit ? 'Try a larger entry angle.' : 'Try a smaller apex angle.';
}

function describeReflection(inputs: PrismInputs, spectrum: PrismSpectrum): string {
  if (spectrum.exitedRays.length === 0) {
    return `Light ${REFLECTION_CLAUSE} ${suggestRemedy(inputs)}`;
  }
  const colorNames = joinWithAnd(spectrum.reflectedRays.map(ray => ray.line.name));
  return `${capitalizeFirstLetter(colorNames)} light ${REFLECTION_CLAUSE}`;
}

export function createPrismNotes(inputs: PrismInputs, spectrum: PrismSpectrum): PrismNote[] {
  const notes: PrismNote[] = [];
  if (inputs.medium.refractiveIndex === AIR_INDEX) {
    notes.push({ id: 'noBending', tone: 'info', message: 'No bending: same index as air' });
  }
  if (spectrum.reflectedRays.length > 0) {
    notes.push({
      id: 'reflection',
      tone: 'warning',
      message: describeReflection(inputs, spectrum),
    });
  }
  if (inputs.medium.transmissionClass === 'absorbsBlue') {
    const message =
      'This material absorbs blue light, so a real prism would lose that end of the spectrum.';
    notes.push({ id: 'absorption', tone: 'info', message });
  }
  return notes;
}
