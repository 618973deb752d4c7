import { convertScene, RAY } from './spriteSupport';

test('a beam is centered on the midpoint of its ray', () => {
  const [beam] = convertScene({ rays: [RAY] }).sprites;

  expect(beam.pose).toMatchObject({ x: 160, y: 220 });
});

test('a beam is rotated to the heading of its ray', () => {
  const [beam] = convertScene({ rays: [RAY] }).sprites;

  expect(beam.pose.rotationDeg).toBeCloseTo(53.13, 2);
});

test('a beam is scaled to the length of its ray', () => {
  const [beam] = convertScene({ rays: [RAY] }).sprites;

  expect(beam.size.width * beam.pose.scaleX).toBeCloseTo(500);
});

test('an arrowhead is at arrowDistance after the scale of its beam', () => {
  const [beam] = convertScene({ rays: [{ ...RAY, arrowDistance: 120 }] }).sprites;

  expect(beam.child!.pose.x * beam.pose.scaleX).toBeCloseTo(120);
});

test('an arrowhead cancels the scale of its beam', () => {
  const [beam] = convertScene({ rays: [{ ...RAY, arrowDistance: 120 }] }).sprites;

  expect(beam.child!.pose.scaleX * beam.pose.scaleX).toBeCloseTo(1);
});

test('the arrowhead of a ray of length 0 has a finite pose', () => {
  const [beam] = convertScene({ rays: [{ ...RAY, end: RAY.start, arrowDistance: 0 }] }).sprites;

  expect(Object.values(beam.child!.pose).every(Number.isFinite)).toBe(true);
});
