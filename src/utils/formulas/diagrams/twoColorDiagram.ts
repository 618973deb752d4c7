import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { Scene, SceneLabel } from '../../../types/scene';
import type { BoundaryDiagram, DiagramMedium } from '../../simulations/boundary/boundaryDiagram';
import { convertToTrace } from '../../simulations/boundary/boundaryRays';
import { buildBoundaryScene } from '../../simulations/boundary/boundaryScene';
import { solveBoundary, type BoundaryResult } from '../../optics/boundary';
import { AIR_INDEX } from '../../optics/snell';
import { RED_LINE, VIOLET_LINE, WHITE_LIGHT_COLOR, type SpectralLine } from '../../optics/spectrum';
import { expandUnits } from '../../text/speech';
import { formatResult } from '../valueText';
import { filterAnswers, markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import { drawOutgoingRay } from '../../scene/rays';
import { computeBoundaryLayout } from '../../simulations/boundary/boundaryLayout';

const AIR: DiagramMedium = { category: 'Gas', refractiveIndex: AIR_INDEX, label: 'Air' };

interface ColorOutcome extends SpectralLine {
  result: BoundaryResult;
}

function describeOutcome({ name, result: { refraction } }: ColorOutcome): string {
  return refraction.kind === 'refracted'
    ? `${name} ${formatResult(refraction.refractionDeg, '°')}`
    : `${name} reflected`;
}

/** No ray reaches the lower left quadrant, where the outcomes are listed. */
function createOutcomeLabel(
  outcome: ColorOutcome,
  rowIndex: number,
  { width, height, labelFontSize: em }: Viewport,
): SceneLabel {
  return {
    id: outcome.name,
    text: describeOutcome(outcome),
    hiddenText: `${outcome.name} = ?`,
    tone: 'refraction',
    variant: 'value',
    anchors: [
      { x: width / 2 - em, y: height / 2 + (rowIndex + 1.5) * 1.6 * em, alignment: 'right' },
    ],
  };
}

/** `diagram` gives the media and the incident ray, to which a ray is added for each outcome. */
function buildTwoColorScene(
  diagram: BoundaryDiagram,
  outcomes: readonly ColorOutcome[],
  viewport: Viewport,
): Scene {
  const scene = filterAnswers(buildBoundaryScene(diagram, viewport), 'question');
  const { center } = computeBoundaryLayout(viewport);
  const outgoingRays = outcomes.map(({ name, color, result }) => {
    const style = { color, brightness: 1, isThin: true, hasArrow: false };
    return drawOutgoingRay(name, convertToTrace(result, center).finalRay, viewport, style);
  });
  const labels = outcomes.map((outcome, index) => createOutcomeLabel(outcome, index, viewport));
  return composeScene([
    markAnswer('ray', { labels }, ...outgoingRays),
    {
      ...scene,
      rays: scene.rays.map(ray => ({ ...ray, color: WHITE_LIGHT_COLOR })),
      markers: scene.markers.map(marker => ({ ...marker, color: WHITE_LIGHT_COLOR })),
    },
  ]);
}

/** Draws red and violet at their true angles, which are usually less than a degree apart. */
export function createTwoColorDiagram(
  { theta1, redIndex, violetIndex }: Record<'theta1' | 'redIndex' | 'violetIndex', number>,
  isEntering: boolean,
): SceneDrawing {
  function solveColor(line: SpectralLine, materialIndex: number): ColorOutcome {
    const [n1, n2] = isEntering ? [AIR_INDEX, materialIndex] : [materialIndex, AIR_INDEX];
    return { ...line, result: solveBoundary(n1, n2, theta1, 'unpolarized') };
  }

  const red = solveColor(RED_LINE, redIndex);
  const violet = solveColor(VIOLET_LINE, violetIndex);
  const material = { category: null, refractiveIndex: redIndex, label: 'Material' };
  const [top, bottom] = isEntering ? [AIR, material] : [material, AIR];
  const diagram = { top, bottom, result: red.result, precision: 1 };
  return {
    kind: 'scene',
    description: expandUnits(
      `White light splits at the boundary: ${describeOutcome(red)}, ${describeOutcome(violet)}.`,
    ),
    buildScene: viewport => buildTwoColorScene(diagram, [red, violet], viewport),
  };
}
