import type { Arc, Point, Rectangle, Segment } from './geometry';
import type { LightSegment, ProtractorScale, WaveTrain } from './instruments';
import type { Medium } from './material';

/** Show all, Rays only and Question only. */
export type AnswerMode = 'all' | 'rays' | 'question';

/** A `ray` is hidden in `question` mode. A `value` is also hidden in `rays` mode. */
export type AnswerKind = 'ray' | 'value';

/** The meaning of an annotation, which decides its color. */
export type SceneTone = 'neutral' | 'incidence' | 'refraction' | 'danger' | 'success';

/** What decides the color of a medium. */
export type MediumTint = Pick<Medium, 'category' | 'refractiveIndex' | 'isNeutral'>;

export interface SceneElement {
  /** Unique among the elements of one kind, and constant during a drag. */
  id: string;
  /** Absent for a given, which every answer mode shows. */
  answer?: AnswerKind;
}

/** A region filled by a medium. It is opaque, and covers the bodies before it. */
export interface SceneBody extends SceneElement {
  /** SVG path data. */
  path: string;
  tint: MediumTint;
  /** The side on which the gradient is strongest. */
  strongEdge: 'top' | 'bottom';
  hasOutline: boolean;
  /** Weakens the tint, to separate the body from a neighbor of similar color. */
  isFaint?: boolean;
  isSelected?: boolean;
}

/** Any other path. By default it has a thin, opaque stroke and no fill. */
export interface SceneShape extends SceneElement {
  path: string;
  tone: SceneTone;
  fillOpacity?: number;
  strokeWidth?: number;
  strokeOpacity?: number;
  isDashed?: boolean;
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

export interface ColoredSegment extends Segment {
  /** `#RRGGBB`. */
  color: string;
}

/** Dispersed light, whose color changes continuously from each edge to the next. */
export interface SceneBand extends SceneElement {
  edges: ColoredSegment[];
  /** In [0, 1]. */
  brightness: number;
}

export interface SceneRay extends SceneElement, ColoredSegment {
  /** In [0, 1]. */
  brightness: number;
  /** Draws one stroke and no glow, for the rays of a beam or a spectrum. */
  isThin?: boolean;
  /** One of several adjacent colors, which need a hairline to stay distinct on paper. */
  isSpectral?: boolean;
  /** The distance of the arrowhead from `start`. There is none when this is absent. */
  arrowDistance?: number;
}

export interface SceneMarker extends SceneElement {
  shape: 'glow' | 'dot' | 'ring' | 'halo' | 'knob' | 'rotate' | 'coin' | 'coinImage' | 'eye';
  center: Point;
  radius: number;
  /** `#RRGGBB`. */
  color: string;
}

export interface SceneLamp extends SceneElement {
  kind: 'ray' | 'beam' | 'point';
  /** The center of the aperture. */
  position: Point;
  headingDeg: number;
  /** `#RRGGBB`. */
  color: string;
  /** The width of the aperture of a `beam` lamp. */
  beamWidth?: number;
  isSelected?: boolean;
}

/** An invisible target for a pan gesture. A lamp or a marker shows where it is. */
export interface SceneHandle extends SceneElement {
  center: Point;
  /** Reports a touch as a drag to `center`. */
  respondsToTap?: boolean;
}

export type TextAlignment = 'left' | 'center' | 'right';

/** By ascending size: `caption`, `name` and the bold `value`. A `banner` is a framed message. */
export type LabelVariant = 'caption' | 'name' | 'value' | 'banner';

/** `y` is the label's vertical center. `x` is its left edge, center or right edge. */
export interface LabelAnchor extends Point {
  alignment: TextAlignment;
  /** Joins the label to its `leaderTarget` with a line. */
  hasLeader?: boolean;
}

/** The side of a line through `origin` to which `normal` points. */
export interface HalfPlane {
  origin: Point;
  normal: Point;
}

/** A label without a position, which `layOutLabels` chooses. */
export interface SceneLabel extends SceneElement {
  text: string;
  /** Replaces `text` while values are hidden, as in "θ₂ = ?". */
  hiddenText?: string;
  tone: SceneTone;
  variant: LabelVariant;
  /** Possible positions, in order of preference. */
  anchors: Iterable<LabelAnchor>;
  /** The label stays inside all of these. */
  halfPlanes?: readonly HalfPlane[];
  /** The end of a leader line. A label that names a whole region has none. */
  leaderTarget?: Point;
  /** Longer text ends in an ellipsis. */
  maxWidth?: number;
  /** Omits the label when no anchor is free. Any other label moves to the nearest free position. */
  isOptional?: boolean;
}

export type LabelContent = Omit<SceneLabel, 'anchors'>;

/** A panel that covers part of the canvas. The coordinates of `scene` start at its corner. */
export interface SceneInset extends SceneElement {
  frame: Rectangle;
  scene: Scene;
  /** The default is that of the canvas. */
  labelFontSize?: number;
}

/** Everything on a canvas, in points from its top left corner, in drawing order. */
export interface Scene {
  bodies: SceneBody[];
  waves: (SceneElement & WaveTrain)[];
  protractors: (SceneElement & ProtractorScale)[];
  guides: SceneGuide[];
  arcs: SceneArc[];
  bands: SceneBand[];
  rays: SceneRay[];
  shapes: SceneShape[];
  markers: SceneMarker[];
  lamps: SceneLamp[];
  insets: SceneInset[];
  labels: SceneLabel[];
  handles: SceneHandle[];
  /** The edges of bodies and shapes, which labels avoid. Not drawn. */
  outlines: Segment[];
  /** The rays on which the instruments work, each from its source onward. Not drawn. */
  lightPath: (SceneElement & LightSegment)[];
}

export type ScenePart = Partial<Scene>;
