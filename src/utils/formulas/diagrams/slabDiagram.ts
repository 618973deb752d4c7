import type { DiagramFactory } from '../../../types/solution';
import { computeBlockFigureProjection } from '../../simulations/block/blockLayout';
import { traceBlockLight } from '../../simulations/block/blockModel';
import { createBlockParts, type BlockLabels } from '../../simulations/block/blockParts';
import { createSnellDiagram } from './boundaryDiagrams';
import { createDrawing, createMediumBand, createRowLabel, getBandRows } from './diagramParts';

export const createSlabDiagram: DiagramFactory = context => {
  const { getValue, getMedium, createAnnotation } = context;
  const media = { above: getMedium('n1'), block: getMedium('n2'), below: getMedium('n1') };
  const light = traceBlockLight(getValue('theta1'), media);
  if (light.trace.hits.length < 2) {
    // The ray is reflected by the first face, or grazes it.
    return createSnellDiagram(context);
  }
  return createDrawing('The ray leaves the block parallel to its first direction.', viewport => {
    const { height } = viewport;
    const projection = computeBlockFigureProjection(light.trace, viewport);
    const labels: BlockLabels = {
      incidence: createAnnotation('theta1'),
      inside: { id: 'theta2', tone: 'refraction' },
      exit: { id: 'exit', tone: 'incidence' },
      shift: createAnnotation('lateralShift'),
      thickness: createAnnotation('slabThickness'),
      material: createAnnotation('n2'),
    };
    return [
      createMediumBand('n1', [0, height], context, viewport),
      ...createBlockParts(light, media.block, labels, projection, { viewport, hasHandle: false }),
      createRowLabel(createAnnotation('n1'), getBandRows(0, height, viewport), viewport),
    ];
  });
};
