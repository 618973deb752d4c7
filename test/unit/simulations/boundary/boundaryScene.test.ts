import fc from 'fast-check';
import {
  containsRectangle,
  crossesRectangle,
  overlapsRectangle,
} from '../../../../src/utils/math/rectangles';
import { incidenceArbitrary, indexArbitrary } from '../../../support/arbitraries';
import { buildTestScene, CANVAS_VIEWPORTS, PHONE_VIEWPORT } from '../../../support/boundaryScenes';
import { getSceneElement, layOutScene } from '../../../support/sceneElements';
import { serializeNonFinite } from '../../../support/serializeNonFinite';

const ALL_INSTRUMENTS = { showProtractor: true, showWaves: true, showPartialReflection: true };
const ANGLES_DEG = [...Array.from({ length: 30 }, (_, index) => 3 * index), 89.9];
const CASES = ANGLES_DEG.flatMap(angleDeg => [
  [1, 1.333, angleDeg],
  [1.333, 1, angleDeg],
]);

test('every coordinate is finite, with every instrument', () => {
  const anyCase = fc.tuple(indexArbitrary, indexArbitrary, incidenceArbitrary);
  fc.assert(
    fc.property(anyCase, fc.constantFrom(...CANVAS_VIEWPORTS), (values, viewport) => {
      const scene = layOutScene(buildTestScene(values, ALL_INSTRUMENTS, viewport), viewport);

      expect(serializeNonFinite(scene)).not.toMatch(/NaN|Infinity/);
    }),
  );
});

test('a question looks the same whether the ray refracts or is totally reflected', () => {
  const [refracted, reflected] = [2, 1].map(n2 => {
    const scene = buildTestScene([1.5, n2, 60], { ...ALL_INSTRUMENTS, answerMode: 'question' });
    const { rays, guides, arcs, labels, insets, waves } = layOutScene(scene, PHONE_VIEWPORT);
    return { rays, guides, arcs, labels, insets, waves };
  });

  expect(refracted).toEqual(reflected);
});

describe.each(CANVAS_VIEWPORTS)('on a canvas of $width×$height', viewport => {
  describe.each([false, true])('with the protractor %p, at every angle', showProtractor => {
    const scenes = CASES.map(values => {
      const scene = buildTestScene(
        values,
        { showProtractor, showPartialReflection: true },
        viewport,
      );
      return { name: values.join('/'), ...layOutScene(scene, viewport) };
    });

    function listFailures(isCorrect: (scene: (typeof scenes)[number]) => boolean): string {
      return scenes.flatMap(scene => (isCorrect(scene) ? [] : [scene.name])).join(' ');
    }

    test('θ₁ is labeled on its magnifier, or in the quadrant of the incident ray', () => {
      const failures = listFailures(({ labels, insets }) => {
        if (insets[0]?.scene.labels[0]?.id === 'theta1') {
          return true;
        }
        const { x, y, width, height } = getSceneElement(labels, 'theta1').frame;
        return x + width <= viewport.width / 2 && y + height <= viewport.height / 2;
      });

      expect(failures).toBe('');
    });

    test('every label is on the canvas, clear of the rays and of the other labels', () => {
      const failures = listFailures(({ labels, rays }) =>
        labels.every(
          ({ frame }) =>
            containsRectangle({ x: 0, y: 0, ...viewport }, frame) &&
            !rays.some(ray => crossesRectangle(ray, frame)) &&
            !labels.some(other => other.frame !== frame && overlapsRectangle(other.frame, frame)),
        ),
      );

      expect(failures).toBe('');
    });
  });
});
