import type { Arc, Point, Rectangle, Segment, Size, Viewport } from '../../types/geometry';
import type { ProtractorScale } from '../../types/instruments';
import type { Scene, SceneLabel, ScenePart, SceneTone } from '../../types/scene';
import { normalizeAngle } from '../math/angles';
import { getCorners } from '../math/rectangles';
import { computeDistance, computeHeading, movePoint } from '../math/vectors';
import { createDashedLine } from '../scene/annotations';
import { composeScene } from '../scene/composeScene';
import { listObstacles, measureObstruction, OBSTRUCTION } from '../scene/labelObstacles';
import { createArcPath } from '../scene/paths';
import {
  buildMagnifierScene,
  computeMagnifierFontSize,
  computeMagnifierSize,
  MAGNIFIER_SPAN_DEG,
} from './magnifier';

const MAGNIFIER_MARGIN = 6;
const TOP_LEFT_DEG = -135;
/** Angles that differ by less are equal, apart from rounding. */
const TOLERANCE_DEG = 1e-6;

/** A ray that meets the center of a protractor. */
interface ProtractorArm extends Segment {
  /** The unit vector along the ray, away from the center. */
  direction: Point;
  isIncoming: boolean;
}

/** Returns the corner nearest to `headingDeg` at which a magnifier hides no ray, lamp or scale. */
function locateMagnifier(
  scene: Scene,
  headingDeg: number,
  { center }: ProtractorScale,
  size: Size,
  viewport: Viewport,
): Rectangle {
  // On a long canvas, the magnifiers stay near the scale.
  const reach = Math.min(viewport.width, viewport.height);
  const x = Math.max(MAGNIFIER_MARGIN, center.x - reach);
  const y = Math.max(MAGNIFIER_MARGIN, center.y - reach);
  const width = Math.min(viewport.width - MAGNIFIER_MARGIN, center.x + reach) - size.width - x;
  const height = Math.min(viewport.height - MAGNIFIER_MARGIN, center.y + reach) - size.height - y;
  const obstacles = listObstacles(scene, viewport);
  const candidates = getCorners({ x, y, width, height }).map((corner, index) => {
    const frame = { ...corner, ...size };
    const obstruction = measureObstruction(frame, obstacles, viewport);
    return {
      frame,
      // Lesser obstructions count as equal, so that a magnifier rarely moves during a drag.
      obstruction: Math.max(OBSTRUCTION.line, obstruction),
      turnDeg: Math.abs(normalizeAngle(TOP_LEFT_DEG + 90 * index - headingDeg)),
    };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.obstruction - best.obstruction || candidate.turnDeg - best.turnDeg) < 0
      ? candidate
      : best,
  ).frame;
}

/** Marks where `arm` crosses the scale, and extends a ray that ends before it. */
function createCrossingParts(
  id: string,
  arm: ProtractorArm,
  tone: SceneTone,
  { center, tickRadius }: ProtractorScale,
): ScenePart[] {
  const length = computeDistance(arm.start, arm.end);
  const rayEnd = movePoint(center, arm.direction, length);
  const crossing = movePoint(center, arm.direction, tickRadius);
  const startDeg = computeHeading(arm.direction) - MAGNIFIER_SPAN_DEG / 2;
  const path = createArcPath({
    center,
    radius: tickRadius,
    startDeg,
    sweepDeg: MAGNIFIER_SPAN_DEG,
  });
  return [
    { shapes: [{ id, path, tone, strokeWidth: 2 }] },
    length < tickRadius ? createDashedLine(id, rayEnd, crossing, tone) : {},
  ];
}

/** Tells whether `arc` marks the angle between a normal at `vertex` and `arm`. */
export function marksArm(
  { center, startDeg, sweepDeg }: Arc,
  vertex: Point,
  arm: ProtractorArm,
): boolean {
  const offsetDeg = normalizeAngle(startDeg + sweepDeg - computeHeading(arm.direction));
  return computeDistance(center, vertex) < 1 && Math.abs(offsetDeg) < TOLERANCE_DEG;
}

/** Adds a magnified view of the part of `scale` that `arm` crosses. `label` replaces its title. */
export function addReading(
  scene: Scene,
  arm: ProtractorArm,
  label: SceneLabel | undefined,
  scale: ProtractorScale,
  viewport: Viewport,
): Scene {
  const turnDeg = normalizeAngle(computeHeading(arm.direction) - scale.normalDeg);
  const isRefracted = !arm.isIncoming && Math.abs(turnDeg) < 90 + TOLERANCE_DEG;
  const outgoingName = isRefracted ? 'Refraction' : 'Reflection';
  const text = arm.isIncoming ? 'Incidence' : outgoingName;
  const title = label
    ? ({ ...label, variant: 'name' } as const)
    : ({ id: 'title', text, variant: 'caption' } as const);
  const tone = isRefracted ? 'refraction' : 'incidence';
  const angleDeg = isRefracted ? Math.abs(turnDeg) : 180 - Math.abs(turnDeg);

  // No angle is marked across the normal from the incoming ray, or from the refracted one.
  const emptyTurnDeg = (turnDeg > 0 ? -1 : 1) * (arm.isIncoming ? 120 : 45);
  const size = computeMagnifierSize(viewport);
  const id = arm.isIncoming ? 'incoming-reading' : 'outgoing-reading';
  const inset = {
    id,
    frame: locateMagnifier(scene, scale.normalDeg + emptyTurnDeg, scale, size, viewport),
    labelFontSize: computeMagnifierFontSize(viewport),
    scene: buildMagnifierScene({ title, tone, angleDeg }, size),
  };
  return composeScene([scene, ...createCrossingParts(id, arm, tone, scale), { insets: [inset] }]);
}
