import type { SceneLabel, ScenePart } from '../../../src/types/scene';
import { getCorners } from '../../../src/utils/math/rectangles';
import { createDirection } from '../../../src/utils/math/vectors';
import { createAngleMark, createDashedLine } from '../../../src/utils/scene/annotations';
import { composeScene } from '../../../src/utils/scene/composeScene';
import { layOutLabels } from '../../../src/utils/scene/labelLayout';
import { createOutgoingRay, createRayPath } from '../../../src/utils/scene/rays';
import { createViewport } from '../../../src/utils/scene/viewport';

const VIEWPORT = createViewport({ width: 360, height: 360 }, 'standard');
const CENTER = { x: 180, y: 180 };
const [LEFT, RIGHT] = [0, 360].map(x => ({ x, y: CENTER.y }));
const LABEL: SceneLabel = {
  id: 'label',
  text: '45.0°',
  tone: 'neutral',
  variant: 'value',
  anchors: [{ ...CENTER, alignment: 'center' }],
  leaderTarget: CENTER,
};
const RAY = createRayPath('ray', [LEFT, RIGHT], VIEWPORT);

function layOutParts(...parts: ScenePart[]) {
  return layOutLabels(composeScene(parts), VIEWPORT);
}

function layOutAngle(normalDeg: number, sweepDeg: number) {
  const arms = {
    vertex: CENTER,
    from: createDirection(normalDeg),
    to: createDirection(normalDeg + sweepDeg),
  };
  const annotation = { id: 'angle', tone: 'incidence', text: 'θ₁ 45.0°', radius: 50 } as const;
  return layOutParts(
    createOutgoingRay('ray', { origin: CENTER, direction: arms.to }, VIEWPORT),
    createAngleMark(arms, annotation, VIEWPORT),
  )[0];
}

test('a label whose only anchor is on a ray moves, with a leader line to its target', () => {
  const [{ leader }] = layOutParts(RAY, { labels: [LABEL] });

  expect(leader?.end).toEqual(CENTER);
});

test('an optional label whose only anchor is on a ray is omitted', () => {
  expect(layOutParts(RAY, { labels: [{ ...LABEL, isOptional: true }] })).toEqual([]);
});

test('a label hides a construction line with its background', () => {
  const [label] = layOutParts(createDashedLine('normal', LEFT, RIGHT), { labels: [LABEL] });

  expect(label).toMatchObject({ hasBackground: true, leader: null });
});

test.each([
  [70, false],
  [10, true],
])('an angle of %d° has a leader line: %p', (sweepDeg, expectsLeader) => {
  expect(layOutAngle(-90, sweepDeg).leader !== null).toBe(expectsLeader);
});

describe.each([0, 30, 90, 135, 210, 270])('for a normal at %d°', normalDeg => {
  test.each([-85, -40, -3, 3, 40, 85])(
    'the label of a sweep of %d° is on the side of its arc',
    sweepDeg => {
      const normal = createDirection(normalDeg);

      const sides = getCorners(layOutAngle(normalDeg, sweepDeg).frame).map(({ x, y }) =>
        Math.sign(normal.x * (y - CENTER.y) - normal.y * (x - CENTER.x)),
      );

      expect(sides).toEqual(Array(4).fill(Math.sign(sweepDeg)));
    },
  );
});
