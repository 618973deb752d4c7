import isEqual from 'react-fast-compare';

/** Numbers that change faster than this cannot be read, and text is the costliest part of a frame. */
export const THROTTLE_INTERVAL_MS = 100;
/** A move that comes within two frames of the interval's end saves the timer's separate render. */
const TRAILING_DELAY_MS = 34;

/** The uncommitted changes of a drag. Both getters return null between drags. */
export interface DraftStore<Changes> {
  getChanges(): Changes | null;
  /** Takes the value of `getChanges` at most once in `THROTTLE_INTERVAL_MS`. */
  getThrottledChanges(): Changes | null;
  /** Returns true while the throttled changes are older than the latest ones. */
  isThrottling(): boolean;
  setChanges(changes: Changes): void;
  clearChanges(): void;
  subscribe(listener: () => void): () => void;
}

export function createDraftStore<Changes>(): DraftStore<Changes> {
  const listeners = new Set<() => void>();
  let latestChanges: Changes | null = null;
  let throttledChanges: Changes | null = null;
  let intervalEndMs = 0;
  let trailingTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function flushThrottle(): void {
    clearTimeout(trailingTimer);
    trailingTimer = undefined;
    intervalEndMs = Date.now() + THROTTLE_INTERVAL_MS;
    throttledChanges = latestChanges;
    notifyListeners();
  }

  function setChanges(changes: Changes): void {
    if (isEqual(changes, latestChanges)) {
      return;
    }
    latestChanges = changes;
    const remainingMs = Math.min(intervalEndMs - Date.now(), THROTTLE_INTERVAL_MS);
    if (remainingMs <= 0) {
      flushThrottle();
      return;
    }
    trailingTimer ??= setTimeout(flushThrottle, remainingMs + TRAILING_DELAY_MS);
    notifyListeners();
  }

  return {
    getChanges: () => latestChanges,
    getThrottledChanges: () => throttledChanges,
    isThrottling: () => throttledChanges !== latestChanges,
    setChanges,
    clearChanges() {
      latestChanges = null;
      flushThrottle();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
