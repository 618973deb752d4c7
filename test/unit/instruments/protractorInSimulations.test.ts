import { clampPoint } from '../../../src/utils/math/rectangles';
import { computeDistance } from '../../../src/utils/math/vectors';
import { createViewport } from '../../../src/utils/scene/viewport';
import {
  listDefinitions,
  traceSimulation,
} from '../../../src/utils/simulations/registry/simulations';

/** The canvas of a 360 pt phone while the protractor is on. */
const VIEWPORT = createViewport({ width: 334, height: 308 }, 'standard');
/** The empty space between the scale's numbers and its outer radius. */
const NUMBER_MARGIN = 4;
const DEFINITIONS = listDefinitions().filter(
  ({ tools, sliders }) =>
    tools.some(tool => tool.key === 'showProtractor') &&
    sliders.some(slider => slider.unit === '°'),
);

describe.each(DEFINITIONS)('$name, over the range of each angle', definition => {
  const scenes = definition.sliders
    .filter(slider => slider.unit === '°')
    .flatMap(({ key, range: { min, max } }) =>
      [0, 0.2, 0.4, 0.6, 0.8, 0.98].map(fraction => {
        const values = { [key]: min + (max - min) * fraction, showProtractor: true };
        return traceSimulation(definition.createSimulation({ values })).buildScene(VIEWPORT, true);
      }),
    );

  test('the lamp is outside the scale', () => {
    const gaps = scenes.map(
      ({ protractors: [scale], lamps: [lamp] }) =>
        computeDistance(scale.center, lamp.position) - scale.outerRadius,
    );

    expect(Math.min(...gaps)).toBeGreaterThan(0);
  });

  test('no magnifier covers the scale', () => {
    const gaps = scenes.flatMap(({ protractors: [{ center, outerRadius }], insets }) =>
      insets.map(({ frame }) => computeDistance(center, clampPoint(center, frame)) - outerRadius),
    );

    expect(Math.min(...gaps)).toBeGreaterThan(-NUMBER_MARGIN);
  });

  test('both rays have a magnifier', () => {
    expect(new Set(scenes.map(scene => scene.insets.length))).toEqual(new Set([2]));
  });
});
