import { startTransition, useEffect, useState } from 'react';
import { TRANSITION_DURATION_MS } from '../../component/theme/tokens';

/** Returns false while the screen slides in. The render that follows is interruptible. */
export function useIsTransitionOver(): boolean {
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsOver(true)), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver;
}
