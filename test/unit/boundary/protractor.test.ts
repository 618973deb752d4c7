import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { Rectangle, Viewport } from '../../../src/types/geometry';
import type { SceneLabel } from '../../../src/types/scene';
import { createBoundaryInputs } from '../../../src/utils/simulations/boundary/boundaryInputs';
import { createLabDiagram } from '../../../src/utils/simulations/boundary/boundaryModel';
import { computeBoundaryLayout } from '../../../src/utils/simulations/boundary/boundaryLayout';
import { buildBoundaryScene } from '../../../src/utils/simulations/boundary/boundaryScene';
import { getCorners } from '../../../src/utils/math/rectangles';
import { computeDistance } from '../../../src/utils/math/vectors';
import { createViewport } from '../../../src/utils/scene/viewport';
import { clampValue } from '../../../src/utils/math/rounding';

const TICK_LENGTH = 11;
const VIEWPORTS = [
  createViewport({ width: 364, height: 310 }, 'standard', 4),
  createViewport({ width: 364, height: 248 }, 'standard', 5),
  createViewport({ width: 294, height: 204 }, 'standard', 5),
  createViewport({ width: 318, height: 300 }, 'standard', 5),
  createViewport({ width: 446, height: 1010 }, 'standard', 4),
  createViewport({ width: 390, height: 681 }, 'presentation', 1),
  createViewport({ width: 320, height: 466 }, 'presentation', 1),
  createViewport({ width: 750, height: 317 }, 'presentation', 1),
];
const ANGLES_DEG = [...Array.from({ length: 18 }, (_, index) => 5 * index), 89.9];

function overlapsTicks(frame: Rectangle, viewport: Viewport): boolean {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const nearestPoint = {
    x: clampValue(center.x, frame.x, frame.x + frame.width),
    y: clampValue(center.y, frame.y, frame.y + frame.height),
  };
  return (
    computeDistance(center, nearestPoint) < sourceRadius &&
    getCorners(frame).some(corner => computeDistance(center, corner) > sourceRadius - TICK_LENGTH)
  );
}

describe.each(VIEWPORTS)('on a canvas of $width×$height', viewport => {
  describe.each([
    ['air', 'water'],
    ['water', 'air'],
  ])('%s over %s', (topId, bottomId) => {
    function buildLabels(incidenceDeg: number, precision: number): SceneLabel[] {
      const inputs = createBoundaryInputs(
        getBuiltInMedium(topId),
        getBuiltInMedium(bottomId),
        incidenceDeg,
      );
      const diagram = { ...createLabDiagram(inputs, precision), hasProtractor: true };
      return buildBoundaryScene(diagram, viewport).labels;
    }

    test('no unframed label overlaps the ticks at one decimal', () => {
      const overlappingAngles = ANGLES_DEG.filter(angleDeg =>
        buildLabels(angleDeg, 1).some(
          ({ variant, frame }) => variant !== 'banner' && overlapsTicks(frame, viewport),
        ),
      );

      expect(overlappingAngles.join(' ')).toBe('');
    });

    test.each([1, 2])('θ1, the outcome and both media are labelled at precision %d', precision => {
      const incompleteAngles = ANGLES_DEG.filter(angleDeg => {
        const labelIds = buildLabels(angleDeg, precision)
          .map(label => label.id)
          .join();
        return ![/theta1/, /theta2|reflection/, /top/, /bottom/].every(pattern =>
          pattern.test(labelIds),
        );
      });

      expect(incompleteAngles.join(' ')).toBe('');
    });
  });
});

test('a number of the scale is omitted only while the handle covers it', () => {
  const viewport = createViewport({ width: 364, height: 310 }, 'standard', 4);

  const numberCounts = [30, 45].map(incidenceDeg => {
    const inputs = createBoundaryInputs(
      getBuiltInMedium('air'),
      getBuiltInMedium('water'),
      incidenceDeg,
    );
    const { labels } = buildBoundaryScene(
      { ...createLabDiagram(inputs, 1), hasProtractor: true },
      viewport,
    );
    return labels.filter(label => label.text === '30').length;
  });

  expect(numberCounts).toEqual([3, 4]);
});
