// An object or an image at infinity. Its distance is `Infinity` in either sign convention.
import type { Variable } from '../../types/formula';

export const INFINITY_SIGN = '∞';

export function allowInfinity<Id extends string>(variable: Variable<Id>): Variable<Id> {
  return {
    ...variable,
    validate: value => (value === Infinity ? null : variable.validate(value)),
  };
}

export function acceptsInfinity({ validate }: Variable): boolean {
  return validate(Infinity) === null;
}

/** Returns whether the text of `variable` in `texts` stands for `Infinity`. */
export function isInfinite(variable: Variable, texts: Record<string, string> = {}): boolean {
  return acceptsInfinity(variable) && /^\s*[-−+]?∞\s*$/.test(texts[variable.id] ?? '');
}
