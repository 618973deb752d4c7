import type { Viewport } from '../../../types/geometry';
import type { LabelAnchor, ScenePart } from '../../../types/scene';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { createDirection } from '../../math/vectors';
import { drawAngle, drawRadialLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { createRowAnchors, EDGE_MARGIN } from '../../scene/labels';
import { HANDLE_RADIUS } from '../../scene/source';
import { formatAngle, formatInputAngle } from '../../text/formatting';
import { formatTargetAngle } from '../definition/readouts';
import type { NotableAngle, BoundaryDiagram } from './boundaryDiagram';
import { computeBoundaryLayout } from './boundaryLayout';

const NORMAL_GAP = 6;

export function drawIncidenceAngle(diagram: BoundaryDiagram, viewport: Viewport): ScenePart {
  const { incidenceDeg } = diagram.result;
  const { center, arcRadius } = computeBoundaryLayout(viewport);
  const text = `θ₁ ${formatInputAngle(incidenceDeg, diagram.precision)}`;
  return drawAngle(
    { vertex: center, from: createDirection(UP_DEG), to: createDirection(UP_DEG - incidenceDeg) },
    { id: 'theta1', tone: 'incidence', text, radius: arcRadius },
    viewport,
  );
}

function drawReflectionBanner(viewport: Viewport): ScenePart {
  const { center } = computeBoundaryLayout(viewport);
  const underHandleY = center.y + HANDLE_RADIUS + viewport.labelFontSize * 1.3;
  const anchors = [center.y * 1.42, underHandleY, center.y + viewport.labelFontSize * 1.5].map(
    (y): LabelAnchor => ({ x: center.x, y, alignment: 'center' }),
  );
  const text = 'Total internal reflection';
  return {
    labels: [{ id: 'banner', answer: 'value', text, tone: 'danger', variant: 'banner', anchors }],
  };
}

/** Marks the angle of refraction, or states that there is none. */
export function drawOutcome(diagram: BoundaryDiagram, viewport: Viewport): ScenePart {
  const { refraction } = diagram.result;
  if (refraction.kind !== 'refracted') {
    return diagram.hasReflectionBanner ? drawReflectionBanner(viewport) : {};
  }
  const { center, arcRadius } = computeBoundaryLayout(viewport);
  const text = `θ₂ ${formatAngle(refraction.refractionDeg, diagram.precision)}`;
  const to = createDirection(DOWN_DEG - refraction.refractionDeg);
  const angle = drawAngle(
    { vertex: center, from: createDirection(DOWN_DEG), to },
    { id: 'theta2', tone: 'refraction', text, hiddenText: 'θ₂ = ?', radius: arcRadius },
    viewport,
  );
  return markAnswer('ray', angle);
}

export function drawNotableAngle(
  mark: NotableAngle,
  { result, precision }: BoundaryDiagram,
  viewport: Viewport,
): ScenePart {
  const { name: id, angleDeg, tone } = mark;
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const target = { center, radius: sourceRadius * 1.05, headingDeg: UP_DEG - angleDeg };
  const text = `${id} ${formatTargetAngle(angleDeg, result.incidenceDeg, precision)}`;
  return markAnswer('value', drawRadialLine({ id, text, tone }, target, viewport));
}

export function drawMediumName(
  diagram: BoundaryDiagram,
  side: 'top' | 'bottom',
  viewport: Viewport,
): ScenePart {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const sign = side === 'top' ? -1 : 1;
  const inset = viewport.labelFontSize * 1.15;
  const y = center.y + sign * inset;
  const anchors: LabelAnchor[] = [
    ...createRowAnchors([y], viewport),
    // These two are inside a protractor's scale.
    { x: center.x + sourceRadius * 0.62, y, alignment: 'right' },
    { x: center.x - sourceRadius * 0.62, y, alignment: 'left' },
    ...createRowAnchors([center.y + sign * (center.y - inset - 4)], viewport),
  ];
  const label = { id: side, text: diagram[side].label, tone: 'neutral', variant: 'name' } as const;
  const maxWidth = center.x - EDGE_MARGIN - NORMAL_GAP;
  return { labels: [{ ...label, anchors, maxWidth, isOptional: true }] };
}
