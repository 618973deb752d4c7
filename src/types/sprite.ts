import type { Point, Size } from './geometry';
import type { SceneArc, SceneBody, SceneGuide, SceneLabel, SceneMarker, SceneRay } from './scene';

/** The transform and opacity of a sprite. `x` and `y` are its center in its parent. */
export interface Pose extends Point {
  rotationDeg: number;
  scaleX: number;
  opacity: number;
}

export type SpriteImage =
  | ({ kind: 'guide' } & Pick<SceneGuide, 'tone' | 'isDashed'>)
  | { kind: 'clip' }
  | ({ kind: 'halfDisc' } & Pick<SceneArc, 'radius' | 'tone'>)
  | ({ kind: 'beam' } & Pick<SceneRay, 'color' | 'isThin'>)
  | ({ kind: 'arrowhead' } & Pick<SceneRay, 'color'>)
  | ({ kind: 'marker' } & Pick<SceneMarker, 'shape' | 'radius' | 'color'>)
  | ({ kind: 'label' } & Pick<SceneLabel, 'id' | 'tone' | 'variant' | 'alignment'>);

/** An image that is drawn once and then moved by its pose. */
export interface Sprite {
  /** Unique in its scene, and constant during a drag. */
  id: string;
  size: Size;
  /** Absent for the handle, which draws itself. */
  image?: SpriteImage;
  pose: Pose;
  child?: Sprite;
}

/** A `Scene` in the form in which a canvas draws it. */
export interface SpriteScene {
  bodies: SceneBody[];
  /** In drawing order. */
  sprites: Sprite[];
  handle?: Sprite;
  /** The source of the text of each `label` image. */
  labels: SceneLabel[];
}
