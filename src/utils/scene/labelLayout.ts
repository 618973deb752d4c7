import type { Point, Rectangle, Segment, Size, Viewport } from '../../types/geometry';
import type { HalfPlane, LabelAnchor, Scene, SceneLabel, TextAlignment } from '../../types/scene';
import { clampPoint, getCorners } from '../math/rectangles';
import { computeDistance, computeDotProduct, subtractPoints } from '../math/vectors';
import { listObstacles, measureObstruction, OBSTRUCTION, type Obstacles } from './labelObstacles';
import { estimateLabelSize } from './labelSize';

const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };
/** The number of rows, and of columns, of the positions for a label that has no free anchor. */
const GRID_SIZE = 13;
const GRID_MARGIN = 8;

export interface PositionedLabel extends Pick<SceneLabel, 'id' | 'text' | 'tone' | 'variant'> {
  frame: Rectangle;
  alignment: TextAlignment;
  /** True when the label covers part of the drawing. */
  hasBackground: boolean;
  leader: Segment | null;
}

interface Candidate {
  anchor: LabelAnchor;
  frame: Rectangle;
  obstruction: number;
}

function createFrame({ x, y, alignment }: LabelAnchor, { width, height }: Size): Rectangle {
  return { x: x - width * ALIGNMENT_FRACTIONS[alignment], y: y - height / 2, width, height };
}

function isInHalfPlane(frame: Rectangle, { origin, normal }: HalfPlane): boolean {
  return getCorners(frame).every(
    corner => computeDotProduct(subtractPoints(corner, origin), normal) >= 0,
  );
}

/** Returns anchors all over the canvas for a label of `size`, the nearest to `target` first. */
function createGridAnchors(target: Point, size: Size, viewport: Viewport): LabelAnchor[] {
  const left = size.width / 2 + GRID_MARGIN;
  const top = size.height / 2 + GRID_MARGIN;
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const x = left + ((viewport.width - 2 * left) * (index % GRID_SIZE)) / (GRID_SIZE - 1);
    const y = top + ((viewport.height - 2 * top) * Math.floor(index / GRID_SIZE)) / (GRID_SIZE - 1);
    const distance = computeDistance({ x, y }, target);
    return { x, y, alignment: 'center', hasLeader: true, distance } as const;
  }).sort((first, second) => first.distance - second.distance);
}

function positionLabel(
  label: SceneLabel,
  obstacles: Obstacles,
  viewport: Viewport,
): PositionedLabel | null {
  const { id, text, tone, variant, anchors, halfPlanes = [], maxWidth = Infinity } = label;
  const textSize = estimateLabelSize(text, variant, viewport);
  const width = Math.min(textSize.width, maxWidth, viewport.width - GRID_MARGIN);
  const size = { width, height: textSize.height };

  function evaluateAnchor(anchor: LabelAnchor): Candidate {
    const frame = createFrame(anchor, size);
    const isOnItsSide = halfPlanes.every(halfPlane => isInHalfPlane(frame, halfPlane));
    const obstruction = Math.max(
      measureObstruction(frame, obstacles, viewport),
      isOnItsSide ? OBSTRUCTION.none : OBSTRUCTION.wrongSide,
    );
    return { anchor, frame, obstruction };
  }

  function improveCandidate(initial: Candidate, alternatives: Iterable<LabelAnchor>): Candidate {
    let best = initial;
    for (const anchor of alternatives) {
      if (best.obstruction === OBSTRUCTION.none) {
        break;
      }
      const candidate = evaluateAnchor(anchor);
      best = candidate.obstruction < best.obstruction ? candidate : best;
    }
    return best;
  }

  const [firstAnchor] = anchors;
  if (firstAnchor === undefined) {
    return null;
  }
  const target = label.leaderTarget ?? firstAnchor;
  let best = improveCandidate(evaluateAnchor(firstAnchor), anchors);
  if (best.obstruction > OBSTRUCTION.line) {
    if (label.isOptional) {
      return null;
    }
    best = improveCandidate(best, createGridAnchors(target, size, viewport));
  }
  const { anchor, frame, obstruction } = best;
  const leader =
    anchor.hasLeader && label.leaderTarget
      ? { start: clampPoint(target, frame), end: target }
      : null;
  const hasBackground = obstruction !== OBSTRUCTION.none;
  return { id, text, tone, variant, frame, alignment: anchor.alignment, hasBackground, leader };
}

/**
 * Gives each label its first anchor that is inside `viewport` and clear of the drawing and of the
 * earlier labels. Without one, a label covers a construction line, or moves to the nearest free
 * position and gets a leader line. Only an optional label is omitted.
 */
export function layOutLabels(scene: Scene, viewport: Viewport): PositionedLabel[] {
  const obstacles = listObstacles(scene, viewport);
  return scene.labels.flatMap(label => {
    const positionedLabel = positionLabel(label, obstacles, viewport);
    if (positionedLabel === null) {
      return [];
    }
    obstacles.areas.push(positionedLabel.frame);
    if (positionedLabel.leader !== null) {
      obstacles.lines.push(positionedLabel.leader);
    }
    return [positionedLabel];
  });
}
