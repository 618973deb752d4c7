import type { Segment } from '../../../../src/types/geometry';
import type { Scene } from '../../../../src/types/scene';
import { measureSegment } from '../../../../src/utils/math/vectors';
import { computeThinLensImage } from '../../../../src/utils/optics/thinLens';
import { filterAnswers } from '../../../../src/utils/scene/answers';
import { createViewport } from '../../../../src/utils/scene/viewport';
import {
  buildImageScene,
  fitImageLayout,
  type ImageLayout,
} from '../../../../src/utils/simulations/images/imageScene';

const VIEWPORT = createViewport({ width: 400, height: 240 }, 'standard');
/** One unit of length is 5 points, and the object's tip is at y = 80. */
const LAYOUT: ImageLayout = {
  origin: { x: 200, y: 100 },
  scale: 5,
  apertureRadius: 80,
  dimensionY: 190,
  objectHeight: 20,
};

function buildScene(focalLength: number, objectDistance: number, layout?: ImageLayout): Scene {
  const model = {
    focalLength,
    objectDistance,
    image: computeThinLensImage(focalLength, objectDistance),
  };
  return buildImageScene(model, {}, layout ?? fitImageLayout(model, VIEWPORT), VIEWPORT);
}

function getExitRays({ rays }: Scene): Segment[] {
  return rays.filter(({ id }) => id.endsWith('-exit'));
}

test('the three principal rays cross at the tip of a real image', () => {
  const ys = getExitRays(buildScene(10, 15, LAYOUT)).map(
    ({ start, end }) => start.y + ((350 - start.x) * (end.y - start.y)) / (end.x - start.x),
  );

  expect(ys).toEqual(Array(3).fill(expect.closeTo(140)));
});

test.each([
  ['a magnifying glass', 10, 5, 150, 60],
  ['a diverging lens', -10, 10, 175, 90],
])(
  'the dashed rays of %s end at the tip of the virtual image',
  (_name, focalLength, objectDistance, x, y) => {
    const { guides } = buildScene(focalLength, objectDistance, LAYOUT);

    expect(guides.filter(guide => guide.isVirtualRay).map(({ end }) => end)).toEqual(
      Array(3).fill({ x: expect.closeTo(x), y: expect.closeTo(y) }),
    );
  },
);

test('the rays from an object at the focus leave parallel', () => {
  const headings = getExitRays(buildScene(10, 10, LAYOUT)).map(
    ray => measureSegment(ray).headingDeg,
  );

  expect(headings).toEqual(Array(2).fill(expect.closeTo(21.8)));
});

test('an image that is too far away to frame is pointed to', () => {
  expect(buildScene(15, 13.5).labels.map(({ text }) => text)).toContain('← Image');
});

test('a question shows no ray beyond the lens', () => {
  expect(getExitRays(filterAnswers(buildScene(10, 15), 'question'))).toEqual([]);
});
