import { useRef, type ComponentProps, type ComponentRef } from 'react';
import type { ScrollPage } from '../../component/layout/ScrollPage';

/** The end counts as reached when no more than this height of the content is below the viewport. */
const END_DISTANCE = 96;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface LessonScroll {
  scrollProps: ComponentProps<typeof ScrollPage>;
  /** Returns the height below the viewport. Near the end, a rotation hardly changes it. */
  getDistanceFromEnd(): number;
}

/**
 * Scrolls to `initialDistanceFromEnd` once the page is measured, and calls `onEndReached` whenever
 * the end is in view, including when the content fits without scrolling.
 */
export function useLessonScroll(
  initialDistanceFromEnd: number | undefined,
  onEndReached: (() => void) | undefined,
): LessonScroll {
  const ref = useRef<ComponentRef<typeof ScrollPage>>(null);
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const pendingDistance = useRef(initialDistanceFromEnd);

  function getDistanceFromEnd(): number {
    const { offset, viewportHeight, contentHeight } = metrics.current;
    return contentHeight - viewportHeight - offset;
  }

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const { viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    if (viewportHeight === 0 || contentHeight === 0) {
      return;
    }
    if (pendingDistance.current !== undefined) {
      const y = contentHeight - viewportHeight - pendingDistance.current;
      ref.current?.scrollTo({ y, animated: false });
      pendingDistance.current = undefined;
    }
    if (getDistanceFromEnd() <= END_DISTANCE) {
      onEndReached?.();
    }
  }

  return {
    getDistanceFromEnd,
    scrollProps: {
      ref,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) =>
        updateMetrics({
          offset: nativeEvent.contentOffset.y,
          viewportHeight: nativeEvent.layoutMeasurement.height,
          contentHeight: nativeEvent.contentSize.height,
        }),
    },
  };
}
