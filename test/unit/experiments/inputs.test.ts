import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import * as defaultMedia from '../../../src/utils/simulations/definition/defaultMedia';
import {
  EXPERIMENTS,
  TRACED_EXPERIMENT_IDS,
} from '../../../src/utils/simulations/registry/experiments';
import { traceExperiment } from './support';

test.each(Object.values(defaultMedia))('the default medium $name equals its material', medium => {
  expect(medium).toEqual(getBuiltInMedium(String(medium.materialId)));
});

test.each(TRACED_EXPERIMENT_IDS)('%s gives each missing key its default', experimentId => {
  expect(traceExperiment(experimentId, {}).inputs).toEqual(EXPERIMENTS[experimentId].defaultInputs);
});

test('a value outside its range is limited to the range', () => {
  expect(traceExperiment('lens', { curvature: 500 }).inputs.values).toEqual({ curvature: 20 });
});

test('a choice that is not offered is replaced by the default', () => {
  expect(traceExperiment('raindrop', { reflectionCount: 7 }).inputs.values.reflectionCount).toBe(1);
});

test('a value without a control is dropped', () => {
  expect(traceExperiment('fibre', { lengthCm: 3 }).inputs.values).not.toHaveProperty('lengthCm');
});
