import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { selectMaterialsById } from '../../../src/store/materialSelectors';
import { importRecords } from '../../../src/store/records/importRecords';
import type { SharedRecords } from '../../../src/types/sharing';
import { createMaterialMedium } from '../../../src/utils/materials/media';
import { INITIAL_DATA } from '../../../src/utils/records/collections';
import { listImportNotices } from '../../../src/utils/sharing/importNotices';
import { planImport } from '../../../src/utils/sharing/planImport';
import { addUsedMaterials } from '../../../src/utils/sharing/sharedRecords';
import { createHydratedStore } from '../../support/hydratedStore';
import {
  createBoundarySimulation,
  createCustomMaterial,
  createLargeData,
  createSetup,
} from '../../support/recordFactories';
import { createSeededStorage, type SeedData } from '../../support/seededStorage';

const RESIN = createCustomMaterial();
const SETUP = createSetup(
  {},
  createBoundarySimulation(getBuiltInMedium('air'), createMaterialMedium(RESIN)),
);
const RECORDS = { customMaterials: [RESIN], setups: [SETUP] };

/** Returns the state that a restart finds after each of `imports`. */
async function importInto(seedData: SeedData, ...imports: SharedRecords[]) {
  const storage = createSeededStorage(seedData);
  const store = await createHydratedStore(storage);
  for (const records of imports) {
    await store.dispatch(importRecords(records));
  }
  return (await createHydratedStore(storage)).getState();
}

test('a set-up is shared with only the custom materials that it uses', () => {
  const materials = [createCustomMaterial({ id: 'test' }), RESIN];

  expect(addUsedMaterials({ setups: [SETUP] }, materials)).toEqual(RECORDS);
});

test('a second import adds nothing', async () => {
  expect(await importInto({}, RECORDS, RECORDS)).toMatchObject(RECORDS);
});

test('a set-up that the user renamed is not added again', async () => {
  const setups = [{ ...SETUP, name: 'Mine' }];

  expect((await importInto({ setups }, RECORDS)).setups).toEqual(setups);
});

test('a material cannot replace a built-in one', async () => {
  const state = await importInto({}, { customMaterials: [{ ...RESIN, id: 'water' }] });

  expect(selectMaterialsById(state).get('water')?.nD).toBe(1.333);
});

describe('a material that exists with another index', () => {
  const ownResin = { ...RESIN, nD: 1.4 };

  test('is added once, beside the user’s', async () => {
    const state = await importInto({ customMaterials: [ownResin] }, RECORDS, RECORDS);

    expect(state.customMaterials).toEqual([{ ...RESIN, id: expect.any(String) }, ownResin]);
  });

  test('is the one that the imported set-up uses', async () => {
    const state = await importInto({ customMaterials: [ownResin] }, RECORDS, RECORDS);

    expect(state.setups).toEqual([{ ...SETUP, bottomMaterialId: state.customMaterials[0]?.id }]);
  });
});

test.each([
  [3, 10],
  [20, 20],
])(
  'a score of %i answers merged twice with one of 10 has %i',
  async (answerCount, expectedCount) => {
    const score = { topicId: 'snell', answerCount: 10, correctCount: 2 };
    const records = { practiceProgress: [score] };

    const state = await importInto(
      { practiceProgress: [{ ...score, answerCount }] },
      records,
      records,
    );

    expect(state.practiceProgress).toEqual([{ ...score, answerCount: expectedCount }]);
  },
);

describe('an import of 3 set-ups into 1,999', () => {
  const setups = createLargeData().setups?.slice(1) ?? [];
  const records = { setups: ['a', 'b', 'c'].map(id => createSetup({ id })) };

  test('says first that 2 will not fit', () => {
    const notices = listImportNotices(planImport(records, { ...INITIAL_DATA, setups }, new Set()));

    expect(notices).toMatchObject([{ title: '2 set-ups will not fit' }]);
  });

  test('stops at the limit', async () => {
    expect((await importInto({ setups }, records)).setups).toHaveLength(2000);
  });
});

test.each([{ failWrites: true }, { failReads: ['setups'] }])(
  'an import with %j adds nothing',
  async faults => {
    const storage = createSeededStorage({});
    Object.assign(storage.faults, faults);
    const store = await createHydratedStore(storage);

    expect(await store.dispatch(importRecords(RECORDS))).toBe(false);
    expect(store.getState()).toMatchObject(INITIAL_DATA);
  },
);
