import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { computeDirection, computeDotProduct, movePoint, subtractPoints } from '../../math/vectors';
import { markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import {
  createRayPath,
  createVirtualRay,
  DEFAULT_RAY_STYLE,
  NO_ARROW_STYLE,
} from '../../scene/rays';
import type { EyeLayout } from './eyeLayout';
import type { EyeModel } from './eyeModel';

/** The height of the outer rays at the eye's lens, as a multiple of the eyeball's radius. */
const BEAM_RADIUS = 0.31;
/** A corrective lens of this power is drawn with a focal length of one eyeball radius. */
const UNIT_FOCUS_POWER_D = 12;

/** Returns where the line from `start`, inside the eyeball, through `end` meets the retina. */
function findRetinaPoint(start: Point, end: Point, { center, radius }: EyeLayout): Point {
  const direction = computeDirection({ start, end });
  const offset = subtractPoints(center, start);
  const projection = computeDotProduct(offset, direction);
  const halfChord = Math.sqrt(radius ** 2 - computeDotProduct(offset, offset) + projection ** 2);
  return movePoint(start, direction, projection + halfChord);
}

/** Draws the two rays from the middle of the object that just pass through the pupil. */
export function createEyeRays(
  { values, focusErrorD }: EyeModel,
  layout: EyeLayout,
  viewport: Viewport,
): ScenePart {
  const { center, radius, objectX, correctiveLensX, eyeLensX, imageX } = layout;
  const object = { x: objectX, y: center.y };
  const image = { x: imageX, y: center.y };
  const divergence =
    1 / (correctiveLensX - objectX) - values.lensPowerD / (UNIT_FOCUS_POWER_D * radius);
  const beamGrowth = 1 + divergence * (eyeLensX - correctiveLensX);

  return composeScene(
    Object.entries({ upper: -1, lower: 1 }).flatMap(([id, side]) => {
      const height = side * radius * BEAM_RADIUS;
      const entry = { x: correctiveLensX, y: center.y + height / beamGrowth };
      const lensPoint = { x: eyeLensX, y: center.y + height };
      const retinaPoint = findRetinaPoint(lensPoint, image, layout);
      return [
        createRayPath(id, [object, entry], viewport, {
          ...DEFAULT_RAY_STYLE,
          arrowDistance: 0.75 * (entry.x - objectX),
        }),
        markAnswer(
          'ray',
          createRayPath(`${id}-inner`, [entry, lensPoint, retinaPoint], viewport, NO_ARROW_STYLE),
          focusErrorD < 0 ? createVirtualRay(`${id}-virtual`, retinaPoint, image) : {},
        ),
      ];
    }),
  );
}
