import fc from 'fast-check';
import { computeBrewsterAngle, computeReflectance } from '../../../src/utils/optics/fresnel';
import { boundary as referenceCases } from '../../fixtures/rayTracerCases.json';
import { incidenceArbitrary, indexArbitrary } from '../../support/arbitraries';

/** Derives the transmitted power from the Fresnel transmission amplitude. */
function computeTransmittance(
  n1: number,
  n2: number,
  incidenceDeg: number,
  polarization: 's' | 'p',
) {
  const incidenceRad = (incidenceDeg * Math.PI) / 180;
  const cos1 = Math.cos(incidenceRad);
  const cos2 = Math.sqrt(Math.max(0, 1 - ((n1 * Math.sin(incidenceRad)) / n2) ** 2));
  const denominator = polarization === 's' ? n1 * cos1 + n2 * cos2 : n2 * cos1 + n1 * cos2;
  const amplitude = (2 * n1 * cos1) / denominator;
  return ((n2 * cos2) / (n1 * cos1)) * amplitude ** 2;
}

test.each([
  [0, 0.04],
  [45, 0.05],
])('air to 1.5 at %d° reflects %d of the power', (incidenceDeg, expectedReflectance) => {
  expect(computeReflectance(1, 1.5, incidenceDeg)).toBeCloseTo(expectedReflectance, 3);
});

test.each(referenceCases)(
  'agrees with the reference tracer for $n1 to $n2 at $incidenceDeg°',
  ({ n1, n2, incidenceDeg, reflectance }) => {
    expect(computeReflectance(n1, n2, incidenceDeg)).toBeCloseTo(reflectance, 9);
  },
);

test.each(['s', 'p'] as const)('R + T = 1 for %s-polarized light', polarization => {
  fc.assert(
    fc.property(indexArbitrary, indexArbitrary, incidenceArbitrary, (n1, n2, incidenceDeg) => {
      const reflectance = computeReflectance(n1, n2, incidenceDeg, polarization);

      expect(reflectance + computeTransmittance(n1, n2, incidenceDeg, polarization)).toBeCloseTo(
        1,
        9,
      );
    }),
  );
});

test('Brewster’s angle from air to water is 53.1°', () => {
  expect(computeBrewsterAngle(1, 1.333)).toBeCloseTo(53.1, 1);
});

test('no p-polarized light reflects at Brewster’s angle', () => {
  fc.assert(
    fc.property(indexArbitrary, indexArbitrary, (n1, n2) => {
      expect(computeReflectance(n1, n2, computeBrewsterAngle(n1, n2), 'p')).toBeLessThan(1e-24);
    }),
  );
});
