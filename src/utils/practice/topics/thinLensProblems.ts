import type { KnownMistake } from '../../../types/practice';
import { defineMistake } from '../numeric/mistakes';
import { createNumericTemplates, type ProblemStatement } from '../numeric/numericTemplates';

const SIGN_CONVENTION = 'Real is positive, and virtual is negative.';

const createReciprocalMistake = defineMistake(
  'The last step is missing',
  'The lens equation gives one over the distance. Turn your result upside down.',
);

const createSignMistake = defineMistake(
  'The sign is wrong',
  'The size is right. A distance is positive when light really passes through the point, and negative when it only seems to.',
);

const createRearrangementMistake = defineMistake(
  'Check the rearrangement',
  '1/f is the sum of 1/u and 1/v, so finding a distance needs a subtraction and finding f an addition.',
);

const createPlainDistanceMistake = defineMistake(
  'The distances were used without their reciprocals',
  'The equation links 1/u, 1/v and 1/f. It does not hold for the distances themselves.',
);

const createConvergingLensMistake = defineMistake(
  'That is the image in a converging lens',
  'The focal length of a diverging lens is negative.',
);

/** Names a lens as a question does, without the sign of `focalLengthCm`. */
export function describeLens(focalLengthCm: number): string {
  const kind = focalLengthCm > 0 ? 'converging' : 'diverging';
  return `a ${kind} lens of focal length ${Math.abs(focalLengthCm)} cm`;
}

/** Lists the wrong values of the distance that is conjugate to `knownDistance`. */
function listDistanceMistakes(focalLength: number, knownDistance: number): KnownMistake[] {
  const vergence = 1 / focalLength - 1 / knownDistance;
  return [
    createReciprocalMistake(vergence),
    createSignMistake(-1 / vergence),
    createRearrangementMistake(1 / (1 / focalLength + 1 / knownDistance)),
    createPlainDistanceMistake(focalLength - knownDistance),
  ];
}

function createImageFields(
  focalLength: number,
  objectDistance: number,
): Omit<ProblemStatement, 'question' | 'hint'> {
  return {
    unknownId: 'imageDistance',
    values: { focalLength, objectDistance },
    convention: SIGN_CONVENTION,
    mistakes: listDistanceMistakes(focalLength, objectDistance),
  };
}

export const THIN_LENS_TEMPLATES = createNumericTemplates('thinLens', {
  realImage({ pickItem, pickNumber }) {
    const focalLength = pickNumber(8, 20);
    const objectDistance = Math.round(focalLength * pickNumber(1.4, 3.5, 0.1));
    return {
      ...createImageFields(focalLength, objectDistance),
      question: pickItem([
        `A candle stands ${objectDistance} cm from ${describeLens(focalLength)}. How far from the lens must a screen be to show a sharp image?`,
        `An object is ${objectDistance} cm in front of ${describeLens(focalLength)}. Find the image distance.`,
      ]),
      hint: 'Subtract 1/u from 1/f. That gives 1/v, so one step remains.',
    };
  },
  magnifier({ pickItem, pickNumber }) {
    const focalLength = pickNumber(10, 20);
    const objectDistance = Math.round(focalLength * pickNumber(0.4, 0.7, 0.05));
    return {
      ...createImageFields(focalLength, objectDistance),
      question: pickItem([
        `A stamp lies ${objectDistance} cm under a magnifying glass of focal length ${focalLength} cm. Find the image distance.`,
        `A beetle is ${objectDistance} cm from ${describeLens(focalLength)}. What is the image distance?`,
      ]),
      hint: 'The object is inside the focal length, so expect a virtual image.',
    };
  },
  diverging({ pickItem, pickNumber }) {
    const focalLength = -pickNumber(10, 25);
    const objectDistance = pickNumber(15, 45);
    const fields = createImageFields(focalLength, objectDistance);
    return {
      ...fields,
      question: pickItem([
        `A pin stands ${objectDistance} cm from ${describeLens(focalLength)}. Find the image distance.`,
        `You look at a page through ${describeLens(focalLength)}, held ${objectDistance} cm above it. What is the image distance?`,
      ]),
      hint: 'A diverging lens has a virtual focus, so put a negative f into the equation.',
      mistakes: [
        ...fields.mistakes,
        createConvergingLensMistake(1 / (-1 / focalLength - 1 / objectDistance)),
      ],
    };
  },
  object({ pickItem, pickNumber }) {
    const focalLength = pickNumber(10, 16);
    const imageDistance = pickNumber(35, 60, 5);
    return {
      question: pickItem([
        `A toy projector has ${describeLens(focalLength)}, and its screen is ${imageDistance} cm away. How far from the lens must the slide be?`,
        `A sharp image of a lamp forms ${imageDistance} cm beyond ${describeLens(focalLength)}. Find the object distance.`,
      ]),
      hint: 'An image on a screen is real, so v is positive. Rearrange for 1/u.',
      unknownId: 'objectDistance',
      values: { focalLength, imageDistance },
      convention: SIGN_CONVENTION,
      mistakes: listDistanceMistakes(focalLength, imageDistance),
    };
  },
  focalLength({ pickItem, pickNumber }) {
    const objectDistance = pickNumber(16, 45);
    const imageDistance = pickNumber(20, 50);
    return {
      question: pickItem([
        `A lamp is ${objectDistance} cm from a lens. Its image is sharp on a screen ${imageDistance} cm from the lens. Find the focal length.`,
        `On an optical bench, a student measures an object distance of ${objectDistance} cm and finds a real image ${imageDistance} cm from the lens. What is the focal length?`,
      ]),
      hint: 'Both distances are positive. Add their reciprocals to get 1/f.',
      unknownId: 'focalLength',
      values: { objectDistance, imageDistance },
      mistakes: [
        createReciprocalMistake(1 / objectDistance + 1 / imageDistance),
        createRearrangementMistake(1 / (1 / imageDistance - 1 / objectDistance)),
        createRearrangementMistake(1 / (1 / objectDistance - 1 / imageDistance)),
        createPlainDistanceMistake(objectDistance + imageDistance),
      ],
    };
  },
});
