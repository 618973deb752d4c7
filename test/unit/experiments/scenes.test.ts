import fc from 'fast-check';
import type { Point, Rectangle, Viewport } from '../../../src/types/geometry';
import type { Scene } from '../../../src/types/scene';
import type { ExperimentInputs } from '../../../src/types/simulation';
import { buildExperimentFigure } from '../../../src/utils/simulations/registry/experimentFigure';
import {
  EXPERIMENTS,
  TRACED_EXPERIMENT_IDS,
} from '../../../src/utils/simulations/registry/experiments';
import { normalizeAngle } from '../../../src/utils/math/angles';
import {
  containsRectangle,
  createSquare,
  crossesRectangle,
  overlapsRectangle,
} from '../../../src/utils/math/rectangles';
import { createViewport } from '../../../src/utils/scene/viewport';
import { serializeNonFinite } from '../../support/serializeNonFinite';
import { HANDLE_RADIUS } from '../../../src/utils/scene/source';
import { getSceneElement, layOutScene } from '../../support/sceneElements';
import { generateInputs } from './arbitraries';

const LAB_VIEWPORTS = [
  createViewport({ width: 366, height: 308 }, 'standard', 1),
  createViewport({ width: 366, height: 360 }, 'standard', 1),
  createViewport({ width: 296, height: 205 }, 'standard', 1),
  createViewport({ width: 338, height: 303 }, 'standard', 1),
  createViewport({ width: 448, height: 1010 }, 'standard', 1),
  createViewport({ width: 390, height: 710 }, 'presentation'),
  createViewport({ width: 750, height: 317 }, 'presentation'),
  createViewport({ width: 820, height: 1084 }, 'presentation'),
];

const FIGURE_VIEWPORTS = [
  createViewport({ width: 64, height: 52 }, 'thumbnail'),
  createViewport({ width: 140, height: 100 }, 'standard'),
  createViewport({ width: 296, height: 180 }, 'standard'),
  createViewport({ width: 640, height: 240 }, 'standard'),
];

const MAIN_LABEL_IDS = {
  block: ['theta1', 'theta2', 'theta3', 'shift', 'thickness'],
  halfDisc: ['theta1', 'theta2', 'disc'],
  depth: ['coin', 'coin-depth', 'coinImage', 'coinImage-depth'],
  fibre: ['entry', 'wall', 'cone', 'Core', 'Cladding'],
  lens: ['focus', 'focal-length', 'concave', 'convex'],
  raindrop: ['return', 'inset', 'drop'],
};

const NON_FINITE_TEXT = /NaN|Infinity|undefined/;

// Label layout makes a scene far slower to build than a trace.
fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 50 });

function getHandle({ handles }: Pick<Scene, 'handles'>): Point {
  return getSceneElement(handles, 'source').center;
}

describe.each(TRACED_EXPERIMENT_IDS)('%s', experimentId => {
  const experiment = EXPERIMENTS[experimentId];
  const anyInputs = generateInputs(experiment);
  const anyLabViewport = fc.constantFrom(...LAB_VIEWPORTS);

  function buildLabScene(inputs: ExperimentInputs, viewport: Viewport) {
    const options = { viewport, precision: 1, hasHandle: true };
    return layOutScene(experiment.traceInputs(inputs).buildScene(options), viewport);
  }

  function getHandleArea(inputs: ExperimentInputs, viewport: Viewport): Rectangle {
    return createSquare(getHandle(buildLabScene(inputs, viewport)), HANDLE_RADIUS);
  }

  test('every coordinate in the Lab is finite', () => {
    fc.assert(
      fc.property(anyInputs, anyLabViewport, (inputs, viewport) => {
        expect(serializeNonFinite(buildLabScene(inputs, viewport))).not.toMatch(NON_FINITE_TEXT);
      }),
    );
  });

  test('every coordinate of a figure is finite', () => {
    fc.assert(
      fc.property(anyInputs, fc.constantFrom(...FIGURE_VIEWPORTS), (inputs, viewport) => {
        const scene = buildExperimentFigure(experimentId, inputs, viewport);

        expect(serializeNonFinite(scene)).not.toMatch(NON_FINITE_TEXT);
      }),
    );
  });

  test('the readouts and the description contain no non-finite number', () => {
    fc.assert(
      fc.property(anyInputs, inputs => {
        const result = experiment.traceInputs(inputs);
        const texts = [
          result.describeOutcome(),
          ...result.formatReadouts(1).map(({ value }) => value),
        ];

        expect(texts.join(' ')).not.toMatch(NON_FINITE_TEXT);
      }),
    );
  });

  test('the handle stays on the canvas', () => {
    fc.assert(
      fc.property(anyInputs, anyLabViewport, (inputs, viewport) =>
        containsRectangle({ x: 0, y: 0, ...viewport }, getHandleArea(inputs, viewport)),
      ),
    );
  });

  test('the handle overlaps no button', () => {
    fc.assert(
      fc.property(anyInputs, anyLabViewport, (inputs, viewport) => {
        const handleArea = getHandleArea(inputs, viewport);

        return !viewport.buttonAreas.some(area => overlapsRectangle(area, handleArea));
      }),
    );
  });

  test('a drag to the handle’s own position keeps the value', () => {
    const { key, range } = experiment.sliders[0];
    fc.assert(
      fc.property(anyInputs, anyLabViewport, (inputs, viewport) => {
        const handle = getHandle(buildLabScene(inputs, viewport));

        const draggedValue = experiment.traceInputs(inputs).computeDraggedValue(handle, viewport);

        // The half disc's 0° and 360° are one position.
        const difference = normalizeAngle(Number(draggedValue) - Number(inputs.values[key]));
        expect(Math.abs(difference)).toBeLessThan(range.step);
      }),
    );
  });

  test('no label overlaps a ray, a button or another label', () => {
    fc.assert(
      fc.property(anyInputs, anyLabViewport, (inputs, viewport) => {
        const { labels, rays } = buildLabScene(inputs, viewport);
        const areas: Rectangle[] = [...viewport.buttonAreas, ...labels.map(label => label.frame)];

        const overlappingLabels = labels.filter(
          ({ frame }) =>
            rays.some(ray => crossesRectangle(ray, frame)) ||
            areas.some(area => area !== frame && overlapsRectangle(area, frame)),
        );

        expect(overlappingLabels).toEqual([]);
      }),
    );
  });

  test.each(LAB_VIEWPORTS)('the default scene has its main labels at $width×$height', viewport => {
    const { labels } = buildLabScene(experiment.defaultInputs, viewport);

    expect(labels.map(label => label.id)).toEqual(
      expect.arrayContaining(MAIN_LABEL_IDS[experimentId]),
    );
  });
});
