import type { Viewport } from '../../../types/geometry';
import { formatAngle, formatInputAngle } from '../../numbers/formatting';
import { clampValue } from '../../numbers/rounding';
import { tanDeg } from '../angles';
import { HANDLE_RADIUS, type LabelAnchor, type LabelRequest } from '../labelLayout';
import { estimateLabelSize } from '../labelSize';
import type { AngleMark, BoundaryDiagram } from './boundaryDiagram';
import { computeBoundaryLayout } from './boundaryLayout';
import { computeCrestExtent } from './wavefronts';

const EDGE_MARGIN = 14;
const LINE_GAP = 9;
const NORMAL_GAP = 6;

/** Prefers the side of the normal, so that the angle is not read as one from the surface. */
function requestIncidenceLabel(diagram: BoundaryDiagram, viewport: Viewport): LabelRequest {
  const { incidenceDeg } = diagram.result;
  const { center, arcRadius, sourceRadius } = computeBoundaryLayout(viewport);
  const text = `θ₁ ${formatInputAngle(incidenceDeg, diagram.precision)}`;
  const em = viewport.labelFontSize;
  const raySlope = tanDeg(incidenceDeg);

  const labelWidth = estimateLabelSize(text, 'value', viewport).width;
  const reflectedRayHeight = (labelWidth + 2 * NORMAL_GAP) / raySlope;
  const besideNormalY =
    center.y - clampValue(reflectedRayHeight + em, arcRadius + em, sourceRadius + em);
  const besideRayHeight = arcRadius * 0.9;
  // To the left of the ray, the label is also clear of the dashed marks.
  const outermostDeg = Math.max(incidenceDeg, ...(diagram.marks ?? []).map(mark => mark.angleDeg));
  const besideRayOffset =
    (besideRayHeight + em) * tanDeg(outermostDeg) +
    LINE_GAP +
    computeCrestExtent(diagram, viewport);
  const anchors: LabelAnchor[] = [
    { x: center.x + NORMAL_GAP, y: besideNormalY, alignment: 'left' },
    { x: center.x - besideRayOffset, y: center.y - besideRayHeight, alignment: 'right' },
    { x: center.x - arcRadius - 2 * LINE_GAP, y: center.y - em, alignment: 'right' },
    { x: center.x, y: besideNormalY, alignment: 'center' },
    { x: center.x, y: em * 1.1, alignment: 'center' },
    ...createEdgeAnchors(center.y - em, viewport),
  ];
  return { id: 'theta1', text, tone: 'incidence', variant: 'value', anchors };
}

/** `crestOverhang` is the distance that the wavefronts extend to the left of the normal. */
function requestRefractionLabel(
  text: string,
  crestOverhang: number,
  viewport: Viewport,
): LabelRequest {
  const { center, arcRadius } = computeBoundaryLayout(viewport);
  const em = viewport.labelFontSize;
  const anchors = [LINE_GAP + crestOverhang, LINE_GAP].flatMap(gap =>
    [arcRadius + em, arcRadius, em * 1.2].map((depth): LabelAnchor => ({
      x: center.x - gap,
      y: center.y + depth,
      alignment: 'right',
    })),
  );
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
    const rayOffset = computeBoundaryLayout(viewport).arcRadius * tanDeg(refraction.refractionDeg);
    const crestOverhang = Math.max(0, computeCrestExtent(diagram, viewport) - rayOffset);
    return [requestRefractionLabel(text, crestOverhang, viewport)];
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
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  // On a tall canvas the top edge is far from the mark's line.
  const topY = Math.max(em * 1.6, center.y - sourceRadius - em);
  const rowYs = [topY, topY + em * 1.4, center.y - em * 1.15, center.y - em * 2.55];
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
