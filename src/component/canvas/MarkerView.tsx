import { memo, useId, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { SceneMarker } from '../../types/scene';
import { Positioned } from './Positioned';

type MarkerShapeProps = Pick<SceneMarker, 'shape' | 'radius' | 'color'>;

function getMarkerSide(radius: number): number {
  return 2 * Math.ceil(radius + 1);
}

const MarkerShape = memo(function MarkerShape({
  shape,
  radius,
  color,
}: MarkerShapeProps): ReactElement {
  const gradientId = useId();
  const side = getMarkerSide(radius);
  const circle = { cx: side / 2, cy: side / 2, r: radius };
  return (
    <Svg width={side} height={side}>
      {shape === 'dot' && <Circle {...circle} fill={color} />}
      {shape === 'ring' && <Circle {...circle} fill="none" stroke={color} strokeOpacity={0.7} />}
      {shape === 'glow' && (
        <>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.9} />
              <Stop offset="0.2" stopColor={color} stopOpacity={0.45} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...circle} fill={`url(#${gradientId})`} />
        </>
      )}
    </Svg>
  );
});

export const MarkerView = memo(function MarkerView({
  marker,
}: {
  marker: SceneMarker;
}): ReactElement {
  const { center, shape, radius, color } = marker;
  const side = getMarkerSide(radius);
  return (
    <Positioned center={center} size={{ width: side, height: side }}>
      <MarkerShape shape={shape} radius={radius} color={color} />
    </Positioned>
  );
}, isEqual);
