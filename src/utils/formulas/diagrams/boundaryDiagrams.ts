import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { LabelAnchor, MediumTint, ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { createDirection } from '../../math/vectors';
import { solveBoundary, type BoundaryResult } from '../../optics/boundary';
import { markAnswer } from '../../scene/answers';
import { createOutgoingRay, DEFAULT_RAY_STYLE } from '../../scene/rays';
import { createBoundaryArc } from '../../simulations/boundary/boundaryLabels';
import { computeBoundaryLayout } from '../../simulations/boundary/boundaryLayout';
import { createBoundaryLight } from '../../simulations/boundary/boundaryRays';
import { createBoundaryPart } from '../../simulations/boundary/boundaryScene';
import { AIR } from '../../simulations/definition/defaultMedia';
import { createDrawing, createRowLabel, getBandRows } from './diagramParts';

const POLARIZED_RAY_STYLE = { ...DEFAULT_RAY_STYLE, brightness: 0.6 };
/** A speed does not identify a material. */
const UNKNOWN_TINT: MediumTint = { category: null, refractiveIndex: 1.5, isNeutral: true };

interface BoundaryProblem {
  result: BoundaryResult;
  tints: readonly [top: MediumTint, bottom: MediumTint];
  /** The quantities that label the media. */
  mediumIds: readonly [top: string, bottom: string];
  incidenceId: string;
  /** True when the values of `incidenceId` and `theta2` are measured from the surface. */
  isFromSurface?: boolean;
}

function createBoundaryProblemParts(
  { result, tints, mediumIds, incidenceId, isFromSurface }: BoundaryProblem,
  { values, createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const { incidenceDeg, refraction } = result;
  const { width, height } = viewport;

  function createRayAngleMark(id: string, normalDeg: number, angleDeg: number): ScenePart {
    const startDeg = isFromSurface ? normalDeg - 90 : normalDeg;
    const angle = createBoundaryArc(startDeg, normalDeg - angleDeg, createAnnotation(id), viewport);
    // A framed label that does not fit beside its arc stays in the same medium.
    const side = Math.sign(normalDeg);
    const x = width * (0.5 - side / 4);
    const fallback: LabelAnchor = {
      x,
      y: height * (0.5 + side / 7),
      alignment: 'center',
      hasLeader: true,
    };
    const labels = angle.labels?.map(label => ({
      ...label,
      anchors: [fallback, ...label.anchors],
    }));
    return { ...angle, labels };
  }

  return [
    createBoundaryPart(...tints, viewport),
    createBoundaryLight(result, { viewport, hasHandle: false }),
    createRayAngleMark(incidenceId, UP_DEG, incidenceDeg),
    refraction.kind === 'refracted' && 'theta2' in values
      ? markAnswer('ray', createRayAngleMark('theta2', DOWN_DEG, refraction.refractionDeg))
      : {},
    ...mediumIds.map((id, index) =>
      createRowLabel(
        createAnnotation(id),
        getBandRows(index * height, height / 2, viewport),
        viewport,
      ),
    ),
  ];
}

function readIndexProblem(
  { getValue, getMedium }: DiagramContext,
  incidenceId: string,
  incidenceDeg = getValue(incidenceId),
): BoundaryProblem {
  const result = solveBoundary(getValue('n1'), getValue('n2'), incidenceDeg);
  const tints = [getMedium('n1'), getMedium('n2')] as const;
  return { result, tints, mediumIds: ['n1', 'n2'], incidenceId };
}

function describeRay({ incidenceDeg, refraction }: BoundaryResult): string {
  if (refraction.kind === 'totalInternalReflection') {
    return 'The ray is totally reflected at the boundary.';
  }
  if (refraction.refractionDeg === 90) {
    return 'The refracted ray runs along the boundary.';
  }
  if (refraction.refractionDeg === incidenceDeg) {
    return 'The ray crosses the boundary without bending.';
  }
  const direction = refraction.refractionDeg < incidenceDeg ? 'towards' : 'away from';
  return `The ray bends ${direction} the normal as it crosses the boundary.`;
}

function createBoundaryDrawing(problem: BoundaryProblem, context: DiagramContext): SceneDrawing {
  return createDrawing(describeRay(problem.result), viewport =>
    createBoundaryProblemParts(problem, context, viewport),
  );
}

/** θ₁ has no value when no ray gives the known θ₂. */
export const createSnellDiagram: DiagramFactory = context => {
  const { theta1, theta1FromNormal } = context.values;
  if (theta1 === undefined) {
    return undefined;
  }
  const problem = readIndexProblem(context, 'theta1', theta1FromNormal);
  const isFromSurface = theta1FromNormal !== undefined;
  return createBoundaryDrawing({ ...problem, isFromSurface }, context);
};

export const createCriticalAngleDiagram: DiagramFactory = context =>
  createBoundaryDrawing(readIndexProblem(context, 'criticalAngleDeg'), context);

export const createBrewsterDiagram: DiagramFactory = context => {
  const problem = readIndexProblem(context, 'brewsterAngleDeg');
  const direction = createDirection(UP_DEG + problem.result.incidenceDeg);
  return createDrawing('The reflected and the refracted ray are at right angles.', viewport => {
    const ray = { origin: computeBoundaryLayout(viewport).center, direction };
    const reflection = createOutgoingRay('reflected', ray, viewport, POLARIZED_RAY_STYLE);
    return [
      ...createBoundaryProblemParts(problem, context, viewport),
      markAnswer('ray', reflection),
    ];
  });
};

export const createWaveSpeedsDiagram: DiagramFactory = context => {
  const { speed1, speed2, theta1 } = context.values;
  if (speed1 === undefined || speed2 === undefined || theta1 === undefined) {
    return undefined;
  }
  const problem: BoundaryProblem = {
    // An index is inversely proportional to a speed.
    result: solveBoundary(speed2, speed1, theta1),
    tints: [AIR, UNKNOWN_TINT],
    mediumIds: ['speed1', 'speed2'],
    incidenceId: 'theta1',
  };
  return createBoundaryDrawing(problem, context);
};
