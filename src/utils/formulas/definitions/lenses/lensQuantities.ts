import type { Choices } from '../../../../types/calculator';
import type { Quantity, Variable } from '../../../../types/formula';
import { createLength, createNonNegativeVariable, createNonZeroVariable } from '../../variables';

export const FOCAL_LENGTH_NOTE = 'In both conventions, a diverging lens is negative';

export const MAGNIFICATION = createNonZeroVariable(
  { id: 'magnification', symbol: 'm', name: 'magnification', unit: '' },
  'Magnification',
);
export const POWER = createNonZeroVariable(
  { id: 'power', symbol: 'P', name: 'power', unit: 'D' },
  'Power',
);
export const IMAGE_NATURE: Quantity = { id: 'nature', symbol: '', name: 'image', unit: '' };
export const LENS_TYPE: Quantity = { id: 'lensType', symbol: '', name: 'lens', unit: '' };

export function createFocalLength(choices: Choices): Variable<'focalLength'> {
  const quantity = createLength('focalLength', 'f', 'focal length', choices);
  return createNonZeroVariable(quantity, 'Focal length');
}

export function createObjectDistance(choices: Choices): Variable<'objectDistance'> {
  const quantity = createLength('objectDistance', 'u', 'object distance', choices);
  return createNonZeroVariable(quantity, 'Distance');
}

export function createImageDistance(choices: Choices): Variable<'imageDistance'> {
  const quantity = createLength('imageDistance', 'v', 'image distance', choices);
  return createNonZeroVariable(quantity, 'Distance');
}

export function createRadius<Id extends string>(
  id: Id,
  symbol: string,
  name: string,
  choices: Choices,
): Variable<Id> {
  return createNonZeroVariable(createLength(id, symbol, name, choices), 'Radius');
}

export type PairId = 'focalLength1' | 'focalLength2' | 'separation';

export function createPairVariables(choices: Choices): Variable<PairId>[] {
  const separation = createLength('separation', 'd', 'separation', choices);
  return [
    { ...createFocalLength(choices), id: 'focalLength1', symbol: 'f_1', name: 'first lens' },
    { ...createFocalLength(choices), id: 'focalLength2', symbol: 'f_2', name: 'second lens' },
    { ...createNonNegativeVariable(separation, 'Separation'), defaultValue: 0 },
  ];
}
