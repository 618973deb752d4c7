// An angle is positive on the base's side of its face's normal.
import type { KnownValues, SolverContext, Step } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { cosDeg, sinDeg } from '../../../math/angles';
import { AIR_INDEX, computeRefractionAngle } from '../../../optics/snell';
import { removeAngleNoise } from '../../intermediateValues';
import {
  createRefractionDetails,
  formatExceededAngle,
  UNREACHABLE_ANGLE_TITLE,
} from '../../refractionDetails';
import {
  createDirectSolution,
  createInconsistentSolution,
  createNoSolution,
  createPositiveSolution,
  createTotalReflection,
  prependOutputs,
} from '../../solutions';
import { addTerm, createStep, formatTerm, formatTex, substituteValues } from '../../steps';
import { formatInputValue } from '../../valueText';

/** A step's label, and the notation of the angles outside and inside a face. */
interface Face {
  label: string;
  outer: string;
  inner: string;
}

const ENTRY_FACE: Face = { label: 'Face 1', outer: 'θ_{in}', inner: 'r_1' };
const EXIT_FACE: Face = { label: 'Face 2', outer: 'θ_{out}', inner: 'r_2' };

type PrismValues = KnownValues<'refractiveIndex' | 'apexDeg'>;

function solveInnerAngle(
  { label, inner }: Face,
  outerDeg: number,
  refractiveIndex: number,
  { roundValue }: SolverContext,
): [innerDeg: number, step: Step] {
  const innerDeg = roundValue(computeRefractionAngle(AIR_INDEX, refractiveIndex, outerDeg));
  const sine = formatTex`\frac{\sin ${formatTerm(outerDeg, '°')}}{${refractiveIndex}}`;
  return [innerDeg, createStep(label, formatTex`${inner} = \sin^{-1}(${sine}) = ${innerDeg}°`)];
}

/** Follows the ray from `knownFace`, where its angle in air is `knownDeg`, to the other face. */
function crossPrism(
  knownFace: Face,
  knownDeg: number,
  { refractiveIndex, apexDeg }: PrismValues,
  context: SolverContext,
): Solution {
  const isForward = knownFace === ENTRY_FACE;
  const { label, outer, inner } = isForward ? EXIT_FACE : ENTRY_FACE;
  const [knownInnerDeg, firstStep] = solveInnerAngle(knownFace, knownDeg, refractiveIndex, context);
  const innerDeg = removeAngleNoise(apexDeg - knownInnerDeg);
  if (Math.abs(innerDeg) >= 90) {
    return createNoSolution(
      isForward ? 'The ray misses the second face' : UNREACHABLE_ANGLE_TITLE,
      'Inside a prism this wide, the ray runs between one face and the base. Try a smaller apex angle, or a larger angle from the normal.',
    );
  }
  const difference = formatTex`${apexDeg}° − ${formatTerm(knownInnerDeg, '°')} = ${innerDeg}°`;
  const steps = [firstStep, createStep('Inside', inner, difference)];
  const details = createRefractionDetails(refractiveIndex, AIR_INDEX, innerDeg, context);
  const { refraction, sine, substitution } = details;
  steps.push(createStep(label, substitution));
  if (refraction.kind === 'refracted') {
    const outerDeg = removeAngleNoise(refraction.refractionDeg);
    const inversion = formatTex`${outer} = \sin^{-1}(${sine})`;
    steps.push(createStep('Solve', inversion, context.markUnknown(outerDeg)));
    return { kind: 'solved', results: { [isForward ? 'exitDeg' : 'entryDeg']: outerDeg }, steps };
  }
  const excess = `${formatInputValue(innerDeg)}°, past the critical angle of ${formatExceededAngle(refraction.criticalAngleDeg, innerDeg)}`;
  return isForward
    ? createTotalReflection(
        `The ray meets the second face at ${excess}, so it does not exit through the second face.`,
        steps,
      )
    : createTotalReflection(
        `Light sent back along this path meets the first face at ${excess}, and is totally reflected.`,
        steps,
        UNREACHABLE_ANGLE_TITLE,
      );
}

export function solveExit(
  values: PrismValues & { entryDeg: number },
  context: SolverContext,
): Solution {
  return crossPrism(ENTRY_FACE, values.entryDeg, values, context);
}

export function solveEntry(
  values: PrismValues & { exitDeg: number },
  context: SolverContext,
): Solution {
  return crossPrism(EXIT_FACE, values.exitDeg, values, context);
}

export function solveApex(
  { refractiveIndex, entryDeg, exitDeg }: KnownValues<'refractiveIndex' | 'entryDeg' | 'exitDeg'>,
  context: SolverContext,
): Solution {
  const [firstDeg, firstStep] = solveInnerAngle(ENTRY_FACE, entryDeg, refractiveIndex, context);
  const [secondDeg, secondStep] = solveInnerAngle(EXIT_FACE, exitDeg, refractiveIndex, context);
  const apexDeg = removeAngleNoise(firstDeg + secondDeg);
  const innerContext = addTerm(addTerm(context, 'r_1', firstDeg, '°'), 'r_2', secondDeg, '°');
  const solution = createPositiveSolution(apexDeg, 'r_1 + r_2', innerContext);
  return prependOutputs({ steps: [firstStep, secondStep] }, solution);
}

/** Uses x = n·cos r₁, which with sin θin = n·sin r₁ gives n. */
export function solvePrismIndex(
  { apexDeg, entryDeg, exitDeg }: KnownValues<'apexDeg' | 'entryDeg' | 'exitDeg'>,
  context: SolverContext,
): Solution {
  function computeNormalComponent(ownDeg: number, otherDeg: number): number {
    return (sinDeg(otherDeg) + sinDeg(ownDeg) * cosDeg(apexDeg)) / sinDeg(apexDeg);
  }
  const component = context.roundValue(computeNormalComponent(entryDeg, exitDeg));
  if (component <= 0 || computeNormalComponent(exitDeg, entryDeg) <= 0) {
    return createInconsistentSolution();
  }
  const definition = formatTex`\frac{\sin θ_{out} + \sin θ_{in} · \cos A}{\sin A}`;
  const fullContext = addTerm(addTerm(context, 'θ_{out}', exitDeg, '°'), 'x', component);
  const steps = [
    createStep('Define', 'x', definition),
    createStep('Substitute', substituteValues(`${definition} = x`, fullContext)),
  ];
  const refractiveIndex = Math.hypot(component, sinDeg(entryDeg));
  const expression = formatTex`\sqrt{x^2 + (\sin θ_{in})^2}`;
  const solution = createDirectSolution(refractiveIndex, expression, fullContext);
  return prependOutputs({ steps }, solution);
}
