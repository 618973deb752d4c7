import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';

type SheetQueueState = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetQueueContext = createContext<SheetQueueState | null>(null);

/** Lets one sheet present at a time, because two native modals at once can freeze iOS. */
export function SheetQueueProvider({ children }: { children: ReactNode }): ReactElement {
  return <SheetQueueContext value={useState<string[]>([])}>{children}</SheetQueueContext>;
}

interface SheetQueueEntry {
  isFirst: boolean;
  /** Lets the next sheet present. Call it when this sheet has finished closing. */
  leaveQueue(): void;
}

export function useSheetQueue(isRequested: boolean): SheetQueueEntry {
  const [sheetIds, setSheetIds] = useRequiredContext(SheetQueueContext, 'SheetQueueProvider');
  const sheetId = useId();
  const isFirst = sheetIds[0] === sheetId;
  const isQueued = sheetIds.includes(sheetId);
  const leaveQueue = useCallback(
    () => setSheetIds(ids => ids.filter(id => id !== sheetId)),
    [setSheetIds, sheetId],
  );

  useEffect(() => {
    if (isRequested && !isQueued) {
      setSheetIds(ids => [...ids, sheetId]);
    } else if (!isRequested && isQueued && !isFirst) {
      leaveQueue();
    }
  }, [isRequested, isQueued, isFirst, setSheetIds, sheetId, leaveQueue]);
  useEffect(() => leaveQueue, [leaveQueue]);

  return { isFirst, leaveQueue };
}
