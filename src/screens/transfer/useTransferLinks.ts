import { useEffect, useState } from 'react';
import { TRANSITION_DURATION_MS } from '../../component/theme/tokens';
import type { SharedRecords } from '../../types/sharing';
import { createLinkParts } from '../../utils/sharing/createLinks';

const FRAME_DURATION_MS = 16;

type TransferLinks =
  | { kind: 'preparing'; fraction: number }
  | { kind: 'ready'; links: string[] }
  | { kind: 'tooLarge' };

/** Creates one link in each task, so that the screen can draw the progress between them. */
export function useTransferLinks(records: SharedRecords): TransferLinks {
  const [state, setState] = useState<TransferLinks>({ kind: 'preparing', fraction: 0 });
  useEffect(() => {
    const steps = createLinkParts(records);
    let timer = setTimeout(runStep, TRANSITION_DURATION_MS);

    function runStep(): void {
      const { done, value } = steps.next();
      if (done) {
        setState(value === null ? { kind: 'tooLarge' } : { kind: 'ready', links: value });
      } else {
        setState({ kind: 'preparing', fraction: value });
        timer = setTimeout(runStep, FRAME_DURATION_MS);
      }
    }

    return () => clearTimeout(timer);
  }, [records]);
  return state;
}
