import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import Svg, { Path } from 'react-native-svg';
import type { SceneArc } from '../../types/scene';
import { createArcPath, formatPoint } from '../../utils/geometry/paths';
import { CANVAS_COLORS } from '../theme/colors';
import { useViewport } from './Canvas';
import { Positioned } from './Positioned';

export const ArcView = memo(function ArcView({ arc }: { arc: SceneArc }): ReactElement {
  const { rayWidth } = useViewport();
  const halfSide = Math.ceil(arc.radius + rayWidth);
  const size = { width: 2 * halfSide, height: 2 * halfSide };
  const localCenter = { x: halfSide, y: halfSide };
  const path = createArcPath({ ...arc, center: localCenter });
  const color = CANVAS_COLORS[arc.tone];
  return (
    <Positioned center={arc.center} size={size} testID={`arc-${arc.id}`}>
      <Svg {...size}>
        <Path d={`${path}L${formatPoint(localCenter)}Z`} fill={color} fillOpacity={0.14} />
        <Path d={path} fill="none" stroke={color} strokeWidth={rayWidth * 0.7} />
      </Svg>
    </Positioned>
  );
}, isEqual);
