import type { Point } from '../../types/geometry';
import type { Face } from './faces';
import { createOpticalSystem, type OpticalElement, type OpticalSystem } from './opticalSystem';
import { AIR_INDEX } from './snell';

/** `direction` is a unit vector. */
export interface Ray {
  origin: Point;
  direction: Point;
}

/** An open face that states the media on its two sides. */
export interface Surface {
  id: string;
  face: Face;
  insideIndex: number;
  outsideIndex: number;
}

function createSurfaceElement({ id, face, insideIndex, outsideIndex }: Surface): OpticalElement {
  return {
    kind: 'surface',
    id,
    faces: [face],
    center: face.midpoint,
    boundingRadius: Infinity,
    isConvex: false,
    insideIndex,
    outsideIndex,
  };
}

export function createSurfaceSystem(surfaces: readonly Surface[]): OpticalSystem {
  return createOpticalSystem(surfaces.map(createSurfaceElement), AIR_INDEX);
}
