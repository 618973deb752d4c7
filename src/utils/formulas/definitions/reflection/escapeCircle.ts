import type { Choices } from '../../../../types/calculator';
import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { atan2Deg, sinDeg, tanDeg } from '../../../math/angles';
import { computeCriticalAngle } from '../../../optics/snell';
import { getLengthUnit, LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createEscapeDiagram } from '../../diagrams/escapeDiagram';
import { createDirectSolution, createNoSolution, prependOutputs } from '../../solutions';
import { createStep, formatTex, markIntermediateResult, markResult } from '../../steps';
import {
  AMBIENT_INDEX,
  createMagnitudeVariable,
  CRITICAL_ANGLE,
  REFRACTIVE_INDEX,
} from '../../variables';

function getAreaUnit(choices: Choices): string {
  return `${getLengthUnit(choices)}²`;
}

/** Adds the critical angle, which `expression` gives, to a `solution` that follows from it. */
function addCriticalAngle(
  criticalAngleDeg: number,
  expression: string,
  solution: Solution,
): Solution {
  const result = markIntermediateResult(criticalAngleDeg, '°');
  const step = createStep('Critical', 'θ_c', expression, result);
  return prependOutputs({ results: { criticalAngleDeg }, steps: [step] }, solution);
}

function solveLength(
  { refractiveIndex, ambientIndex }: KnownValues<'refractiveIndex' | 'ambientIndex'>,
  { roundValue }: SolverContext,
  solve: (criticalAngleDeg: number) => Solution,
): Solution {
  const exactDeg = computeCriticalAngle(refractiveIndex, ambientIndex);
  if (exactDeg === null) {
    return createNoSolution(
      'Light escapes everywhere',
      'There is no critical angle, and so no circle, unless the liquid has a higher index than the medium above it.',
    );
  }
  const criticalAngleDeg = roundValue(exactDeg);
  const expression = formatTex`\sin^{-1}(${ambientIndex} / ${refractiveIndex})`;
  return addCriticalAngle(criticalAngleDeg, expression, solve(criticalAngleDeg));
}

function solveIndex(
  { depth, radius }: KnownValues<'depth' | 'radius'>,
  { roundValue }: SolverContext,
  solve: (criticalAngleDeg: number) => Solution,
): Solution {
  const criticalAngleDeg = roundValue(atan2Deg(radius, depth));
  const expression = formatTex`\tan^{-1}(${radius} / ${depth})`;
  return addCriticalAngle(criticalAngleDeg, expression, solve(criticalAngleDeg));
}

const model = defineModel<'refractiveIndex' | 'ambientIndex' | 'depth' | 'radius'>({
  equation: formatTex`r = h · \tan θ_c`,
  getVariables(choices) {
    const unit = getLengthUnit(choices);
    return [
      { ...REFRACTIVE_INDEX, name: 'liquid' },
      { ...AMBIENT_INDEX, name: 'above it' },
      createMagnitudeVariable({ id: 'depth', symbol: 'h', name: 'depth of lamp', unit }, 'Depth'),
      createMagnitudeVariable({ id: 'radius', symbol: 'r', name: 'radius', unit }, 'Radius'),
    ];
  },
  getOutputs: choices => [
    CRITICAL_ANGLE,
    { id: 'diameter', symbol: 'd', name: 'diameter', unit: getLengthUnit(choices) },
    { id: 'area', symbol: 'A', name: 'area', unit: getAreaUnit(choices) },
  ],
  solvers: {
    refractiveIndex: (values, context) =>
      solveIndex(values, context, criticalAngleDeg =>
        createDirectSolution(
          values.ambientIndex / sinDeg(criticalAngleDeg),
          formatTex`\frac{n_0}{\sin θ_c}`,
          formatTex`${values.ambientIndex} / \sin ${criticalAngleDeg}°`,
          context,
        ),
      ),
    ambientIndex: (values, context) =>
      solveIndex(values, context, criticalAngleDeg =>
        createDirectSolution(
          values.refractiveIndex * sinDeg(criticalAngleDeg),
          formatTex`n · \sin θ_c`,
          formatTex`${values.refractiveIndex} · \sin ${criticalAngleDeg}°`,
          context,
        ),
      ),
    depth: (values, context) =>
      solveLength(values, context, criticalAngleDeg =>
        createDirectSolution(
          values.radius / tanDeg(criticalAngleDeg),
          formatTex`\frac{r}{\tan θ_c}`,
          formatTex`${context.terms.radius} / \tan ${criticalAngleDeg}°`,
          context,
        ),
      ),
    radius: (values, context) =>
      solveLength(values, context, criticalAngleDeg =>
        createDirectSolution(
          values.depth * tanDeg(criticalAngleDeg),
          formatTex`h · \tan θ_c`,
          formatTex`${context.terms.depth} · \tan ${criticalAngleDeg}°`,
          context,
        ),
      ),
  },
  deriveOutputs({ radius }, { choices, terms }) {
    const area = Math.PI * radius ** 2;
    const result = markResult(area, getAreaUnit(choices));
    const diameter = 2 * radius;
    return {
      results: { diameter, area },
      steps: [
        createStep(
          'Diameter',
          `d = 2 · ${terms.radius}`,
          markResult(diameter, getLengthUnit(choices)),
        ),
        createStep('Area', `A = π · (${terms.radius})^2`, result),
      ],
    };
  },
});

export const escapeCircle = defineFormula({
  id: 'escapeCircle',
  name: 'Circle of escape',
  shortName: 'Escape',
  description: 'Above a lamp under water',
  keywords: 'bulb light source pool tank radius diameter area disc Snell’s window fish diver cone',
  choices: [LENGTH_UNIT],
  example: {
    question: 'A lamp is 80 cm under water. What is the radius of the bright circle above it?',
    solveFor: 'radius',
    values: { refractiveIndex: 1.333, depth: 80 },
  },
  getModel: () => model,
  createDiagram: createEscapeDiagram,
});
