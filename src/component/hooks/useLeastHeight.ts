import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Measurement {
  layoutKey: string;
  latestHeight: number;
  leastHeight: number;
}

/** Returns the least height that a view has had since `layoutKey` changed, and its `onLayout`. */
export function useLeastHeight(
  layoutKey: string,
): [number | undefined, (event: LayoutChangeEvent) => void] {
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const isCurrent = measurement?.layoutKey === layoutKey;

  function handleLayout(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    // A screen under another one has no height.
    if (height > 0) {
      const leastHeight = isCurrent ? Math.min(measurement.leastHeight, height) : height;
      setMeasurement({ layoutKey, latestHeight: height, leastHeight });
    }
  }

  return [isCurrent ? measurement.leastHeight : measurement?.latestHeight, handleLayout];
}
