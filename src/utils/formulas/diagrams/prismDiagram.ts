import type { Diagram, SolverContext } from '../../../types/formula';
import type { Viewport } from '../../../types/geometry';
import type { Medium } from '../../../types/material';
import type { Scene, SceneBody } from '../../../types/scene';
import { createPolygonPath } from '../../scene/paths';
import { getCorners } from '../../math/rectangles';
import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import { AIR_INDEX } from '../../optics/snell';
import { buildPrismFigure } from '../../simulations/prism/prismFigure';
import type { PrismParameters } from '../../simulations/prism/prismDiagram';
import { isDrawableIndex } from './simulations';

/** The ray takes the path that it has in air through a prism of the relative index. */
function buildImmersedScene(
  inputs: PrismParameters,
  surroundings: Medium,
  viewport: Viewport,
): Scene {
  const { medium } = inputs;
  const refractiveIndex = medium.refractiveIndex / surroundings.refractiveIndex;
  const scene = buildPrismFigure({ ...inputs, medium: { ...medium, refractiveIndex } }, viewport);
  const { width, height } = viewport;
  const background: SceneBody = {
    id: 'surroundings',
    path: createPolygonPath(getCorners({ x: 0, y: 0, width, height })),
    tint: surroundings,
    strongEdge: 'bottom',
    hasOutline: false,
    isFaint: true,
  };
  return {
    ...scene,
    bodies: [background, ...scene.bodies.map(body => ({ ...body, tint: medium }))],
  };
}

/** Returns undefined for a grazing entry, and for a prism no denser than a liquid around it. */
export function createPrismDiagram(
  values: Record<'refractiveIndex' | 'ambientIndex' | 'apexDeg' | 'entryDeg', number>,
  { createMedium }: SolverContext,
): Diagram | undefined {
  const { refractiveIndex, ambientIndex, apexDeg, entryDeg } = values;
  if (!isDrawableIndex(refractiveIndex) || entryDeg >= 90) {
    return undefined;
  }
  // A formula's index is for one wavelength, so the prism has no dispersion.
  const medium = { ...createMedium(refractiveIndex), cauchyB: 0 };
  const inputs = { medium, apexDeg, entryDeg };
  if (ambientIndex !== AIR_INDEX && refractiveIndex <= ambientIndex) {
    return undefined;
  }
  const surroundings = createMedium(ambientIndex);
  return {
    kind: 'scene',
    description: `Light enters a prism in ${describeMedium(surroundings)} at ${formatSpokenAngle(entryDeg)} and bends towards its base.`,
    buildScene: viewport => buildImmersedScene(inputs, surroundings, viewport),
  };
}
