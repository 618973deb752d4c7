import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '../../types/geometry';

/** An `Svg` that covers its canvas. Its size is rounded up, because the library truncates it. */
export function SvgLayer({ size, children }: { size: Size; children: ReactNode }): ReactElement {
  return (
    <Svg width={Math.ceil(size.width)} height={Math.ceil(size.height)} style={styles.layer}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
