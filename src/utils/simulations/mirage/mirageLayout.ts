import type { Point, Viewport } from '../../../types/geometry';
import { AMBIENT_TEMPERATURE_C } from '../../optics/mirage';
import { computeContentArea, computeRangeFraction } from '../../scene/canvasLayout';
import { HANDLE_INSET } from '../../scene/source';
import { TREE_DISTANCE_M, type MirageModel } from './mirageModel';

const VISIBLE_HEIGHT_M = 6.2;
/** The view pans across this range, from the space above the tree to the space under the road. */
const PAN_RANGE_C = { min: AMBIENT_TEMPERATURE_C - 12, max: AMBIENT_TEMPERATURE_C + 12 };
// These are the visible depths under the road.
const COLD_DEPTH_M = 0.8;
const HOT_DEPTH_M = 2.9;

export interface MirageLayout {
  treeFoot: Point;
  eye: Point;
  /** Points per meter, along the road and upward. */
  distanceScale: number;
  heightScale: number;
}

export function computeMirageLayout({ values }: MirageModel, viewport: Viewport): MirageLayout {
  const { y, width, height } = computeContentArea(viewport);
  const heightScale = height / VISIBLE_HEIGHT_M;
  // The pan would reveal on which side of the tree a hidden image is.
  const panFraction =
    values.answerMode === 'question'
      ? 0.6
      : computeRangeFraction(values.roadTemperatureC, PAN_RANGE_C);
  const depthM = COLD_DEPTH_M + (HOT_DEPTH_M - COLD_DEPTH_M) * panFraction;
  const treeFoot = { x: width * 0.13, y: y + height - depthM * heightScale };
  const eye = {
    x: width - Math.min(HANDLE_INSET.x, width * 0.14),
    y: treeFoot.y - values.eyeHeightM * heightScale,
  };
  return { treeFoot, eye, heightScale, distanceScale: (eye.x - treeFoot.x) / TREE_DISTANCE_M };
}

/** `distanceM` is measured from the tree toward the eye. */
export function locateInAir(layout: MirageLayout, distanceM: number, heightM: number): Point {
  const { treeFoot, distanceScale, heightScale } = layout;
  return { x: treeFoot.x + distanceM * distanceScale, y: treeFoot.y - heightM * heightScale };
}

export function computeDraggedEyeHeight(
  point: Point,
  viewport: Viewport,
  model: MirageModel,
): number {
  const { treeFoot, heightScale } = computeMirageLayout(model, viewport);
  return (treeFoot.y - point.y) / heightScale;
}
