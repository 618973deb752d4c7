import type { Choices } from '../../types/calculator';
import type { Choice, ChoiceOption } from '../../types/formula';
import type { QuantityValues } from '../../types/solution';
import { createChoice, getSelectedOption } from './choices';

/** The conventions differ only in the sign of an object distance. */
export interface SignConvention extends ChoiceOption {
  /** The sign of a real object's distance. */
  objectSign: 1 | -1;
  /** The operator before a term in u that the real-is-positive form of an equation adds. */
  plus: '+' | '−';
  /** The operator before a term in u that the real-is-positive form subtracts. */
  minus: '+' | '−';
  note: string;
}

export const SIGN_CONVENTION: Choice<SignConvention> = {
  ...createChoice<SignConvention>('signConvention', 'Sign convention', [
    {
      id: 'realIsPositive',
      label: 'Real is positive',
      summary: 'Real is positive',
      objectSign: 1,
      plus: '+',
      minus: '−',
      note: 'A real object or image has a positive distance',
    },
    {
      id: 'cartesian',
      label: 'Cartesian',
      summary: 'Cartesian',
      objectSign: -1,
      plus: '−',
      minus: '+',
      note: 'A real object has a negative distance, and a real image a positive one',
    },
  ]),
  isRemembered: true,
  isAlwaysShown: true,
};

export function getSignConvention(choices: Choices): SignConvention {
  return getSelectedOption(SIGN_CONVENTION, choices);
}

/** Converts real-is-positive `values` to the convention of `choices`. */
export function applySignConvention(values: QuantityValues, choices: Choices): QuantityValues {
  const { objectDistance } = values;
  return objectDistance === undefined
    ? values
    : { ...values, objectDistance: getSignConvention(choices).objectSign * objectDistance };
}
