import { useDeferredValue, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

interface DraftText {
  text: string;
  changeText(text: string): void;
  /** Passes a pending edit on at once. */
  commitText(): void;
}

/** Holds an edit of `value` locally, and passes it to `onCommit` after its keystroke's frame. */
export function useDraftText(value: string, onCommit: (text: string) => void): DraftText {
  const [draft, setDraft] = useState<string | null>(null);
  const commitText = useLatestCallback(() => {
    if (draft !== null) {
      onCommit(draft);
      setDraft(currentDraft => (currentDraft === draft ? null : currentDraft));
    }
  });
  const deferredDraft = useDeferredValue(draft);
  useEffect(() => commitText(), [deferredDraft, commitText]);
  return { text: draft ?? value, changeText: setDraft, commitText };
}
