import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { clampValue } from '../../math/rounding';
import { interpolatePoints } from '../../math/vectors';
import { computeRayHeight, type AirLayer, type AirRay } from '../../optics/mirage';
import { createRayPath, createVirtualRay, DEFAULT_RAY_STYLE } from '../../scene/rays';
import { locateInAir, type MirageLayout } from './mirageLayout';
import {
  aimRayAtEye,
  computeApparentHeight,
  TREE_DISTANCE_M,
  TREE_HEIGHT_M,
  type MirageModel,
} from './mirageModel';
import { CROWN_BASE_M } from './mirageTree';

const STEP_M = 25;
/** A ray of this length has left every canvas. */
const FAN_LENGTH_M = 1000;
const ARROW_SEGMENT_INDEXES = [6, 26];
/** These rays show the bending at any temperature, also when none reaches the eye. */
const FAN_SLOPES = [0.0018, 0.0055, 0.009];
const FAN_STYLE = { ...DEFAULT_RAY_STYLE, brightness: 0.1, hasArrow: false };
const DIRECT_STYLE = { ...DEFAULT_RAY_STYLE, brightness: 0.6, isThin: true };

/** Returns points along `ray`, up to `lengthM` or to where it meets the road. */
function listRayPoints(
  layer: AirLayer,
  ray: AirRay,
  lengthM: number,
  layout: MirageLayout,
): Point[] {
  const roadY = layout.treeFoot.y;
  const points = Array.from({ length: lengthM / STEP_M + 1 }, (_, index) => {
    const distanceM = index * STEP_M;
    return locateInAir(layout, distanceM, computeRayHeight(layer, ray, distanceM));
  });
  const endIndex = points.findIndex(({ y }) => y > roadY);
  const [above, below] = [points[endIndex - 1], points[endIndex]];
  if (above === undefined || below === undefined) {
    return points;
  }
  const end = interpolatePoints(above, below, (roadY - above.y) / (below.y - above.y));
  return [...points.slice(0, endIndex), end];
}

function createImageRayParts(
  model: MirageModel,
  heightM: number,
  layout: MirageLayout,
  viewport: Viewport,
): ScenePart[] {
  const points = listRayPoints(model.layer, aimRayAtEye(model, heightM), TREE_DISTANCE_M, layout);
  const { rays = [] } = createRayPath('turned', points, viewport);
  const image = locateInAir(layout, 0, computeApparentHeight(model, heightM));
  return [
    {
      rays: rays.map((ray, index) => ({
        ...ray,
        arrowDistance: ARROW_SEGMENT_INDEXES.includes(index) ? 0 : undefined,
      })),
    },
    createVirtualRay('sight-line', layout.eye, image),
  ];
}

/** Draws the light of one point: the point of the crown farthest from the layer that has an image. */
export function createMirageRays(
  model: MirageModel,
  layout: MirageLayout,
  viewport: Viewport,
): ScenePart[] {
  const { layer, image } = model;
  const { min, max } = image?.imagedRange ?? { min: 0, max: TREE_HEIGHT_M };
  const startHeightM = clampValue(layer.warmDirection > 0 ? CROWN_BASE_M : TREE_HEIGHT_M, min, max);
  const start = locateInAir(layout, 0, startHeightM);
  return [
    ...FAN_SLOPES.map((slope, index) => {
      const points = listRayPoints(layer, { startHeightM, slope }, FAN_LENGTH_M, layout);
      return createRayPath(`fan${index}`, points, viewport, FAN_STYLE);
    }),
    createRayPath('direct', [start, layout.eye], viewport, DIRECT_STYLE),
    ...(image === null ? [] : createImageRayParts(model, startHeightM, layout, viewport)),
  ];
}
