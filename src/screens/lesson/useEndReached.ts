import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The end counts as reached when no more than this height of the content is below the viewport. */
const END_DISTANCE = 96;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

/**
 * Returns the props of a scroll view that calls `onEndReached` whenever its end is in view,
 * including when the content fits without scrolling.
 */
export function useEndReached(
  onEndReached: () => void,
): Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'> {
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    const isMeasured = viewportHeight > 0 && contentHeight > 0;
    if (isMeasured && contentHeight - viewportHeight - offset <= END_DISTANCE) {
      onEndReached();
    }
  }

  return {
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    onScroll: ({ nativeEvent }) =>
      updateMetrics({
        offset: nativeEvent.contentOffset.y,
        viewportHeight: nativeEvent.layoutMeasurement.height,
        contentHeight: nativeEvent.contentSize.height,
      }),
  };
}
