import type { Point, Rectangle, Viewport } from '../../../types/geometry';
import type { ScenePart, SceneShape, SceneTone } from '../../../types/scene';
import { movePoint } from '../../math/vectors';
import { composeScene } from '../../scene/composeScene';
import { createCaption } from '../../scene/labels';
import { createPolylinePath } from '../../scene/paths';

/** The distance of the panel from the edges of the canvas. */
export const INSET_MARGIN = 8;

const BLUR_LAYER_COUNT = 12;
/** The width of a line of the picture, as a fraction of the picture's height. */
const LINE_WIDTH_RATIO = 0.17;
const CAPTION_HEIGHT_EM = 1.5;
const MIN_PANEL_WIDTH_EM = 5.6;

interface Picture {
  caption: string;
  /** Polylines in a unit square that is centered on the origin. */
  lines: readonly (readonly Point[])[];
  tone: SceneTone;
  /** As a fraction of the height under the caption. */
  height: number;
  /** The diameter over which each point is spread, in the unit of `height`. */
  blurDiameter: number;
  /** In [0, 1]. */
  brightness: number;
}

/**
 * Stacks strokes of `path`, the widest first, so that the opacity rises linearly across an edge of
 * width `blurDiameter`. An SVG filter would be too slow on Android.
 */
function createBlurredStrokes(
  path: string,
  lineWidth: number,
  blurDiameter: number,
  { tone, brightness }: Picture,
): SceneShape[] {
  // The square root converts irradiance to opacity, as for a ray.
  const peakOpacity = brightness * Math.sqrt(Math.min(1, lineWidth / blurDiameter));
  const layerCount = Math.min(BLUR_LAYER_COUNT, 1 + Math.round(2 * blurDiameter));
  const opacityStep = peakOpacity / layerCount;
  const outerWidth = lineWidth + blurDiameter;
  const widthStep = Math.min(outerWidth, 2 * blurDiameter) / layerCount;
  return Array.from({ length: layerCount }, (_, index) => ({
    id: `picture${index}`,
    path,
    tone,
    strokeWidth: outerWidth - index * widthStep,
    strokeOpacity: Math.min(1, opacityStep / (1 - index * opacityStep)),
  }));
}

/** Draws a panel at the left edge that shows `picture` face on. It is an answer. */
export function createPictureInset(
  picture: Picture,
  row: Pick<Rectangle, 'y' | 'height'>,
  viewport: Viewport,
): ScenePart {
  const width = Math.max(row.height, viewport.labelFontSize * MIN_PANEL_WIDTH_EM);
  const frame = { ...row, x: INSET_MARGIN, width };
  const captionHeight = viewport.labelFontSize * CAPTION_HEIGHT_EM;
  const areaHeight = Math.max(1, frame.height - captionHeight);
  const center = { x: frame.width / 2, y: captionHeight + areaHeight * 0.48 };
  const height = picture.height * areaHeight;
  const path = picture.lines
    .map(line => createPolylinePath(line.map(point => movePoint(center, point, height))))
    .join('');
  const shapes = createBlurredStrokes(
    path,
    height * LINE_WIDTH_RATIO,
    picture.blurDiameter * areaHeight,
    picture,
  );
  const anchor = { x: center.x, y: captionHeight * 0.62, alignment: 'center' } as const;
  const caption = createCaption('picture', picture.caption, [anchor]);
  const scene = composeScene([{ shapes, labels: [caption] }]);
  return { insets: [{ id: 'picture', frame, scene, answer: 'ray' }] };
}
