import type { ReactElement, ReactNode } from 'react';
import type { SceneRay } from '../../types/scene';
import { mixColors } from '../../utils/math/colors';
import {
  hasGlow,
  joinGlows,
  joinRays,
  type RayGlow,
  type RayStroke,
} from '../../utils/scene/rayStrokes';
import { MemoPath } from './MemoPath';
import type { DrawingProps } from './palettes';

// These lengths are multiples of the viewport's `rayWidth`.
const ARROW_LENGTH = 5;
const THIN_WIDTH = 0.62;
const HAIRLINE_WIDTH = 0.2;
const GLOW_LAYERS = [
  { name: 'halo', width: 4.4, opacity: 0.09 },
  { name: 'glow', width: 2.2, opacity: 0.27 },
];

/** Converts power to opacity, so that a tenth of the light is still visible. */
const OPACITY_EXPONENT = 0.5;

function renderGlow(glow: RayGlow, index: number, { viewport }: DrawingProps): ReactElement[] {
  return GLOW_LAYERS.map(({ name, width, opacity }) => (
    <MemoPath
      key={`${name}-${index}`}
      d={glow.path}
      fill="none"
      stroke={glow.color}
      strokeWidth={viewport.rayWidth * width}
      strokeOpacity={glow.brightness ** OPACITY_EXPONENT * opacity}
      strokeLinejoin="round"
    />
  ));
}

function renderStroke(stroke: RayStroke, { viewport, palette }: DrawingProps): ReactNode[] {
  const { id, path, arrowPath, brightness } = stroke;
  const color = palette.getLightColor(stroke.color);
  const opacity = brightness ** OPACITY_EXPONENT;
  const isCore = hasGlow(stroke) && !palette.isFlat;
  const thinWidth = stroke.isSpectral && palette.isFlat ? HAIRLINE_WIDTH : THIN_WIDTH;
  return [
    <MemoPath
      key={`ray-${id}`}
      testID={`ray-${id}`}
      d={path}
      fill="none"
      stroke={isCore ? mixColors(color, '#FFFFFF', 0.35) : color}
      strokeWidth={viewport.rayWidth * (isCore ? 1 : thinWidth)}
      strokeOpacity={opacity}
      strokeLinejoin="round"
    />,
    arrowPath !== '' && (
      <MemoPath key={`arrow-${id}`} d={arrowPath} fill={color} fillOpacity={opacity} />
    ),
  ];
}

/** A ray is a bright core over two wider translucent strokes, or a single stroke when thin. */
export function renderRays(rays: readonly SceneRay[], drawing: DrawingProps): ReactNode[] {
  const strokes = joinRays(rays, drawing.viewport.rayWidth * ARROW_LENGTH);
  const glows = drawing.palette.isFlat ? [] : joinGlows(strokes);
  return [
    ...glows.flatMap((glow, index) => renderGlow(glow, index, drawing)),
    ...strokes.flatMap(stroke => renderStroke(stroke, drawing)),
  ];
}
