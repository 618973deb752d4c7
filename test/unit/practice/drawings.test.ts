import { createIndexMedium } from '../../../src/utils/materials/media';
import {
  buildDrawingScene,
  computeDraggedAnswer,
} from '../../../src/utils/practice/drawing/drawings';
import { createImageProblem } from '../../../src/utils/practice/topics/imageProblems';
import { createRayProblem } from '../../../src/utils/practice/topics/rayProblems';
import { createViewport } from '../../../src/utils/scene/viewport';
import { findViolations, generateRounds, listFeedback } from './practiceSupport';

const AIR = createIndexMedium(1);
const GLASS = createIndexMedium(1.5);
const VIEWPORT = createViewport({ width: 294, height: 230 }, 'standard');

test.each([
  [35, 'correct'],
  [38, 'correct'],
  [39, 'Your ray bends too little'],
  [32, 'Your ray bends too much'],
  [60, 'Your ray does not bend'],
  [70, 'Your ray bends the wrong way'],
  [0, 'Your ray runs along the normal'],
  [-35, 'Your ray is on the wrong side of the normal'],
  [90, 'Your ray runs along the surface'],
  [120, 'This ray is not totally reflected'],
  [undefined, 'invalid'],
])('air into 1.5 at 60° goes to 35.3°, and a ray at %s° gives "%s"', (rayDeg, expectedFeedback) => {
  expect(listFeedback(createRayProblem(AIR, GLASS, 60), { rayDeg })).toEqual([expectedFeedback]);
});

test.each([
  [49, 'correct'],
  [40, 'Your ray bends too little'],
  [60, 'Your ray bends too much'],
  [19, 'Your ray bends the wrong way'],
  [150, 'This ray is not totally reflected'],
])('1.5 into air at 30° goes to 48.6°, and a ray at %d° gives "%s"', (rayDeg, expectedFeedback) => {
  expect(listFeedback(createRayProblem(GLASS, AIR, 30), { rayDeg })).toEqual([expectedFeedback]);
});

test.each([
  [130, 'correct'],
  [140, 'The angles are not equal'],
  [-130, 'Your ray is on the wrong side of the normal'],
  [80, 'This ray cannot get out'],
])('1.5 into air at 50° is reflected, and a ray at %d° gives "%s"', (rayDeg, expectedFeedback) => {
  expect(listFeedback(createRayProblem(GLASS, AIR, 50), { rayDeg })).toEqual([expectedFeedback]);
});

describe('an object 2 cm tall, 15 cm from a 10 cm lens, whose image is −4 cm tall at 30 cm', () => {
  const problem = createImageProblem({
    focalLengthCm: 10,
    objectDistanceCm: 15,
    objectHeightCm: 2,
  });

  test.each([
    [30, -4, 'correct'],
    [32.5, -3.7, 'correct'],
    [-30, 4, 'Your image is on the wrong side'],
    [10, -4, 'Your image is at the focal point'],
    [20, -4, 'Your image is too near the lens'],
    [34, -4, 'Your image is too far from the lens'],
    [30, 4, 'Your image is the wrong way up'],
    [45, 4, 'Your image is the wrong way up'],
    [30, -2, 'Your image is too short'],
    [30, -5, 'Your image is too tall'],
  ])('an image at %d cm, %d cm tall, gives "%s"', (distanceCm, heightCm, expectedFeedback) => {
    expect(listFeedback(problem, { image: { distanceCm, heightCm } })).toEqual([expectedFeedback]);
  });

  test('the solution gives the image’s nature', () => {
    expect(problem?.explanation).toBe(
      'The image is real, inverted and magnified, 30 cm beyond the lens.',
    );
  });
});

describe('200 generated drawings on the smallest canvas', () => {
  const problems = ['drawRay', 'placeImage']
    .flatMap(topicId => generateRounds(topicId, 20).flat())
    .filter(problem => problem.kind === 'ray' || problem.kind === 'image');

  test('are right when the handle is dragged to the solution', () => {
    expect(
      findViolations(problems, problem => {
        const solution =
          problem.kind === 'ray'
            ? { rayDeg: problem.expectedRayDeg }
            : { image: problem.expectedImage };
        return buildDrawingScene(problem, solution, VIEWPORT).handles.some(({ center }) =>
          listFeedback(problem, computeDraggedAnswer(problem, center, VIEWPORT)).includes(
            'correct',
          ),
        );
      }),
    ).toEqual([]);
  });

  test('are wrong where the handle starts', () => {
    expect(
      findViolations(problems, problem =>
        buildDrawingScene(problem, {}, VIEWPORT).handles.some(
          ({ center }) =>
            !listFeedback(problem, computeDraggedAnswer(problem, center, VIEWPORT)).includes(
              'correct',
            ),
        ),
      ),
    ).toEqual([]);
  });
});
