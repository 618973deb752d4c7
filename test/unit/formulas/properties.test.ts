import fc from 'fast-check';
import type { CalculatorInputs, Choices, ProblemSetting } from '../../../src/types/calculator';
import type { FormulaDefinition, Variable } from '../../../src/types/formula';
import type { Solution } from '../../../src/types/solution';
import { createExampleInputs } from '../../../src/utils/formulas/form/formValues';
import { FORMULA_IDS, getFormula } from '../../../src/utils/formulas/formulas';
import { FORMULA_TOPICS } from '../../../src/utils/formulas/formulaTopics';
import {
  getKnownVariables,
  getResultQuantities,
  getSolvableVariables,
  getVariables,
} from '../../../src/utils/formulas/quantities';
import { solveFormula } from '../../../src/utils/formulas/solveFormula';
import { speakSolution } from '../../../src/utils/formulas/spokenText';
import { formatResult } from '../../../src/utils/formulas/valueText';
import { createViewport } from '../../../src/utils/scene/viewport';
import { typesetNotation } from '../../../src/utils/text/notation/typesetNotation';
import { generateDecimal } from '../../support/arbitraries';
import { serializeNonFinite } from '../../support/serializeNonFinite';
import { evaluateNotation, isNumeric } from './evaluateNotation';

type Arbitraries = Record<Variable['kind'], fc.Arbitrary<number>>;

function generateExtreme(min: number, max: number, ...edgeValues: number[]): fc.Arbitrary<number> {
  return fc.oneof(
    { arbitrary: fc.constantFrom(...edgeValues), weight: 3 },
    fc.double({ min, max, noNaN: true }),
  );
}

function generateSigned(magnitude: fc.Arbitrary<number>): fc.Arbitrary<number> {
  return fc.tuple(magnitude, fc.constantFrom(1, 1, -1)).map(([value, sign]) => value * sign);
}

const TYPICAL_MAGNITUDE = fc.oneof(generateDecimal(0.2, 3), generateDecimal(1, 800, 1));
const TYPICAL_VALUES: Arbitraries = {
  index: fc.oneof(generateDecimal(1, 2.5), fc.constantFrom(1, 4 / 3, Math.SQRT2, 1.5)),
  angle: generateSigned(generateDecimal(1, 89)),
  magnitude: TYPICAL_MAGNITUDE,
  signed: generateSigned(TYPICAL_MAGNITUDE),
};

const EXTREME_MAGNITUDE = generateExtreme(1e-24, 1e24, 0, 1e-24, 1, 1, 2, 2.99792458, 1e24);
const EXTREME_VALUES: Arbitraries = {
  index: generateExtreme(1, 5, 1, 1.000293, 1.5, 2, 5),
  angle: generateSigned(
    generateExtreme(1e-9, 90, 0, 1e-9, 0.1, 30, 60, 89.999999999, 90, 179, 180),
  ),
  magnitude: EXTREME_MAGNITUDE,
  signed: generateSigned(EXTREME_MAGNITUDE),
};

function listChoiceCombinations({ choices = [] }: FormulaDefinition): Choices[] {
  return choices.reduce<Choices[]>(
    (combinations, { id, options }) =>
      combinations.flatMap(others => options.map(option => ({ ...others, [id]: option.id }))),
    [{}],
  );
}

function listSettings(formula: FormulaDefinition): ProblemSetting[] {
  return listChoiceCombinations(formula).flatMap((choices): ProblemSetting[] => {
    const setting = { formulaId: formula.id, choices, solveFor: null };
    const settings = getSolvableVariables(setting).map(({ id }) => ({ ...setting, solveFor: id }));
    return settings.length > 0 ? settings : [setting];
  });
}

/** Generates a problem with any choices and any unknown. */
function generateProblem(
  formula: FormulaDefinition,
  arbitraries: Arbitraries,
): fc.Arbitrary<CalculatorInputs> {
  return fc.constantFrom(...listSettings(formula)).chain(setting => {
    const entries = getKnownVariables(setting).map(
      ({ id, kind, validate }) =>
        [id, arbitraries[kind].filter(value => validate(value) === null)] as const,
    );
    return fc.record(Object.fromEntries(entries)).map(values => ({ ...setting, values }));
  });
}

const PLAIN_NUMBER = /^(\\result\{)?−?[\d.]+( × 10\^\{-?\d+\})?°?( \\text\{[^}]+\})?\}?$/;

/** Returns each number that a step states, with the expression in numbers that precedes it. */
function listStatedNumbers({ steps }: Solution): [expression: string, statedNumber: string][] {
  const expressions = steps.flatMap(step => step.notation.split(/ [=≈] /)).filter(isNumeric);
  return expressions.flatMap((expression, index) => {
    const previous = expressions[index - 1];
    const startsStep = steps.some(step => step.notation.startsWith(`${expression} =`));
    return previous && PLAIN_NUMBER.test(expression) && !startsStep ? [[previous, expression]] : [];
  });
}

/** Returns half a unit of the last digit of `statedNumber`, relative to its value. */
function computeRelativeTolerance(statedNumber: string): number {
  const digits = (/[\d.]+/.exec(statedNumber)?.[0] ?? '').replace('.', '').replace(/^0+|0+$/g, '');
  return 0.5001 / Number(digits.padEnd(4, '0')) + 1e-9;
}

describe.each(FORMULA_IDS.map(getFormula))('$id', formula => {
  test('no accepted values give NaN, Infinity or an exponent in a result, step or diagram', () => {
    const viewport = createViewport({ width: 364, height: 196 }, 'standard');
    fc.assert(
      fc.property(generateProblem(formula, EXTREME_VALUES), inputs => {
        const solution = solveFormula(inputs);
        const output = solution && [
          solution.results,
          speakSolution(inputs, solution),
          solution.steps.map(step => typesetNotation(step.notation)),
          solution.diagram?.buildScene(viewport),
        ];

        expect(serializeNonFinite(output)).not.toMatch(/^null$|NaN|Infinity|undefined|\de[+−]\d/);
      }),
      { numRuns: 100 },
    );
  });

  test('each number in the steps follows from the digits shown before it', () => {
    fc.assert(
      fc.property(generateProblem(formula, TYPICAL_VALUES), inputs => {
        const solution = solveFormula(inputs);
        fc.pre(
          solution?.kind === 'solved' &&
            !/vacuum|guided|Outside/.test(solution.notice?.title ?? ''),
        );

        for (const [expression, statedNumber] of listStatedNumbers(solution)) {
          const statedValue = evaluateNotation(statedNumber);
          const tolerance = Math.abs(statedValue) * computeRelativeTolerance(statedNumber) || 1e-10;
          const isReproduced = Math.abs(evaluateNotation(expression) - statedValue) <= tolerance;
          expect({ expression, statedNumber, isReproduced }).toEqual({
            expression,
            statedNumber,
            isReproduced: true,
          });
        }
      }),
      { numRuns: 100 },
    );
  });

  test('the steps highlight the unknown with the digits of its field', () => {
    fc.assert(
      fc.property(generateProblem(formula, TYPICAL_VALUES), inputs => {
        const solution = solveFormula(inputs);
        const result = solution?.results[getResultQuantities(inputs)[0]?.id ?? ''];
        fc.pre(solution !== null && result !== undefined);
        const [digits] = formatResult(result, '').split(' ');

        expect(solution.steps.map(step => step.notation).join()).toContain(`\\result{${digits}`);
      }),
      { numRuns: 50, examples: [[createExampleInputs(formula.id)]] },
    );
  });

  test('each solver inverts the others', () => {
    fc.assert(
      fc.property(generateProblem(formula, TYPICAL_VALUES), inputs => {
        const solution = solveFormula(inputs);
        fc.pre(
          solution?.kind === 'solved' &&
            !/vacuum|guided|minimum/.test(solution.notice?.title ?? ''),
        );
        const values = { ...solution.results, ...inputs.values };
        // A value of 0, or two equal values, leave some unknowns indeterminate.
        const variableValues = [0, ...getVariables(inputs).map(({ id }) => values[id])];
        fc.pre(new Set(variableValues).size === variableValues.length);

        for (const { id } of getSolvableVariables(inputs)) {
          const inverse = solveFormula({ ...inputs, solveFor: id, values });
          // A result outside the limits of its field cannot be entered again.
          fc.pre(inverse !== null);
          const results = [inverse.results[id], inverse.alternativeResults?.[id]];
          const ratios = results.map((result = NaN) => result / (values[id] ?? NaN));
          expect(ratios).toContainEqual(expect.closeTo(1, 5));
        }
      }),
      { numRuns: 30 },
    );
  });

  test('the example has a result and no notice', () => {
    const solution = solveFormula(createExampleInputs(formula.id));

    expect([solution?.kind, solution?.notice]).toEqual(['solved', undefined]);
  });
});

test('every formula is in exactly one topic', () => {
  const topicIds = FORMULA_TOPICS.flatMap(({ formulas }) => formulas.map(({ id }) => id));

  expect(topicIds.sort()).toEqual([...FORMULA_IDS].sort());
});
