import type { Quantity, Variable } from '../../types/formula';
import { createRangeRule, validateIndex, type NumberRule } from '../forms/numberRules';

/** These limits keep every result finite. */
const MIN_POSITIVE_VALUE = 1e-9;
const MAX_MAGNITUDE = 1e15;

const validateAngleRange = createRangeRule('Angle', { min: 0, max: 90 }, '°');

export function validateAngle(angleDeg: number): string | null {
  const isTooSmall = angleDeg > 0 && angleDeg < MIN_POSITIVE_VALUE;
  return isTooSmall ? 'Angle is too small. Use 0° instead' : validateAngleRange(angleDeg);
}

export function validateIncidence(angleDeg: number): string | null {
  return angleDeg === 90 ? 'Angle of incidence must be below 90°' : validateAngle(angleDeg);
}

export function createMagnitudeRule(subject: string): NumberRule {
  return value => {
    if (value <= 0) {
      return `${subject} must be above 0`;
    }
    if (value < MIN_POSITIVE_VALUE) {
      return `${subject} is too small`;
    }
    return value > MAX_MAGNITUDE ? `${subject} is too large` : null;
  };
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

/** `subject` starts the variable's error messages. */
export function createMagnitudeVariable<Id extends string>(
  quantity: Quantity<Id>,
  subject: string,
): Variable<Id> {
  return { ...quantity, kind: 'magnitude', validate: createMagnitudeRule(subject) };
}

/** The rule of an angle that only a pair of finite, different indices can give. */
export function validateAcuteAngle(angleDeg: number): string | null {
  const isAcute = angleDeg >= MIN_POSITIVE_VALUE && angleDeg < 90;
  return isAcute ? null : 'Angle must be above 0° and below 90°';
}

export const FIRST_INDEX = createIndexVariable('n1', 'n_1', 'first index');
export const SECOND_INDEX = createIndexVariable('n2', 'n_2', 'second index');
export const REFRACTIVE_INDEX = createIndexVariable('refractiveIndex', 'n', 'index');
export const INCIDENCE_ANGLE = createAngleVariable('theta1', 'θ_1', 'incidence', validateIncidence);
export const APEX_ANGLE = createAngleVariable(
  'apexDeg',
  'A',
  'apex angle',
  createRangeRule('Apex angle', { min: 0.1, max: 179 }, '°'),
);
