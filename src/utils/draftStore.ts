/** Numbers that change faster than this cannot be read, and text is the costliest part of a frame. */
const THROTTLE_INTERVAL_MS = 100;

/** The uncommitted changes of a drag. Both getters return null between drags. */
export interface DraftStore<Changes> {
  getChanges(): Changes | null;
  /** Follows `getChanges` with a delay of at most `THROTTLE_INTERVAL_MS`. */
  getThrottledChanges(): Changes | null;
  setChanges(changes: Changes): void;
  clearChanges(): void;
  subscribe(listener: () => void): () => void;
}

export function createDraftStore<Changes>(): DraftStore<Changes> {
  const listeners = new Set<() => void>();
  let latestChanges: Changes | null = null;
  let throttledChanges: Changes | null = null;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function flushThrottle(): void {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    throttledChanges = latestChanges;
    notifyListeners();
  }

  return {
    getChanges: () => latestChanges,
    getThrottledChanges: () => throttledChanges,
    setChanges(changes) {
      latestChanges = changes;
      throttleTimer ??= setTimeout(flushThrottle, THROTTLE_INTERVAL_MS);
      notifyListeners();
    },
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
