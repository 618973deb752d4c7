import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size, Viewport } from '../../types/geometry';
import type { Scene, SceneMarker } from '../../types/scene';
import type { Simulation } from '../../types/simulation';
import { buildFigureScene } from '../../utils/simulations/registry/figures';
import { createPolylinePath } from '../../utils/scene/paths';
import { createViewport } from '../../utils/scene/viewport';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { CANVAS_COLORS } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { MarkerShape } from './MarkerShape';
import { MediumShapes } from './MediumShapes';
import { RayStrokes } from './RayStrokes';

/** A fainter ray is left out. */
const MIN_BRIGHTNESS = 0.5;
/** From this height, rays have the width that they have on a canvas. */
const LARGE_MIN_HEIGHT = 100;
/** The other markers are annotations, which are left out. */
const OBJECT_SHAPES: readonly SceneMarker['shape'][] = ['coin', 'coinImage', 'eye'];

interface ThumbnailDrawingProps {
  size: Size;
  buildScene(viewport: Viewport): Scene;
}

function ThumbnailDrawing({ size, buildScene }: ThumbnailDrawingProps): ReactElement {
  const viewport = createViewport(size, size.height < LARGE_MIN_HEIGHT ? 'thumbnail' : 'standard');
  const { bodies, guides, rays, markers } = buildScene(viewport);
  return (
    <Svg width={Math.ceil(size.width)} height={size.height}>
      <MediumShapes bodies={bodies} />
      {guides
        .filter(guide => guide.isVirtualRay)
        .map(({ id, start, end }) => (
          <Path
            key={id}
            d={createPolylinePath([start, end])}
            stroke={CANVAS_COLORS.refraction}
            strokeOpacity={0.7}
            strokeDasharray={[3, 3]}
          />
        ))}
      {rays
        .filter(ray => ray.brightness >= MIN_BRIGHTNESS)
        .map(({ id, start, end, color, isThin }) => (
          <RayStrokes
            key={id}
            path={createPolylinePath([start, end])}
            color={color}
            rayWidth={viewport.rayWidth}
            isThin={isThin}
          />
        ))}
      {markers
        .filter(marker => OBJECT_SHAPES.includes(marker.shape))
        .map(({ id, ...marker }) => (
          <MarkerShape key={id} {...marker} />
        ))}
    </Svg>
  );
}

interface SceneThumbnailProps {
  /** Without a width the thumbnail is as wide as its parent. */
  width?: number;
  height: number;
  isRounded?: boolean;
  buildScene(viewport: Viewport): Scene;
}

/** A decorative picture of a scene's media and rays, in a single `Svg`. */
export function SceneThumbnail({
  width,
  height,
  isRounded = true,
  buildScene,
}: SceneThumbnailProps): ReactElement {
  const [measuredSize, handleLayout] = useMeasuredSize();
  const size = width === undefined ? measuredSize : { width, height };
  return (
    <View
      aria-hidden
      onLayout={width === undefined ? handleLayout : undefined}
      style={[styles.frame, isRounded && styles.rounded, { width, height }]}
    >
      {size !== null && <ThumbnailDrawing size={size} buildScene={buildScene} />}
    </View>
  );
}

interface ThumbnailProps extends Omit<SceneThumbnailProps, 'buildScene'> {
  simulation: Simulation;
}

export function Thumbnail({ simulation, ...frameProps }: ThumbnailProps): ReactElement {
  return (
    <SceneThumbnail
      {...frameProps}
      buildScene={viewport => buildFigureScene(simulation, viewport)}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: CANVAS_COLORS.background },
  rounded: { borderRadius: RADII.control },
});
