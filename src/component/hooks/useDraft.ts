import { useMemo, useState, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createDraftStore, type DraftStore } from '../../utils/scene/draftStore';

/** Committed values, and the uncommitted changes of the drag in progress. */
export interface Draft<Values> {
  committedValues: Values;
  store: DraftStore<Partial<Values>>;
  /** Re-renders only the components that read the draft's values with a hook below. */
  previewChanges(changes: Partial<Values>): void;
  /** Ends the drag and passes the previewed changes, with `changes` applied, to `onCommit`. */
  commitChanges(changes?: Partial<Values>): void;
}

/** Creates a draft. A drag does not re-render the calling component or its layout. */
export function useDraft<Values>(
  committedValues: Values,
  onCommit: (changes: Partial<Values>) => void,
): Draft<Values> {
  const [store] = useState(createDraftStore<Partial<Values>>);
  const commitChanges = useLatestCallback((changes: Partial<Values> = {}) => {
    onCommit({ ...store.getChanges(), ...changes });
    store.clearChanges();
  });
  return useMemo(
    () => ({ committedValues, store, previewChanges: store.setChanges, commitChanges }),
    [committedValues, store, commitChanges],
  );
}

/** Returns the values of `draft` and re-renders on every move of a drag. */
export function useDraftValues<Values>({ committedValues, store }: Draft<Values>): Values {
  return { ...committedValues, ...useSyncExternalStore(store.subscribe, store.getChanges) };
}

/** Like `useDraftValues`, but throttled. For text and controls. */
export function useThrottledDraftValues<Values>({ committedValues, store }: Draft<Values>): Values {
  return {
    ...committedValues,
    ...useSyncExternalStore(store.subscribe, store.getThrottledChanges),
  };
}
