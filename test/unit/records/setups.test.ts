import { BUILT_IN_MATERIALS } from '../../../src/api/builtInMaterials';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { CustomMaterial } from '../../../src/types/material';
import type { Simulation } from '../../../src/types/simulation';
import { createIndexMedium, createMaterialMedium } from '../../../src/utils/materials/media';
import {
  createSetupState,
  restoreSimulation,
  type MaterialsById,
} from '../../../src/utils/records/setupState';
import { summarizeSimulation } from '../../../src/utils/records/setupSummary';
import { fibreSimulation } from '../../../src/utils/simulations/fibre/fibreSimulation';
import {
  createBoundarySimulation,
  createCustomMaterial,
  createPrismSimulation,
} from '../../support/recordFactories';

const AIR = getBuiltInMedium('air');
const RESIN = createCustomMaterial();
const RESIN_OVER_AIR = createBoundarySimulation(createMaterialMedium(RESIN), AIR);
const RESIN_FIBRE = fibreSimulation.createSimulation({
  values: { entryDeg: 30 },
  media: { core: createMaterialMedium(RESIN) },
});

function indexMaterials(...customMaterials: CustomMaterial[]): MaterialsById {
  return new Map(
    [...BUILT_IN_MATERIALS, ...customMaterials].map(material => [material.id, material]),
  );
}

function summarizeSaved(simulation: Simulation, ...customMaterials: CustomMaterial[]): string {
  const materialsById = indexMaterials(...customMaterials);
  return summarizeSimulation(
    restoreSimulation(createSetupState(simulation), materialsById),
    materialsById,
    1,
  );
}

test.each([
  ['a boundary', RESIN_OVER_AIR],
  ['an entered index', createPrismSimulation(createIndexMedium(1.52))],
  ['a vacuum, whose B is 0', createPrismSimulation(getBuiltInMedium('vacuum'))],
  ['an experiment', RESIN_FIBRE],
])('restores %s exactly', (_description, simulation) => {
  expect(restoreSimulation(createSetupState(simulation), indexMaterials(RESIN))).toEqual(
    simulation,
  );
});

test.each([
  ['deleted', indexMaterials()],
  ['edited', indexMaterials({ ...RESIN, nD: 1.7, cauchyB: 0.01 })],
])('restores the saved values of a material that was %s', (_description, materialsById) => {
  expect(restoreSimulation(createSetupState(RESIN_OVER_AIR), materialsById)).toEqual(
    RESIN_OVER_AIR,
  );
});

describe('the summary', () => {
  test.each([
    ['Lab · Air → Water · 30.0°', createBoundarySimulation()],
    [
      'Lab · Air → Silicon (infrared) · 30.0°',
      createBoundarySimulation(AIR, getBuiltInMedium('silicon')),
    ],
    ['Lab · Test resin, 1.560 (material removed) → Air · 30.0°', RESIN_OVER_AIR],
    ['Prism · n = 1.520 · 60°', createPrismSimulation(createIndexMedium(1.52))],
  ])('reads "%s"', (expectedSummary, simulation) => {
    expect(summarizeSaved(simulation)).toBe(expectedSummary);
  });

  test.each([{ nD: 1.7 }, { cauchyB: 0.01 }])('marks a material edited to %j', changes => {
    expect(summarizeSaved(RESIN_OVER_AIR, { ...RESIN, ...changes })).toContain(
      '1.560 (material changed)',
    );
  });

  test('follows a renamed material without a mark', () => {
    expect(summarizeSaved(RESIN_OVER_AIR, { ...RESIN, name: 'Epoxy' })).toBe(
      'Lab · Epoxy → Air · 30.0°',
    );
  });

  test('names an experiment, its media and its angle', () => {
    expect(summarizeSaved(RESIN_FIBRE, RESIN)).toBe(
      'Lab · Fibre · Test resin and Fused silica · 30.0°',
    );
  });

  test('marks a removed material of an experiment', () => {
    expect(summarizeSaved(RESIN_FIBRE)).toContain('(material removed)');
  });
});
