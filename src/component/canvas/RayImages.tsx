import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../types/geometry';
import type { SceneRay } from '../../types/scene';
import { useViewport } from './Canvas';
import { RayStrokes } from './RayStrokes';

type RayImageProps = Size & Pick<SceneRay, 'color' | 'isThin'>;

export function BeamImage({ width, height, color, isThin }: RayImageProps): ReactElement {
  const { rayWidth } = useViewport();
  return (
    <Svg width={width} height={height}>
      <RayStrokes
        path={`M0 ${height / 2}H${width}`}
        color={color}
        rayWidth={rayWidth}
        isThin={isThin}
      />
    </Svg>
  );
}

export function ArrowheadImage({ width, height, color }: RayImageProps): ReactElement {
  return (
    <Svg width={width} height={height} viewBox="0 0 12 12">
      <Path d="M0 1L12 6L0 11L3 6Z" fill={color} />
    </Svg>
  );
}
