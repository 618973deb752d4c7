import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { boundarySimulation } from '../../../src/utils/simulations/boundary/boundarySimulation';
import * as defaultMedia from '../../../src/utils/simulations/definition/defaultMedia';
import { isControlActive } from '../../../src/utils/simulations/definition/inputs';
import {
  listDefinitions,
  traceSimulation,
} from '../../../src/utils/simulations/registry/simulations';
import { getReadouts, PHONE_VIEWPORT, traceExperiment } from '../../support/simulationResults';

test.each(Object.values(defaultMedia))('the default medium $name equals its material', medium => {
  expect(medium).toEqual(getBuiltInMedium(String(medium.materialId)));
});

test.each(listDefinitions())('$name has at most two tools in its toolbar', ({ tools }) => {
  expect(tools.filter(tool => tool.isInToolbar).length).toBeLessThanOrEqual(2);
});

test('a value outside its range is limited to the range', () => {
  expect(traceExperiment('fibre', { entryDeg: 500 }).inputs.values.entryDeg).toBe(89.9);
});

test.each([NaN, 'steep', true])('a slider’s value of %p is replaced by the default', entryDeg => {
  expect(traceExperiment('prism', { entryDeg }).inputs.values.entryDeg).toBe(50);
});

test('a choice that is not offered is replaced by the default', () => {
  expect(traceExperiment('raindrop', { reflectionCount: 7 }).inputs.values.reflectionCount).toBe(1);
});

test('a value without a control is dropped', () => {
  expect(traceExperiment('fibre', { lengthCm: 3 }).inputs.values).not.toHaveProperty('lengthCm');
});

test('a medium without a control is dropped', () => {
  expect(traceExperiment('fibre', {}, { jacket: 1.5 }).inputs.media).not.toHaveProperty('jacket');
});

test('an instrument that the simulation lacks stays off', () => {
  expect(traceExperiment('depth', { showWaves: true }).inputs.values.showWaves).toBe(false);
});

describe('the wavelength', () => {
  const VIOLET = { showWavelength: true, wavelengthNm: 400 };

  test('returns to 589 nm while its tool is off', () => {
    const { inputs } = traceExperiment('boundary', { ...VIOLET, showWavelength: false });

    expect(inputs.values.wavelengthNm).toBe(589);
  });

  // Crown glass: 1.522 + 0.004611 × (1/0.4² − 1/0.589²) = 1.5375, and asin(sin 45° / 1.5375) = 27.38°.
  test('gives each medium its dispersed index', () => {
    expect(traceExperiment('block', VIOLET).tracedMedia.block.refractiveIndex).toBe(1.5375);
    expect(getReadouts('block', VIOLET)['inside-angle']).toBe('27.4°');
  });

  test('does not apply beside an infrared medium', () => {
    const media = { top: getBuiltInMedium('water'), bottom: getBuiltInMedium('silicon') };
    const simulation = boundarySimulation.createSimulation({ values: VIOLET, media });

    expect(traceSimulation(simulation).tracedMedia).toEqual(media);
  });
});

// The Bench starts empty.
test.each(listDefinitions().filter(({ screenName }) => screenName !== 'Bench'))(
  'every tool of $name changes what is shown',
  definition => {
    function serializeViews(key: string, isOn: boolean): string {
      const values = { [key]: isOn };
      const result = traceSimulation(definition.createSimulation({ values }));
      const { readouts, charts, tables } = result;
      const controls = [...definition.sliders, ...definition.choices].filter(control =>
        isControlActive(control, result.inputs.values),
      );
      return JSON.stringify([
        result.buildScene(PHONE_VIEWPORT, true),
        controls,
        readouts,
        charts,
        tables,
      ]);
    }

    const inertTools = definition.tools
      .filter(({ toolKey }) => toolKey === undefined)
      .filter(({ key }) => serializeViews(key, true) === serializeViews(key, false));

    expect(inertTools.map(tool => tool.label)).toEqual([]);
  },
);
