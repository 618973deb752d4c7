import type { Point, Viewport } from '../../../types/geometry';
import type {
  ColoredSegment,
  MediumTint,
  Scene,
  SceneElement,
  SceneLabel,
  ScenePart,
  SceneRay,
} from '../../../types/scene';
import { tanDeg } from '../../math/angles';
import type { ExitedSpectralRay, PrismSpectrum } from '../../optics/prismSpectrum';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { createPolygonBody } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { createCaption, createNameLabel } from '../../scene/labels';
import { estimateLabelSize } from '../../scene/labelSize';
import { createGlow, createRayPath, WHITE_RAY_STYLE } from '../../scene/rays';
import { mixColors } from '../../math/colors';
import { hasCoincidentColors } from './exitRays';

/** Few and far apart, so that all ordinary glasses are compared at one magnification. */
const MAGNIFICATIONS = [10, 3];
/** A wider fan no longer looks like rays that leave in nearly one direction. */
const MAX_MAGNIFIED_SPREAD_DEG = 50;
/** The exit face leans by this fraction of the inset's height. */
const FACE_SLOPE = 0.22;

// These lengths are multiples of the label font size.
const PADDING_EM = 1.4;
const FAN_OFFSET_EM = 0.4;
const TITLE_CENTER_EM = 1.25;
/** The title takes the first of these at which the exit face does not cross it. */
const TITLE_LEFTS_EM = [2.2, 1, 4, 6, 8, 10, 12, 14];
const MIN_GLASS_WIDTH_EM = 2;
const WAVELENGTH_COLUMN_EM = 4.6;

/** Draws the first of `texts` that fits in `maxWidth`, or the last. */
function createTitle(texts: readonly string[], maxWidth: number, viewport: Viewport): ScenePart {
  const em = viewport.labelFontSize;
  const text = texts.reduce((chosen, shorter) =>
    estimateLabelSize(chosen, 'name', viewport).width <= maxWidth ? chosen : shorter,
  );
  const y = em * TITLE_CENTER_EM;
  const anchors = TITLE_LEFTS_EM.map(left => ({ x: em * left, y, alignment: 'left' }) as const);
  return { labels: [{ ...createNameLabel('title', text), anchors }] };
}

/** Draws the last of the glass, and the beam inside it up to `exit`. */
function createExitFace(exit: Point, tint: MediumTint, viewport: Viewport): ScenePart[] {
  const margin = viewport.labelFontSize;
  const corners = [-margin, viewport.height + margin].map(y => ({
    x: exit.x + (y - exit.y) * FACE_SLOPE,
    y,
  }));
  const leftCorners = corners.map(({ y }) => ({ x: -viewport.height, y })).reverse();
  return [
    createPolygonBody('glass', [...corners, ...leftCorners], tint),
    createRayPath('beam', [{ x: 0, y: exit.y }, exit], viewport, WHITE_RAY_STYLE),
    createGlow('exit', exit, viewport, WHITE_LIGHT_COLOR),
  ];
}

/** A paler ray stands out from the band of its own color. */
function highlightRay({ id, start, end, color }: SceneElement & ColoredSegment): SceneRay {
  return {
    id,
    start,
    end,
    color: mixColors(color, WHITE_LIGHT_COLOR, 0.2),
    brightness: 1,
    isThin: true,
  };
}

function createFan(
  exitedRays: readonly ExitedSpectralRay[],
  tint: MediumTint,
  viewport: Viewport,
): ScenePart[] {
  const { width, height, labelFontSize: em } = viewport;
  const deviationsDeg = exitedRays.map(ray => ray.deviationDeg);
  const spreadDeg = Math.max(...deviationsDeg) - Math.min(...deviationsDeg);
  const middleDeg = Math.min(...deviationsDeg) + spreadDeg / 2;
  const magnification =
    MAGNIFICATIONS.find(factor => spreadDeg * factor <= MAX_MAGNIFIED_SPREAD_DEG) ?? 1;

  // A fan that is too tall at its full length is shortened, which keeps its angles.
  const endX = width - em * WAVELENGTH_COLUMN_EM;
  const halfHeight = Math.max(1, height / 2 - em * PADDING_EM);
  const tallestLength = halfHeight / tanDeg((spreadDeg * magnification) / 2);
  const length = Math.floor(Math.min(endX - em * MIN_GLASS_WIDTH_EM, tallestLength));
  const start = { x: endX - length, y: height / 2 + em * FAN_OFFSET_EM };

  const rays = exitedRays.map(({ line, deviationDeg }) => {
    // Rounding lets most moves of a drag leave a ray unchanged.
    const offset = Math.round(2 * length * tanDeg((deviationDeg - middleDeg) * magnification)) / 2;
    return { ...line, id: `inset-${line.name}`, start, end: { x: endX, y: start.y + offset } };
  });
  const labels = rays.map(({ id, wavelengthNm, end }): SceneLabel => {
    const anchor = { x: endX + em * 0.5, y: end.y, alignment: 'left' } as const;
    return { ...createCaption(id, `${wavelengthNm} nm`, [anchor]), isOptional: true };
  });
  const titles =
    magnification === 1
      ? ['Exit rays, true angles', 'True angles']
      : [
          `Exit rays, magnified ×${magnification}`,
          `Magnified ×${magnification}`,
          `×${magnification}`,
        ];
  const isFanBelowTitle = rays.every(ray => ray.end.y > em * 2 * TITLE_CENTER_EM);
  const widthAfterFace = isFanBelowTitle ? length : length * 0.8;
  return [
    ...createExitFace(start, tint, viewport),
    { bands: [{ id: 'inset', edges: rays, brightness: 0.6 }] },
    { rays: rays.map(highlightRay) },
    // The outermost rays are labeled first.
    { labels: [...labels.slice(-1), ...labels.slice(0, -1)] },
    createTitle(titles, Math.max(start.x - em * 2, widthAfterFace), viewport),
  ];
}

/** Draws the exit rays with the angles between them magnified. `viewport` has the inset's size. */
export function buildInsetScene(
  spectrum: PrismSpectrum,
  tint: MediumTint,
  viewport: Viewport,
): Scene {
  const { width, height, labelFontSize: em } = viewport;
  if (!hasCoincidentColors(spectrum)) {
    return composeScene(createFan(spectrum.exitedRays, tint, viewport));
  }
  const exit = { x: em * MIN_GLASS_WIDTH_EM, y: (height + em * TITLE_CENTER_EM) / 2 };
  return composeScene([
    ...createExitFace(exit, tint, viewport),
    createRayPath('inset', [exit, { ...exit, x: width }], viewport, WHITE_RAY_STYLE),
    createTitle(['Exit rays coincide'], width, viewport),
  ]);
}
