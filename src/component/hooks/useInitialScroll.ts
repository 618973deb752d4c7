import { useEffect, useRef, useState, type ComponentProps, type ComponentRef } from 'react';
import type { ScrollPage } from '../layout/ScrollPage';

/** Returns the props of a page that scrolls once, just far enough to show `targetY` at its bottom. */
export function useInitialScroll(
  targetY: number | undefined,
): Pick<ComponentProps<typeof ScrollPage>, 'ref' | 'onLayout'> {
  const ref = useRef<ComponentRef<typeof ScrollPage>>(null);
  const hasScrolled = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  useEffect(() => {
    if (targetY !== undefined && viewportHeight > 0 && !hasScrolled.current) {
      hasScrolled.current = true;
      ref.current?.scrollTo({ y: Math.max(0, targetY - viewportHeight), animated: false });
    }
  }, [targetY, viewportHeight]);
  return { ref, onLayout: event => setViewportHeight(event.nativeEvent.layout.height) };
}
