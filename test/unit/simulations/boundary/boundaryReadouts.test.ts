import { RADIANS_PER_DEGREE } from '../../../support/angles';
import { getReadouts, traceExperiment } from '../../../support/simulationResults';

const GLASS_OVER_AIR = { top: 1.522, bottom: 1 };
const CRITICAL_ANGLE_DEG = Math.asin(1 / 1.522) / RADIANS_PER_DEGREE;

test.each([
  [50, '41.1°'],
  [41.1, '41.074°'],
  [41.074, `${CRITICAL_ANGLE_DEG.toFixed(5)}°`],
  [CRITICAL_ANGLE_DEG, '41.1°'],
])('at %d°, the critical angle of 1.522 reads %s', (incidenceDeg, expectedText) => {
  expect(getReadouts('boundary', { incidenceDeg }, GLASS_OVER_AIR)['critical-angle']).toBe(
    expectedText,
  );
});

test('a note explains the 0% of a grazing ray', () => {
  const { notes } = traceExperiment(
    'boundary',
    { incidenceDeg: CRITICAL_ANGLE_DEG },
    GLASS_OVER_AIR,
  );

  expect(notes).toEqual([
    expect.objectContaining({ message: expect.stringMatching(/grazing.*0%/) }),
  ]);
});

test.each([
  ['n1', '1.000'],
  ['n2', '1.333'],
  ['speed1', '2.998'],
  ['speed2', '2.249'],
  ['reflectance', '2.8%'],
  ['transmittance', '97.2%'],
  ['wavelength2', '442'],
  ['frequency1', '509'],
  ['frequency2', '509'],
])('from air into water at 45°, %s reads %s', (id, expectedText) => {
  expect(getReadouts('boundary', { showWaves: true })[id]).toBe(expectedText);
});
