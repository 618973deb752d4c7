import type { KnownMistake, ProblemSource } from '../../../types/practice';
import {
  computeMagnification,
  computeThinLensImage,
  getImageDistance,
} from '../../optics/thinLens';
import { defineMistake } from '../numeric/mistakes';
import { createNumericTemplates, type ProblemStatement } from '../numeric/numericTemplates';
import { describeLens } from './thinLensProblems';

const CONVENTION = 'Upright is positive, and inverted is negative.';

const createSignMistake = defineMistake(
  'The sign is wrong',
  'The size is right. With one lens, a real image is inverted and a virtual image is upright.',
);

const createInvertedRatioMistake = defineMistake(
  'The fraction is upside down',
  'The image distance goes on top: the further the image is from the lens, the larger it is.',
);

const createMissingHeightMistake = defineMistake(
  'That is the magnification',
  'Multiply it by the height of the object to get the height of the image.',
);

type LensValues = { focalLength: number; objectDistance: number };

/** `minRatio` and `maxRatio` limit the object distance, in focal lengths. */
function pickConvergingLens(
  { pickNumber }: ProblemSource,
  minRatio: number,
  maxRatio: number,
): LensValues {
  const focalLength = pickNumber(10, 20);
  return {
    focalLength,
    objectDistance: Math.round(focalLength * pickNumber(minRatio, maxRatio, 0.05)),
  };
}

function computeLensMagnification({ focalLength, objectDistance }: LensValues): number {
  const image = computeThinLensImage(focalLength, objectDistance);
  return computeMagnification(objectDistance, getImageDistance(image));
}

function listMistakes(values: LensValues, objectHeight = 1): KnownMistake[] {
  const magnification = computeLensMagnification(values);
  return [
    createSignMistake(-magnification * objectHeight),
    createInvertedRatioMistake(objectHeight / magnification),
    createInvertedRatioMistake(Math.abs(objectHeight / magnification)),
  ];
}

function createMagnificationProblem(values: LensValues): ProblemStatement {
  return {
    question: `An object is ${values.objectDistance} cm from ${describeLens(values.focalLength)}. Find the magnification.`,
    hint: 'Find the image distance v first. The magnification is −v/u.',
    unknownId: 'magnification',
    values,
    convention: CONVENTION,
    mistakes: listMistakes(values),
  };
}

function createHeightProblem(values: LensValues, objectHeight: number): ProblemStatement {
  return {
    question: `A flame ${objectHeight} cm tall is ${values.objectDistance} cm from ${describeLens(values.focalLength)}. Find the height of its image.`,
    hint: 'Find the image distance v, then multiply the object’s height by the magnification, −v/u.',
    unknownId: 'imageHeight',
    values: { ...values, objectHeight },
    convention: CONVENTION,
    mistakes: [
      ...listMistakes(values, objectHeight),
      createMissingHeightMistake(computeLensMagnification(values)),
    ],
  };
}

export const MAGNIFICATION_TEMPLATES = createNumericTemplates('thinLens', {
  realImage: source => createMagnificationProblem(pickConvergingLens(source, 1.3, 3.5)),
  magnifier: source => createMagnificationProblem(pickConvergingLens(source, 0.35, 0.7)),
  diverging: ({ pickNumber }) =>
    createMagnificationProblem({
      focalLength: -pickNumber(10, 25),
      objectDistance: pickNumber(12, 40),
    }),
  realHeight: source =>
    createHeightProblem(pickConvergingLens(source, 1.3, 3.5), source.pickNumber(2, 5)),
  virtualHeight: source =>
    createHeightProblem(pickConvergingLens(source, 0.35, 0.7), source.pickNumber(2, 4)),
});
