import type { Viewport } from '../../../types/geometry';
import { formatAngle, formatInputAngle } from '../../text/formatting';
import { clampValue } from '../../math/rounding';
import { tanDeg } from '../../math/angles';
import {
  createRowAnchors,
  EDGE_MARGIN,
  HANDLE_RADIUS,
  type LabelAnchor,
  type LabelRequest,
} from '../../scene/labelLayout';
import { estimateLabelSize } from '../../scene/labelSize';
import type { AngleMark, BoundaryDiagram } from './boundaryDiagram';
import { computeBoundaryLayout } from './boundaryLayout';
import { createInnerAnchors, createOuterAnchors } from '../../instruments/protractor';
import { computeCrestExtent } from '../../instruments/wavefronts';

const LINE_GAP = 9;
const NORMAL_GAP = 6;

/** Prefers the side of the normal, so that the angle is not read as one from the surface. */
function requestIncidenceLabel(diagram: BoundaryDiagram, viewport: Viewport): LabelRequest {
  const { incidenceDeg, refraction } = diagram.result;
  const { center, arcRadius, sourceRadius } = computeBoundaryLayout(viewport);
  const text = `θ₁ ${formatInputAngle(incidenceDeg, diagram.precision)}`;
  const em = viewport.labelFontSize;
  const raySlope = tanDeg(incidenceDeg);

  const labelWidth = estimateLabelSize(text, 'value', viewport).width;
  const crestExtent = computeCrestExtent(diagram, viewport);
  // Only a totally reflected ray has crests, and a label that avoided hidden ones would reveal them.
  const hasReflectedCrests = refraction.kind === 'totalInternalReflection' && !diagram.hidesOutcome;
  const reflectedRayHeight =
    (labelWidth + 2 * NORMAL_GAP) / raySlope + (hasReflectedCrests ? crestExtent : 0);
  const besideNormalY =
    center.y - clampValue(reflectedRayHeight + em, arcRadius + em, sourceRadius + em);
  const besideRayHeight = arcRadius * 0.9;
  // To the left of the ray, the label is also clear of the dashed marks.
  const outermostDeg = Math.max(incidenceDeg, ...(diagram.marks ?? []).map(mark => mark.angleDeg));
  const besideRayOffset = (besideRayHeight + em) * tanDeg(outermostDeg) + LINE_GAP + crestExtent;
  const anchors: LabelAnchor[] = [
    { x: center.x + NORMAL_GAP, y: besideNormalY, alignment: 'left' },
    ...(diagram.hasProtractor ? createOuterAnchors('top', viewport) : []),
    { x: center.x - besideRayOffset, y: center.y - besideRayHeight, alignment: 'right' },
    { x: center.x - arcRadius - 2 * LINE_GAP, y: center.y - em, alignment: 'right' },
    { x: center.x, y: besideNormalY, alignment: 'center' },
    { x: center.x, y: em * 1.1, alignment: 'center' },
    ...createRowAnchors([center.y - em], viewport),
  ];
  return { id: 'theta1', text, tone: 'incidence', variant: 'value', anchors };
}

function requestRefractionLabel(
  diagram: BoundaryDiagram,
  refractionDeg: number,
  viewport: Viewport,
): LabelRequest {
  const { center, arcRadius } = computeBoundaryLayout(viewport);
  const text = `θ₂ ${formatAngle(refractionDeg, diagram.precision)}`;
  const rayOffset = arcRadius * tanDeg(refractionDeg);
  // The distance that the wavefronts extend to the left of the normal.
  const crestOverhang = Math.max(0, computeCrestExtent(diagram, viewport) - rayOffset);
  const em = viewport.labelFontSize;

  function createNormalAnchors(gap: number): LabelAnchor[] {
    const depths = [arcRadius + em, arcRadius, em * 1.2];
    return depths.map(depth => ({ x: center.x - gap, y: center.y + depth, alignment: 'right' }));
  }

  const anchors = [
    ...createNormalAnchors(LINE_GAP + crestOverhang),
    ...(diagram.hasProtractor ? createOuterAnchors('bottom', viewport) : []),
    ...createNormalAnchors(LINE_GAP),
  ];
  return { id: 'theta2', text, tone: 'refraction', variant: 'value', anchors };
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
    return [requestRefractionLabel(diagram, refraction.refractionDeg, viewport)];
  }
  return diagram.hasReflectionBanner ? [requestReflectionBanner(viewport)] : [];
}

function requestMediumLabel(
  diagram: BoundaryDiagram,
  side: 'top' | 'bottom',
  viewport: Viewport,
): LabelRequest {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const sign = side === 'top' ? -1 : 1;
  const inset = viewport.labelFontSize * 1.15;
  const boundaryRowY = center.y + sign * inset;
  const anchors = createRowAnchors([boundaryRowY], viewport);
  if (diagram.hasProtractor) {
    // Both names prefer the same side of the scale, whatever their lengths.
    const hasRoomOutside = center.x - sourceRadius > viewport.labelFontSize * 5;
    const innerAnchors = createInnerAnchors(boundaryRowY, viewport);
    anchors.splice(hasRoomOutside ? anchors.length : 0, 0, ...innerAnchors);
    anchors.push(...createRowAnchors([center.y + sign * sourceRadius], viewport));
  }
  anchors.push(...createRowAnchors([center.y + sign * (center.y - inset - 4)], viewport));
  return {
    id: side,
    text: diagram[side].label,
    tone: 'neutral',
    variant: 'name',
    maxWidth: center.x - EDGE_MARGIN - NORMAL_GAP,
    anchors,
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
  const { marks = [], precision } = diagram;
  return [
    requestIncidenceLabel(diagram, viewport),
    ...requestOutcomeLabels(diagram, viewport),
    requestMediumLabel(diagram, 'top', viewport),
    requestMediumLabel(diagram, 'bottom', viewport),
    ...marks.map(mark => requestMarkLabel(mark, precision, viewport)),
  ];
}
