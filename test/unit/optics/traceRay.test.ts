import fc from 'fast-check';
import type { Point } from '../../../src/types/geometry';
import { createDirection, getPolarPoint } from '../../../src/utils/math/vectors';
import { createArcFace, createFlatFace } from '../../../src/utils/optics/faces';
import type { Surface } from '../../../src/utils/optics/surfaces';
import { traceRay } from '../../../src/utils/optics/traceRay';
import { generateDecimal, indexArbitrary } from '../../support/arbitraries';

const ORIGIN = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** `corners` are clockwise on the screen. */
function createPolygon(corners: Point[], insideIndex: number): Surface[] {
  return corners.map((start, index) => ({
    id: `edge${index}`,
    face: createFlatFace({ start, end: corners[(index + 1) % corners.length] }),
    insideIndex,
    outsideIndex: 1,
  }));
}

function createUnitSquare(insideIndex: number): Surface[] {
  return createPolygon([ORIGIN, { x: 1, y: 0 }, { x: 1, y: 1 }, { x: 0, y: 1 }], insideIndex);
}

function createUnitArc(insideIndex: number, startDeg = 0, sweepDeg = 360): Surface[] {
  const arc = { center: ORIGIN, radius: 1, startDeg, sweepDeg };
  return [{ id: 'arc', face: createArcFace(arc), insideIndex, outsideIndex: 1 }];
}

describe('flat surfaces', () => {
  test('a ray that meets no surface escapes unchanged', () => {
    const ray = { origin: { x: 2, y: 0.5 }, direction: RIGHT };

    expect(traceRay(ray, createUnitSquare(1.5))).toEqual({
      kind: 'escaped',
      hits: [],
      finalRay: ray,
    });
  });

  test('a ray leaves parallel faces in its original direction', () => {
    const ray = { origin: { x: 0, y: -0.1 }, direction: createDirection(45) };

    const { finalRay } = traceRay(ray, createUnitSquare(Math.SQRT2));

    expect(finalRay.origin.x).toBeCloseTo(0.1 + Math.tan(Math.PI / 6), 12);
    expect(finalRay.direction).toEqual({
      x: expect.closeTo(Math.SQRT1_2, 12),
      y: expect.closeTo(Math.SQRT1_2, 12),
    });
  });

  test('a trapped ray is truncated at maxHitCount', () => {
    const ray = { origin: { x: 0.2, y: 0.5 }, direction: createDirection(45) };

    const trace = traceRay(ray, createUnitSquare(2), { maxHitCount: 5 });

    expect(trace.kind).toBe('truncated');
    expect(trace.hits).toHaveLength(5);
  });

  test('a ray aimed at the right angle of a retroreflecting prism returns', () => {
    const prism = createPolygon(
      [
        { x: 0, y: -1 },
        { x: 1, y: 0 },
        { x: 0, y: 1 },
      ],
      1.5,
    );

    const { finalRay } = traceRay({ origin: { x: -1, y: 0 }, direction: RIGHT }, prism);

    expect(finalRay.direction.x).toBeCloseTo(-1, 12);
  });

  test('a ray aimed at a vertex from inside escapes only by one refraction', () => {
    fc.assert(
      fc.property(generateDecimal(1, 89, 1), indexArbitrary, (headingDeg, insideIndex) => {
        const ray = {
          origin: getPolarPoint({ x: 1, y: 1 }, headingDeg, -0.5),
          direction: createDirection(headingDeg),
        };

        const { kind, hits } = traceRay(ray, createUnitSquare(insideIndex));

        expect(hits.filter(hit => hit.kind === 'refracted')).toHaveLength(
          kind === 'escaped' ? 1 : 0,
        );
      }),
    );
  });
});

describe('curved surfaces', () => {
  const halfHeightRay = { origin: { x: -2, y: -0.5 }, direction: RIGHT };

  test('a ray at half the radius meets a circle at 30°', () => {
    expect(traceRay(halfHeightRay, createUnitArc(1.5)).hits[0].incidenceDeg).toBeCloseTo(30, 9);
  });

  test('a ray passes the part of the circle that is outside the arc', () => {
    expect(traceRay(halfHeightRay, createUnitArc(1.5, 0, 180)).hits).toEqual([]);
  });

  test('the trace follows a requested partial reflection', () => {
    const { hits } = traceRay(halfHeightRay, createUnitArc(1.333), {
      partialReflectionIndexes: [1],
    });

    expect(hits.map(hit => hit.kind)).toEqual(['refracted', 'partialReflection', 'refracted']);
  });

  test('a tangent ray enters at the critical angle', () => {
    const { hits } = traceRay({ origin: { x: -2, y: -1 }, direction: RIGHT }, createUnitArc(2));

    expect(hits[0].outgoingDeg).toBeCloseTo(30, 9);
  });
});
