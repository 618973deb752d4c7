import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point, Size } from '../../types/geometry';

interface PositionedProps {
  center: Point;
  size: Size;
  rotationDeg?: number;
  scaleX?: number;
  opacity?: number;
  clipsChildren?: boolean;
  testID?: string;
  children: ReactNode;
}

/**
 * Positions `children` on a canvas with a transform. A move needs no layout pass, and Android reuses
 * the bitmap of an unchanged `Svg` child, which it would otherwise redraw in full.
 */
export function Positioned({
  center,
  size,
  rotationDeg = 0,
  scaleX = 1,
  opacity,
  clipsChildren = false,
  testID,
  children,
}: PositionedProps): ReactElement {
  const transform = [
    { translateX: center.x - size.width / 2 },
    { translateY: center.y - size.height / 2 },
    { rotate: `${rotationDeg.toFixed(3)}deg` },
    { scaleX },
  ];
  return (
    <View
      testID={testID}
      style={[
        clipsChildren ? styles.clippedOrigin : styles.origin,
        { ...size, transform, opacity },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
  clippedOrigin: { position: 'absolute', left: 0, top: 0, overflow: 'hidden' },
});
