import fc from 'fast-check';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { gradeAnswer } from '../../../src/utils/practical/gradeAnswer';
import { createMysteryDiagram, describeMystery } from '../../../src/utils/practical/mysteryDiagram';
import {
  createRound,
  MYSTERY_MATERIAL_IDS,
  pickMysteryMaterialId,
  reduceRound,
  type RoundEvent,
} from '../../../src/utils/practical/mysteryRound';

const waterRound = createRound(getBuiltInMedium('water'));

function recordAngles(anglesDeg: number[]): number[] {
  const round = anglesDeg
    .map((incidenceDeg): RoundEvent => ({
      type: 'readingRecorded',
      reading: { incidenceDeg, refractionDeg: 5 },
    }))
    .reduce(reduceRound, waterRound);
  return round.readings.map(reading => reading.incidenceDeg);
}

test('readings are sorted by angle of incidence', () => {
  expect(recordAngles([50, 9, 30])).toEqual([9, 30, 50]);
});

test('an angle is recorded once', () => {
  expect(recordAngles([30, 30])).toEqual([30]);
});

describe('the random material', () => {
  test.each(MYSTERY_MATERIAL_IDS)('%s is clear and bends light visibly', materialId => {
    const medium = getBuiltInMedium(materialId);

    expect(medium.transmissionClass).toBe('visible');
    expect(medium.refractiveIndex).toBeGreaterThan(1.3);
  });

  test('differs from the previous one', () => {
    const randomValues = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

    fc.assert(
      fc.property(
        randomValues,
        fc.constantFrom(...MYSTERY_MATERIAL_IDS),
        (randomValue, previousId) => pickMysteryMaterialId(randomValue, previousId) !== previousId,
      ),
    );
  });
});

describe('the hidden medium', () => {
  test('looks the same for water and diamond', () => {
    const diamondRound = createRound(getBuiltInMedium('diamond'));

    expect(createMysteryDiagram(diamondRound, 30, 1).bottom).toEqual(
      createMysteryDiagram(waterRound, 30, 1).bottom,
    );
  });

  test('is described without its name', () => {
    expect(describeMystery(waterRound, 30)).toBe(
      'Light passes from air into an unknown material at 30 degrees and bends towards the normal, to 22 degrees.',
    );
  });

  test('keeps its infrared mark', () => {
    const siliconRound = createRound(getBuiltInMedium('silicon'));

    expect(createMysteryDiagram(siliconRound, 30, 1).bottom.label).toBe('Unknown (infrared)');
  });

  test('is revealed by an answer', () => {
    const round = reduceRound(waterRound, { type: 'answered', refractiveIndex: 1.3 });

    expect(createMysteryDiagram(round, 30, 1).bottom).toMatchObject({
      label: 'Water',
      category: 'Liquid',
    });
  });
});

test.each([
  [2, 0, 'excellent'],
  [2.02, 1, 'excellent'],
  [1.9, 5, 'close'],
  [2.5, 25, 'inaccurate'],
])(
  'an answer of %p for an index of 2 is %p%% out, which is %s',
  (answer, errorPercent, accuracy) => {
    expect(gradeAnswer(answer, 2)).toEqual({ errorPercent, accuracy });
  },
);
