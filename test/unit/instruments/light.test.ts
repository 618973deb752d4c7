import type { InstrumentValues } from '../../../src/types/simulation';
import { buildTestScene } from '../../support/boundaryScenes';

function listReflections(values: number[], settings: Partial<InstrumentValues> = {}) {
  const { rays } = buildTestScene(values, { showPartialReflection: true, ...settings });
  return rays.filter(ray => ray.id.startsWith('reflection'));
}

describe('a partial reflection', () => {
  test('from diamond at 60° has the Fresnel brightness', () => {
    expect(listReflections([1, 2.417, 60])[0].brightness).toBeCloseTo(0.2113, 4);
  });

  test('of 4% is raised to a visible brightness', () => {
    expect(listReflections([1, 1.5, 5])[0].brightness).toBe(0.1);
  });

  test.each<[string, number[], Partial<InstrumentValues>]>([
    ['along the normal', [1, 1.5, 0], {}],
    ['between equal media', [1.5, 1.5, 40], {}],
    ['for p light at Brewster’s angle', [1, Math.sqrt(3), 60], { polarization: 'p' }],
    ['beside a total reflection', [1.5, 1, 60], {}],
    ['in a question', [1, 1.5, 40], { answerMode: 'question' }],
  ])('is absent %s', (_, values, settings) => {
    expect(listReflections(values, settings)).toEqual([]);
  });
});

test('rays, lamp and waves take the color of the wavelength', () => {
  const settings = { wavelengthNm: 530, showWaves: true, showPartialReflection: true };
  const { rays, lamps, waves } = buildTestScene([1, 1.5, 30], settings);

  expect(new Set([...rays, ...lamps, ...waves].map(light => light.color))).toEqual(
    new Set(['#3DEB6E']),
  );
});
