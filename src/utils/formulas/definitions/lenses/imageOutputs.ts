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
import { createMagnitudeVariable } from '../../variables';
import { IMAGE_NATURE } from './lensQuantities';
import { describeImage } from './lensSolutions';

export function createObjectHeight(choices: Choices): Variable<'objectHeight'> {
  const unit = getLengthUnit(choices);
  const quantity = { id: 'objectHeight', symbol: 'h', name: 'object height', unit } as const;
  return { ...createMagnitudeVariable(quantity, 'Height'), isOptional: true };
}

export function createImageHeight(choices: Choices): Quantity<'imageHeight'> {
  return { id: 'imageHeight', symbol: 'h′', name: 'image height', unit: getLengthUnit(choices) };
}

export function createImageOutputs(choices: Choices): Output[] {
  return [{ ...createImageHeight(choices), requiredVariableId: 'objectHeight' }, IMAGE_NATURE];
}

type ImageId = 'objectDistance' | 'imageDistance' | 'magnification' | 'objectHeight';

/** Gives the image's nature, and its height when the object's is known. */
export function deriveImageOutputs(
  values: KnownValues<ImageId, 'objectHeight'>,
  context: SolverContext<'objectHeight'>,
): DerivedOutputs {
  const { objectDistance, magnification, objectHeight } = values;
  const description = describeImage(values, objectDistance, context);
  if (objectHeight === undefined) {
    return { ...description, results: {}, steps: [] };
  }
  const imageHeight = magnification * objectHeight;
  const product = `h′ = ${formatTerm(magnification, '')} · ${context.terms.objectHeight}`;
  const step = createStep(
    'Height',
    product,
    markResult(imageHeight, getLengthUnit(context.choices)),
  );
  return { ...description, results: { imageHeight }, steps: [step] };
}
