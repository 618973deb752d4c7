import type { Choices } from '../../../../types/calculator';
import type { Quantity, Variable } from '../../../../types/formula';
import { getLengthUnit } from '../../choices';
import { createNonZeroVariable } from '../../variables';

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
  const unit = getLengthUnit(choices);
  const quantity = { id: 'focalLength', symbol: 'f', name: 'focal length', unit } as const;
  return createNonZeroVariable(quantity, 'Focal length');
}

export function createObjectDistance(choices: Choices): Variable<'objectDistance'> {
  const unit = getLengthUnit(choices);
  const quantity = { id: 'objectDistance', symbol: 'u', name: 'object distance', unit } as const;
  return createNonZeroVariable(quantity, 'Distance');
}

export function createImageDistance(choices: Choices): Variable<'imageDistance'> {
  const unit = getLengthUnit(choices);
  const quantity = { id: 'imageDistance', symbol: 'v', name: 'image distance', unit } as const;
  return createNonZeroVariable(quantity, 'Distance');
}

export function createRadius<Id extends string>(
  id: Id,
  symbol: string,
  name: string,
  choices: Choices,
): Variable<Id> {
  return createNonZeroVariable({ id, symbol, name, unit: getLengthUnit(choices) }, 'Radius');
}
