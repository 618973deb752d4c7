import type { Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import { createDirection, getPolarPoint } from '../../math/vectors';
import { getPrismVertices } from '../../optics/prism';
import { createArcMark, createDashedLine, type Annotation } from '../../scene/annotations';
import { createPolygonBody } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { projectPoint } from '../../scene/projection';
import { createSourceLamp } from '../../scene/source';
import { computeNormalHeading, computeSourceHeading, type PrismDiagram } from './prismDiagram';
import { createPrismLight } from './prismRays';

/** Draws the prism and its light. The entry angle is marked only with an `entryLabel`. */
export function createPrismPart(
  diagram: PrismDiagram,
  entryLabel: Annotation | null,
  viewport: Viewport,
): Scene {
  const { spectrum, tint, projection, source, beamColor } = diagram;
  const corners = getPrismVertices(spectrum.apexDeg).map(vertex =>
    projectPoint(vertex, projection),
  );
  const center = projectPoint(spectrum.red.entryPoint, projection);
  const radius = Math.round(projection.scale * 0.22);
  const startDeg = computeNormalHeading(spectrum.apexDeg);
  const arc = { center, radius, startDeg, sweepDeg: -spectrum.entryDeg };
  const normalStart = getPolarPoint(center, startDeg, radius * 1.5);
  const beamDirection = createDirection(computeSourceHeading(spectrum) + 180);
  return composeScene([
    createPolygonBody('prism', corners, tint),
    createDashedLine('normal', normalStart, getPolarPoint(center, startDeg, -radius * 0.6)),
    ...createPrismLight(diagram, viewport),
    source === null ? {} : createSourceLamp(source, beamDirection, beamColor),
    entryLabel === null ? {} : createArcMark(arc, entryLabel, viewport),
  ]);
}
