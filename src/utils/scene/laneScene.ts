import type { Segment, Viewport } from '../../types/geometry';
import type { Medium } from '../../types/material';
import type { LabelContent, Scene, SceneLabel, ScenePart, SceneRay } from '../../types/scene';
import { getMediumLabel } from '../materials/media';
import { RAY_COLOR } from '../optics/spectrum';
import { createPolygonPath } from './paths';
import { getCorners } from '../math/rectangles';
import { composeScene } from './composeScene';

const MAX_TRACK_MARGIN = 18;
const GLOW_RADIUS = 16;
// These are fractions of a lane's height.
const LABEL_POSITION = 0.3;
const RAY_POSITION = 0.7;
const CREST_HALF_LENGTH = 0.16;

/** A horizontal band of one medium, with a ray from left to right. */
export interface Lane {
  medium: Medium;
  valueText: string;
  /** These replace properties of the labels of the value and of the medium's name. */
  valueLabel?: Partial<LabelContent>;
  nameLabel?: Partial<LabelContent>;
  /** The ray's length as a fraction of the track, in (0, 1]. */
  lengthFraction: number;
  /** The distance between wave crests as a fraction of the ray. Without it there are none. */
  crestSpacingFraction?: number;
}

interface PositionedLane extends Lane, Segment {
  id: string;
  y: number;
  height: number;
}

function createCrests(lane: PositionedLane, color: string): SceneRay[] {
  const { id, start, end, height, crestSpacingFraction } = lane;
  if (crestSpacingFraction === undefined) {
    return [];
  }
  return Array.from({ length: Math.floor(1 / crestSpacingFraction) + 1 }, (_, index) => {
    const x = start.x + index * crestSpacingFraction * (end.x - start.x);
    return {
      id: `${id}-crest${index}`,
      start: { x, y: start.y - height * CREST_HALF_LENGTH },
      end: { x, y: start.y + height * CREST_HALF_LENGTH },
      color,
      brightness: 1,
      isThin: true,
    };
  });
}

function createLabels(lane: PositionedLane, { width }: Viewport): SceneLabel[] {
  const { id, medium, valueText, start } = lane;
  const y = lane.y + lane.height * LABEL_POSITION;
  return [
    {
      id: `${id}-value`,
      text: valueText,
      tone: 'incidence',
      variant: 'value',
      anchors: [{ x: width - start.x, y, alignment: 'right' }],
      ...lane.valueLabel,
    },
    {
      id,
      text: getMediumLabel(medium),
      tone: 'neutral',
      variant: 'name',
      maxWidth: width / 2 - start.x,
      anchors: [{ x: start.x, y, alignment: 'left' }],
      ...lane.nameLabel,
    },
  ];
}

/** Draws `lanes` under each other, to compare the same light in several media. */
export function buildLaneScene(
  lanes: readonly Lane[],
  viewport: Viewport,
  color = RAY_COLOR,
): Scene {
  const { width } = viewport;
  const height = viewport.height / lanes.length;
  const margin = Math.min(MAX_TRACK_MARGIN, width / 10);
  const positionedLanes = lanes.map((lane, index): PositionedLane => {
    const y = index * height;
    const start = { x: margin, y: y + height * RAY_POSITION };
    const end = { ...start, x: margin + lane.lengthFraction * (width - 2 * margin) };
    return { ...lane, id: `lane${index}`, y, height, start, end };
  });

  const part: ScenePart = {
    bodies: positionedLanes.map(({ id, medium, y }) => ({
      id,
      path: createPolygonPath(getCorners({ x: 0, y, width, height })),
      tint: medium,
      strongEdge: 'bottom',
      hasOutline: false,
    })),
    rays: positionedLanes.flatMap(lane => [
      ...createCrests(lane, color),
      { id: lane.id, start: lane.start, end: lane.end, color, brightness: 1 },
    ]),
    // A glow marks the front of a pulse, which a continuous wave does not have.
    markers: positionedLanes
      .filter(lane => lane.crestSpacingFraction === undefined)
      .map(({ id, end }) => ({ id, shape: 'glow', center: end, radius: GLOW_RADIUS, color })),
    labels: positionedLanes.flatMap(lane => createLabels(lane, viewport)),
  };
  return composeScene([part]);
}
