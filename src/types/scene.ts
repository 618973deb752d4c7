import type { Arc, Point, Rectangle, Segment } from './geometry';
import type { Medium } from './material';

/** The meaning of an annotation, which decides its color. */
export type SceneTone = 'neutral' | 'incidence' | 'refraction' | 'danger' | 'success';

/** What decides the color of a medium. */
export type MediumTint = Pick<Medium, 'category' | 'refractiveIndex'>;

interface SceneElement {
  /** Unique among the elements of one kind, and constant during a drag. */
  id: string;
}

/** A region filled by a medium. */
export interface SceneBody extends SceneElement {
  /** SVG path data. */
  path: string;
  tint: MediumTint;
  /** The side on which the gradient is strongest. */
  strongEdge: 'top' | 'bottom';
  hasOutline: boolean;
  /** Weakens the tint, to separate the body from a neighbor of similar color. */
  isFaint?: boolean;
}

/** A construction line, such as a normal. */
export interface SceneGuide extends SceneElement, Segment {
  tone: SceneTone;
  isDashed: boolean;
  /** Marks the backward extension of a ray, which a thumbnail also draws. */
  isVirtualRay?: boolean;
}

/** The mark of an angle. `sweepDeg` is in [-180, 180]. */
export interface SceneArc extends SceneElement, Arc {
  tone: SceneTone;
}

export interface SceneRay extends SceneElement, Segment {
  /** `#RRGGBB`. */
  color: string;
  /** In [0, 1]. */
  brightness: number;
  /** For overlapping colors, whose full-width glows would hide each other. */
  isThin?: boolean;
  /** The distance of the arrowhead from `start`. There is none when this is absent. */
  arrowDistance?: number;
}

export interface SceneMarker extends SceneElement {
  shape: 'glow' | 'dot' | 'ring' | 'coin' | 'coinImage' | 'eye';
  center: Point;
  radius: number;
  /** `#RRGGBB`. */
  color: string;
}

export type TextAlignment = 'left' | 'center' | 'right';

/** `name` has the base font size, `value` is larger and bold, and `banner` is a framed message. */
export type LabelVariant = 'name' | 'value' | 'banner';

export interface SceneLabel extends SceneElement {
  text: string;
  tone: SceneTone;
  variant: LabelVariant;
  frame: Rectangle;
  alignment: TextAlignment;
}

/** Everything on a canvas, in points from its top left corner, in drawing order. */
export interface Scene {
  bodies: SceneBody[];
  guides: SceneGuide[];
  arcs: SceneArc[];
  rays: SceneRay[];
  markers: SceneMarker[];
  labels: SceneLabel[];
  /** The center of the draggable handle, or null for a scene without one. */
  handle: Point | null;
}
