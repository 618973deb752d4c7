import type { Arc, Viewport } from '../../../types/geometry';
import { formatInputAngle } from '../../text/formatting';
import { cosDeg, tanDeg } from '../../math/angles';
import { EDGE_MARGIN, type LabelAnchor, type LabelRequest } from '../../scene/labelLayout';
import { estimateLabelSize } from '../../scene/labelSize';
import { getPolarPoint } from '../../math/vectors';
import type { PrismDiagram } from './prismDiagram';

const LINE_GAP = 6;

export function requestEntryLabel(
  { inputs, precision }: PrismDiagram,
  { center, radius, startDeg, sweepDeg }: Arc,
  { width, labelFontSize: em }: Viewport,
): LabelRequest {
  const besideArc = getPolarPoint(center, startDeg + sweepDeg / 2, radius + LINE_GAP * 1.5);
  const normalEnd = getPolarPoint(center, startDeg, radius * 1.5);
  const onBeam = getPolarPoint(center, startDeg + sweepDeg, radius);
  const nearPoints = [
    besideArc,
    { x: besideArc.x - em, y: besideArc.y },
    { x: center.x - LINE_GAP, y: normalEnd.y - em * 1.1 },
    { x: onBeam.x, y: onBeam.y + em * 1.6 },
    { x: center.x - LINE_GAP, y: normalEnd.y - em * 2 },
    { x: onBeam.x - em, y: onBeam.y + em * 2.6 },
  ];
  return {
    id: 'entry',
    text: formatInputAngle(inputs.entryDeg, precision),
    tone: 'incidence',
    variant: 'value',
    anchors: [
      ...nearPoints.map((point): LabelAnchor => ({ ...point, alignment: 'right' })),
      { x: EDGE_MARGIN, y: em * 1.4, alignment: 'left' },
      { x: EDGE_MARGIN, y: center.y + em * 2, alignment: 'left' },
      { x: width - EDGE_MARGIN, y: em * 1.4, alignment: 'right' },
    ],
  };
}

export function requestApexLabel(
  { inputs: { apexDeg }, placement: { apex, faceLength } }: PrismDiagram,
  viewport: Viewport,
): LabelRequest {
  const text = formatInputAngle(apexDeg, 0);
  const { width, height } = estimateLabelSize(text, 'name', viewport);
  const prismHeight = faceLength * cosDeg(apexDeg / 2);
  const clearance = viewport.rayWidth + 1;
  // The depth below the apex at which the prism is as wide as the label.
  const depth = (width / 2 + clearance) / tanDeg(apexDeg / 2) + height / 2 + clearance;
  const sideOffset = height * tanDeg(apexDeg / 2) + LINE_GAP + clearance;
  const anchors: LabelAnchor[] = [
    { x: apex.x + sideOffset, y: apex.y + height / 3, alignment: 'left' },
    { x: apex.x, y: apex.y - height / 2 - clearance, alignment: 'center' },
    { x: apex.x - sideOffset, y: apex.y + height / 3, alignment: 'right' },
    { x: apex.x + sideOffset + width, y: apex.y + height / 3, alignment: 'left' },
    { x: apex.x, y: apex.y + prismHeight - height / 2 - clearance, alignment: 'center' },
  ];
  if (depth < prismHeight / 2) {
    anchors.unshift({ x: apex.x, y: apex.y + depth, alignment: 'center' });
  }
  return { id: 'apex', text, tone: 'neutral', variant: 'name', anchors };
}
