import type { UnknownAction } from '@reduxjs/toolkit';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { AppStore } from '../../../src/store/createAppStore';
import { benchEdited, benchOpened, selectActiveBench } from '../../../src/store/inputs/benchSlice';
import { exampleLoaded, formulaSelected } from '../../../src/store/inputs/calculatorSlice';
import {
  mysteryRoundChanged,
  mysteryRoundStarted,
  otherRoundResumed,
} from '../../../src/store/inputs/mysterySlice';
import { roundOpened } from '../../../src/store/inputs/practiceRoundsSlice';
import { WORK_WRITE_DELAY_MS } from '../../../src/store/persistence/createPersistence';
import { deleteAllData, flushChanges } from '../../../src/store/persistence/persistenceThunks';
import type { RootState } from '../../../src/store/rootReducer';
import { createBenchmarkBench } from '../../support/benchFixtures';
import { createHydratedStore, restartStore } from '../../support/hydratedStore';
import { createMemoryStorage, type MemoryStorage } from '../../support/memoryStorage';
import { createReadings } from '../../support/practicalFactories';

const BENCH = createBenchmarkBench();
const SMALL_BENCH = { ...BENCH, objects: BENCH.objects.slice(0, 1) };
const READINGS = createReadings('30:22 45:32');

jest.useFakeTimers();

let storage: MemoryStorage;
let store: AppStore;

/** Stores the result of `actions`, and restarts with every read failing. */
async function startWithUnreadWork(...actions: UnknownAction[]): Promise<void> {
  storage = createMemoryStorage();
  store = await createHydratedStore(storage);
  actions.forEach(action => store.dispatch(action));
  storage.faults.failReads = true;
  store = await restartStore(store, storage);
}

/** Lets the reads succeed, and returns the state that the next start finds. */
async function recoverStorage(): Promise<RootState> {
  storage.faults.failReads = false;
  await store.dispatch(flushChanges());
  await jest.advanceTimersByTimeAsync(WORK_WRITE_DELAY_MS);
  return (await createHydratedStore(storage)).getState();
}

describe('a Bench that could not be read at the start', () => {
  beforeEach(() => startWithUnreadWork(benchEdited(BENCH)));

  test('returns when a read succeeds', async () => {
    await recoverStorage();

    expect(selectActiveBench(store.getState())).toEqual(BENCH);
  });

  test('is stored together with a change that was made meanwhile', async () => {
    store.dispatch(benchOpened('periscope'));
    await store.dispatch(flushChanges());

    const { bench } = await recoverStorage();

    expect(bench).toMatchObject({ activeId: 'periscope', benchesById: { own: BENCH } });
  });

  test('is kept beside a Bench that was built under its ID meanwhile', async () => {
    store.dispatch(benchEdited(SMALL_BENCH));

    const { bench } = await recoverStorage();

    expect(Object.values(bench.benchesById)).toEqual([SMALL_BENCH, BENCH]);
  });

  test('does not return when its read completes after all data was deleted', async () => {
    const storedText = storage.entries.get('work.bench') ?? null;
    storage.faults.failReads = false;
    storage.getItem = () => new Promise(resolve => setTimeout(() => resolve(storedText), 1000));
    await store.dispatch(flushChanges());

    await store.dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().bench.benchesById).toEqual({});
  });
});

describe('Mystery readings that could not be read at the start', () => {
  beforeEach(async () => {
    await startWithUnreadWork(
      mysteryRoundStarted(getBuiltInMedium('water')),
      mysteryRoundChanged({ readings: READINGS }),
    );
    store.dispatch(mysteryRoundStarted(getBuiltInMedium('diamond')));
  });

  test('can be resumed after another round was started', async () => {
    await recoverStorage();

    store.dispatch(otherRoundResumed());

    expect(store.getState().mystery.round?.readings).toEqual(READINGS);
  });

  test('do not replace the readings of the other round when they are resumed', async () => {
    const newReadings = createReadings('60:21');
    store.dispatch(mysteryRoundChanged({ readings: newReadings }));
    await recoverStorage();

    store.dispatch(otherRoundResumed());
    store.dispatch(otherRoundResumed());

    expect(store.getState().mystery.round?.readings).toEqual(newReadings);
  });
});

test('an unread Practice round is kept beside one that was opened meanwhile', async () => {
  await startWithUnreadWork(roundOpened({ topicId: 'snell', seed: 1 }));
  store.dispatch(roundOpened({ topicId: 'snell', seed: 2 }));

  const { practiceRounds } = await recoverStorage();

  expect(practiceRounds.rounds.map(round => round.definition.seed)).toEqual([2, 1]);
});

test('unread Calculator text is kept when another formula was used meanwhile', async () => {
  await startWithUnreadWork(exampleLoaded());
  store.dispatch(formulaSelected('slab'));

  const { calculator } = await recoverStorage();

  expect(Object.keys(calculator.forms)).toEqual(['snell', 'slab']);
});
