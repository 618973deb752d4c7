// The outcomes that several formulas share.
import type { SolverContext, Step } from '../../types/formula';
import type { DerivedOutputs, Solution } from '../../types/solution';
import { createSteps, substituteValues } from './steps';

/** Creates the solution of an unknown whose `value` is that of the notation `expression`. */
export function createDirectSolution(
  value: number,
  expression: string,
  context: SolverContext,
): Solution {
  const { id, symbol } = context.unknown;
  const steps = createSteps(
    `${symbol} = ${expression}`,
    substituteValues(expression, context),
    `${symbol} = ${context.markUnknown(value)}`,
  );
  return { kind: 'solved', results: { [id]: value }, steps };
}

/** Returns `later` with the `results` and `steps` from which it follows. */
export function prependOutputs<Later extends DerivedOutputs>(
  { results, steps = [] }: Partial<DerivedOutputs>,
  later: Later,
): Later {
  return { ...later, results: { ...results, ...later.results }, steps: [...steps, ...later.steps] };
}

export function createTotalReflection(
  message: string,
  steps: readonly Step[],
  title = 'Total internal reflection',
): Solution {
  const notice = { tone: 'danger', title, message } as const;
  return { kind: 'totalInternalReflection', results: {}, steps, notice };
}

export function createNoSolution(
  title: string,
  message: string,
  steps: readonly Step[] = [],
): Solution {
  return { kind: 'noSolution', results: {}, steps, notice: { tone: 'danger', title, message } };
}

/** Creates the outcome of a problem that every value of the unknown satisfies. */
export function createIndeterminateSolution(title: string, message: string): Solution {
  return { kind: 'noSolution', results: {}, steps: [], notice: { tone: 'info', title, message } };
}

/** Like `createDirectSolution`, for an expression that has no meaning unless it is positive. */
export function createPositiveSolution(
  ...directArguments: Parameters<typeof createDirectSolution>
): Solution {
  const [value] = directArguments;
  return value > 0 && Number.isFinite(value)
    ? createDirectSolution(...directArguments)
    : createInconsistentSolution();
}

export function createInconsistentSolution(): Solution {
  return createNoSolution(
    'No value fits',
    'The given values contradict each other. Check the numbers, their signs and their units.',
  );
}
