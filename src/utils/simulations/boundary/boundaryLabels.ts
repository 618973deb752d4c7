import type { Viewport } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { LabelAnchor, ScenePart } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { getMediumLabel } from '../../materials/media';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import type { BoundaryResult } from '../../optics/boundary';
import { createArcMark, createRadialLine, type Annotation } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { createNameLabel, createRowAnchors, EDGE_MARGIN } from '../../scene/labels';
import { HANDLE_RADIUS } from '../../scene/source';
import {
  createIncidenceLabel,
  createRefractionLabel,
  formatTargetAngle,
} from '../definition/readouts';
import { computeBoundaryLayout } from './boundaryLayout';
import type { NotableAngle } from './boundaryModel';

const NORMAL_GAP = 6;

/** Marks the angle at the point of incidence from the heading `startDeg` to `endDeg`. */
export function createBoundaryArc(
  startDeg: number,
  endDeg: number,
  annotation: Annotation,
  viewport: Viewport,
): ScenePart {
  const { center, arcRadius: radius } = computeBoundaryLayout(viewport);
  return createArcMark(
    { center, radius, startDeg, sweepDeg: endDeg - startDeg },
    annotation,
    viewport,
  );
}

function createReflectionBanner(viewport: Viewport): ScenePart {
  const { center } = computeBoundaryLayout(viewport);
  const underHandleY = center.y + HANDLE_RADIUS + viewport.labelFontSize * 1.3;
  const anchors = [center.y * 1.34, underHandleY, center.y + viewport.labelFontSize * 1.5].map(
    (y): LabelAnchor => ({ x: center.x, y, alignment: 'center' }),
  );
  const text = 'Total internal reflection';
  return {
    labels: [{ id: 'banner', answer: 'value', text, tone: 'danger', variant: 'banner', anchors }],
  };
}

/** Marks the angle of incidence, and the angle of refraction or the lack of one. */
export function createRayAngleMarks(
  { incidenceDeg, refraction }: BoundaryResult,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  const incidenceLabel = createIncidenceLabel(incidenceDeg, precision);
  const incidence = createBoundaryArc(UP_DEG, UP_DEG - incidenceDeg, incidenceLabel, viewport);
  if (refraction.kind !== 'refracted') {
    return [incidence, createReflectionBanner(viewport)];
  }
  const label = createRefractionLabel(refraction.refractionDeg, precision);
  const endDeg = DOWN_DEG - refraction.refractionDeg;
  return [incidence, markAnswer('ray', createBoundaryArc(DOWN_DEG, endDeg, label, viewport))];
}

export function createNotableAngleLine(
  { name: id, angleDeg, tone }: NotableAngle,
  incidenceDeg: number,
  { viewport, precision }: DrawingOptions,
): ScenePart {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const target = { center, radius: sourceRadius * 1.05, headingDeg: UP_DEG - angleDeg };
  const text = `${id} ${formatTargetAngle(angleDeg, incidenceDeg, precision)}`;
  return markAnswer('value', createRadialLine({ id, text, tone }, target, viewport));
}

export function createMediumName(
  side: 'top' | 'bottom',
  medium: Medium,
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
  const label = createNameLabel(side, getMediumLabel(medium));
  const maxWidth = center.x - EDGE_MARGIN - NORMAL_GAP;
  return { labels: [{ ...label, anchors, maxWidth, isOptional: true }] };
}
