// The units in which a problem is solved and its results are shown.
import type { Choices, FormValues } from '../../../types/calculator';
import { memoizePerObject } from '../../math/memoize';
import { parseNumber } from '../../text/parseDecimal';
import { convertUnit } from '../../text/units';
import { getFormula } from '../formulas';
import { getKnownVariables } from '../quantities';

/** A longer time needs a power of ten in nanoseconds, and none in seconds. */
const MAX_READABLE_NANOSECONDS = 1e6;

/** Parses the known fields once for a form's values, its unit choices and each result's unit. */
export const parseFields = memoizePerObject((form: FormValues) =>
  getKnownVariables(form).map(variable => ({
    variable,
    parsedNumber: parseNumber(form.texts[variable.id] ?? '', variable.unit),
  })),
);

/** Returns the distinct units typed in the fields of `fieldUnit`, with null for a bare number. */
function listTypedUnits(form: FormValues, fieldUnit: string): (string | null)[] {
  const typedUnits = parseFields(form).flatMap(({ variable, parsedNumber }) =>
    variable.unit === fieldUnit && parsedNumber.kind === 'valid' ? [parsedNumber.typedUnit] : [],
  );
  return [...new Set(typedUnits)];
}

/** Replaces each default unit whose values are all typed in one other unit. */
export function readUnitChoices(form: FormValues): Choices {
  const choices: Record<string, string> = {};
  for (const { id, options, defaultOption } of getFormula(form.formulaId).choices ?? []) {
    const [typedUnit, ...otherUnits] = listTypedUnits(form, defaultOption.id);
    const option = options.find(candidate => candidate.id === typedUnit) ?? defaultOption;
    if (!(id in form.choices) && option !== defaultOption && otherUnits.length === 0) {
      choices[id] = option.id;
    }
  }
  return choices;
}

/** Returns the form that is solved. None of its texts changes its meaning. */
export function selectTypedUnits(form: FormValues): FormValues {
  const unitChoices = readUnitChoices(form);
  return Object.keys(unitChoices).length === 0
    ? form
    : { ...form, choices: { ...form.choices, ...unitChoices } };
}

/**
 * Returns the units in which to show a result of `value` in `unit`. After a length is typed with a
 * smaller unit, a result of a meter or more is given in meters, as books print it.
 */
export function getResultUnits(
  form: FormValues,
  value: number,
  unit: string,
): [mainUnit: string, secondUnit?: string] {
  if (unit === 'ns' && value >= MAX_READABLE_NANOSECONDS) {
    return ['s', unit];
  }
  const typedUnits = listTypedUnits(form, unit);
  const otherUnit = typedUnits
    .filter(typedUnit => typedUnit !== null)
    .find(typedUnit => typedUnit !== unit);
  const lengthM = convertUnit(Math.abs(value), unit, 'm');
  if (lengthM === null || typedUnits.every(typedUnit => typedUnit === null)) {
    return [unit, otherUnit];
  }
  if (otherUnit !== undefined && typedUnits.length === 1) {
    return [otherUnit, unit];
  }
  return lengthM >= 1 && lengthM < Math.abs(value) ? ['m', unit] : [unit, otherUnit];
}
