import { createAppStore } from '../../../src/store/createAppStore';
import { experimentSelected } from '../../../src/store/inputs/simulationsSlice';
import {
  commitChange,
  deleteAllData,
  loadStoredData,
  storeChange,
} from '../../../src/store/persistence/persistenceThunks';
import { selectFailedCollectionName } from '../../../src/store/persistence/storageStatusSlice';
import { calculationSaved } from '../../../src/store/records/calculationsSlice';
import { customMaterialSaved } from '../../../src/store/records/customMaterialsSlice';
import { lessonRead } from '../../../src/store/records/lessonProgressSlice';
import { practiceAnswered } from '../../../src/store/records/practiceProgressSlice';
import { settingsChanged } from '../../../src/store/records/settingsSlice';
import { setupDeleted, setupSaved } from '../../../src/store/records/setupsSlice';
import { INITIAL_DATA } from '../../../src/utils/records/collections';
import { createHydratedStore } from '../../support/hydratedStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  createCalculation,
  createCustomMaterial,
  createLargeData,
  createSetup,
} from '../../support/recordFactories';
import {
  createSeededStorage,
  getStoredCollection,
  type SeedData,
} from '../../support/seededStorage';

const OLD_SETUP = createSetup({ id: 'old' });
const NEW_SETUP = createSetup({ id: 'new' });

describe('writing', () => {
  test('hydration writes nothing', async () => {
    const storage = createSeededStorage({ setups: [OLD_SETUP] });
    const setItem = jest.spyOn(storage, 'setItem');

    await createHydratedStore(storage);

    expect(setItem).not.toHaveBeenCalled();
  });

  test.each([
    ['a changed input', experimentSelected('block')],
    ['an unchanged setting', settingsChanged({ lastTab: 'Lab' })],
  ])('%s writes nothing', async (_description, action) => {
    const storage = createMemoryStorage();
    const store = await createHydratedStore(storage);

    await store.dispatch(storeChange(action));

    expect(storage.entries.size).toBe(0);
  });

  test('a change writes only its own key', async () => {
    const storage = createMemoryStorage();
    const store = await createHydratedStore(storage);

    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));

    expect([...storage.entries.keys()]).toEqual(['setups']);
  });

  test('a change during hydration keeps the stored records', async () => {
    const storage = createSeededStorage({ setups: [OLD_SETUP] });
    storage.faults.delayMs = 5;
    const store = createAppStore(storage);
    store.dispatch(loadStoredData());

    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));

    expect(getStoredCollection(storage, 'setups')).toEqual([NEW_SETUP, OLD_SETUP]);
  });

  test('a save during the write of a deletion is kept', async () => {
    const storage = createSeededStorage({ setups: [OLD_SETUP] });
    const store = await createHydratedStore(storage);
    storage.faults.delayMs = 20;
    store.dispatch(commitChange(setupDeleted('old')));
    await new Promise(setImmediate);

    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));

    expect(getStoredCollection(storage, 'setups')).toEqual([NEW_SETUP]);
  });

  test('the 51st calculation drops the oldest', async () => {
    const { calculations = [] } = createLargeData();
    const storage = createSeededStorage({ calculations });
    const store = await createHydratedStore(storage);
    const calculation = createCalculation({ id: 'new' });

    await store.dispatch(storeChange(calculationSaved(calculation)));

    expect(getStoredCollection(storage, 'calculations')).toEqual([
      calculation,
      ...calculations.slice(0, 49),
    ]);
  });
});

describe('a failed write', () => {
  test('is stored by the next write of any collection', async () => {
    const storage = createMemoryStorage();
    const store = await createHydratedStore(storage);
    storage.faults.failWrites = true;
    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));
    storage.faults.failWrites = false;

    await store.dispatch(storeChange(settingsChanged({ precision: 2 })));

    expect(getStoredCollection(storage, 'setups')).toEqual([NEW_SETUP]);
  });

  test.each([
    [{ precision: 2 }, 'settings'],
    [{ lastTab: 'Prism' }, null],
  ] as const)('of %j is reported as a failure of %p', async (settings, expectedName) => {
    const storage = createMemoryStorage();
    storage.faults.failWrites = true;
    const store = await createHydratedStore(storage);

    await store.dispatch(storeChange(settingsChanged(settings)));

    expect(selectFailedCollectionName(store.getState())).toBe(expectedName);
  });
});

describe('a key with a newer version', () => {
  const NEWER_TEXT = '{"version":99,"data":{"groups":[]}}';

  test('reports a change as not stored', async () => {
    const store = await createHydratedStore(createMemoryStorage({ setups: NEWER_TEXT }));

    expect(await store.dispatch(storeChange(setupSaved(NEW_SETUP)))).toBe(false);
  });

  test('is not overwritten by a change', async () => {
    const storage = createMemoryStorage({ setups: NEWER_TEXT });
    const store = await createHydratedStore(storage);

    await store.dispatch(storeChange(setupSaved(NEW_SETUP)));

    expect(storage.entries.get('setups')).toBe(NEWER_TEXT);
  });

  test('does not affect other keys', async () => {
    const store = await createHydratedStore(createMemoryStorage({ setups: NEWER_TEXT }));
    store.dispatch(setupSaved(NEW_SETUP));

    expect(await store.dispatch(storeChange(customMaterialSaved(createCustomMaterial())))).toBe(
      true,
    );
  });
});

describe('a retry after a failed read', () => {
  const firstRead = { lessonId: 'dispersion', readAt: '2027-01-01T10:00:00.000Z' };

  test.each([
    {
      outcome: 'keeps both the stored and the new set-up',
      storedData: { setups: [OLD_SETUP] },
      action: setupSaved(NEW_SETUP),
      expectedData: { setups: [NEW_SETUP, OLD_SETUP] },
    },
    {
      outcome: 'keeps both the stored and the changed setting',
      storedData: { settings: { precision: 2 } } satisfies SeedData,
      action: settingsChanged({ theme: 'dark' }),
      expectedData: { settings: { precision: 2, theme: 'dark' } },
    },
    {
      outcome: 'sums the practice results',
      storedData: { practiceProgress: [{ topicId: 'snell', answerCount: 5, correctCount: 3 }] },
      action: practiceAnswered({ topicId: 'snell', isCorrect: true }),
      expectedData: { practiceProgress: [{ topicId: 'snell', answerCount: 6, correctCount: 4 }] },
    },
    {
      outcome: 'keeps one mark for a lesson that was read twice',
      storedData: { lessonProgress: [firstRead] },
      action: lessonRead({ ...firstRead, readAt: '2027-01-09T10:00:00.000Z' }),
      expectedData: { lessonProgress: [firstRead] },
    },
  ])('$outcome', async ({ storedData, action, expectedData }) => {
    const storage = createSeededStorage(storedData);
    storage.faults.failReads = true;
    const store = await createHydratedStore(storage);
    await store.dispatch(storeChange(action));
    storage.faults.failReads = false;

    await store.dispatch(loadStoredData());

    expect((await createHydratedStore(storage)).getState()).toMatchObject(expectedData);
  });
});

describe('deleting all data', () => {
  test('clears every collection in memory', async () => {
    const store = await createHydratedStore(
      createSeededStorage({ ...createLargeData(0.01), settings: { precision: 2 } }),
    );

    await store.dispatch(deleteAllData());

    expect(store.getState()).toMatchObject(INITIAL_DATA);
  });

  test('removes backups and keys of a newer version', async () => {
    const storage = createMemoryStorage({ setups: '{', settings: '{"version":99}' });
    const store = await createHydratedStore(storage);

    await store.dispatch(deleteAllData());

    expect(storage.entries.size).toBe(0);
  });

  test('removes a record whose write is in progress', async () => {
    const storage = createMemoryStorage();
    const store = await createHydratedStore(storage);
    storage.faults.delayMs = 20;
    const pendingSave = store.dispatch(storeChange(setupSaved(NEW_SETUP)));
    await new Promise(setImmediate);
    storage.faults.delayMs = 0;

    await Promise.all([pendingSave, store.dispatch(deleteAllData())]);

    expect(storage.entries.size).toBe(0);
  });
});
