import type { Point, Size, Viewport } from '../../types/geometry';
import type {
  Scene,
  SceneArc,
  SceneGuide,
  SceneLabel,
  SceneMarker,
  SceneRay,
} from '../../types/scene';
import type { Pose, Sprite, SpriteScene } from '../../types/sprite';
import { getPolarPoint, measureSegment } from '../math/vectors';

/** The width of a ray's widest stroke, as a multiple of `rayWidth`. */
export const GLOW_WIDTH_RATIO = 5;
export const DASH_LENGTH = 4;
export const DASH_PERIOD = 9;

const GUIDE_HEIGHT = 4;
/** Room for an arc's stroke outside its radius. */
const ARC_STROKE_MARGIN = 2;
/** A ray or a solid line is drawn once at this length and scaled to its real one. */
const UNSCALED_LENGTH = 100;
/** Rounding to this step removes the floating-point noise in the length of a ray that only turns. */
const LENGTH_STEP = 1 / 64;
const ARROW_SIZE_RATIO = 6;
const HANDLE_TARGET_SIDE = 64;

function createPose({ x, y }: Point, rotationDeg = 0, scaleX = 1, opacity = 1): Pose {
  return { x, y, rotationDeg, scaleX, opacity };
}

function createSquareSize(side: number): Size {
  return { width: side, height: side };
}

function createGuideSprite(guide: SceneGuide): Sprite {
  const { midpoint, length, headingDeg } = measureSegment(guide);
  // A dashed line is redrawn when its number of dashes changes.
  const width = guide.isDashed
    ? DASH_PERIOD * Math.max(1, Math.round(length / DASH_PERIOD))
    : UNSCALED_LENGTH;
  return {
    id: `guide-${guide.id}`,
    size: { width, height: GUIDE_HEIGHT },
    image: { kind: 'guide', tone: guide.tone, isDashed: guide.isDashed },
    pose: createPose(midpoint, headingDeg, length / width),
  };
}

/** A half disc rotates inside a view that clips it to a half plane. */
function createArcSprite(arc: SceneArc): Sprite {
  const { id, center, startDeg, sweepDeg, tone } = arc;
  const radius = Math.round(arc.radius);
  const halfSide = radius + ARC_STROKE_MARGIN;
  // The half plane extends 180° clockwise from this heading.
  const clipStartDeg = sweepDeg < 0 ? startDeg - 180 : startDeg;
  return {
    id: `arc-${id}`,
    size: { width: 2 * halfSide, height: halfSide },
    image: { kind: 'clip' },
    pose: createPose(getPolarPoint(center, clipStartDeg + 90, halfSide / 2), clipStartDeg),
    child: {
      id: `disc-${id}`,
      size: createSquareSize(2 * halfSide),
      image: { kind: 'halfDisc', radius, tone },
      pose: createPose({ x: halfSide, y: 0 }, sweepDeg + 180),
    },
  };
}

/** The arrowhead is a child that cancels the beam's scale, so a ray that only turns has one change. */
function createRaySprite(ray: SceneRay, { rayWidth }: Viewport): Sprite {
  const { id, color, brightness, isThin, arrowDistance } = ray;
  const { midpoint, length, headingDeg } = measureSegment(ray);
  const scaleX = (Math.max(1, Math.round(length / LENGTH_STEP)) * LENGTH_STEP) / UNSCALED_LENGTH;
  const height = Math.ceil(rayWidth * GLOW_WIDTH_RATIO);
  const beam: Sprite = {
    id: `ray-${id}`,
    size: { width: UNSCALED_LENGTH, height },
    image: { kind: 'beam', color, isThin },
    pose: createPose(midpoint, headingDeg, scaleX, brightness),
  };
  if (arrowDistance !== undefined) {
    beam.child = {
      id: `arrowhead-${id}`,
      size: createSquareSize(Math.round(rayWidth * ARROW_SIZE_RATIO)),
      image: { kind: 'arrowhead', color },
      pose: createPose({ x: arrowDistance / scaleX, y: height / 2 }, 0, 1 / scaleX),
    };
  }
  return beam;
}

function createMarkerSprite({ id, shape, center, radius, color }: SceneMarker): Sprite {
  return {
    id: `marker-${id}`,
    size: createSquareSize(2 * Math.ceil(radius + 1)),
    image: { kind: 'marker', shape, radius, color },
    pose: createPose(center),
  };
}

function createLabelSprite({ id, tone, variant, frame, alignment }: SceneLabel): Sprite {
  const { x, y, width, height } = frame;
  return {
    id: `label-${id}`,
    size: { width, height },
    image: { kind: 'label', id, tone, variant, alignment },
    pose: createPose({ x: x + width / 2, y: y + height / 2 }),
  };
}

function createHandleSprite(center: Point): Sprite {
  return { id: 'handle', size: createSquareSize(HANDLE_TARGET_SIDE), pose: createPose(center) };
}

export function createSpriteScene(scene: Scene, viewport: Viewport): SpriteScene {
  const sprites = [
    ...scene.guides.map(createGuideSprite),
    ...scene.arcs.map(createArcSprite),
    ...scene.rays.map(ray => createRaySprite(ray, viewport)),
    ...scene.markers.map(createMarkerSprite),
    ...scene.labels.map(createLabelSprite),
  ];
  const handle = scene.handle === null ? undefined : createHandleSprite(scene.handle);
  return { bodies: scene.bodies, sprites, handle, labels: scene.labels };
}
