import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../types/geometry';
import type { SceneGuide } from '../../types/scene';
import { DASH_LENGTH, DASH_PERIOD } from '../../utils/sprites/createSpriteScene';
import { CANVAS_COLORS } from '../theme/colors';
import { useViewport } from './Canvas';

type GuideImageProps = Size & Pick<SceneGuide, 'tone' | 'isDashed'>;

export function GuideImage({ width, height, tone, isDashed }: GuideImageProps): ReactElement {
  const { rayWidth } = useViewport();
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 ${height / 2}H${width}`}
        stroke={CANVAS_COLORS[tone]}
        strokeWidth={rayWidth / 2}
        strokeOpacity={tone === 'neutral' ? 0.5 : 0.85}
        strokeDasharray={isDashed ? [DASH_LENGTH, DASH_PERIOD - DASH_LENGTH] : undefined}
      />
    </Svg>
  );
}
