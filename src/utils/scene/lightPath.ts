import type { Point, Viewport } from '../../types/geometry';
import type { LightHit } from '../../types/instruments';
import type { ScenePart } from '../../types/scene';
import { computeDirection, movePoint } from '../math/vectors';
import { AIR_INDEX } from '../optics/snell';
import { RAY_COLOR } from '../optics/spectrum';
import { reflectDirection, type RayHit, type RayTrace } from '../optics/traceRay';
import { computeDiagonal } from './viewport';

/** Along the normal, a reflection lies under the incoming ray and ends at the lamp. */
const NORMAL_TOLERANCE_DEG = 1e-6;

export interface LightPathOptions {
  color?: string;
  /**
   * Traces the source ray again, following the partial reflection at `hitIndex`. Without it, only
   * the first hit has a partial reflection, which leaves the canvas in a straight line.
   */
  traceReflection?(hitIndex: number): RayTrace;
  /** The hit at which a protractor starts, by default the first. No earlier hit may bend the ray. */
  mainHitIndex?: number;
  /** See `LightSegment`. */
  aperture?: number;
}

/** Returns the points of the hits, and then a point outside the canvas if the ray escapes. */
function listTracePoints({ kind, hits, finalRay }: RayTrace, viewport: Viewport): Point[] {
  const points = hits.map(hit => hit.point);
  const end = movePoint(finalRay.origin, finalRay.direction, computeDiagonal(viewport));
  return kind === 'escaped' ? [...points, end] : points;
}

function getOutgoingIndex(hit: RayHit | undefined): number {
  if (hit === undefined) {
    return AIR_INDEX;
  }
  return hit.kind === 'refracted' ? hit.transmittedIndex : hit.incidentIndex;
}

/** Converts `trace`, which is in canvas coordinates, to the path that the instruments read. */
export function createLightPath(
  source: Point,
  trace: RayTrace,
  viewport: Viewport,
  { color = RAY_COLOR, traceReflection, mainHitIndex = 0, aperture }: LightPathOptions = {},
): ScenePart {
  function convertHit(hit: RayHit, hitIndex: number, direction: Point): LightHit {
    const { point, forwardNormal, incidenceDeg, transmittedIndex } = hit;

    function listReflectionPoints(): Point[] {
      if (traceReflection !== undefined) {
        return listTracePoints(traceReflection(hitIndex), viewport).slice(hitIndex);
      }
      const reflected = reflectDirection(direction, forwardNormal);
      return [point, movePoint(point, reflected, computeDiagonal(viewport))];
    }

    const hasReflection =
      hit.kind === 'refracted' &&
      incidenceDeg > NORMAL_TOLERANCE_DEG &&
      (hitIndex === 0 || traceReflection);
    const isMain = hitIndex === mainHitIndex;
    const lightHit = { forwardNormal, incidenceDeg, transmittedIndex, isMain };
    return hasReflection ? { ...lightHit, traceReflection: listReflectionPoints } : lightHit;
  }

  const ends = listTracePoints(trace, viewport);
  return {
    lightPath: ends.map((end, index) => {
      const start = ends[index - 1] ?? source;
      const hit = trace.hits[index];
      const previousHit = trace.hits[index - 1];
      const direction = previousHit?.outgoingDirection ?? computeDirection({ start, end });
      return {
        id: `segment${index}`,
        answer: index <= mainHitIndex ? undefined : 'ray',
        start,
        end,
        direction,
        color,
        aperture,
        refractiveIndex: hit?.incidentIndex ?? getOutgoingIndex(previousHit),
        hit: hit === undefined ? null : convertHit(hit, index, direction),
      };
    }),
  };
}
