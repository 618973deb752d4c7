import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import Svg from 'react-native-svg';
import type { SceneMarker } from '../../types/scene';
import { MarkerShape } from './MarkerShape';
import { Positioned } from './Positioned';

type MarkerImageProps = Pick<SceneMarker, 'shape' | 'radius' | 'color'>;

function getMarkerSide(radius: number): number {
  return 2 * Math.ceil(radius + 1);
}

const MarkerImage = memo(function MarkerImage(props: MarkerImageProps): ReactElement {
  const side = getMarkerSide(props.radius);
  return (
    <Svg width={side} height={side}>
      <MarkerShape {...props} center={{ x: side / 2, y: side / 2 }} />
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
      <MarkerImage shape={shape} radius={radius} color={color} />
    </Positioned>
  );
}, isEqual);
