import type { Diagnosis, ImagePlacement, ImageProblem } from '../../../types/practice';
import type { AnswerResult } from '../../../types/practiceRound';

const RELATIVE_TOLERANCE = 0.1;
// These keep a small image near the lens within the accuracy of a touch.
const MIN_DISTANCE_TOLERANCE_FOCAL_LENGTHS = 0.12;
const MIN_HEIGHT_TOLERANCE_CM = 0.35;

const CENTRAL_RAY_MESSAGE =
  'The ray through the centre of the lens does not bend, and the tip of the image lies on its line.';

function computeDistanceTolerance({ focalLengthCm }: ImageProblem, distanceCm: number): number {
  return Math.max(
    RELATIVE_TOLERANCE * Math.abs(distanceCm),
    MIN_DISTANCE_TOLERANCE_FOCAL_LENGTHS * Math.abs(focalLengthCm),
  );
}

function explainImageSide({ focalLengthCm, expectedImage }: ImageProblem): string {
  if (focalLengthCm < 0) {
    return 'A diverging lens spreads the rays, so they never meet. Trace them backwards.';
  }
  return expectedImage.distanceCm < 0
    ? 'The object is inside the focal length, so the rays still spread after the lens. Trace them backwards.'
    : 'The object is outside the focal length, so the rays really meet, beyond the lens.';
}

/** A wrong kind of image matters more than a wrong distance or size. */
function diagnoseNature(problem: ImageProblem, image: ImagePlacement): Diagnosis | null {
  const { expectedImage } = problem;
  if (image.distanceCm * expectedImage.distanceCm < 0) {
    return { title: 'Your image is on the wrong side', message: explainImageSide(problem) };
  }
  return image.heightCm * expectedImage.heightCm < 0
    ? { title: 'Your image is the wrong way up', message: CENTRAL_RAY_MESSAGE }
    : null;
}

function diagnoseDistance(problem: ImageProblem, distanceCm: number): Diagnosis | null {
  const { focalLengthCm, expectedImage } = problem;
  const errorCm = Math.abs(distanceCm) - Math.abs(expectedImage.distanceCm);
  if (Math.abs(errorCm) <= computeDistanceTolerance(problem, expectedImage.distanceCm)) {
    return null;
  }
  if (Math.abs(distanceCm - focalLengthCm) <= computeDistanceTolerance(problem, focalLengthCm)) {
    return {
      title: 'Your image is at the focal point',
      message:
        'Only a very distant object has its image at F. Find where the two rays’ lines cross.',
    };
  }
  return {
    title: `Your image is too ${errorCm > 0 ? 'far from' : 'near'} the lens`,
    message:
      'The ray that arrives parallel to the axis must leave in line with F, and the ray through the centre must stay straight.',
  };
}

function diagnoseHeight({ expectedImage }: ImageProblem, heightCm: number): Diagnosis | null {
  const expectedSizeCm = Math.abs(expectedImage.heightCm);
  const errorCm = Math.abs(heightCm) - expectedSizeCm;
  const toleranceCm = Math.max(RELATIVE_TOLERANCE * expectedSizeCm, MIN_HEIGHT_TOLERANCE_CM);
  return Math.abs(errorCm) <= toleranceCm
    ? null
    : {
        title: `Your image is too ${errorCm > 0 ? 'tall' : 'short'}`,
        message: CENTRAL_RAY_MESSAGE,
      };
}

export function gradeImage(problem: ImageProblem, image: ImagePlacement | undefined): AnswerResult {
  if (image === undefined) {
    return { kind: 'invalid', message: 'Move the image first' };
  }
  const diagnosis =
    diagnoseNature(problem, image) ??
    diagnoseDistance(problem, image.distanceCm) ??
    diagnoseHeight(problem, image.heightCm);
  return diagnosis === null ? { kind: 'correct' } : { kind: 'wrong', diagnoses: [diagnosis] };
}
