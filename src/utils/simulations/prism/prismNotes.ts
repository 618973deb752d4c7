import type { SimulationNote } from '../../../types/simulationResult';
import { computeIndexAtWavelength } from '../../optics/dispersion';
import { computeMinimumEntryAngle } from '../../optics/prism';
import type { SpectralRay } from '../../optics/prismSpectrum';
import { AIR_INDEX } from '../../optics/snell';
import { RED_LINE } from '../../optics/spectrum';
import { capitalizeFirstLetter, joinWithAnd } from '../../text/text';
import { DEFAULT_PRISM_INDEX, ENTRY_RANGE, type PrismModel } from './prismModel';

const REFLECTION_CLAUSE = 'reflects inside and does not exit through the second face.';
const FACE_NAMES: Record<string, string> = { base: 'the base', first: 'the first face' };

/** Names the change that lets red light out. */
function createExitHint({ values, media }: PrismModel): string {
  const redIndex = computeIndexAtWavelength(media.material, RED_LINE.wavelengthNm);
  const entryDeg = computeMinimumEntryAngle(redIndex, values.apexDeg);
  const canExit = entryDeg !== null && entryDeg <= ENTRY_RANGE.max;
  return canExit ? 'Try a larger entry angle.' : 'Try a smaller apex angle.';
}

function getExitFaceName({ trace }: SpectralRay): string | undefined {
  return trace.kind === 'escaped' ? FACE_NAMES[trace.hits.at(-1)?.surfaceId ?? ''] : undefined;
}

function describeReflection(model: PrismModel): string {
  const { exitedRays, reflectedRays } = model.spectrum;
  const faceNames = [...new Set(reflectedRays.flatMap(ray => getExitFaceName(ray) ?? []))];
  const exit = faceNames.length === 0 ? '' : ` It leaves by ${joinWithAnd(faceNames)}.`;
  if (exitedRays.length === 0) {
    return `Light ${REFLECTION_CLAUSE}${exit} ${createExitHint(model)}`;
  }
  const colorNames = joinWithAnd(reflectedRays.map(ray => ray.line.name));
  return `${capitalizeFirstLetter(colorNames)} light ${REFLECTION_CLAUSE}${exit}`;
}

export function createPrismNotes(model: PrismModel): SimulationNote[] {
  const { refractiveIndex, cauchyB, materialId, transmissionClass } = model.media.material;
  if (refractiveIndex === AIR_INDEX) {
    return [{ tone: 'info', message: 'No bending: same index as air' }];
  }
  const notes: SimulationNote[] = [];
  if (model.spectrum.reflectedRays.length > 0) {
    notes.push({ tone: 'warning', message: describeReflection(model) });
  }
  if (materialId === null && cauchyB > 0 && refractiveIndex !== DEFAULT_PRISM_INDEX) {
    const message = 'An index set by hand has ordinary glass’s dispersion.';
    notes.push({ tone: 'info', message, isGiven: true });
  }
  if (transmissionClass === 'absorbsBlue') {
    const message =
      'This material absorbs blue light, so a real prism would lose that end of the spectrum.';
    notes.push({ tone: 'info', message, isGiven: true });
  }
  return notes;
}
