import { useMemo, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';

/** The part of a `Draft` that its readers need. */
export interface DraftSource<Values> {
  committedValues: Values;
  /** Returns `committedValues` with the previewed changes. */
  getValues(): Values;
  subscribe(listener: () => void): () => void;
}

/** Committed values, and the uncommitted changes of the drag in progress. */
export interface Draft<Values, Changes = Partial<Values>> extends DraftSource<Values> {
  /** Re-renders only the components that read the draft with a hook below. */
  previewChanges(changes: Changes): void;
  /** Ends the drag. It commits `changes`, or else the changes that were last previewed. */
  commitChanges(changes?: Changes): void;
}

function mergeChanges<Values, Changes>(values: Values, changes: Changes): Values {
  return { ...values, ...changes };
}

/** Creates a draft, whose drags do not re-render the caller. `applyChanges` must be stable. */
export function useDraft<Values, Changes = Partial<Values>>(
  committedValues: Values,
  onCommit: (changes: Changes) => void,
  applyChanges: (values: Values, changes: Changes) => Values = mergeChanges,
): Draft<Values, Changes> {
  const handleCommit = useLatestCallback(onCommit);
  return useMemo(() => {
    const listeners = new Set<() => void>();
    let values = committedValues;
    let previewedChanges: Changes | undefined;

    function setPreview(changes: Changes | undefined): void {
      previewedChanges = changes;
      values = changes === undefined ? committedValues : applyChanges(values, changes);
      listeners.forEach(listener => listener());
    }

    return {
      committedValues,
      getValues: () => values,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      previewChanges: setPreview,
      commitChanges(changes = previewedChanges) {
        if (changes !== undefined) {
          handleCommit(changes);
        }
        setPreview(undefined);
      },
    };
  }, [committedValues, handleCommit, applyChanges]);
}

/** Re-renders only on the moves that change the identity of the selected value. */
export function useDraftSelector<Values, Selection>(
  draft: DraftSource<Values>,
  selectValue: (values: Values) => Selection,
): Selection {
  return useSyncExternalStore(draft.subscribe, () => selectValue(draft.getValues()));
}

/** Returns the values of `draft`. It re-renders on every move, or on those that change `selectKey`. */
export function useDraftValues<Values>(
  draft: DraftSource<Values>,
  selectKey: (values: Values) => unknown = values => values,
): Values {
  useDraftSelector(draft, selectKey);
  return draft.getValues();
}
