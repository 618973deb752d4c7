import { formatDecimal } from '../../text/formatting';
import { defineMistake } from '../numeric/mistakes';
import { createNumericTemplates, type ProblemStatement } from '../numeric/numericTemplates';
import { describeLens } from './thinLensProblems';

const CM_PER_M = 100;

const SHARED_FIELDS = {
  choices: { lengthUnit: 'cm' },
  convention: 'Converging is positive, and diverging is negative.',
};

const createSignMistake = defineMistake(
  'The sign is wrong',
  'The size is right. Power and focal length have the same sign, which is negative for a diverging lens.',
);

const createReciprocalMistake = defineMistake(
  'That is the focal length in metres',
  'The power is one over that: the shorter the focal length, the stronger the lens.',
);

function createPowerProblem(focalLength: number): ProblemStatement {
  return {
    ...SHARED_FIELDS,
    question: `Find the power, in dioptres, of ${describeLens(focalLength)}.`,
    hint: 'Convert the focal length to metres and give it its sign before you take the reciprocal.',
    unknownId: 'power',
    values: { focalLength },
    mistakes: [
      createSignMistake(-CM_PER_M / focalLength),
      createReciprocalMistake(focalLength / CM_PER_M),
    ],
  };
}

function createFocalLengthProblem(power: number): ProblemStatement {
  const lens =
    power > 0
      ? 'A lens in a pair of reading glasses is marked +'
      : 'A lens for short sight is marked −';
  return {
    ...SHARED_FIELDS,
    question: `${lens}${formatDecimal(Math.abs(power), 2)} dioptres. Find its focal length in centimetres.`,
    hint: 'One over the power is the focal length in metres.',
    unknownId: 'focalLength',
    values: { power },
    mistakes: [createSignMistake(-CM_PER_M / power)],
  };
}

export const LENS_POWER_TEMPLATES = createNumericTemplates('lensPower', {
  convergingPower: ({ pickNumber }) => createPowerProblem(pickNumber(6, 60)),
  divergingPower: ({ pickNumber }) => createPowerProblem(-pickNumber(12, 80)),
  readingGlasses: ({ pickNumber }) => createFocalLengthProblem(pickNumber(1.25, 3.5, 0.25)),
  shortSight: ({ pickNumber }) => createFocalLengthProblem(-pickNumber(1.25, 6, 0.25)),
});
