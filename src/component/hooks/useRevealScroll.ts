import { useEffect, useRef, useState, type ComponentProps, type ComponentRef } from 'react';
import type { ScrollPage } from '../layout/ScrollPage';

/**
 * Returns the props of a page that scrolls just far enough to show `targetY` at its bottom. It
 * follows the layout from the moment that `targetY` is defined until the user touches the page.
 */
export function useRevealScroll(
  targetY: number | undefined,
): Pick<ComponentProps<typeof ScrollPage>, 'ref' | 'onLayout' | 'onTouchStart'> {
  const ref = useRef<ComponentRef<typeof ScrollPage>>(null);
  const wasTouched = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const hasTarget = targetY !== undefined;

  useEffect(() => {
    wasTouched.current = false;
  }, [hasTarget]);
  useEffect(() => {
    if (targetY !== undefined && viewportHeight > 0 && !wasTouched.current) {
      ref.current?.scrollTo({ y: Math.max(0, targetY - viewportHeight), animated: false });
    }
  }, [targetY, viewportHeight]);

  return {
    ref,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onTouchStart: () => (wasTouched.current = true),
  };
}
