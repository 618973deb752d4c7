import fc from 'fast-check';
import type { CalculatorInputs } from '../../../src/types/calculator';
import type { Variable } from '../../../src/types/formula';
import { convertToDrawing } from '../../../src/utils/simulations/registry/figures';
import { createExampleInputs } from '../../../src/utils/formulas/form/formValues';
import { FORMULAS } from '../../../src/utils/formulas/formulas';
import {
  getKnownVariables,
  getSolvableVariables,
  solveFormula,
  type ProblemSetting,
} from '../../../src/utils/formulas/solveFormula';
import { speakSolution } from '../../../src/utils/formulas/spokenText';
import { createViewport } from '../../../src/utils/scene/viewport';
import { typesetNotation } from '../../../src/utils/text/notation/typesetNotation';
import { generateDecimal } from '../../support/arbitraries';
import { serializeNonFinite } from '../../support/serializeNonFinite';
import { evaluateNotation, isNumeric } from './evaluateNotation';

type Arbitraries = Record<Variable['kind'], fc.Arbitrary<number>>;

function generateExtreme(min: number, max: number, ...edgeValues: number[]): fc.Arbitrary<number> {
  return fc.oneof(fc.constantFrom(...edgeValues), fc.double({ min, max, noNaN: true }));
}

const TYPICAL_VALUES: Arbitraries = {
  index: generateDecimal(1, 2.5),
  angle: generateDecimal(1, 89),
  speed: generateDecimal(0.7, 2.9),
  magnitude: generateDecimal(0.01, 5000),
};

const EXTREME_VALUES: Arbitraries = {
  index: generateExtreme(1, 5, 1, 1.000293, 1.5, 2, 5),
  angle: generateExtreme(1e-9, 90, 0, 1e-9, 0.1, 30, 45, 60, 89.999999999, 90, 179),
  speed: generateExtreme(1e-9, 1e15, 1e-9, 2.99792458),
  magnitude: generateExtreme(1e-9, 1e15, 1e-9, 1, 1e15),
};

const SETTINGS = Object.values(FORMULAS).flatMap(({ id }): ProblemSetting[] => {
  const example = createExampleInputs(id);
  return example.solveFor === null
    ? [example]
    : getSolvableVariables(example).map(variable => ({ ...example, solveFor: variable.id }));
});

function generateInputs(
  setting: ProblemSetting,
  arbitraries: Arbitraries,
): fc.Arbitrary<CalculatorInputs> {
  const entries = getKnownVariables(setting).map(
    ({ id, kind, validate }) =>
      [id, arbitraries[kind].filter(value => validate(value) === null)] as const,
  );
  return fc.record(Object.fromEntries(entries)).map(values => ({ ...setting, values }));
}

function generateWithChoices(
  setting: ProblemSetting,
  arbitraries: Arbitraries,
): fc.Arbitrary<CalculatorInputs> {
  const entries = (FORMULAS[setting.formulaId].choices ?? []).map(
    ({ id, options }) => [id, fc.constantFrom(...options.map(option => option.id))] as const,
  );
  return fc
    .record(Object.fromEntries(entries))
    .chain(choices => generateInputs({ ...setting, choices }, arbitraries));
}

describe.each(SETTINGS)('$formulaId solved for $solveFor', setting => {
  test('no accepted values give NaN, Infinity or an exponent in a result, step or diagram', () => {
    const viewport = createViewport({ width: 364, height: 180 }, 'standard', 0);
    fc.assert(
      fc.property(generateWithChoices(setting, EXTREME_VALUES), inputs => {
        const solution = solveFormula(inputs);
        const output = solution && [
          solution.results,
          speakSolution(inputs, solution),
          solution.steps.map(step => typesetNotation(step.notation)),
          solution.diagram && convertToDrawing(solution.diagram).buildScene(viewport),
        ];

        expect(serializeNonFinite(output)).not.toMatch(/^null$|NaN|Infinity|undefined|\de[+−]\d/);
      }),
      { numRuns: 100 },
    );
  });

  test('the numbers in the steps reproduce each result that is shown', () => {
    fc.assert(
      fc.property(generateInputs(setting, TYPICAL_VALUES), inputs => {
        const solution = solveFormula(inputs);
        fc.pre(solution?.kind === 'solved');
        const expressions = solution.steps
          .flatMap(step => step.notation.split(' = '))
          .filter(isNumeric);

        expressions.forEach((expression, index) => {
          if (expression.startsWith('\\result')) {
            const shownValue = evaluateNotation(expression);
            const error = Math.abs(evaluateNotation(expressions[index - 1] ?? '') - shownValue);
            const lastFigureSize =
              10 ** (Math.floor(Math.log10(Math.abs(shownValue) * 1.00001)) - 3);
            expect(error).toBeLessThanOrEqual(shownValue === 0 ? 1e-10 : 0.50001 * lastFigureSize);
          }
        });
      }),
    );
  });
});

test.each(SETTINGS.filter(setting => setting.solveFor !== null))(
  'the other solvers of $formulaId invert the one for $solveFor',
  setting => {
    fc.assert(
      fc.property(generateWithChoices(setting, TYPICAL_VALUES), inputs => {
        const solution = solveFormula(inputs);
        fc.pre(solution?.kind === 'solved' && solution.notice === undefined);
        const values = { ...inputs.values, ...solution.results };

        for (const { id } of getSolvableVariables(inputs)) {
          const inverse = solveFormula({ ...inputs, solveFor: id, values });
          // A result outside the limits of its field cannot be entered again.
          fc.pre(inverse !== null);
          const expectedValue = values[id] ?? NaN;
          const error = Math.abs((inverse.results[id] ?? NaN) - expectedValue);
          expect(error).toBeLessThanOrEqual(1e-6 * expectedValue);
        }
      }),
    );
  },
);

test.each(Object.values(FORMULAS))('the example of $id has a result', ({ id }) => {
  expect(solveFormula(createExampleInputs(id))?.kind).toBe('solved');
});
