import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { LabelContent, ScenePart } from '../../../types/scene';
import type { DiagramContext } from '../../../types/solution';
import { UP_DEG } from '../../math/angles';
import { solveBoundary, type BoundaryResult } from '../../optics/boundary';
import { AIR_INDEX } from '../../optics/snell';
import { RED_LINE, VIOLET_LINE, WHITE_LIGHT_COLOR, type SpectralLine } from '../../optics/spectrum';
import { filterAnswers, markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import { createNameLabel } from '../../scene/labels';
import { createOutgoingRay, NO_ARROW_STYLE } from '../../scene/rays';
import { createBoundaryArc } from '../../simulations/boundary/boundaryLabels';
import { computeBoundaryLayout } from '../../simulations/boundary/boundaryLayout';
import { convertToTrace, createBoundaryLight } from '../../simulations/boundary/boundaryRays';
import { createBoundaryPart } from '../../simulations/boundary/boundaryScene';
import { AIR } from '../../simulations/definition/defaultMedia';
import { createDrawing, createRowLabel } from './diagramParts';

/** The distances of the rows of red, violet and the spread below the top of a medium. */
const ROW_OFFSETS_EM = [1.3, 2.8, 5.1];
const LINES = [RED_LINE, VIOLET_LINE];

function listRowYs(topY: number, { labelFontSize }: Viewport): number[] {
  return ROW_OFFSETS_EM.map(offsetEm => topY + offsetEm * labelFontSize);
}

/** No ray reaches the lower left quadrant, where the results are listed. */
function createResultLabels(
  { values, createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart {
  const annotations = LINES.map(({ name }): LabelContent =>
    `${name}AngleDeg` in values
      ? createAnnotation(`${name}AngleDeg`, name)
      : { ...createNameLabel(name, `${name} reflected`, 'danger'), hiddenText: name },
  );
  if ('spreadDeg' in values) {
    annotations.push(createAnnotation('spreadDeg'));
  }
  const rowYs = listRowYs(viewport.height / 2, viewport);
  return composeScene(annotations.map(label => createRowLabel(label, rowYs, viewport, 'left')));
}

/** Draws red and violet at their true angles, which are usually less than a degree apart. */
export function createTwoColorDiagram(context: DiagramContext, isEntering: boolean): SceneDrawing {
  const theta1 = context.getValue('theta1');

  function solveColor({ name }: SpectralLine): BoundaryResult {
    const materialIndex = context.getValue(`${name}Index`);
    const [n1, n2] = isEntering ? [AIR_INDEX, materialIndex] : [materialIndex, AIR_INDEX];
    return solveBoundary(n1, n2, theta1);
  }

  const material = context.getMedium('redIndex');

  return createDrawing('White light splits into red and violet at the boundary.', viewport => {
    const { center } = computeBoundaryLayout(viewport);
    const outgoingRays = LINES.map(line => {
      const { finalRay } = convertToTrace(solveColor(line), center);
      const style = { ...NO_ARROW_STYLE, color: line.color, isThin: true };
      return createOutgoingRay(line.name, finalRay, viewport, style);
    });
    const materialRowYs = listRowYs(isEntering ? center.y : 0, viewport);
    const options = { viewport, hasHandle: false };
    const light = createBoundaryLight(solveColor(RED_LINE), options, WHITE_LIGHT_COLOR);
    return [
      isEntering
        ? createBoundaryPart(AIR, material, viewport)
        : createBoundaryPart(material, AIR, viewport),
      markAnswer('ray', createResultLabels(context, viewport), ...outgoingRays),
      // Only the incident ray is white.
      filterAnswers(light, 'question'),
      createBoundaryArc(UP_DEG, UP_DEG - theta1, context.createAnnotation('theta1'), viewport),
      ...['redIndex', 'violetIndex'].map(id =>
        createRowLabel(context.createAnnotation(id), materialRowYs, viewport, 'right'),
      ),
    ];
  });
}
