import type { Rectangle, Viewport } from '../../../types/geometry';
import type { Scene, SceneArc, SceneGuide } from '../../../types/scene';
import { snapToRange } from '../../math/rounding';
import { getPrismVertices } from '../../optics/prism';
import { layOutLabels } from '../../scene/labelLayout';
import { createPolygonPath } from '../../scene/paths';
import { createSquare } from '../../math/rectangles';
import { getPolarPoint } from '../../math/vectors';
import { computeNormalHeading, projectPrismPoint, type PrismDiagram } from './prismDiagram';
import { requestApexLabel, requestEntryLabel } from './prismLabels';
import { createPrismRays } from './prismRays';

const TINT_INDEX_STEPS = { min: 1, max: 5, step: 0.05 };

/** Further elements of a scene, which its labels keep clear of. */
export interface PrismAnnotations extends Partial<Pick<Scene, 'guides' | 'markers'>> {
  coveredAreas?: Rectangle[];
}

function createEntryArc({ inputs, spectrum, placement }: PrismDiagram): SceneArc {
  return {
    id: 'entry',
    tone: 'incidence',
    center: projectPrismPoint(spectrum.red.entryPoint, placement),
    radius: Math.round(placement.faceLength * 0.22),
    startDeg: computeNormalHeading(inputs.apexDeg),
    sweepDeg: -inputs.entryDeg,
  };
}

function createNormal({ center, radius, startDeg }: SceneArc): SceneGuide {
  return {
    id: 'entry-normal',
    start: getPolarPoint(center, startDeg, radius * 1.5),
    end: getPolarPoint(center, startDeg, -radius * 0.6),
    tone: 'neutral',
    isDashed: true,
  };
}

export function buildPrismScene(
  diagram: PrismDiagram,
  viewport: Viewport,
  { guides = [], markers = [], coveredAreas = [] }: PrismAnnotations = {},
): Scene {
  const { inputs, placement, source } = diagram;
  const corners = getPrismVertices(inputs.apexDeg).map(vertex =>
    projectPrismPoint(vertex, placement),
  );
  const faces = corners.map((start, index) => ({
    start,
    end: corners[index + 1] ?? placement.apex,
  }));
  const arc = createEntryArc(diagram);
  const allGuides = [createNormal(arc), ...guides];
  const rays = createPrismRays(diagram, viewport);
  const labels = layOutLabels(
    [requestEntryLabel(diagram, arc, viewport), requestApexLabel(diagram, viewport)],
    {
      segments: [...rays, ...allGuides, ...faces],
      handle: source,
      rectangles: [
        ...coveredAreas,
        ...markers.map(({ center, radius }) => createSquare(center, radius)),
      ],
    },
    viewport,
  );
  const path = createPolygonPath(corners);
  // Coarse steps, because a change of tint redraws a layer as large as the canvas.
  const tint = {
    ...inputs.medium,
    refractiveIndex: snapToRange(inputs.medium.refractiveIndex, TINT_INDEX_STEPS),
  };
  return {
    bodies: [{ id: 'prism', path, tint, strongEdge: 'top', hasOutline: true }],
    guides: allGuides,
    arcs: [arc],
    rays,
    markers,
    labels,
    handle: source,
  };
}
