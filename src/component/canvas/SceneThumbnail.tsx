import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size, Viewport } from '../../types/geometry';
import type { Scene, SceneMarker } from '../../types/scene';
import { createViewport } from '../../utils/scene/viewport';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { CANVAS_COLORS } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { composeScene } from '../../utils/scene/composeScene';
import { SceneSvg } from './SceneSvg';

/** A fainter ray is left out. */
const MIN_BRIGHTNESS = 0.5;
/** From this height, rays have the width that they have on a canvas. */
const LARGE_MIN_HEIGHT = 100;
/** The other markers are annotations, which are left out. */
const OBJECT_SHAPES: readonly SceneMarker['shape'][] = ['coin', 'coinImage', 'eye'];

function removeAnnotations({ bodies, guides, bands, rays, shapes, markers }: Scene): Scene {
  const brightRays = rays.filter(ray => ray.brightness >= MIN_BRIGHTNESS);
  return composeScene([
    {
      bodies,
      guides: guides.filter(guide => guide.isVirtualRay),
      bands,
      rays: brightRays.map(ray => ({ ...ray, arrowDistance: undefined })),
      shapes,
      markers: markers.filter(marker => OBJECT_SHAPES.includes(marker.shape)),
    },
  ]);
}

interface ThumbnailDrawingProps {
  size: Size;
  buildScene(viewport: Viewport): Scene;
}

function ThumbnailDrawing({ size, buildScene }: ThumbnailDrawingProps): ReactElement {
  const viewport = createViewport(size, size.height < LARGE_MIN_HEIGHT ? 'thumbnail' : 'standard');
  return <SceneSvg scene={removeAnnotations(buildScene(viewport))} viewport={viewport} />;
}

export interface SceneThumbnailProps {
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
  // Drawings are most of the cost of a list, so its text is shown first.
  const isDrawn = useDeferredValue(size !== null, false);
  return (
    <View
      aria-hidden
      onLayout={width === undefined ? handleLayout : undefined}
      style={[styles.frame, isRounded && styles.rounded, { width, height }]}
    >
      {isDrawn && size !== null && <ThumbnailDrawing size={size} buildScene={buildScene} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: CANVAS_COLORS.background },
  rounded: { borderRadius: RADII.control },
});
