import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { asinDeg } from '../../../src/utils/math/angles';
import { computeBrewsterAngle, computeReflectance } from '../../../src/utils/optics/fresnel';
import { computeRainbowEntryHeight } from '../../../src/utils/optics/rainbow';
import { computeCriticalAngle, computeRefractionSine } from '../../../src/utils/optics/snell';
import { computeLensmakerFocus, computeThinLensImage } from '../../../src/utils/optics/thinLens';
import { computeWavelengthInMedium } from '../../../src/utils/optics/waves';
import { BOUNDARY_QUESTIONS } from '../../../src/utils/practice/concepts/boundaryQuestions';
import { COLOR_QUESTIONS } from '../../../src/utils/practice/concepts/colorQuestions';
import { LENS_QUESTIONS } from '../../../src/utils/practice/concepts/lensQuestions';
import { REFLECTION_QUESTIONS } from '../../../src/utils/practice/concepts/reflectionQuestions';
import { computeRefractionDeg } from '../../support/angles';
import { generateRounds } from './practiceSupport';

const QUESTIONS = {
  ...BOUNDARY_QUESTIONS,
  ...REFLECTION_QUESTIONS,
  ...COLOR_QUESTIONS,
  ...LENS_QUESTIONS,
};
const GLASS = 1.5;
const WATER = getBuiltInMedium('water').refractiveIndex;
const DIAMOND = getBuiltInMedium('diamond').refractiveIndex;

function computeSizeRatio(focalLength: number, objectDistance: number): number {
  const image = computeThinLensImage(focalLength, objectDistance);
  return image.kind === 'finite' ? Math.abs(image.magnification) : NaN;
}

/** For a glass lens whose two radii are 10 cm. */
function computeFocalLength(ambientIndex: number): number {
  const focus = computeLensmakerFocus(GLASS / ambientIndex, 10, -10);
  return focus.kind === 'finite' ? focus.focalLength : NaN;
}

const GLASS_CRITICAL_DEG = computeCriticalAngle(GLASS, 1);
const WATER_CRITICAL_DEG = computeCriticalAngle(WATER, 1);
const RAINBOW_ENTRY_DEG = asinDeg(computeRainbowEntryHeight(WATER, 1) ?? NaN);
const RAINBOW_INTERNAL_DEG = computeRefractionDeg(1, WATER, RAINBOW_ENTRY_DEG);

/** The distinct numbers of each question, in order. A literal is a value that the question gives. */
const EXPECTED_NUMBERS: Record<string, (number | null)[]> = {
  angleFromSurface: [30, 90 - 30, 2 * (90 - 30)],
  doubledAngle: [GLASS, 30, computeRefractionDeg(1, GLASS, 30), computeRefractionDeg(1, GLASS, 60)],
  colorUnderWater: [650, computeWavelengthInMedium(650, WATER)],
  belowCriticalAngle: [GLASS, 30, GLASS_CRITICAL_DEG, 100 * computeReflectance(GLASS, 1, 30)],
  reflectedDirection: [55, WATER_CRITICAL_DEG, 90, 90 - 55],
  diamondSparkle: [computeCriticalAngle(DIAMOND, 1)],
  criticalAngleInWater: [GLASS, GLASS_CRITICAL_DEG, computeCriticalAngle(GLASS, WATER)],
  periscopePrism: [
    GLASS,
    45,
    GLASS_CRITICAL_DEG,
    WATER_CRITICAL_DEG,
    100 * computeReflectance(GLASS, 1, 0),
  ],
  snellWindow: [computeRefractionDeg(1, WATER, 90)],
  brewsterReflection: [computeBrewsterAngle(1, WATER)],
  calculatorError: [GLASS, 60, computeRefractionSine(GLASS, 1, 60)],
  rainbowDirection: [4 * RAINBOW_INTERNAL_DEG - 2 * RAINBOW_ENTRY_DEG],
  rainbowPath: [RAINBOW_INTERNAL_DEG, WATER_CRITICAL_DEG],
  magnifyingGlass: [5, 10, computeSizeRatio(10, 5)],
  approachingObject: [30, 15, 10, computeSizeRatio(10, 30), computeSizeRatio(10, 15)],
  lensUnderWater: [GLASS, computeFocalLength(1), computeFocalLength(WATER)],
};

test.each(Object.entries(QUESTIONS))(
  'the numbers of %s follow from the optics code',
  (name, question) => {
    const printedNumbers = [...new Set(JSON.stringify(question).match(/\d+(\.\d+)?/g))];
    const expectedNumbers = (EXPECTED_NUMBERS[name] ?? []).map((value, index) =>
      value?.toFixed(printedNumbers[index]?.split('.')[1]?.length),
    );

    expect(printedNumbers).toEqual(expectedNumbers);
  },
);

test('48 questions each have three wrong options with explanations of their own', () => {
  const objections = Object.values(QUESTIONS).flatMap(({ misconceptions }) =>
    Object.values(misconceptions),
  );

  expect(new Set(objections).size).toBe(48 * 3);
});

test('picking the longest option is correct in under 40% of the questions', () => {
  const guessableQuestions = Object.values(QUESTIONS).filter(({ answer, misconceptions }) =>
    Object.keys(misconceptions).every(text => text.length < answer.length),
  );

  expect(guessableQuestions.length / 48).toBeLessThan(0.4);
});

test('no correct option is over five characters longer than every wrong one', () => {
  const guessableQuestions = Object.values(QUESTIONS).filter(({ answer, misconceptions }) =>
    Object.keys(misconceptions).every(text => answer.length - text.length > 5),
  );

  expect(guessableQuestions).toEqual([]);
});

test('the correct option can have any index', () => {
  const optionIndices = generateRounds('lensConcepts', 10)
    .flat()
    .map(
      problem =>
        problem.kind === 'concept' &&
        problem.options.findIndex(({ objection }) => objection === null),
    );

  expect(new Set(optionIndices)).toEqual(new Set([0, 1, 2, 3]));
});
