import fc from 'fast-check';
import { createReadingsChart, fitSlope, takeReading } from '../../../src/utils/practical/readings';

test.each([
  [1, 22],
  [2, 22.03],
])('with precision %p, water at 30° reads %p°', (precision, expectedDeg) => {
  expect(takeReading(1.333, 30, precision)).toEqual({
    incidenceDeg: 30,
    refractionDeg: expectedDeg,
  });
});

describe('the best-fit line', () => {
  test('is the least-squares line through the origin', () => {
    // The points (0.5, 0.5), (0.5, 1) and (1, 1) give Σxy / Σx² = 1.75 / 1.5.
    const readings = [
      { incidenceDeg: 30, refractionDeg: 30 },
      { incidenceDeg: 90, refractionDeg: 30 },
      { incidenceDeg: 90, refractionDeg: 90 },
    ];

    expect(fitSlope(readings)).toBeCloseTo(1.75 / 1.5, 12);
  });

  test('does not exist without readings', () => {
    expect(fitSlope([])).toBeNull();
  });

  test('does not exist for a reading along the normal', () => {
    expect(fitSlope([{ incidenceDeg: 0, refractionDeg: 0 }])).toBeNull();
  });

  test('gives any index to within 1% from five rounded readings', () => {
    fc.assert(
      fc.property(fc.double({ min: 1, max: 5, noNaN: true }), refractiveIndex => {
        const readings = [20, 30, 40, 50, 60].map(angleDeg =>
          takeReading(refractiveIndex, angleDeg, 1),
        );

        expect(Math.abs((fitSlope(readings) ?? 0) / refractiveIndex - 1)).toBeLessThan(0.01);
      }),
    );
  });
});

test('the chart contains every point and the line, for any readings', () => {
  const angles = fc.array(fc.integer({ min: 0, max: 899 }).map(tenths => tenths / 10));

  fc.assert(
    fc.property(
      fc.double({ min: 1, max: 5, noNaN: true }),
      angles,
      (refractiveIndex, anglesDeg) => {
        const readings = anglesDeg.map(angleDeg => takeReading(refractiveIndex, angleDeg, 1));
        const { xAxis, yAxis, series } = createReadingsChart(readings);

        return series
          .flatMap(({ points }) => points)
          .every(({ x, y }) => x >= 0 && x <= xAxis.max && y >= 0 && y <= yAxis.max + 1e-9);
      },
    ),
  );
});
