import type { ReactElement } from 'react';
import type { SceneRay } from '../../types/scene';
import { mixColors } from '../../utils/math/colors';
import { joinRays, type RayStroke } from '../../utils/scene/rayStrokes';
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

/** The glow of a fainter ray would be invisible. */
const MIN_GLOW_BRIGHTNESS = 0.35;
/** Converts power to opacity, so that a tenth of the light is still visible. */
const OPACITY_EXPONENT = 0.5;

function renderStroke(stroke: RayStroke, { viewport, palette }: DrawingProps): ReactElement[] {
  const { id, path, arrowPath, brightness, isThin } = stroke;
  const color = palette.getLightColor(stroke.color);
  const opacity = brightness ** OPACITY_EXPONENT;

  function renderLine(name: string, lineColor: string, width: number, alpha: number): ReactElement {
    return (
      <MemoPath
        key={`${name}-${id}`}
        testID={`${name}-${id}`}
        d={path}
        fill="none"
        stroke={lineColor}
        strokeWidth={viewport.rayWidth * width}
        strokeOpacity={opacity * alpha}
        strokeLinejoin="round"
      />
    );
  }

  const thinWidth = stroke.isSpectral && palette.isFlat ? HAIRLINE_WIDTH : THIN_WIDTH;
  const elements =
    isThin || palette.isFlat || brightness < MIN_GLOW_BRIGHTNESS
      ? [renderLine('ray', color, thinWidth, 1)]
      : [
          ...GLOW_LAYERS.map(layer => renderLine(layer.name, color, layer.width, layer.opacity)),
          renderLine('ray', mixColors(color, '#FFFFFF', 0.35), 1, 1),
        ];
  if (arrowPath !== '') {
    elements.push(
      <MemoPath key={`arrow-${id}`} d={arrowPath} fill={color} fillOpacity={opacity} />,
    );
  }
  return elements;
}

/** A ray is a bright core over two wider translucent strokes, or a single stroke when thin. */
export function renderRays(rays: readonly SceneRay[], drawing: DrawingProps): ReactElement[] {
  const strokes = joinRays(rays, drawing.viewport.rayWidth * ARROW_LENGTH);
  return strokes.flatMap(stroke => renderStroke(stroke, drawing));
}
