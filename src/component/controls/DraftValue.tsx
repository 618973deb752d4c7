import type { ReactNode } from 'react';
import { useDraftSelector, type DraftSource } from '../hooks/useDraft';

interface DraftValueProps<Values, Selection> {
  draft: DraftSource<Values>;
  selectValue(values: Values): Selection;
  children(value: Selection): ReactNode;
}

/** Calls `children` on each move that changes the selected value. The parent does not re-render. */
export function DraftValue<Values, Selection>({
  draft,
  selectValue,
  children,
}: DraftValueProps<Values, Selection>): ReactNode {
  return children(useDraftSelector(draft, selectValue));
}

interface DraftTextProps<Values> {
  draft: DraftSource<Values>;
  selectText(values: Values): string | undefined;
}

/** The content of a `Text` that follows a drag. The `Text` itself does not re-render. */
export function DraftText<Values>({ draft, selectText }: DraftTextProps<Values>): ReactNode {
  return useDraftSelector(draft, selectText);
}
