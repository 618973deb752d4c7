import fc from 'fast-check';
import type { Rectangle, Viewport } from '../../../../src/types/geometry';
import type { InputChanges } from '../../../../src/types/simulation';
import {
  listDefinitions,
  traceSimulation,
} from '../../../../src/utils/simulations/registry/simulations';
import { normalizeAngle } from '../../../../src/utils/math/angles';
import {
  containsRectangle,
  createSquare,
  crossesRectangle,
  overlapsRectangle,
} from '../../../../src/utils/math/rectangles';
import { createViewport } from '../../../../src/utils/scene/viewport';
import { serializeNonFinite } from '../../../support/serializeNonFinite';
import { HANDLE_RADIUS } from '../../../../src/utils/scene/source';
import { layOutScene } from '../../../support/sceneElements';
import { generateInputs } from '../../../support/simulationArbitraries';

const LAB_VIEWPORTS = [
  createViewport({ width: 366, height: 308 }, 'standard'),
  createViewport({ width: 366, height: 360 }, 'standard'),
  createViewport({ width: 296, height: 205 }, 'standard'),
  createViewport({ width: 338, height: 303 }, 'standard'),
  createViewport({ width: 448, height: 1010 }, 'standard'),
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

const MAIN_LABEL_IDS: Record<string, string[]> = {
  boundary: ['theta1', 'theta2', 'top', 'bottom'],
  block: ['theta1', 'theta2', 'theta3', 'shift', 'thickness'],
  halfDisc: ['theta1', 'theta2', 'disc'],
  depth: ['coin', 'coin-depth', 'coinImage', 'coinImage-depth'],
  fibre: ['entry', 'wall', 'cone', 'Core', 'Cladding'],
  lens: ['focus', 'focal-length', 'thickness'],
  images: ['object', 'image', 'object-distance', 'image-distance'],
  eye: ['object', 'image', 'retina', 'lens-power', 'object-distance'],
  mirage: ['tree', 'image', 'road-air', 'wet-road', 'scale'],
  raindrop: ['return', 'inset', 'drop'],
};

const NON_FINITE_TEXT = /NaN|Infinity|undefined/;

// Label layout makes a scene far slower to build than a trace.
fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 50 });

describe.each(listDefinitions().filter(({ screenName }) => screenName === 'Lab'))(
  '$name',
  definition => {
    const anyInputs = generateInputs(definition);
    const anyLabViewport = fc.constantFrom(...LAB_VIEWPORTS);

    function traceInputs(inputs: InputChanges) {
      return traceSimulation(definition.createSimulation(inputs));
    }

    function buildLabScene(inputs: InputChanges, viewport: Viewport) {
      return layOutScene(traceInputs(inputs).buildScene(viewport, true), viewport);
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
          const scene = traceInputs(inputs).buildScene(viewport, false);

          expect(serializeNonFinite(scene)).not.toMatch(NON_FINITE_TEXT);
        }),
      );
    });

    test('the readouts and the description contain no non-finite number', () => {
      fc.assert(
        fc.property(anyInputs, inputs => {
          const result = traceInputs(inputs);
          const texts = [result.describeScene(), ...result.readouts.map(({ value }) => value)];

          expect(texts.join(' ')).not.toMatch(NON_FINITE_TEXT);
        }),
      );
    });

    test('every handle stays on the canvas', () => {
      fc.assert(
        fc.property(anyInputs, anyLabViewport, (inputs, viewport) =>
          buildLabScene(inputs, viewport).handles.every(({ center }) =>
            containsRectangle({ x: 0, y: 0, ...viewport }, createSquare(center, HANDLE_RADIUS)),
          ),
        ),
      );
    });

    test('a drag to a handle’s own position moves no slider by more than a step or a detent', () => {
      fc.assert(
        fc.property(anyInputs, anyLabViewport, (inputs, viewport) => {
          const result = traceInputs(inputs);

          for (const { id, center } of result.buildScene(viewport, true).handles) {
            const values = {
              ...result.inputs.values,
              ...result.dragHandle(id, center, viewport)?.values,
            };

            for (const { key, range, unit } of definition.sliders) {
              const difference = Number(values[key]) - Number(result.inputs.values[key]);
              expect(Math.abs(normalizeAngle(difference))).toBeLessThan(
                range.step + (unit === '°' ? 0.45 : 0),
              );
            }
          }
        }),
      );
    });

    test('no label overlaps a ray or another label', () => {
      fc.assert(
        fc.property(anyInputs, anyLabViewport, (inputs, viewport) => {
          const { labels, rays } = buildLabScene(inputs, viewport);
          const areas: Rectangle[] = labels.map(label => label.frame);

          const overlappingLabels = labels.filter(
            ({ frame }) =>
              rays.some(ray => crossesRectangle(ray, frame)) ||
              areas.some(area => area !== frame && overlapsRectangle(area, frame)),
          );

          expect(overlappingLabels).toEqual([]);
        }),
      );
    });

    test.each(LAB_VIEWPORTS)(
      'the default scene has its main labels at $width×$height',
      viewport => {
        const { labels } = buildLabScene({}, viewport);

        expect(labels.map(label => label.id)).toEqual(
          expect.arrayContaining(MAIN_LABEL_IDS[definition.id]),
        );
      },
    );
  },
);
