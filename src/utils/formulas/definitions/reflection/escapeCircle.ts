import type { Choices } from '../../../../types/calculator';
import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { atan2Deg, sinDeg, tanDeg } from '../../../math/angles';
import { computeCriticalAngle } from '../../../optics/snell';
import { getLengthUnit, LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createEscapeDiagram } from '../../diagrams/escapeDiagram';
import { createDirectSolution, createNoSolution, prependOutputs } from '../../solutions';
import {
  addTerm,
  createStep,
  formatTex,
  markIntermediateResult,
  markResult,
  substituteValues,
} from '../../steps';
import {
  AMBIENT_INDEX,
  createLength,
  createMagnitudeVariable,
  CRITICAL_ANGLE,
  REFRACTIVE_INDEX,
} from '../../variables';

function getAreaUnit(choices: Choices): string {
  return `${getLengthUnit(choices)}²`;
}

/** An unknown that follows from the critical angle, as notation and as a function. */
type AngleExpression = [notation: string, computeValue: (criticalAngleDeg: number) => number];

/** `exactDeg` is the value of the notation `angleNotation`. */
function solveFromAngle(
  exactDeg: number,
  angleNotation: string,
  [notation, computeValue]: AngleExpression,
  context: SolverContext,
): Solution {
  const criticalAngleDeg = context.roundValue(exactDeg);
  const result = markIntermediateResult(criticalAngleDeg, '°');
  const step = createStep('Critical', 'θ_c', substituteValues(angleNotation, context), result);
  const angleContext = addTerm(context, 'θ_c', criticalAngleDeg, '°');
  const solution = createDirectSolution(computeValue(criticalAngleDeg), notation, angleContext);
  return prependOutputs({ results: { criticalAngleDeg }, steps: [step] }, solution);
}

function solveLength(
  { refractiveIndex, ambientIndex }: KnownValues<'refractiveIndex' | 'ambientIndex'>,
  context: SolverContext,
  ...expression: AngleExpression
): Solution {
  const angleDeg = computeCriticalAngle(refractiveIndex, ambientIndex);
  if (angleDeg === null) {
    return createNoSolution(
      'Light escapes everywhere',
      'There is no critical angle, and so no circle, unless the liquid has a higher index than the medium above it.',
    );
  }
  return solveFromAngle(angleDeg, formatTex`\sin^{-1}(n_0 / n)`, expression, context);
}

function solveIndex(
  { depth, radius }: KnownValues<'depth' | 'radius'>,
  context: SolverContext,
  ...expression: AngleExpression
): Solution {
  return solveFromAngle(atan2Deg(radius, depth), formatTex`\tan^{-1}(r / h)`, expression, context);
}

const model = defineModel<'refractiveIndex' | 'ambientIndex' | 'depth' | 'radius'>({
  equation: formatTex`r = h · \tan θ_c`,
  getVariables: choices => [
    { ...REFRACTIVE_INDEX, name: 'liquid' },
    { ...AMBIENT_INDEX, name: 'above it' },
    createMagnitudeVariable(createLength('depth', 'h', 'depth of lamp', choices), 'Depth'),
    createMagnitudeVariable(createLength('radius', 'r', 'radius', choices), 'Radius'),
  ],
  getOutputs: choices => [
    CRITICAL_ANGLE,
    createLength('diameter', 'd', 'diameter', choices),
    { id: 'area', symbol: 'A', name: 'area', unit: getAreaUnit(choices) },
  ],
  solvers: {
    refractiveIndex: ({ ambientIndex, ...lengths }, context) =>
      solveIndex(
        lengths,
        context,
        formatTex`\frac{n_0}{\sin θ_c}`,
        angleDeg => ambientIndex / sinDeg(angleDeg),
      ),
    ambientIndex: ({ refractiveIndex, ...lengths }, context) =>
      solveIndex(
        lengths,
        context,
        formatTex`n · \sin θ_c`,
        angleDeg => refractiveIndex * sinDeg(angleDeg),
      ),
    depth: ({ radius, ...indices }, context) =>
      solveLength(
        indices,
        context,
        formatTex`\frac{r}{\tan θ_c}`,
        angleDeg => radius / tanDeg(angleDeg),
      ),
    radius: ({ depth, ...indices }, context) =>
      solveLength(indices, context, formatTex`h · \tan θ_c`, angleDeg => depth * tanDeg(angleDeg)),
  },
  deriveOutputs({ radius }, context) {
    const results = { diameter: 2 * radius, area: Math.PI * radius ** 2 };
    const diameter = markResult(results.diameter, getLengthUnit(context.choices));
    const area = markResult(results.area, getAreaUnit(context.choices));
    const steps = [
      createStep('Diameter', substituteValues('d = 2 · r', context), diameter),
      createStep('Area', substituteValues('A = π · r^2', context), area),
    ];
    return { results, steps };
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
