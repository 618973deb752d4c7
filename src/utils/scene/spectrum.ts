import type { Viewport } from '../../types/geometry';
import type { ColoredSegment, SceneElement, ScenePart } from '../../types/scene';
import { computeDistance } from '../math/vectors';

const BAND_BRIGHTNESS = 0.8;
/** Rays that end within this many ray widths of each other leave no gap for a band to fill. */
const MIN_GAP_RATIO = 1;

/** Draws a ray for each color, in spectral order, over a continuous band that joins them. */
export function drawSpectrum(
  id: string,
  colors: (SceneElement & ColoredSegment)[],
  { rayWidth }: Viewport,
): ScenePart {
  const hasGaps = colors.some(
    ({ end }, index) =>
      computeDistance(end, colors[index + 1]?.end ?? end) > rayWidth * MIN_GAP_RATIO,
  );
  return {
    bands: hasGaps ? [{ id, edges: colors, brightness: BAND_BRIGHTNESS }] : [],
    rays: colors.map(color => ({ ...color, brightness: 1, isThin: true, isSpectral: true })),
  };
}
