// Also used by the preview's scenarios, so nothing here may depend on Jest.
import { getBuiltInMedium } from '../../src/store/builtInMedia';
import type { BenchObject } from '../../src/types/bench';
import type { CustomMaterial, Medium } from '../../src/types/material';
import type { Practical } from '../../src/types/practical';
import type { Sequence, Setup, SetupIdentity, SnellCalculation } from '../../src/types/records';
import type { Simulation } from '../../src/types/simulation';
import { boundarySimulation } from '../../src/utils/simulations/boundary/boundarySimulation';
import { createMaterialMedium } from '../../src/utils/materials/media';
import { DEFAULT_METHOD, MAX_PRACTICAL_COUNT } from '../../src/utils/practical/practicals';
import { prismSimulation } from '../../src/utils/simulations/prism/prismSimulation';
import {
  MAX_CALCULATION_COUNT,
  MAX_CUSTOM_MATERIAL_COUNT,
  MAX_SEQUENCE_COUNT,
  MAX_SETUP_COUNT,
  MAX_STEP_COUNT,
} from '../../src/utils/records/recordLimits';
import { appendStep } from '../../src/utils/records/sequences';
import { createSetupState } from '../../src/utils/records/setupState';
import { benchSimulation } from '../../src/utils/simulations/bench/benchSimulation';
import { EMPTY_BENCH } from '../../src/utils/simulations/bench/model/createBench';
import type { SeedData } from './seededStorage';

/** 7 January 2027, 14:05 local time. */
const CREATED_AT = new Date(2027, 0, 7, 14, 5).toISOString();

export function createCustomMaterial(overrides?: Partial<CustomMaterial>): CustomMaterial {
  return {
    id: 'test-resin',
    name: 'Test resin',
    nD: 1.56,
    cauchyB: 0.0042,
    category: 'Custom',
    description: '',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createBoundarySimulation(
  topMedium = getBuiltInMedium('air'),
  bottomMedium = getBuiltInMedium('water'),
  incidenceDeg = 30,
): Simulation {
  return boundarySimulation.createSimulation({
    values: { incidenceDeg },
    media: { top: topMedium, bottom: bottomMedium },
  });
}

export function createPrismSimulation(
  medium = getBuiltInMedium('dense-flint-glass'),
  entryDeg = 55,
): Simulation {
  return prismSimulation.createSimulation({ values: { entryDeg }, media: { material: medium } });
}

/** White light through a prism of `medium`, onto a screen. */
export function createBenchSimulation(medium = getBuiltInMedium('crown-glass')): Simulation {
  const objects: BenchObject[] = [
    { id: '1', kind: 'ray', center: { x: -12, y: 3 }, headingDeg: 0, wavelengthNm: null },
    {
      id: '2',
      kind: 'prism',
      center: { x: -2, y: 4 },
      headingDeg: 15,
      apexDeg: 60,
      sideLength: 8,
      medium,
    },
    { id: '3', kind: 'screen', center: { x: 10, y: 9 }, headingDeg: 25, length: 10 },
  ];
  return benchSimulation.createSimulation({ bench: { ...EMPTY_BENCH, objects } });
}

export function createSetup(
  identity?: Partial<SetupIdentity>,
  simulation = createBoundarySimulation(),
): Setup {
  return {
    ...createSetupState(simulation),
    id: 'demo-1',
    name: 'Demo 1',
    createdAt: CREATED_AT,
    ...identity,
  };
}

export function createSequence(
  setups: Setup[],
  captions: string[] = [],
  identity?: Partial<SetupIdentity>,
): Sequence {
  const steps = setups
    .reduce(appendStep, [])
    .map((step, index) => ({ ...step, caption: captions[index] ?? '' }));
  return { id: 'lesson-1', createdAt: CREATED_AT, name: 'Lesson 1', steps, ...identity };
}

export function createCalculation(overrides?: Partial<SnellCalculation>): SnellCalculation {
  return {
    id: 'calculation-1',
    formulaId: 'snell',
    n1: 1.5,
    theta1: 30,
    n2: 1,
    theta2: null,
    solveFor: 'theta2',
    angleReference: 'normal',
    result: 48.590377890729144,
    tir: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Seven readings from air into acrylic. */
export function createSamplePractical(overrides?: Partial<Practical>): Practical {
  return {
    id: 'glass-block',
    createdAt: CREATED_AT,
    name: 'My glass block',
    method: DEFAULT_METHOD,
    readings: [7, 13, 19.5, 26, 30.5, 35, 39].map((refractionDeg, index) => ({
      incidenceText: String(10 * (index + 1)),
      refractionText: String(refractionDeg),
      isExcluded: false,
    })),
    referenceMedium: null,
    ...overrides,
  };
}

function createNumberedSimulation(itemNumber: number, medium: Medium): Simulation {
  const angleDeg = (itemNumber * 17) % 90;
  if (itemNumber % 10 === 0) {
    return createBenchSimulation(medium);
  }
  return itemNumber % 3 === 0
    ? createPrismSimulation(medium, angleDeg)
    : createBoundarySimulation(getBuiltInMedium('air'), medium, angleDeg);
}

/** Creates the fraction `scale` of the greatest number of records that the app accepts. */
export function createLargeData(scale = 1): SeedData {
  function createList<Item>(maxCount: number, createItem: (itemNumber: number) => Item): Item[] {
    return Array.from({ length: Math.ceil(maxCount * scale) }, (_, index) => createItem(index + 1));
  }

  const customMaterials = createList(MAX_CUSTOM_MATERIAL_COUNT, itemNumber =>
    createCustomMaterial({
      id: `resin-${itemNumber}`,
      name: `Resin batch ${itemNumber}`,
      nD: (1300 + itemNumber) / 1000,
      description: 'A clear casting resin, measured with a ray box and a protractor.',
    }),
  );
  const setups = createList(MAX_SETUP_COUNT, itemNumber => {
    const medium = createMaterialMedium(
      createCustomMaterial(customMaterials[itemNumber % customMaterials.length]),
    );
    const simulation = createNumberedSimulation(itemNumber, medium);
    return createSetup({ id: `setup-${itemNumber}`, name: `Demo ${itemNumber}` }, simulation);
  });
  const sequences = createList(MAX_SEQUENCE_COUNT, itemNumber => {
    const stepSetups = setups.slice((itemNumber - 1) * MAX_STEP_COUNT, itemNumber * MAX_STEP_COUNT);
    const captions = stepSetups.map(({ name }) => `Predict the path of the light in ${name}.`);
    return createSequence(stepSetups, captions, {
      id: `sequence-${itemNumber}`,
      name: `Lesson ${itemNumber}`,
    });
  });
  const calculations = createList(MAX_CALCULATION_COUNT, itemNumber =>
    createCalculation({ id: `calculation-${itemNumber}` }),
  );
  const practicals = createList(MAX_PRACTICAL_COUNT, itemNumber =>
    createSamplePractical({ id: `practical-${itemNumber}`, name: `Group ${itemNumber}` }),
  );
  return { customMaterials, setups, sequences, calculations, practicals };
}
