import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import Svg, { Path } from 'react-native-svg';
import type { SceneArc } from '../../types/scene';
import { createArcPath } from '../../utils/geometry/paths';
import { getPolarPoint } from '../../utils/geometry/vectors';
import { CANVAS_COLORS } from '../theme/colors';
import { useViewport } from './Canvas';
import { Positioned } from './Positioned';

/** Room for the stroke outside the radius. */
const STROKE_MARGIN = 2;

/** The lower half of a disc that is centered in a square. */
const HalfDisc = memo(function HalfDisc({
  radius,
  tone,
}: Pick<SceneArc, 'radius' | 'tone'>): ReactElement {
  const { rayWidth } = useViewport();
  const halfSide = radius + STROKE_MARGIN;
  const center = { x: halfSide, y: halfSide };
  return (
    <Svg width={2 * halfSide} height={2 * halfSide}>
      <Path
        d={createArcPath({ center, radius, startDeg: 0, sweepDeg: 180 })}
        fill={CANVAS_COLORS[tone]}
        fillOpacity={0.14}
        stroke={CANVAS_COLORS[tone]}
        strokeWidth={rayWidth * 0.7}
      />
    </Svg>
  );
});

/** A half disc rotates inside a view that clips it to a half plane, so it is drawn only once. */
export const ArcView = memo(function ArcView({ arc }: { arc: SceneArc }): ReactElement {
  const { id, center, startDeg, sweepDeg, tone } = arc;
  const radius = Math.round(arc.radius);
  const halfSide = radius + STROKE_MARGIN;
  // The half plane extends 180° clockwise from this heading.
  const clipStartDeg = sweepDeg < 0 ? startDeg - 180 : startDeg;
  return (
    <Positioned
      center={getPolarPoint(center, clipStartDeg + 90, halfSide / 2)}
      size={{ width: 2 * halfSide, height: halfSide }}
      rotationDeg={clipStartDeg}
      clipsChildren
      testID={`arc-${id}`}
    >
      <Positioned
        center={{ x: halfSide, y: 0 }}
        size={{ width: 2 * halfSide, height: 2 * halfSide }}
        rotationDeg={sweepDeg + 180}
      >
        <HalfDisc radius={radius} tone={tone} />
      </Positioned>
    </Positioned>
  );
}, isEqual);
