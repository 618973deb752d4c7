import type { Point, Rectangle, Size, Viewport } from '../../types/geometry';

type CanvasVariant = 'thumbnail' | 'standard' | 'presentation';

/** `largeMinArea`, in square points, is more than the variant's canvas has on any phone. */
const METRICS_BY_VARIANT = {
  thumbnail: { labelFontSize: 13, rayWidth: 1.5, largeMinArea: Infinity },
  standard: { labelFontSize: 13, rayWidth: 2.25, largeMinArea: 300_000 },
  presentation: { labelFontSize: 20, rayWidth: 4, largeMinArea: 600_000 },
};
/** The scale of labels and rays from `largeMinArea` up. */
const LARGE_SCALE = 1.3;

export function createViewport(size: Size, variant: CanvasVariant): Viewport {
  const { labelFontSize, rayWidth, largeMinArea } = METRICS_BY_VARIANT[variant];
  const scale = size.width * size.height >= largeMinArea ? LARGE_SCALE : 1;
  return {
    ...size,
    labelFontSize: Math.floor(labelFontSize * scale),
    rayWidth: rayWidth * scale,
  };
}

/** Returns a length at which a ray from any point of `size` ends outside it. */
export function computeDiagonal({ width, height }: Size): number {
  return Math.hypot(width, height);
}

export function getCanvasArea({ width, height }: Size): Rectangle {
  return { x: 0, y: 0, width, height };
}

export function getCanvasCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

export function isOnCanvas({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}
