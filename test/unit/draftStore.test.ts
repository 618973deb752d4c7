import { createDraftStore } from '../../src/utils/scene/draftStore';

jest.useFakeTimers();

function createStoreWithChanges(...changes: number[]) {
  const store = createDraftStore<number>();
  changes.forEach(change => store.setChanges(change));
  return store;
}

test('the first change of a drag is not throttled', () => {
  const store = createStoreWithChanges(1);

  expect(store.getThrottledChanges()).toBe(1);
});

test('a change within the interval is available at once, and not yet as a throttled change', () => {
  const store = createStoreWithChanges(1, 2);

  expect([store.getChanges(), store.getThrottledChanges()]).toEqual([2, 1]);
});

test('a change 200 ms into a continuous drag is not throttled', () => {
  const store = createStoreWithChanges(1);

  for (const change of [2, 3, 4, 5]) {
    jest.advanceTimersByTime(50);
    store.setChanges(change);
  }

  expect(store.getThrottledChanges()).toBe(5);
});

test('the last change becomes the throttled change when no other follows for 100 ms', () => {
  const store = createStoreWithChanges(1, 2, 3);

  jest.advanceTimersByTime(100);

  expect(store.getThrottledChanges()).toBe(3);
});

test('setting the clock back does not extend the interval', () => {
  const store = createStoreWithChanges(1);

  jest.setSystemTime(Date.now() - 3_600_000);
  store.setChanges(2);
  jest.advanceTimersByTime(100);

  expect(store.getThrottledChanges()).toBe(2);
});

test('a change equal to the previous one notifies no listener', () => {
  const store = createDraftStore<{ angleDeg: number }>();
  const listener = jest.fn();
  store.setChanges({ angleDeg: 30 });
  store.subscribe(listener);

  store.setChanges({ angleDeg: 30 });

  expect(listener).not.toHaveBeenCalled();
});

test('clearChanges discards a pending throttled change', () => {
  const store = createStoreWithChanges(1, 2);

  store.clearChanges();
  jest.runAllTimers();

  expect(store.getThrottledChanges()).toBeNull();
});
