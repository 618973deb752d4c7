import type { DrawingOptions } from '../../../types/simulationResult';
import type { Scene } from '../../../types/scene';
import { getMediumLabel } from '../../materials/media';
import { createRegion } from '../../scene/bodies';
import { formatAngle } from '../../text/formatting';
import { composeScene } from '../../scene/composeScene';
import { createNameLabel, createRegionName } from '../../scene/labels';
import { AIR } from '../definition/defaultMedia';
import {
  createIncidenceLabel,
  createRefractionLabel,
  formatInputLength,
  formatLength,
} from '../definition/readouts';
import { computeBlockFigureProjection, computeBlockProjection } from './blockLayout';
import { INSET_FRACTION, ROW_OFFSET_EM } from './blockMedia';
import type { BlockModel } from './blockModel';
import { createBlockParts, type BlockLabels } from './blockParts';

function createLabels(
  { values, media, insideDeg, exit }: BlockModel,
  precision: number,
): BlockLabels {
  const exitText = `θ₃ ${formatAngle(exit.exitDeg, precision)}`;
  const labels: BlockLabels = {
    incidence: createIncidenceLabel(values.incidenceDeg, precision),
    inside: createRefractionLabel(insideDeg, precision),
    exit: { id: 'theta3', tone: 'incidence', text: exitText, hiddenText: 'θ₃ = ?' },
    thickness: createNameLabel('thickness', formatInputLength(values.thicknessCm)),
    material: createNameLabel('block', getMediumLabel(media.block)),
  };
  if (exit.kind === 'parallel') {
    const shift = createNameLabel('shift', `shift ${formatLength(exit.shiftCm)}`, 'success');
    labels.shift = { ...shift, hiddenText: 'shift = ?' };
  }
  return labels;
}

export function buildBlockScene(model: BlockModel, options: DrawingOptions): Scene {
  const { values, media } = model;
  const { viewport, precision, hasHandle } = options;
  const { width, height, labelFontSize } = viewport;
  const projection = hasHandle
    ? computeBlockProjection(values.thicknessCm, viewport)
    : computeBlockFigureProjection(model.trace, viewport);
  const topY = projection.origin.y;
  const bottomY = topY + projection.scale;
  const inset = width * INSET_FRACTION;
  const rowOffset = labelFontSize * ROW_OFFSET_EM;
  const belowRowYs = [bottomY + rowOffset, height - rowOffset];
  return composeScene([
    createRegion('below', { x: 0, y: bottomY, width, height: height - bottomY }, media.below),
    ...createBlockParts(model, media.block, createLabels(model, precision), projection, options),
    createRegionName('above', getMediumLabel(AIR), [topY - rowOffset], viewport, inset),
    createRegionName('below', getMediumLabel(media.below), belowRowYs, viewport, inset),
  ]);
}
