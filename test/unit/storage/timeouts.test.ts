import {
  commitChange,
  deleteAllData,
  flushChanges,
  storeChange,
} from '../../../src/store/persistence/persistenceThunks';
import { setupDeleted, setupSaved } from '../../../src/store/records/setupsSlice';
import type { MemoryStorage } from '../../support/memoryStorage';
import { createSetup } from '../../support/recordFactories';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';
import { startProcess, type SimulatedProcess } from './simulatedProcess';

let storage: MemoryStorage;
let app: SimulatedProcess;

function getStoredIds(): string[] | undefined {
  return getStoredCollection(storage, 'setups')?.map(setup => setup.id);
}

function saveUntilTimeout(id: string): Promise<boolean> {
  return app.timeOutCalls(app.store.dispatch(storeChange(setupSaved(createSetup({ id })))));
}

beforeEach(() => {
  storage = createSeededStorage({ setups: [createSetup({ id: 'old' })] });
  app = startProcess(storage);
});

test('reads that never resolve end hydration with the notice', async () => {
  await app.timeOutCalls(app.store.dispatch(flushChanges()));

  expect(app.store.getState().storageStatus).toMatchObject({
    isHydrated: true,
    isNoticeOpen: true,
    problems: { setups: 'unreadable' },
  });
});

describe('a write that times out', () => {
  beforeEach(() => app.completeCalls());

  test('is reported as not stored', async () => {
    expect(await saveUntilTimeout('first')).toBe(false);
  });

  test('does not replace a later save when it completes', async () => {
    await saveUntilTimeout('first');
    await saveUntilTimeout('second');

    await app.completeCalls();

    expect(getStoredIds()).toEqual(['second', 'first', 'old']);
  });

  test.each([
    ['one record', commitChange(setupDeleted('old')), 0],
    ['all data', deleteAllData(), 1],
  ])('does not delete %s when it completes', async (_description, deletion, readCount) => {
    const outcome = app.store.dispatch(deletion);
    await app.completeCalls(readCount);
    await app.timeOutCalls(outcome);

    await app.completeCalls();

    expect(getStoredIds()).toEqual(['old']);
  });
});
