import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../types/geometry';

/**
 * Returns a view's size and the `onLayout` handler that measures it. The size is null until it has
 * an area, because geometry computed for an empty view contains NaN, which crashes a native path.
 */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, handleLayout];
}
