import { useMemo, useState, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';

interface ChangeStore<Values> {
  getChanges(): Partial<Values> | null;
  setChanges(changes: Partial<Values> | null): void;
  subscribe(listener: () => void): () => void;
}

/** Committed values, and the uncommitted changes of the drag in progress. */
export interface Draft<Values> {
  committedValues: Values;
  changeStore: ChangeStore<Values>;
  /** Re-renders only the components that call `useDraftValues`. */
  previewChanges(changes: Partial<Values>): void;
  /** Ends the drag and passes the previewed changes, with `changes` applied, to `onCommit`. */
  commitChanges(changes?: Partial<Values>): void;
}

function createChangeStore<Values>(): ChangeStore<Values> {
  const listeners = new Set<() => void>();
  let currentChanges: Partial<Values> | null = null;
  return {
    getChanges: () => currentChanges,
    setChanges(changes) {
      currentChanges = changes;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Creates a draft. A drag does not re-render the calling component or its layout. */
export function useDraft<Values>(
  committedValues: Values,
  onCommit: (changes: Partial<Values>) => void,
): Draft<Values> {
  const [changeStore] = useState(createChangeStore<Values>);
  const commitChanges = useLatestCallback((changes: Partial<Values> = {}) => {
    onCommit({ ...changeStore.getChanges(), ...changes });
    changeStore.setChanges(null);
  });
  return useMemo(
    () => ({ committedValues, changeStore, previewChanges: changeStore.setChanges, commitChanges }),
    [committedValues, changeStore, commitChanges],
  );
}

/** Returns the values of `draft` as the user sees them, and re-renders on every move of a drag. */
export function useDraftValues<Values>({ committedValues, changeStore }: Draft<Values>): Values {
  const changes = useSyncExternalStore(changeStore.subscribe, changeStore.getChanges);
  return changes === null ? committedValues : { ...committedValues, ...changes };
}
