import type { Viewport } from '../../../types/geometry';
import type { Scene, SceneArc, SceneGuide } from '../../../types/scene';
import { getPrismVertices } from '../../optics/prism';
import { createDirection, getPolarPoint } from '../../math/vectors';
import { drawAngleLabel } from '../../scene/angleLabel';
import { drawPolygonBody } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { projectPoint } from '../../scene/projection';
import { drawSource } from '../../scene/source';
import { formatInputAngle } from '../../text/formatting';
import { computeNormalHeading, computeSourceHeading, type PrismDiagram } from './prismDiagram';
import { createApexLabel } from './prismLabels';
import { drawPrismLight } from './prismRays';

function createEntryArc({ inputs, spectrum, projection }: PrismDiagram): SceneArc {
  return {
    id: 'entry',
    tone: 'incidence',
    center: projectPoint(spectrum.red.entryPoint, projection),
    radius: Math.round(projection.scale * 0.22),
    startDeg: computeNormalHeading(inputs.apexDeg),
    sweepDeg: -inputs.entryDeg,
  };
}

function createNormal({ center, radius, startDeg }: SceneArc): SceneGuide {
  return {
    id: 'normal',
    start: getPolarPoint(center, startDeg, radius * 1.5),
    end: getPolarPoint(center, startDeg, -radius * 0.6),
    tone: 'neutral',
    isDashed: true,
  };
}

export function buildPrismScene(diagram: PrismDiagram, viewport: Viewport): Scene {
  const { inputs, projection, source, beamColor, precision } = diagram;
  const corners = getPrismVertices(inputs.apexDeg).map(vertex => projectPoint(vertex, projection));
  const arc = createEntryArc(diagram);
  const text = formatInputAngle(inputs.entryDeg, precision);
  const beamDirection = createDirection(computeSourceHeading(inputs) + 180);
  return composeScene([
    drawPolygonBody('prism', corners, inputs.medium),
    { guides: [createNormal(arc)], arcs: [arc] },
    ...drawPrismLight(diagram, viewport),
    source === null ? {} : drawSource(source, beamDirection, beamColor),
    drawAngleLabel({ id: 'entry', text, tone: 'incidence', variant: 'value' }, arc, viewport),
    { labels: [createApexLabel(diagram, viewport)] },
  ]);
}
