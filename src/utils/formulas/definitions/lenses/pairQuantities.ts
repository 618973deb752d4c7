import type { Choices } from '../../../../types/calculator';
import type { Variable } from '../../../../types/formula';
import { getLengthUnit } from '../../choices';
import { createNonNegativeVariable, createNonZeroVariable } from '../../variables';

export type PairId = 'focalLength1' | 'focalLength2' | 'separation';

export function createPairVariables(choices: Choices): Variable<PairId>[] {
  const unit = getLengthUnit(choices);
  const separation = { id: 'separation', symbol: 'd', name: 'separation', unit } as const;
  return [
    createNonZeroVariable(
      { id: 'focalLength1', symbol: 'f_1', name: 'first lens', unit },
      'Focal length',
    ),
    createNonZeroVariable(
      { id: 'focalLength2', symbol: 'f_2', name: 'second lens', unit },
      'Focal length',
    ),
    { ...createNonNegativeVariable(separation, 'Separation'), defaultValue: 0 },
  ];
}
