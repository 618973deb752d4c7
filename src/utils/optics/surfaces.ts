import type { Arc, Point, Segment } from '../../types/geometry';
import { createArcFace, createFlatFace, type Face } from './faces';
import { createOpticalSystem, type OpticalElement, type OpticalSystem } from './opticalSystem';
import { AIR_INDEX } from './snell';

/** `direction` is a unit vector. */
export interface Ray {
  origin: Point;
  direction: Point;
}

interface SurfaceMedia {
  id: string;
  insideIndex: number;
  outsideIndex: number;
}

/** The inside is to the right of start → end on the screen: list a polygon's edges clockwise. */
export interface FlatSurface extends SurfaceMedia, Segment {
  kind: 'flat';
}

/** The inside is the side of the center. `sweepDeg` is in (0, 360]. */
interface CurvedSurface extends SurfaceMedia, Arc {
  kind: 'curved';
}

export type Surface = FlatSurface | CurvedSurface | (SurfaceMedia & { kind: 'face'; face: Face });

function createFace(surface: Surface): Face {
  switch (surface.kind) {
    case 'flat':
      return createFlatFace(surface);
    case 'curved':
      return createArcFace(surface);
    case 'face':
      return surface.face;
  }
}

function createSurfaceElement(surface: Surface): OpticalElement {
  const { id, insideIndex, outsideIndex } = surface;
  const face = createFace(surface);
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
