import type { Point } from '../../types/geometry';
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  subtractPoints,
} from '../math/vectors';
import { CONTACT_TOLERANCE, type Face } from './faces';

export interface ElementGeometry {
  id: string;
  faces: readonly Face[];
  /** A circle that contains every face with a margin. A ray that misses it skips the element. */
  center: Point;
  boundingRadius: number;
  /** False is always safe: true only lets the tracer skip faces. */
  isConvex: boolean;
}

/** A region that its faces enclose. */
export interface OpticalBody extends ElementGeometry {
  kind: 'body';
  refractiveIndex: number;
}

/** Its focal length is the same in every medium. */
interface IdealLens extends ElementGeometry {
  kind: 'thinLens';
  focalLength: number;
}

export type OpticalElement =
  | OpticalBody
  | IdealLens
  // See `Surface`.
  | (ElementGeometry & { kind: 'surface'; insideIndex: number; outsideIndex: number })
  // Both act on either side.
  | (ElementGeometry & { kind: 'mirror' | 'screen' });

/** Where bodies overlap, the later one in `elements` replaces the earlier one. */
export interface OpticalSystem {
  ambientIndex: number;
  elements: readonly OpticalElement[];
  /** The cache of `getNeighbors`. */
  neighborsByBody: Map<OpticalBody, readonly OpticalElement[]>;
}

export function createOpticalSystem(
  elements: readonly OpticalElement[],
  ambientIndex: number,
): OpticalSystem {
  return { ambientIndex, elements, neighborsByBody: new Map() };
}

/** Returns the elements that a ray inside `body` can reach, `body` included. */
export function getNeighbors(system: OpticalSystem, body: OpticalBody): readonly OpticalElement[] {
  let neighbors = system.neighborsByBody.get(body);
  if (neighbors === undefined) {
    neighbors = system.elements.filter(
      ({ center, boundingRadius }) =>
        computeDistance(center, body.center) <= boundingRadius + body.boundingRadius,
    );
    system.neighborsByBody.set(body, neighbors);
  }
  return neighbors;
}

/** Returns the thin lenses that pass through `point` and lie across `normal`. */
export function listThinLensesAt(
  { elements }: OpticalSystem,
  point: Point,
  normal: Point,
): IdealLens[] {
  function coversPoint(face: Face): boolean {
    const depth = computeDotProduct(subtractPoints(point, face.midpoint), normal);
    const tilt = computeCrossProduct(face.normal, normal);
    const overhang = computeDistance(point, face.midpoint) - face.endDistance;
    return Math.max(Math.abs(depth), Math.abs(tilt), overhang) <= CONTACT_TOLERANCE;
  }

  return elements
    .filter(element => element.kind === 'thinLens')
    .filter(lens => lens.faces.some(coversPoint));
}
