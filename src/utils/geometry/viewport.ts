import type { Rectangle, Size, Viewport } from '../../types/geometry';

export type CanvasVariant = 'thumbnail' | 'standard' | 'presentation';

const METRICS_BY_VARIANT = {
  thumbnail: { labelFontSize: 13, rayWidth: 1.5 },
  standard: { labelFontSize: 13, rayWidth: 2.25 },
  presentation: { labelFontSize: 20, rayWidth: 4 },
};

const CANVAS_BUTTON_SIZE = 44;
export const CANVAS_BUTTON_MARGIN = 4;

/** `buttonCount` buttons stand in a row in the canvas's bottom left corner. */
export function createViewport(size: Size, variant: CanvasVariant, buttonCount = 0): Viewport {
  const buttonRow: Rectangle = {
    x: CANVAS_BUTTON_MARGIN,
    y: size.height - CANVAS_BUTTON_MARGIN - CANVAS_BUTTON_SIZE,
    width: buttonCount * CANVAS_BUTTON_SIZE,
    height: CANVAS_BUTTON_SIZE,
  };
  return {
    ...size,
    ...METRICS_BY_VARIANT[variant],
    buttonAreas: buttonCount > 0 ? [buttonRow] : [],
  };
}

/** Returns a length at which a ray from any point of `size` ends outside it. */
export function computeDiagonal({ width, height }: Size): number {
  return Math.hypot(width, height);
}
