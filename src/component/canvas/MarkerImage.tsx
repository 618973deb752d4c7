import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { Size } from '../../types/geometry';
import type { SceneMarker } from '../../types/scene';
import { MarkerShape } from './MarkerShape';

type MarkerImageProps = Size & Pick<SceneMarker, 'shape' | 'radius' | 'color'>;

export function MarkerImage({ width, height, ...marker }: MarkerImageProps): ReactElement {
  return (
    <Svg width={width} height={height}>
      <MarkerShape {...marker} center={{ x: width / 2, y: height / 2 }} />
    </Svg>
  );
}
