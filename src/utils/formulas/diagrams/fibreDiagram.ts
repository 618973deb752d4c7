import type { LabelAnchor } from '../../../types/scene';
import type { DiagramFactory } from '../../../types/solution';
import { EDGE_MARGIN } from '../../scene/labels';
import { createFibrePart } from '../../simulations/fibre/fibreParts';
import { computeFibreProjection } from '../../simulations/fibre/fibreLayout';
import { traceFibre } from '../../simulations/fibre/fibreModel';
import {
  createArcLabel,
  createDrawing,
  createMediumBand,
  createRowLabel,
  omitText,
} from './diagramParts';

/** At the acceptance angle itself, the ray would run along the wall instead of being reflected. */
const ENTRY_FRACTION = 1 - 1e-5;
/** A thinner fibre has no space for the labels of its indices. */
const MIN_CORE_RADIUS_EM = 1.7;
const LABEL_ROW_EM = 1.6;

export const createFibreDiagram: DiagramFactory = context => {
  const { getValue, getMedium, createAnnotation } = context;
  const acceptanceDeg = getValue('acceptanceDeg');
  const media = { core: getMedium('coreIndex'), cladding: getMedium('claddingIndex') };
  const inputs = { values: { entryDeg: acceptanceDeg * ENTRY_FRACTION }, media };
  return createDrawing('A ray at the acceptance angle is just kept inside the core.', viewport => {
    const { width, height, labelFontSize } = viewport;
    const model = traceFibre(inputs, getValue('ambientIndex'));
    const { origin, scale } = computeFibreProjection(model, viewport, false);
    const projection = { origin, scale: Math.max(scale, MIN_CORE_RADIUS_EM * labelFontSize) };
    const acceptance = createAnnotation('acceptanceDeg');
    const critical = createAnnotation('criticalAngleDeg');
    const labels = {
      entry: { ...omitText(acceptance), radius: origin.x / 2 },
      wall: omitText(critical),
      core: createAnnotation('coreIndex'),
      cladding: createAnnotation('claddingIndex'),
    };
    const scene = createFibrePart(model, labels, projection, { viewport, hasHandle: false });
    const topY = LABEL_ROW_EM * labelFontSize;
    const y = height - topY;
    // A steep ray crosses the top left corner.
    const anchors = [0, origin.x].map((x): LabelAnchor => ({
      x: x + EDGE_MARGIN,
      y: topY,
      alignment: 'left',
    }));
    return [
      createMediumBand('ambientIndex', [0, height], context, viewport),
      createArcLabel(scene, acceptance, { x: origin.x / 2, y }, viewport),
      // A fibre that accepts every ray has none that meets the cladding at the critical angle.
      acceptanceDeg < 90 ? createArcLabel(scene, critical, { x: width * 0.47, y }, viewport) : {},
      scene,
      createRowLabel(createAnnotation('numericalAperture'), [topY], viewport, 'right'),
      { labels: [{ ...createAnnotation('ambientIndex'), anchors }] },
    ];
  });
};
