import type { Arc, Point, Size, Viewport } from '../../types/geometry';
import type { HalfPlane, LabelAnchor, LabelContent, ScenePart } from '../../types/scene';
import {
  computeDotProduct,
  createDirection,
  getPolarPoint,
  movePoint,
  subtractPoints,
} from '../math/vectors';
import { cosDeg } from '../math/angles';
import { estimateLabelSize } from './labelSize';

/** Distances beyond the arc, between the arms of the angle. */
const INNER_OFFSETS_EM = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5];
/** Distances along the second arm, from the end of the arc. */
const OUTER_OFFSETS_EM = [0, -0.8, -1.6, -2.4, -4, 0.8, 1.6, 2.4];
const MIN_LEADER_OFFSET_EM = 2.5;
const GAP_EM = 0.3;
/** A smaller sweep is the rounding error of 0°, which counts as counterclockwise. */
const ZERO_SWEEP_TOLERANCE_DEG = 1e-9;

/** Returns how far a label of `size` at `center` is from lying `gap` inside `halfPlane`. */
function measureOverhang(center: Point, size: Size, halfPlane: HalfPlane, gap: number): number {
  const { origin, normal } = halfPlane;
  const halfExtent = (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
  return Math.max(0, halfExtent + gap - computeDotProduct(subtractPoints(center, origin), normal));
}

/** Returns the side of the arm at `armDeg` toward which `arc` turns. */
function getSweptSide({ center, sweepDeg }: Arc, armDeg: number): HalfPlane {
  const turnDeg = sweepDeg > ZERO_SWEEP_TOLERANCE_DEG ? 90 : -90;
  return { origin: center, normal: createDirection(armDeg + turnDeg) };
}

function getSurfaceSide({ center, startDeg }: Arc): HalfPlane {
  return { origin: center, normal: createDirection(startDeg) };
}

function* generateAnchors(arc: Arc, size: Size, em: number): Generator<LabelAnchor> {
  const { center, radius, startDeg, sweepDeg } = arc;
  const gap = em * GAP_EM;
  const normalSide = getSweptSide(arc, startDeg);

  function moveInto(halfPlane: HalfPlane, point: Point): Point {
    return movePoint(point, halfPlane.normal, measureOverhang(point, size, halfPlane, gap));
  }

  const bisector = createDirection(startDeg + sweepDeg / 2);
  for (const offsetEm of INNER_OFFSETS_EM) {
    const origin = movePoint(center, bisector, radius + offsetEm * em);
    const { x, y } = moveInto(normalSide, moveInto({ origin, normal: bisector }, origin));
    yield { x, y, alignment: 'center', hasLeader: offsetEm >= MIN_LEADER_OFFSET_EM };
  }
  const outerSide = getSweptSide(arc, startDeg + sweepDeg);
  for (const armGap of [gap * 1.4, gap * 6]) {
    for (const offsetEm of OUTER_OFFSETS_EM) {
      const onArm = getPolarPoint(center, startDeg + sweepDeg, radius + offsetEm * em);
      const start = moveInto(getSurfaceSide(arc), onArm);
      // The label slides parallel to the surface until it is clear of the arm.
      const distance = measureOverhang(start, size, outerSide, armGap) / cosDeg(sweepDeg);
      const { x, y } = movePoint(start, normalSide.normal, distance);
      yield { x, y, alignment: 'center', hasLeader: true };
    }
  }
}

/**
 * Labels `arc`, which starts on a normal. The label stays on the arc's side of the normal and of
 * the surface. It is between the arms where it fits, and otherwise has a leader line to the arc.
 */
export function createAngleLabel(content: LabelContent, arc: Arc, viewport: Viewport): ScenePart {
  const { center, radius, startDeg, sweepDeg } = arc;
  const size = estimateLabelSize(content.text, content.variant, viewport);
  const anchors = { [Symbol.iterator]: () => generateAnchors(arc, size, viewport.labelFontSize) };
  const halfPlanes = [getSweptSide(arc, startDeg)];
  if (Math.abs(sweepDeg) <= 90) {
    halfPlanes.push(getSurfaceSide(arc));
  }
  const leaderTarget = getPolarPoint(center, startDeg + sweepDeg / 2, radius);
  return { labels: [{ ...content, anchors, halfPlanes, leaderTarget }] };
}
