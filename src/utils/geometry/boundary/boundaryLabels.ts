import type { Viewport } from '../../../types/geometry';
import { formatAngle, formatInputAngle } from '../../numbers/formatting';
import { tanDeg } from '../angles';
import { HANDLE_RADIUS, type LabelAnchor, type LabelRequest } from '../labelLayout';
import type { AngleMark, BoundaryDiagram } from './boundaryDiagram';
import { computeBoundaryLayout } from './boundaryLayout';

const EDGE_MARGIN = 14;
const LINE_GAP = 9;
const NORMAL_GAP = 6;

function requestIncidenceLabel(diagram: BoundaryDiagram, viewport: Viewport): LabelRequest {
  const { incidenceDeg } = diagram.result;
  const { center, arcRadius } = computeBoundaryLayout(viewport);
  const em = viewport.labelFontSize;
  const aboveArcY = Math.max(em * 1.1, center.y - arcRadius - em * 1.9);
  const besideRayHeight = arcRadius * 0.9;
  const besideRayOffset = (besideRayHeight + em) * tanDeg(incidenceDeg) + LINE_GAP;
  return {
    id: 'theta1',
    text: `θ₁ ${formatInputAngle(incidenceDeg, diagram.precision)}`,
    tone: 'incidence',
    variant: 'value',
    anchors: [
      { x: center.x + NORMAL_GAP, y: aboveArcY, alignment: 'left' },
      { x: center.x + NORMAL_GAP, y: aboveArcY - em, alignment: 'left' },
      { x: center.x - besideRayOffset, y: center.y - besideRayHeight, alignment: 'right' },
      { x: center.x - arcRadius - LINE_GAP * 2, y: center.y - em, alignment: 'right' },
      { x: center.x + NORMAL_GAP, y: em * 1.1, alignment: 'left' },
      { x: center.x, y: aboveArcY, alignment: 'center' },
      { x: center.x, y: em * 1.1, alignment: 'center' },
      ...createEdgeAnchors(center.y - em, viewport),
    ],
  };
}

function requestRefractionLabel(text: string, viewport: Viewport): LabelRequest {
  const { center, arcRadius } = computeBoundaryLayout(viewport);
  const em = viewport.labelFontSize;
  const anchors = [arcRadius + em, arcRadius, em * 1.2].map((depth): LabelAnchor => ({
    x: center.x - LINE_GAP,
    y: center.y + depth,
    alignment: 'right',
  }));
  return { id: 'theta2', text: `θ₂ ${text}`, tone: 'refraction', variant: 'value', anchors };
}

function requestReflectionBanner(viewport: Viewport): LabelRequest {
  const { center } = computeBoundaryLayout(viewport);
  const underHandleY = center.y + HANDLE_RADIUS + viewport.labelFontSize * 1.3;
  const anchors = [center.y * 1.42, underHandleY, center.y * 1.2].map((y): LabelAnchor => ({
    x: center.x,
    y,
    alignment: 'center',
  }));
  const text = 'Total internal reflection';
  return { id: 'reflection', text, tone: 'danger', variant: 'banner', anchors };
}

function requestOutcomeLabels(diagram: BoundaryDiagram, viewport: Viewport): LabelRequest[] {
  const { refraction } = diagram.result;
  if (diagram.hidesOutcome) {
    return [];
  }
  if (refraction.kind === 'refracted') {
    const text = formatAngle(refraction.refractionDeg, diagram.precision);
    return [requestRefractionLabel(text, viewport)];
  }
  return diagram.hasReflectionBanner ? [requestReflectionBanner(viewport)] : [];
}

function createEdgeAnchors(y: number, { width }: Viewport): LabelAnchor[] {
  return [
    { x: width - EDGE_MARGIN, y, alignment: 'right' },
    { x: EDGE_MARGIN, y, alignment: 'left' },
  ];
}

function requestMediumLabel(
  side: 'top' | 'bottom',
  text: string,
  viewport: Viewport,
): LabelRequest {
  const { center } = computeBoundaryLayout(viewport);
  const sign = side === 'top' ? -1 : 1;
  const inset = viewport.labelFontSize * 1.15;
  return {
    id: side,
    text,
    tone: 'neutral',
    variant: 'name',
    maxWidth: center.x * 0.7,
    anchors: [
      ...createEdgeAnchors(center.y + sign * inset, viewport),
      ...createEdgeAnchors(center.y + sign * (center.y - inset - 4), viewport),
    ],
  };
}

function requestMarkLabel(mark: AngleMark, precision: number, viewport: Viewport): LabelRequest {
  const em = viewport.labelFontSize;
  const boundaryY = viewport.height / 2;
  const rowYs = [em * 1.6, em * 3, boundaryY - em * 1.15, boundaryY - em * 2.55];
  return {
    id: mark.name,
    text: `${mark.name} ${formatAngle(mark.angleDeg, precision)}`,
    tone: mark.tone,
    variant: 'name',
    anchors: rowYs.map(y => ({ x: EDGE_MARGIN, y, alignment: 'left' })),
  };
}

/** Returns the labels of `diagram`, the most important first. */
export function requestBoundaryLabels(
  diagram: BoundaryDiagram,
  viewport: Viewport,
): LabelRequest[] {
  const { top, bottom, marks = [], precision } = diagram;
  return [
    requestIncidenceLabel(diagram, viewport),
    ...requestOutcomeLabels(diagram, viewport),
    requestMediumLabel('top', top.label, viewport),
    requestMediumLabel('bottom', bottom.label, viewport),
    ...marks.map(mark => requestMarkLabel(mark, precision, viewport)),
  ];
}
