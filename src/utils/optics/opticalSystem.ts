import type { Point } from '../../types/geometry';
import { computeDistance } from '../math/vectors';
import type { Face } from './faces';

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

export type OpticalElement =
  | OpticalBody
  // An open face that states the media on its two sides.
  | (ElementGeometry & { kind: 'surface'; insideIndex: number; outsideIndex: number })
  // An ideal lens, whose focal length is the same in every medium.
  | (ElementGeometry & { kind: 'thinLens'; focalLength: number })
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
