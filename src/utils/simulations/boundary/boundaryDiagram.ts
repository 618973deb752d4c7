import type { MediumTint } from '../../../types/scene';
import type { BoundaryResult } from '../../optics/boundary';

export interface DiagramMedium extends MediumTint {
  label: string;
}

/** A dashed line at a notable angle of incidence. */
export interface NotableAngle {
  angleDeg: number;
  name: 'critical' | 'Brewster';
  tone: 'danger' | 'success';
}

/** What a drawing of one boundary shows. */
export interface BoundaryDiagram {
  result: BoundaryResult;
  top: DiagramMedium;
  bottom: DiagramMedium;
  /** The number of decimals of the angle labels. */
  precision: number;
  marks?: readonly NotableAngle[];
  /** Starts the incident ray at a lamp, not at the edge. */
  hasSource?: boolean;
  hasReflectionBanner?: boolean;
}
