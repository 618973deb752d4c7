import type {
  ImageProblem,
  LensSetup,
  ProblemSource,
  ProblemTemplates,
} from '../../../types/practice';
import { solveFormula } from '../../formulas/solveFormula';
import { classifyImage, computeThinLensImage } from '../../optics/thinLens';
import { capitalizeFirstLetter } from '../../text/text';
import { createImageDiagram, describeImagePosition } from '../drawing/imageDiagram';
import { HEIGHT_RANGE } from '../drawing/imageLayout';
import type { CalculatorInputs } from '../../../types/calculator';
import { describeLens } from './thinLensProblems';

/** The tip of a shorter image is too near the axis to be positioned by touch. */
const MIN_IMAGE_HEIGHT_CM = 1.6;
/** An image at the end of the range could not be drawn too tall. */
const MAX_IMAGE_HEIGHT_CM = 0.87 * HEIGHT_RANGE.max;

export function createImageProblem(setup: LensSetup): ImageProblem | null {
  const { focalLengthCm, objectDistanceCm, objectHeightCm } = setup;
  const inputs: CalculatorInputs = {
    formulaId: 'thinLens',
    solveFor: 'imageDistance',
    values: {
      focalLength: focalLengthCm,
      objectDistance: objectDistanceCm,
      objectHeight: objectHeightCm,
    },
    choices: {},
  };
  const image = computeThinLensImage(focalLengthCm, objectDistanceCm);
  const solution = solveFormula(inputs);
  if (image.kind !== 'finite' || solution === null) {
    return null;
  }
  const expectedImage = {
    distanceCm: image.imageDistance,
    heightCm: image.magnification * objectHeightCm,
  };
  const sizeCm = Math.abs(expectedImage.heightCm);
  if (sizeCm < MIN_IMAGE_HEIGHT_CM || sizeCm > MAX_IMAGE_HEIGHT_CM) {
    return null;
  }
  const { type, orientation, size } = classifyImage(image);
  const position = describeImagePosition(expectedImage);
  return {
    kind: 'image',
    ...setup,
    expectedImage,
    question: `An object ${objectHeightCm} cm tall stands ${objectDistanceCm} cm from ${describeLens(focalLengthCm)}. Where is its image?`,
    instruction: 'Drag the tip of the image. The two rays follow it.',
    hint: 'The ray through the centre of the lens goes straight on. The ray parallel to the axis leaves in line with a focal point.',
    answerText: `${capitalizeFirstLetter(type)}, ${position}`,
    explanation: `The image is ${type}, ${orientation} and ${size === 'same size' ? 'the same size' : size}, ${position}.`,
    inputs,
    steps: solution.steps,
    solutionDiagram: createImageDiagram(setup, expectedImage),
  };
}

/** `focalSign` is -1 for a diverging lens. `distanceRatios` are in focal lengths. */
function pickLensSetup(
  { pickItem, pickNumber }: ProblemSource,
  focalSign: 1 | -1,
  distanceRatios: number[],
): LensSetup {
  const focalDistanceCm = pickItem([10, 12, 15, 20]);
  return {
    focalLengthCm: focalSign * focalDistanceCm,
    objectDistanceCm: Math.round(focalDistanceCm * pickItem(distanceRatios)),
    objectHeightCm: pickNumber(2, 5),
  };
}

export const IMAGE_TEMPLATES: ProblemTemplates = {
  camera: source => createImageProblem(pickLensSetup(source, 1, [2.5, 3])),
  sameSize: source => createImageProblem(pickLensSetup(source, 1, [2])),
  projector: source => createImageProblem(pickLensSetup(source, 1, [1.5, 1.6])),
  magnifier: source => createImageProblem(pickLensSetup(source, 1, [0.4, 0.6])),
  diverging: source => createImageProblem(pickLensSetup(source, -1, [1.5, 2, 2.5])),
};
