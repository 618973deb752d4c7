// The steps and outcomes that the lens formulas share.
import type { SolverContext } from '../../../../types/formula';
import type { DerivedOutputs, Solution, SolutionNotice } from '../../../../types/solution';
import {
  classifyImage,
  type FiniteImage,
  type Focus,
  type ParaxialImage,
} from '../../../optics/thinLens';
import { capitalizeFirstLetter } from '../../../text/text';
import { isSameResult, roundUntil } from '../../intermediateValues';
import { getSignConvention } from '../../signConvention';
import { createSteps, formatQuantity, formatTex, substituteValues } from '../../steps';

/** The notation `expression` equals `numerator`, by default 1, over the unknown. */
interface ReciprocalEquation {
  expression: string;
  numerator?: [value: number, notation: string];
}

/** The result in words, and its explanation, for an infinite unknown. */
interface InfiniteOutcome extends Omit<SolutionNotice, 'tone'> {
  text: string;
}

export const IMAGE_AT_INFINITY: InfiniteOutcome = {
  text: 'At infinity',
  title: 'The image is at infinity',
  message: 'The object is at the focus, so the rays from each of its points leave parallel.',
};

export const OBJECT_AT_INFINITY: InfiniteOutcome = {
  text: 'At infinity',
  title: 'The object is at infinity',
  message: 'Only the parallel rays from a very distant object meet at the focus.',
};

export const NO_FOCUS: InfiniteOutcome = {
  text: 'Infinite',
  title: 'There is no focus',
  message: 'The power is zero, so parallel rays stay parallel.',
};

export const FLAT_SURFACE: InfiniteOutcome = {
  text: 'Infinite',
  title: 'The surface is flat',
  message: 'A flat surface has an infinite radius of curvature.',
};

export function createInfiniteSolution(
  unknownId: string,
  { text, title, message }: InfiniteOutcome,
): Solution {
  const notice = { tone: 'info', title, message } as const;
  return { kind: 'solved', results: {}, textResults: { [unknownId]: text }, steps: [], notice };
}

/** `value` is the unknown, or null when it is infinite. */
export function createReciprocalSolution(
  value: number | null,
  { expression, numerator: [numerator, notation] = [1, '1'] }: ReciprocalEquation,
  infiniteOutcome: InfiniteOutcome,
  context: SolverContext,
): Solution {
  const { id, symbol, unit } = context.unknown;
  const formula = formatTex`\frac{${notation}}{${symbol}} = ${expression}`;
  const substitution = substituteValues(expression, context);
  if (value === null) {
    const steps = createSteps(formula, `${substitution} = 0`, `${symbol} = ∞`);
    return { ...createInfiniteSolution(id, infiniteOutcome), steps };
  }
  const { roundValue, markUnknown } = context;
  // With too few digits in the reciprocal, a later step would use 59.999 for an exact 60.
  const reciprocal = roundUntil(numerator / value, candidate => {
    const quotient = numerator / candidate;
    return roundValue(quotient) === roundValue(value) && isSameResult(quotient, value);
  });
  const reciprocalTerm = formatQuantity(reciprocal, `${unit}⁻¹`);
  const inversion = formatTex`${symbol} = \frac{${numerator}}{${reciprocalTerm}} = ${markUnknown(value)}`;
  const steps = createSteps(formula, `${substitution} = ${reciprocalTerm}`, inversion);
  return { kind: 'solved', results: { [id]: value }, steps };
}

export function createImageSolution(
  image: ParaxialImage,
  equation: ReciprocalEquation,
  context: SolverContext,
): Solution {
  const imageDistance = image.kind === 'finite' ? image.imageDistance : null;
  return createReciprocalSolution(imageDistance, equation, IMAGE_AT_INFINITY, context);
}

/** Light paths are reversible, so the object is the `reversedImage` of the image. */
export function createObjectSolution(
  reversedImage: ParaxialImage,
  equation: ReciprocalEquation,
  context: SolverContext,
): Solution {
  const { objectSign } = getSignConvention(context.choices);
  const distance =
    reversedImage.kind === 'finite' ? objectSign * reversedImage.imageDistance : null;
  return createReciprocalSolution(distance, equation, OBJECT_AT_INFINITY, context);
}

export function createFocusSolution(
  focus: Focus,
  equation: ReciprocalEquation,
  context: SolverContext,
): Solution {
  const focalLength = focus.kind === 'finite' ? focus.focalLength : null;
  return createReciprocalSolution(focalLength, equation, NO_FOCUS, context);
}

/** `signedValue` is a focal length or a power. */
export function describeLensType(signedValue: number): DerivedOutputs['textResults'] {
  return { lensType: signedValue > 0 ? 'Converging' : 'Diverging' };
}

/** `objectDistance` is in the selected convention. Its sign is the commonest mistake. */
export function describeImage(
  image: Omit<FiniteImage, 'kind'>,
  objectDistance: number,
  { choices }: SolverContext,
): Pick<DerivedOutputs, 'textResults' | 'notice'> {
  const { type, orientation, size } = classifyImage(image);
  const { objectSign, label } = getSignConvention(choices);
  const virtualObjectNotice: SolutionNotice = {
    tone: 'warning',
    title: 'The object is virtual',
    message: `With “${label}”, a real object has a ${objectSign > 0 ? 'positive' : 'negative'} distance. This sign means that the light arrives converging towards a point beyond.`,
  };
  return {
    textResults: { nature: capitalizeFirstLetter(`${type}, ${orientation}, ${size}`) },
    notice: objectSign * objectDistance < 0 ? virtualObjectNotice : undefined,
  };
}

/** Returns the notation of a sum or difference of two reciprocals. */
export function formatReciprocals(first: string, operator: '+' | '−', second: string): string {
  return formatTex`\frac{1}{${first}} ${operator} \frac{1}{${second}}`;
}
