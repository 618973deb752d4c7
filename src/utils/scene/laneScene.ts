import type { Rectangle, Segment, Size } from '../../types/geometry';
import type { Medium } from '../../types/material';
import type { LabelContent, Scene, ScenePart, SceneRay } from '../../types/scene';
import { getMediumLabel } from '../materials/media';
import { roundToDecimals } from '../math/rounding';
import { getPolarPoint, interpolatePoints, measureSegment } from '../math/vectors';
import { RAY_COLOR } from '../optics/spectrum';
import { createNameLabel } from './labels';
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
  valueLabel: LabelContent;
  /** The default is the name of `medium`. */
  nameLabel?: LabelContent;
  /** The ray's length as a fraction of the track, in (0, 1]. The default is 1. */
  lengthFraction?: number;
  /** The number of wavelengths in the ray. Without it, the ray is a pulse. */
  waveCount?: number;
}

/** Returns lines across `ray`, `spacing` apart and at least `margin` from both of its ends. */
export function createCrests(
  ray: SceneRay,
  spacing: number,
  halfLength: number,
  margin = 0,
): SceneRay[] {
  const { length, headingDeg } = measureSegment(ray);
  const intervalCount = Math.floor(roundToDecimals((length - 2 * margin) / spacing, 6));
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const center = getPolarPoint(ray.start, headingDeg, margin + index * spacing);
    const start = getPolarPoint(center, headingDeg - 90, halfLength);
    const end = getPolarPoint(center, headingDeg + 90, halfLength);
    return { ...ray, id: `${ray.id}-crest${index}`, start, end, isThin: true };
  });
}

/** Returns the line at `y` along which the ray of a lane can run. */
export function locateTrack(y: number, { width }: Size): Segment {
  const margin = Math.min(MAX_TRACK_MARGIN, width / 10);
  return { start: { x: margin, y }, end: { x: width - margin, y } };
}

function createLanePart(id: string, lane: Lane, area: Rectangle, color: string): ScenePart {
  const { medium, valueLabel, lengthFraction = 1, waveCount } = lane;
  const { nameLabel = createNameLabel(id, getMediumLabel(medium)) } = lane;
  const { start, end: trackEnd } = locateTrack(area.y + area.height * RAY_POSITION, area);
  const end = interpolatePoints(start, trackEnd, lengthFraction);
  const ray = { id, start, end, color, brightness: 1 };
  const halfLength = area.height * CREST_HALF_LENGTH;
  const crests = waveCount ? createCrests(ray, (end.x - start.x) / waveCount, halfLength) : [];
  const path = createPolygonPath(getCorners(area));
  const y = area.y + area.height * LABEL_POSITION;
  const maxWidth = area.width / 2 - start.x;
  return {
    bodies: [{ id, path, tint: medium, strongEdge: 'bottom', hasOutline: false }],
    rays: [...crests, ray],
    // A glow marks the front of a pulse, which a continuous wave does not have.
    markers: waveCount ? [] : [{ id, shape: 'glow', center: end, radius: GLOW_RADIUS, color }],
    labels: [
      { ...valueLabel, anchors: [{ x: trackEnd.x, y, alignment: 'right' }] },
      { ...nameLabel, maxWidth, anchors: [{ x: start.x, y, alignment: 'left' }] },
    ],
  };
}

/** Draws `lanes` under each other, to compare the same light in several media. */
export function buildLaneScene(lanes: readonly Lane[], size: Size, color = RAY_COLOR): Scene {
  const height = size.height / lanes.length;
  return composeScene(
    lanes.map((lane, index) =>
      createLanePart(
        `lane${index}`,
        lane,
        { x: 0, y: index * height, width: size.width, height },
        color,
      ),
    ),
  );
}
