import type { Readout, SimulationNote } from '../../../types/simulationResult';
import { formatFixed } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { capitalizeFirstLetter } from '../../text/text';
import { createReadout, formatInputLength } from '../definition/readouts';
import { formatDistance, formatLensPower } from '../images/lensFormatting';
import { EYE_NAMES, type EyeModel } from './eyeModel';
import { RETINA_DISTANCE_CM } from './eyeOptics';

/** One step of a prescription. */
const MAX_SLIGHT_ERROR_D = 0.25;

const MODEL_MESSAGE = `Model (OpenStax): a thin lens ${RETINA_DISTANCE_CM} cm from the retina.`;

function describeSharpness({ focusErrorD }: EyeModel): string {
  if (focusErrorD === 0) {
    return 'sharp';
  }
  return Math.abs(focusErrorD) < MAX_SLIGHT_ERROR_D ? 'almost sharp' : 'blurred';
}

function describeImagePosition({ focusErrorD }: EyeModel): string {
  if (focusErrorD === 0) {
    return 'on the retina';
  }
  return focusErrorD > 0 ? 'in front of the retina' : 'behind the retina';
}

export function formatEyeReadouts(model: EyeModel): Readout[] {
  const { eyePowerD, focusErrorD, sharpRange } = model;
  const nearPoint = sharpRange ? formatDistance(sharpRange.nearPointCm) : 'None';
  const farPoint = sharpRange ? formatDistance(sharpRange.farPointCm) : 'None';
  const sharpness = capitalizeFirstLetter(describeSharpness(model));
  const chips = [
    createReadout('sharpness', 'View', sharpness, focusErrorD === 0 ? 'success' : 'danger'),
    createReadout('image-position', 'Position', `Image ${describeImagePosition(model)}`),
  ];
  return [
    createReadout('eye-power', 'Eye’s power', `${formatFixed(eyePowerD, 1)} D`),
    createReadout('near-point', 'Near point', nearPoint),
    createReadout('far-point', 'Far point', farPoint),
    ...chips.map(chip => ({ ...chip, isChip: true })),
  ];
}

function describeAccommodation({ eye, accommodationD, focusErrorD }: EyeModel): string {
  if (focusErrorD > 0) {
    return 'The rays meet too soon. Lower the lens power.';
  }
  if (focusErrorD < 0) {
    return 'The rays meet too late. Raise the lens power.';
  }
  const availableD = eye.maxPowerD - eye.relaxedPowerD;
  return `To focus here, the eye adds ${formatFixed(accommodationD, 1)} D of the ${formatFixed(availableD, 1)} D that it can.`;
}

export function createEyeNotes(model: EyeModel): SimulationNote[] {
  return [
    { message: describeAccommodation(model), tone: 'info' },
    { message: MODEL_MESSAGE, tone: 'info', isGiven: true },
  ];
}

export function describeView(model: EyeModel): string {
  return `The image is ${describeImagePosition(model)}, so the view is ${describeSharpness(model)}.`;
}

export function describeEyeQuestion({ values }: EyeModel): string {
  const { eyeKind, objectDistanceCm, lensPowerD, isContactLens } = values;
  const lens = `${isContactLens ? 'contact' : 'spectacle'} lens of ${formatLensPower(lensPowerD)}`;
  const question = `A ${EYE_NAMES[eyeKind].toLowerCase()} eye looks at an object ${formatInputLength(objectDistanceCm)} away`;
  return expandUnits(lensPowerD === 0 ? question : `${question} through a ${lens}`);
}

export function describeEyeOutcome(model: EyeModel): string {
  return `${describeEyeQuestion(model)}. ${describeView(model)}`;
}
