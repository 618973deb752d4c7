import type { CalculatorInputs, FormulaId } from '../../../types/calculator';
import type { Step } from '../../../types/formula';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import type { NumericProblem, ProblemSource, ProblemTemplates } from '../../../types/practice';
import type { SceneLabel } from '../../../types/scene';
import { findUnknownId, getResultQuantities } from '../../formulas/quantities';
import { solveFormula } from '../../formulas/solveFormula';
import { markResult } from '../../formulas/steps';
import { createIndexMedium } from '../../materials/media';
import { mapValues } from '../../math/collections';
import { AIR_INDEX } from '../../optics/snell';
import { SPEED_OF_LIGHT } from '../../optics/waves';
import { filterAnswers } from '../../scene/answers';
import { AIR } from '../../simulations/definition/defaultMedia';
import { formatIndex, formatSpeed, SPEED_UNIT } from '../../text/formatting';
import {
  describePrecision,
  formatAnswer,
  hasDoubleRoundingError,
  isWithinTolerance,
} from './precision';

/** A numeric problem before it is solved. */
export interface ProblemStatement extends Pick<NumericProblem, 'question' | 'hint' | 'mistakes'> {
  /** The ID of a variable or an output of the topic's formula. */
  unknownId: string;
  values: CalculatorInputs['values'];
  choices?: CalculatorInputs['choices'];
  /** A convention that the answer must follow. */
  convention?: string;
}

/** Returns null when its random choices give no solvable problem. */
type NumericTemplate = (source: ProblemSource) => ProblemStatement | null;

/** Returns a sentence for each constant that the solution uses and the question omits. */
function listConstants({ formulaId, values }: CalculatorInputs): string[] {
  if (formulaId === 'lightSpeed' || formulaId === 'travelTime') {
    return [`Take c as ${formatSpeed(SPEED_OF_LIGHT)} ${SPEED_UNIT}.`];
  }
  const usesAir = Object.values(values).includes(AIR_INDEX);
  return usesAir ? [`Air has an index of ${formatIndex(AIR_INDEX)}.`] : [];
}

/** A later step would end the solution on a highlighted number that is not the answer. */
function removeStepsAfter(answerNotation: string, steps: readonly Step[]): readonly Step[] {
  const answerIndex = steps.findIndex(({ notation }) => notation.includes(answerNotation));
  return answerIndex === -1 ? steps : steps.slice(0, answerIndex + 1);
}

/** The margin of two tolerances also rejects a mistake's value after it is rounded. */
function acceptsMistake({ answer, unknown, mistakes }: NumericProblem): boolean {
  return mistakes.some(({ value }) => isWithinTolerance(value, answer, unknown, 2));
}

/** Keeps a material's tint and omits its name, which the question gives and a label would truncate. */
function getDiagramMedium(media: readonly Medium[], refractiveIndex: number): Medium {
  const medium = media.find(candidate => candidate.refractiveIndex === refractiveIndex);
  return { ...createIndexMedium(refractiveIndex), category: medium?.category ?? null };
}

/** Frames the label of `unknownId`, and removes those of the other results. */
function highlightUnknown(labels: readonly SceneLabel[], unknownId: string): SceneLabel[] {
  const unknownLabels = labels
    .filter(({ id }) => id === unknownId)
    .map((label): SceneLabel => ({ ...label, variant: 'banner', isOptional: false }));
  const knownLabels = labels.filter(({ hiddenText }) => !hiddenText?.includes('?'));
  // Earlier labels are laid out first.
  return [...unknownLabels, ...knownLabels];
}

/** Returns the Calculator's diagram with one question mark, at `unknownId`, and no result. */
function createQuestionDiagram({ buildScene }: SceneDrawing, unknownId: string): SceneDrawing {
  return {
    kind: 'scene',
    description: 'A diagram of the question, with a question mark at the unknown.',
    buildScene(viewport) {
      const scene = buildScene(viewport);
      return filterAnswers({ ...scene, labels: highlightUnknown(scene.labels, unknownId) }, 'rays');
    },
  };
}

/** Returns null when `statement` has no plain solution, or cannot be graded unambiguously. */
function solveStatement(
  formulaId: FormulaId,
  statement: ProblemStatement,
  media: readonly Medium[],
): NumericProblem | null {
  const { question, hint, unknownId, values, choices = {}, convention = [], mistakes } = statement;
  const solveFor = findUnknownId({ formulaId, values, choices });
  const inputs: CalculatorInputs = { formulaId, solveFor, values, choices };
  const solution = solveFormula(inputs, refractiveIndex =>
    getDiagramMedium(media, refractiveIndex),
  );
  const unknown = getResultQuantities(inputs).find(({ id }) => id === unknownId);
  const answer = solution?.results[unknownId];
  if (solution?.kind !== 'solved' || !solution.diagram || !unknown || answer === undefined) {
    return null;
  }
  const answerText = formatAnswer(answer, unknown);
  const problem: NumericProblem = {
    kind: 'numeric',
    question,
    instruction: listConstants(inputs).concat(convention, describePrecision(unknown)).join(' '),
    hint,
    inputs,
    unknown,
    answer,
    answerText,
    explanation: `The answer is ${answerText}.`,
    // A mistake can lead to the inverse sine of more than 1, which gives no answer to type.
    mistakes: mistakes.filter(mistake => Number.isFinite(mistake.value)),
    steps: removeStepsAfter(markResult(answer, unknown.unit), solution.steps),
    questionDiagram: createQuestionDiagram(solution.diagram, unknownId),
    solutionDiagram: solution.diagram,
  };
  return acceptsMistake(problem) || hasDoubleRoundingError(answer, unknown) ? null : problem;
}

export function createNumericTemplates(
  formulaId: FormulaId,
  templates: Record<string, NumericTemplate>,
): ProblemTemplates {
  return mapValues(templates, createStatement => source => {
    const pickedMedia = [AIR];
    function pickMedium(materialIds: readonly string[]): Medium {
      const medium = source.pickMedium(materialIds);
      pickedMedia.push(medium);
      return medium;
    }
    const statement = createStatement({ ...source, pickMedium });
    return statement && solveStatement(formulaId, statement, pickedMedia);
  });
}
