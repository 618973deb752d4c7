import type { Readout, SimulationNote } from '../../../types/simulationResult';
import { classifyImage, computeLensPower, getImageDistance } from '../../optics/thinLens';
import { formatSignificant } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { capitalizeFirstLetter, joinWithAnd } from '../../text/text';
import { createReadout, formatInputLength } from '../definition/readouts';
import type { ImageModel } from './imageScene';
import { SCREEN_DISTANCE_RANGE, type ImagesModel, type ScreenPicture } from './imagesModel';
import { formatDistance, formatLensPower } from './lensFormatting';

const HALF_COVERED_MESSAGE =
  'Half the light still reaches every point, so the image is whole, only dimmer.';

function createNatureChips({ image }: ImageModel): Readout[] {
  const nature = image.kind === 'finite' ? classifyImage(image) : { type: 'rays leave parallel' };
  return Object.entries(nature).map(([id, value]) => ({
    id,
    label: `Image ${id}`,
    value: capitalizeFirstLetter(value),
    tone: 'neutral',
    isChip: true,
  }));
}

export function formatImagesReadouts(model: ImagesModel): Readout[] {
  const { focalLength, image, screen } = model;
  const distanceCm = getImageDistance(image);
  const { min, max } = SCREEN_DISTANCE_RANGE;
  const isScreenTarget = screen !== null && distanceCm >= min && distanceCm <= max;
  return [
    {
      id: 'image-distance',
      label: 'Image distance',
      value: formatDistance(distanceCm),
      tone: 'refraction',
      target: isScreenTarget ? { key: 'screenDistanceCm', value: distanceCm } : undefined,
    },
    {
      id: 'magnification',
      label: 'Magnification',
      value:
        image.kind === 'finite'
          ? `×${formatSignificant(Math.abs(image.magnification), 3)}`
          : 'None',
      tone: 'neutral',
    },
    createReadout('power', 'Power', formatLensPower(computeLensPower(focalLength / 100))),
    ...createNatureChips(model),
  ];
}

export function describeImage({ image }: ImageModel): string {
  if (image.kind === 'atInfinity') {
    return 'The rays leave parallel, so the image is at infinity.';
  }
  const nature = joinWithAnd(Object.values(classifyImage(image)));
  const side = image.imageDistance > 0 ? 'beyond' : 'in front of';
  return `The image is ${nature}, ${formatDistance(Math.abs(image.imageDistance))} ${side} the lens.`;
}

function describeScreenPicture(
  { isSharp, distanceCm }: ScreenPicture,
  { image }: ImageModel,
): string {
  if (isSharp) {
    return 'The picture is sharp: rays from each point of the object meet on the screen.';
  }
  if (image.kind === 'atInfinity' || image.imageDistance < 0) {
    return 'These rays never meet, so the screen shows only a blur wherever it stands.';
  }
  if (image.imageDistance > SCREEN_DISTANCE_RANGE.max) {
    return 'The image is beyond the screen’s reach. Move the object further from the lens.';
  }
  return distanceCm < image.imageDistance
    ? 'The picture is blurred: the rays have not met yet. Move the screen away from the lens.'
    : 'The picture is blurred: the rays have already crossed. Move the screen towards the lens.';
}

export function createImagesNotes(model: ImagesModel): SimulationNote[] {
  const messages = [
    ...(model.screen ? [describeScreenPicture(model.screen, model)] : []),
    ...(model.values.isHalfCovered ? [HALF_COVERED_MESSAGE] : []),
  ];
  return messages.map(message => ({ message, tone: 'info' }));
}

export function describeImagesQuestion({ values }: ImagesModel): string {
  return expandUnits(
    `An object is ${formatInputLength(values.objectDistanceCm)} from a ${values.lensKind} lens of focal length ${formatInputLength(values.focalLengthCm)}`,
  );
}

export function describeImagesOutcome(model: ImagesModel): string {
  const messages = createImagesNotes(model).map(note => note.message);
  return expandUnits(
    [`${describeImagesQuestion(model)}.`, describeImage(model), ...messages].join(' '),
  );
}
