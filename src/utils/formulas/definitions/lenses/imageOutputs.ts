import type { Choices } from '../../../../types/calculator';
import type {
  KnownValues,
  Output,
  Quantity,
  SolverContext,
  Variable,
} from '../../../../types/formula';
import type { DerivedOutputs } from '../../../../types/solution';
import { getLengthUnit } from '../../choices';
import { createStep, formatTerm, markResult } from '../../steps';
import { createLength, createMagnitudeVariable } from '../../variables';
import { IMAGE_NATURE } from './lensQuantities';
import { describeImage } from './lensSolutions';

export function createObjectHeight(choices: Choices): Variable<'objectHeight'> {
  const quantity = createLength('objectHeight', 'h', 'object height', choices);
  return { ...createMagnitudeVariable(quantity, 'Height'), isOptional: true };
}

export function createImageHeight(choices: Choices): Quantity<'imageHeight'> {
  return createLength('imageHeight', 'h′', 'image height', choices);
}

export function createImageOutputs(choices: Choices): Output[] {
  return [{ ...createImageHeight(choices), requiredVariableId: 'objectHeight' }, IMAGE_NATURE];
}

type ImageId = 'objectDistance' | 'imageDistance' | 'magnification' | 'objectHeight';

/** Gives the image's nature, and its height when the object's is known. */
export function deriveImageOutputs(
  values: KnownValues<ImageId, 'objectHeight'>,
  context: SolverContext,
): DerivedOutputs {
  const { objectDistance, magnification, objectHeight } = values;
  const description = describeImage(values, objectDistance, context);
  if (objectHeight === undefined) {
    return { ...description, results: {}, steps: [] };
  }
  const imageHeight = magnification * objectHeight;
  const unit = getLengthUnit(context.choices);
  const product = `h′ = ${formatTerm(magnification, '')} · ${formatTerm(objectHeight, unit)}`;
  const step = createStep('Height', product, markResult(imageHeight, unit));
  return { ...description, results: { imageHeight }, steps: [step] };
}
