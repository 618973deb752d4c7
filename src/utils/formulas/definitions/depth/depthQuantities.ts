import type { Choices } from '../../../../types/calculator';
import type { SolverContext, Variable } from '../../../../types/formula';
import type { DerivedOutputs } from '../../../../types/solution';
import { sumValues } from '../../../math/collections';
import { addWithCancellation } from '../../../math/rounding';
import { getLengthUnit } from '../../choices';
import { createStep, formatQuantity, markResult } from '../../steps';
import { createLength, createMagnitudeVariable, createSignedVariable } from '../../variables';

export function createDepth<Id extends string>(
  id: Id,
  symbol: string,
  name: string,
  choices: Choices,
): Variable<Id> {
  return createMagnitudeVariable(createLength(id, symbol, name, choices), 'Depth');
}

export function createApparentDepth(choices: Choices): Variable<'apparentDepth'> {
  return createDepth('apparentDepth', 'd_{app}', 'apparent depth', choices);
}

export function createShift(choices: Choices): Variable<'shift'> {
  return createSignedVariable(createLength('shift', 's', 'shift', choices), 'Shift');
}

export function deriveShift(
  realDepths: readonly number[],
  apparentDepth: number,
  { choices }: SolverContext,
): DerivedOutputs {
  const unit = getLengthUnit(choices);
  const shift = addWithCancellation(sumValues(realDepths), -apparentDepth);
  const sum = realDepths.map(depth => formatQuantity(depth, unit)).join(' + ');
  const expression = `s = ${sum} − ${formatQuantity(apparentDepth, unit)}`;
  return { results: { shift }, steps: [createStep('Shift', expression, markResult(shift, unit))] };
}
