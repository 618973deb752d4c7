import type { Point, Segment } from './geometry';

/** Where light meets a surface. */
export interface LightHit {
  /** The unit normal that points away from the side of the incoming light. */
  forwardNormal: Point;
  incidenceDeg: number;
  /** The refractive index beyond the surface. */
  transmittedIndex: number;
  /** Makes this hit the protractor's first position. */
  isMain: boolean;
  /** Returns the path of the partial reflection, from the hit onward. Absent where none is drawn. */
  traceReflection?(): Point[];
}

/** A straight part of a ray. */
export interface LightSegment extends Segment {
  /** A unit vector. */
  direction: Point;
  /** `#RRGGBB`. */
  color: string;
  refractiveIndex: number;
  /** The greatest length of a surface that a beam along this segment may cover. */
  aperture?: number;
  /** The surface at `end`, or null for the last segment. */
  hit: LightHit | null;
}

/** A circular scale of degrees, which counts from the normal in each quadrant. */
export interface ProtractorScale {
  center: Point;
  normalDeg: number;
  /** The longest ticks end here. */
  innerRadius: number;
  /** Ticks run inward from here, and the numbers are outside it. */
  tickRadius: number;
  outerRadius: number;
  fontSize: number;
}

/** The crests of a wide beam along one straight part of a ray. */
export interface WaveTrain {
  start: Point;
  headingDeg: number;
  length: number;
  beamWidth: number;
  /** The furthest that an edge of the beam can extend past either end. */
  overhang: number;
  /** The headings of the normals of the surfaces at both ends, each pointing into the beam. */
  startNormalDeg: number;
  endNormalDeg: number;
  /** The distance between crests. */
  spacing: number;
  /** The distance from `start` to the first crest at phase 0, in [0, `spacing`). */
  crestOffset: number;
  periodMs: number;
  /** `#RRGGBB`. */
  color: string;
}
