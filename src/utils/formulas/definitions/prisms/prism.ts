import type { KnownValues, SolverContext } from '../../../../types/formula';
import type { DerivedOutputs, SolutionNotice } from '../../../../types/solution';
import { createRangeRule } from '../../../forms/numberRules';
import { createQuantityChoice, createQuantityOption, getSelectedOption } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createPrismDiagram } from '../../diagrams/prismDiagrams';
import { removeAngleNoise } from '../../intermediateValues';
import { createInconsistentSolution, prependOutputs } from '../../solutions';
import {
  createStep,
  formatTerm,
  formatTex,
  markIntermediateResult,
  markResult,
  substituteValues,
} from '../../steps';
import {
  APEX_ANGLE,
  createAngleRule,
  createAngleVariable,
  DEVIATION,
  REFRACTIVE_INDEX,
} from '../../variables';
import { solveEntryFromDeviation } from './entryFromDeviation';
import { solveApex, solveEntry, solveExit, solvePrismIndex } from './prismSolvers';

type SharedId = 'refractiveIndex' | 'apexDeg' | 'entryDeg';

const EQUATION = 'δ = θ_{in} + θ_{out} − A';
const NOTE = 'The prism is in air. A ray that just emerges has an exit angle of 90°';

const validateFaceAngle = createAngleRule(createRangeRule('Angle', { min: -90, max: 90 }, '°'));
const ENTRY_ANGLE = createAngleVariable('entryDeg', 'θ_{in}', 'entry angle', validateFaceAngle);
const EXIT_ANGLE = createAngleVariable('exitDeg', 'θ_{out}', 'exit angle', validateFaceAngle);

function createAngleNotice(entryDeg: number, exitDeg: number): SolutionNotice | undefined {
  if (entryDeg < 0 || exitDeg < 0) {
    return {
      tone: 'info',
      title: `The ${exitDeg < 0 ? 'exit' : 'entry'} angle is negative`,
      message: 'There the ray is on the apex’s side of the normal, instead of the base’s side.',
    };
  }
  if (exitDeg === 90) {
    return {
      tone: 'info',
      title: 'The limiting entry angle',
      message:
        'The ray leaves along the second face. At any smaller entry angle it is totally reflected.',
    };
  }
  return undefined;
}

function deriveDeviation({
  apexDeg,
  entryDeg,
  exitDeg,
}: KnownValues<'apexDeg' | 'entryDeg' | 'exitDeg'>): DerivedOutputs {
  const deviationDeg = removeAngleNoise(entryDeg + exitDeg - apexDeg);
  const sum = formatTex`${entryDeg}° + ${formatTerm(exitDeg, '°')} − ${apexDeg}°`;
  return {
    results: { deviationDeg },
    steps: [createStep('Deviation', EQUATION, sum, markResult(deviationDeg, '°'))],
    notice: createAngleNotice(entryDeg, exitDeg),
  };
}

function deriveExit(
  { apexDeg, entryDeg, deviationDeg }: KnownValues<'apexDeg' | 'entryDeg' | 'deviationDeg'>,
  context: SolverContext,
): DerivedOutputs & { results: { exitDeg: number } } {
  const exitDeg = removeAngleNoise(deviationDeg + apexDeg - entryDeg);
  const sum = substituteValues('θ_{out} = δ + A − θ_{in}', context);
  return {
    results: { exitDeg },
    steps: [createStep('Exit', sum, markIntermediateResult(exitDeg, '°'))],
    notice: createAngleNotice(entryDeg, exitDeg),
  };
}

const exitModel = defineModel<SharedId | 'exitDeg'>({
  equation: EQUATION,
  note: NOTE,
  getVariables: () => [REFRACTIVE_INDEX, APEX_ANGLE, ENTRY_ANGLE, EXIT_ANGLE],
  getOutputs: () => [DEVIATION],
  solvers: {
    refractiveIndex: solvePrismIndex,
    apexDeg: solveApex,
    entryDeg: solveEntry,
    exitDeg: solveExit,
  },
  deriveOutputs: deriveDeviation,
});

const deviationModel = defineModel<SharedId | 'deviationDeg'>({
  equation: EQUATION,
  note: NOTE,
  getVariables: () => [REFRACTIVE_INDEX, APEX_ANGLE, ENTRY_ANGLE, DEVIATION],
  getOutputs: () => [EXIT_ANGLE],
  solvers: {
    refractiveIndex(values, context) {
      const exit = deriveExit(values, context);
      const solution =
        Math.abs(exit.results.exitDeg) <= 90
          ? solvePrismIndex({ ...values, ...exit.results }, context)
          : createInconsistentSolution();
      return solution.kind === 'solved'
        ? { ...prependOutputs(exit, solution), notice: exit.notice }
        : solution;
    },
    entryDeg: solveEntryFromDeviation,
    deviationDeg(values, context) {
      const solution = solveExit(values, context);
      if (solution.results.exitDeg === undefined) {
        return solution;
      }
      const exitDeg = context.roundValue(solution.results.exitDeg);
      return {
        kind: 'solved',
        ...prependOutputs(solution, deriveDeviation({ ...values, exitDeg })),
      };
    },
  },
  // The other two solvers reach the exit angle on their way to the unknown.
  deriveOutputs: (values, context) =>
    context.unknown.id === 'entryDeg' ? deriveExit(values, context) : { results: {}, steps: [] },
});

const QUANTITY = createQuantityChoice([
  { ...createQuantityOption('exitDeg', 'exit angle'), model: exitModel },
  { ...createQuantityOption('deviationDeg', 'deviation'), model: deviationModel },
]);

export const prism = defineFormula({
  id: 'prism',
  name: 'Prism',
  description: 'Entry, exit and deviation',
  keywords: 'emergence emergent incidence limiting grazing apex refracting angle equilateral',
  choices: [QUANTITY],
  example: {
    question: 'A ray enters a 60° prism of index 1.52 at 50°. At what angle does it leave?',
    solveFor: 'exitDeg',
    values: { refractiveIndex: 1.52, apexDeg: 60, entryDeg: 50 },
  },
  getModel: choices => getSelectedOption(QUANTITY, choices).model,
  createDiagram: createPrismDiagram,
});
