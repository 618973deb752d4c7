import { computeTintColor } from '../../../src/component/theme/colors';
import { createIndexMedium } from '../../../src/utils/materials/media';

test.each([
  [1.33, 'Liquid'],
  [1.5, 'Glass'],
  [2.42, 'Crystal'],
] as const)('an entered index of %d has the tint of a %s', (refractiveIndex, category) => {
  expect(computeTintColor(createIndexMedium(refractiveIndex))).toBe(
    computeTintColor({ category, refractiveIndex }),
  );
});

test('a neutral tint is the same for ice and diamond', () => {
  const [iceColor, diamondColor] = [1.31, 2.417].map(refractiveIndex =>
    computeTintColor({ category: null, refractiveIndex, isNeutral: true }),
  );

  expect(iceColor).toBe(diamondColor);
});
