import type { Choices } from '../../types/calculator';
import type { Quantity, Variable } from '../../types/formula';
import {
  createRangeRule,
  validateAngleRange,
  validateIndex,
  type NumberRule,
} from '../forms/numberRules';
import { AIR_INDEX } from '../optics/snell';
import { getLengthUnit } from './choices';

/** These limits keep every result finite, and hold the results of any realistic problem. */
const MIN_MAGNITUDE = 1e-24;
const MAX_MAGNITUDE = 1e24;
const MIN_POSITIVE_ANGLE_DEG = 1e-9;

/** Extends `validateRange` to reject an angle that is too close to 0 to divide by its sine. */
export function createAngleRule(validateRange: NumberRule): NumberRule {
  return angleDeg =>
    angleDeg !== 0 && Math.abs(angleDeg) < MIN_POSITIVE_ANGLE_DEG
      ? 'Angle is too small. Use 0° instead'
      : validateRange(angleDeg);
}

export const validateAngle = createAngleRule(validateAngleRange);

const validateDeviation = createAngleRule(
  createRangeRule('Deviation', { min: -180, max: 180 }, '°'),
);

function validateIncidence(angleDeg: number): string | null {
  return angleDeg === 90 ? 'Angle of incidence must be below 90°' : validateAngle(angleDeg);
}

/** The rule of an angle that only a pair of finite, different indices can give. */
export function validateAcuteAngle(angleDeg: number): string | null {
  const isAcute = angleDeg >= MIN_POSITIVE_ANGLE_DEG && angleDeg < 90;
  return isAcute ? null : 'Angle must be above 0° and below 90°';
}

function validateSize(subject: string, value: number): string | null {
  if (value !== 0 && Math.abs(value) < MIN_MAGNITUDE) {
    return `${subject} is too small`;
  }
  return Math.abs(value) > MAX_MAGNITUDE ? `${subject} is too large` : null;
}

export function createMagnitudeRule(subject: string): NumberRule {
  return value => (value <= 0 ? `${subject} must be above 0` : validateSize(subject, value));
}

export function createIndexVariable<Id extends string>(
  id: Id,
  symbol: string,
  name: string,
): Variable<Id> {
  return { id, symbol, name, unit: '', kind: 'index', validate: validateIndex };
}

export function createAngleVariable<Id extends string>(
  id: Id,
  symbol: string,
  name: string,
  validate: NumberRule,
): Variable<Id> {
  return { id, symbol, name, unit: '°', kind: 'angle', validate };
}

/** Creates a quantity in the selected unit of length. */
export function createLength<Id extends string>(
  id: Id,
  symbol: string,
  name: string,
  choices: Choices,
): Quantity<Id> {
  return { id, symbol, name, unit: getLengthUnit(choices) };
}

/** `subject` starts the error messages, here and in the next three functions. */
export function createMagnitudeVariable<Id extends string>(
  quantity: Quantity<Id>,
  subject: string,
): Variable<Id> {
  return { ...quantity, kind: 'magnitude', validate: createMagnitudeRule(subject) };
}

export function createNonNegativeVariable<Id extends string>(
  quantity: Quantity<Id>,
  subject: string,
): Variable<Id> {
  const validate: NumberRule = value =>
    value < 0 ? `${subject} cannot be negative` : validateSize(subject, value);
  return { ...quantity, kind: 'magnitude', validate };
}

export function createSignedVariable<Id extends string>(
  quantity: Quantity<Id>,
  subject: string,
): Variable<Id> {
  return { ...quantity, kind: 'signed', validate: value => validateSize(subject, value) };
}

export function createNonZeroVariable<Id extends string>(
  quantity: Quantity<Id>,
  subject: string,
): Variable<Id> {
  const validate: NumberRule = value =>
    value === 0 ? `${subject} cannot be 0` : validateSize(subject, value);
  return { ...quantity, kind: 'signed', validate };
}

export const FIRST_INDEX = createIndexVariable('n1', 'n_1', 'first index');
export const SECOND_INDEX = createIndexVariable('n2', 'n_2', 'second index');
export const REFRACTIVE_INDEX = createIndexVariable('refractiveIndex', 'n', 'index');
export const AMBIENT_INDEX = {
  ...createIndexVariable('ambientIndex', 'n_0', 'surroundings'),
  defaultValue: AIR_INDEX,
};
export const INCIDENCE_ANGLE = createAngleVariable('theta1', 'θ_1', 'incidence', validateIncidence);
export const REFRACTION_ANGLE = createAngleVariable('theta2', 'θ_2', 'refraction', validateAngle);
export const DEVIATION = createAngleVariable('deviationDeg', 'δ', 'deviation', validateDeviation);
export const APEX_ANGLE = createAngleVariable(
  'apexDeg',
  'A',
  'apex angle',
  createRangeRule('Apex angle', { min: 0.1, max: 179 }, '°'),
);
export const CRITICAL_ANGLE = createAngleVariable(
  'criticalAngleDeg',
  'θ_c',
  'critical angle',
  validateAcuteAngle,
);
