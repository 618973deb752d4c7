import type { Point } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { drawHandle } from '../../scene/source';

const HALO_RADIUS = 17;
const HALO_COLORS = { object: '#5BDB97', screen: '#C3CCDB' };

/** Draws a handle, and the disc that shows that its part can be dragged. */
export function drawHaloHandle(id: keyof typeof HALO_COLORS, center: Point): ScenePart {
  return {
    markers: [{ id, shape: 'halo', center, radius: HALO_RADIUS, color: HALO_COLORS[id] }],
    ...drawHandle(id, center),
  };
}
