import fc from 'fast-check';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { analyzeReadings } from '../../../src/utils/practical/analyzeReadings';
import { FAMILIAR_MATERIAL_IDS } from '../../../src/utils/practical/materialComparison';
import { createFeedback, type AnswerFeedback } from '../../../src/utils/practical/mystery/feedback';
import {
  createMysterySimulation,
  pickMysteryMaterialId,
} from '../../../src/utils/practical/mystery/mysteryRound';
import { DEFAULT_METHOD } from '../../../src/utils/practical/practicals';
import { createViewport } from '../../../src/utils/scene/viewport';
import { traceSimulation } from '../../../src/utils/simulations/registry/simulations';
import { createReadings } from '../../support/practicalFactories';

describe('the random material', () => {
  test.each(FAMILIAR_MATERIAL_IDS)('%s is clear and bends light visibly', materialId => {
    const medium = getBuiltInMedium(materialId);

    expect(medium.transmissionClass).toBe('visible');
    expect(medium.refractiveIndex).toBeGreaterThan(1.3);
  });

  test('differs from the previous one', () => {
    const randomValues = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

    fc.assert(
      fc.property(
        randomValues,
        fc.constantFrom(...FAMILIAR_MATERIAL_IDS),
        (randomValue, previousId) => pickMysteryMaterialId(randomValue, previousId) !== previousId,
      ),
    );
  });
});

describe('the simulation of a silicon block', () => {
  const round = {
    medium: getBuiltInMedium('silicon'),
    incidenceDeg: 30,
    readings: [],
    answer: null,
  };

  test('has no name, category or infrared mark', () => {
    expect(JSON.stringify(createMysterySimulation(round, true))).not.toMatch(
      /silicon|semiconductor|opaque/i,
    );
  });

  test('draws the block with a neutral tint', () => {
    const viewport = createViewport({ width: 360, height: 320 }, 'standard');

    const { bodies } = traceSimulation(createMysterySimulation(round, true)).buildScene(
      viewport,
      true,
    );

    expect(bodies.find(({ id }) => id === 'bottom')?.tint.isNeutral).toBe(true);
  });

  test('shows the material after an answer', () => {
    expect(createMysterySimulation({ ...round, answer: 3 }, true).inputs.media.bottom).toEqual(
      round.medium,
    );
  });
});

describe('the feedback for an index of 1.5', () => {
  const ACCURATE_ANGLES = '30:19.5 50:30.7 70:38.8';

  function gradeAnswer(answer: number, pairsText: string): AnswerFeedback {
    return createFeedback(answer, 1.5, analyzeReadings(createReadings(pairsText), DEFAULT_METHOD));
  }

  test.each([
    [1.515, 1, 'excellent'],
    [1.425, 5, 'close'],
    [1.8, 20, 'inaccurate'],
  ])('rates %p as %p%% out, which is %s', (answer, errorPercent, accuracy) => {
    expect(gradeAnswer(answer, ACCURATE_ANGLES)).toMatchObject({ errorPercent, accuracy });
  });

  test.each([
    ['a ratio of angles', 1.8, ACCURATE_ANGLES, 'Divide the sines, not the angles'],
    ['a misread slope', 2.4, ACCURATE_ANGLES, 'pick a point far along the line'],
    ['an answer from one reading', 1.42, `10:7 ${ACCURATE_ANGLES}`, 'matches a single reading'],
    ['a misread angle', 1.19, '50:40', 'you read 40°, but the ray was at 30.7°'],
    ['an angle from the surface', 1.21, '70:51', 'Measure from the normal'],
    ['small angles', 1.42, '10:7', 'small angles magnify small errors'],
    ['a rounded slope', 1.4, '10:7', 'Give at least two decimal places'],
    ['a guess', 1.7, '0:0', 'this was a guess'],
  ])('identifies %s', (_cause, answer, pairsText, expectedText) => {
    expect(gradeAnswer(answer, pairsText).message).toContain(expectedText);
  });

  test('does not attribute a misread angle to the calculation', () => {
    expect(gradeAnswer(1.19, '50:40').message).not.toMatch(/divide/i);
  });
});
