import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../types/geometry';
import type { SceneArc } from '../../types/scene';
import { createArcPath } from '../../utils/scene/paths';
import { CANVAS_COLORS } from '../theme/colors';
import { useViewport } from './Canvas';

type HalfDiscImageProps = Size & Pick<SceneArc, 'radius' | 'tone'>;

/** The lower half of a disc that is centered in the image. */
export function HalfDiscImage({ width, height, radius, tone }: HalfDiscImageProps): ReactElement {
  const { rayWidth } = useViewport();
  const center = { x: width / 2, y: height / 2 };
  return (
    <Svg width={width} height={height}>
      <Path
        d={createArcPath({ center, radius, startDeg: 0, sweepDeg: 180 })}
        fill={CANVAS_COLORS[tone]}
        fillOpacity={0.14}
        stroke={CANVAS_COLORS[tone]}
        strokeWidth={rayWidth * 0.7}
      />
    </Svg>
  );
}
