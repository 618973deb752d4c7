import { createDraftStore } from '../../src/utils/draftStore';

jest.useFakeTimers();

test('a change is available at once, and not yet as a throttled change', () => {
  const store = createDraftStore<number>();

  store.setChanges(1);

  expect([store.getChanges(), store.getThrottledChanges()]).toEqual([1, null]);
});

test('the latest change becomes the throttled change 100 ms after the first', () => {
  const store = createDraftStore<number>();

  store.setChanges(1);
  jest.advanceTimersByTime(60);
  store.setChanges(2);
  jest.advanceTimersByTime(40);

  expect(store.getThrottledChanges()).toBe(2);
});

test('clearChanges discards a pending throttled change', () => {
  const store = createDraftStore<number>();

  store.setChanges(1);
  store.clearChanges();
  jest.runAllTimers();

  expect(store.getThrottledChanges()).toBeNull();
});
