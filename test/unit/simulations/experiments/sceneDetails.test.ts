import type { InputValues } from '../../../../src/types/simulation';
import { createViewport } from '../../../../src/utils/scene/viewport';
import { getSceneElement } from '../../../support/sceneElements';
import {
  buildPhoneScene,
  PHONE_VIEWPORT,
  traceExperiment,
} from '../../../support/simulationResults';

test('the real depth is labeled at the level of the coin', () => {
  const { labels, markers } = buildPhoneScene('depth', { depthCm: 60, viewingDeg: 0 });

  const { frame } = getSceneElement(labels, 'coin-depth');
  const offset = frame.y + frame.height / 2 - getSceneElement(markers, 'coin').center.y;

  expect(Math.abs(offset)).toBeLessThan(frame.height / 2);
});

test('the eye is inside the presentation canvas of a tablet', () => {
  const viewport = createViewport({ width: 820, height: 1084 }, 'presentation');
  const result = traceExperiment('depth', { viewingDeg: 70 });

  const { markers } = result.buildScene(viewport, true);
  const { center, radius } = getSceneElement(markers, 'eye');

  expect(center.x + radius).toBeLessThan(viewport.width);
});

test('the arc of a ray that leaves the far side of the raindrop is inside the canvas', () => {
  const { arcs } = buildPhoneScene('raindrop', { entryHeight: 0, reflectionCount: 2 });

  const { center, radius } = getSceneElement(arcs, 'return');

  expect(center.x + radius).toBeLessThan(PHONE_VIEWPORT.width);
});

test('the entry normal of the block does not change with the angle of incidence', () => {
  const normals = Array.from({ length: 90 }, (_, incidenceDeg) =>
    JSON.stringify(
      getSceneElement(buildPhoneScene('block', { incidenceDeg }).guides, 'normal-top'),
    ),
  );

  expect(new Set(normals).size).toBe(1);
});

test('the raindrop’s exit light and its magnified view are continuous bands', () => {
  expect(buildPhoneScene('raindrop', {}).bands.map(band => band.id)).toEqual(['exit', 'inset']);
});

test.each<{ simulationId: string; values: InputValues; hitCount: number }>([
  { simulationId: 'block', values: {}, hitCount: 2 },
  { simulationId: 'halfDisc', values: { side: 'flat' }, hitCount: 2 },
  { simulationId: 'halfDisc', values: { side: 'curved', incidenceDeg: 60 }, hitCount: 3 },
  { simulationId: 'fibre', values: {}, hitCount: 3 },
])(
  'the protractor has $hitCount positions in $simulationId with $values',
  ({ simulationId, values, hitCount }) => {
    const { handles } = buildPhoneScene(simulationId, { ...values, showProtractor: true });

    expect(handles.filter(handle => handle.respondsToTap)).toHaveLength(hitCount);
  },
);

test('in Question only, the block’s length does not depend on where the ray leaves it', () => {
  const [dense, thin] = [2, 1.01].map(block => {
    const { bodies } = buildPhoneScene(
      'block',
      { incidenceDeg: 85, answerMode: 'question' },
      { block },
    );
    return bodies.map(body => body.path);
  });

  expect(dense).toEqual(thin);
});

test.each([
  [
    'block',
    'Light in air meets a block of crown glass at 45 degrees, crosses it at 27.7 degrees and leaves into air at 45 degrees, shifted sideways by 3.36 centimetres.',
  ],
  ['halfDisc', /flat face of a half disc of acrylic at 40 degrees, continues at 25.5 degrees/],
  ['depth', /coin 40 centimetres deep in water .* appears 30.01 centimetres deep/],
  ['fibre', /at 40 degrees and is guided by total internal reflection/],
  ['lens', /convex lens of crown glass and meet at a real focus/],
  ['raindrop', /The rainbow angle is 42.1 degrees/],
])('the default scene of %s is described', (simulationId, expectedDescription) => {
  expect(traceExperiment(simulationId, {}).describeScene()).toMatch(expectedDescription);
});
