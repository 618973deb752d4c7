import fc from 'fast-check';
import * as v from 'valibot';
import { BUILT_IN_MATERIALS } from '../../../src/api/builtInMaterials';
import {
  answerModeChanged,
  selectExperimentId,
  selectSimulation,
  simulationLoaded,
  simulationReset,
  simulationsStateSchema,
} from '../../../src/store/inputs/simulationsSlice';
import { migrateRecord } from '../../../src/utils/records/migrations';
import { setupSchema } from '../../../src/utils/records/schemas/setupSchema';
import { restoreSimulation } from '../../../src/utils/records/setupState';
import { blockSimulation } from '../../../src/utils/simulations/block/blockSimulation';
import { listDefinitions } from '../../../src/utils/simulations/registry/simulations';
import version1Data from '../../fixtures/storageVersion1.json';
import { createHydratedStore, restartStore } from '../../support/hydratedStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createSetup } from '../../support/recordFactories';
import { generateInputs } from '../../support/simulationArbitraries';

const MATERIALS_BY_ID = new Map(BUILT_IN_MATERIALS.map(material => [material.id, material]));
const THIN_BLOCK = blockSimulation.createSimulation({
  values: { thicknessCm: 4, showProtractor: true, answerMode: 'rays' },
});

function restoreVersion1Values(record: Record<string, unknown>) {
  const setup = v.parse(setupSchema, migrateRecord('setups', record, 1));
  return restoreSimulation(setup, MATERIALS_BY_ID).inputs.values;
}

test.each(listDefinitions())('a stored set-up of $name restores its inputs', definition => {
  fc.assert(
    fc.property(generateInputs(definition), inputs => {
      const simulation = JSON.parse(JSON.stringify(definition.createSimulation(inputs)));
      const setup = v.parse(setupSchema, JSON.parse(JSON.stringify(createSetup({}, simulation))));

      expect(restoreSimulation(setup, MATERIALS_BY_ID)).toEqual(simulation);
    }),
    { numRuns: 20 },
  );
});

test('a set-up of an unknown simulation is invalid', () => {
  expect(v.is(setupSchema, { ...createSetup(), experimentId: 'hologram' })).toBe(false);
});

describe('a version 1 set-up', () => {
  const [boundaryRecord, prismRecord] = version1Data.setups.data;

  test('keeps the instruments of the Boundary', () => {
    expect(restoreVersion1Values({ ...boundaryRecord })).toMatchObject({
      showProtractor: true,
      showPartialReflection: true,
      wavelengthNm: 450,
      polarization: 'p',
    });
  });

  test('keeps the instruments of the Prism', () => {
    expect(restoreVersion1Values({ ...prismRecord }).showColorTable).toBe(true);
  });

  test('keeps its answers hidden', () => {
    const record = { ...boundaryRecord, options: { hideAnswers: true } };

    expect(restoreVersion1Values(record).answerMode).toBe('question');
  });
});

describe('the store', () => {
  test('restores the experiment and its inputs after a restart', async () => {
    const storage = createMemoryStorage();
    const store = await createHydratedStore(storage);
    store.dispatch(simulationLoaded(THIN_BLOCK));

    const state = (await restartStore(store, storage)).getState();

    expect(selectSimulation(state, selectExperimentId(state))).toEqual(THIN_BLOCK);
  });

  test('rejects a restored experiment that the Lab does not have', async () => {
    const { simulations } = (await createHydratedStore(createMemoryStorage())).getState();

    expect(v.is(simulationsStateSchema, { ...simulations, experimentId: 'prism' })).toBe(false);
  });

  test('hides the answers of every simulation at once', async () => {
    const store = await createHydratedStore(createMemoryStorage());

    store.dispatch(answerModeChanged('question'));

    expect(selectSimulation(store.getState(), 'prism').inputs.values.answerMode).toBe('question');
  });

  test('resets the inputs and keeps the answers hidden', async () => {
    const store = await createHydratedStore(createMemoryStorage());
    store.dispatch(simulationLoaded(THIN_BLOCK));

    store.dispatch(simulationReset('block'));

    expect(selectSimulation(store.getState(), 'block').inputs.values).toMatchObject({
      thicknessCm: 10,
      showProtractor: false,
      answerMode: 'rays',
    });
  });
});
