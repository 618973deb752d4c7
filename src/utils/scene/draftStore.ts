import isEqual from 'react-fast-compare';

/** Numbers that change faster than this cannot be read, and text is the costliest part of a frame. */
const THROTTLE_INTERVAL_MS = 200;
/** A finger that stops gets its value sooner. */
const IDLE_DELAY_MS = 100;

/** The uncommitted changes of a drag. Both getters return null between drags. */
export interface DraftStore<Changes> {
  getChanges(): Changes | null;
  /** Takes the value of `getChanges` once in `THROTTLE_INTERVAL_MS`, and after `IDLE_DELAY_MS`. */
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
  let lastFlushMs = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function flushThrottle(): void {
    clearTimeout(idleTimer);
    lastFlushMs = Date.now();
    throttledChanges = latestChanges;
    notifyListeners();
  }

  function setChanges(changes: Changes): void {
    if (isEqual(changes, latestChanges)) {
      return;
    }
    latestChanges = changes;
    if (Date.now() - lastFlushMs >= THROTTLE_INTERVAL_MS) {
      flushThrottle();
      return;
    }
    clearTimeout(idleTimer);
    idleTimer = setTimeout(flushThrottle, IDLE_DELAY_MS);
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
