import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../types/geometry';
import type { SceneRay } from '../../types/scene';
import { getPolarPoint, measureSegment } from '../../utils/geometry/vectors';
import { useViewport } from './Canvas';
import { Positioned } from './Positioned';
import { GLOW_WIDTH_RATIO, RayStrokes } from './RayStrokes';

/** A ray is drawn once at this length and scaled to its real one. */
const BEAM_LENGTH = 100;
const ARROW_SIZE_RATIO = 6;

function getBeamSize(rayWidth: number): Size {
  return { width: BEAM_LENGTH, height: Math.ceil(rayWidth * GLOW_WIDTH_RATIO) };
}

const Beam = memo(function Beam({
  color,
  isThin,
}: Pick<SceneRay, 'color' | 'isThin'>): ReactElement {
  const { rayWidth } = useViewport();
  const { width, height } = getBeamSize(rayWidth);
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
});

const Arrowhead = memo(function Arrowhead({
  color,
  side,
}: {
  color: string;
  side: number;
}): ReactElement {
  return (
    <Svg width={side} height={side} viewBox="0 0 12 12">
      <Path d="M0 1L12 6L0 11L3 6Z" fill={color} />
    </Svg>
  );
});

export const RayView = memo(function RayView({ ray }: { ray: SceneRay }): ReactElement {
  const { id, start, color, brightness, isThin, arrowDistance } = ray;
  const { rayWidth } = useViewport();
  const { midpoint, length, headingDeg } = measureSegment(ray);
  const arrowSide = Math.round(rayWidth * ARROW_SIZE_RATIO);
  return (
    <>
      <Positioned
        center={midpoint}
        size={getBeamSize(rayWidth)}
        rotationDeg={headingDeg}
        scaleX={length / BEAM_LENGTH}
        opacity={brightness}
        testID={`ray-${id}`}
      >
        <Beam color={color} isThin={isThin} />
      </Positioned>
      {arrowDistance !== undefined && (
        <Positioned
          center={getPolarPoint(start, headingDeg, arrowDistance)}
          size={{ width: arrowSide, height: arrowSide }}
          rotationDeg={headingDeg}
          opacity={brightness}
        >
          <Arrowhead color={color} side={arrowSide} />
        </Positioned>
      )}
    </>
  );
}, isEqual);
