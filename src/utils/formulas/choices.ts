import type { Choices } from '../../types/calculator';
import type { Choice, ChoiceOption, FormulaModel } from '../../types/formula';
import { SPEED_OF_LIGHT } from '../optics/waves';
import { capitalizeFirstLetter } from '../text/text';

/** `id` is the unit's symbol. */
export interface UnitOption extends ChoiceOption {
  /** The size of the unit in meters, seconds or hertz. */
  siFactor: number;
}

/** An option that changes the variables of a formula. */
export interface ModelOption extends ChoiceOption {
  model: FormulaModel;
}

export const QUANTITY_CHOICE_ID = 'quantity';

export function getSelectedOption<Option extends ChoiceOption>(
  choice: Choice<Option>,
  choices: Choices,
): Option {
  return choice.options.find(option => option.id === choices[choice.id]) ?? choice.defaultOption;
}

/** The first of `options` is the default. */
export function createChoice<Option extends ChoiceOption>(
  id: string,
  title: string,
  options: readonly [Option, ...Option[]],
): Choice<Option> {
  return { id, title, options, defaultOption: options[0] };
}

/** Creates an option of `createQuantityChoice`. `id` and `name` are those of the quantity. */
export function createQuantityOption(id: string, name: string): ChoiceOption {
  return { id, label: capitalizeFirstLetter(name), summary: `Using ${name}` };
}

/** Selects which of several related quantities has a field. */
export function createQuantityChoice<Option extends ChoiceOption>(
  options: readonly [Option, ...Option[]],
): Choice<Option> {
  return createChoice(QUANTITY_CHOICE_ID, 'The problem gives or asks for', options);
}

function createUnit(subject: string, id: string, name: string, siFactor: number): UnitOption {
  return { id, label: `${name} (${id})`, summary: `${subject} in ${id}`, siFactor };
}

const METER = createUnit('Length', 'm', 'Metres', 1);
const CENTIMETER = createUnit('Length', 'cm', 'Centimetres', 1e-2);
const NANOSECOND = createUnit('Time', 'ns', 'Nanoseconds', 1e-9);

export const LENGTH_UNIT: Choice<UnitOption> = {
  id: 'lengthUnit',
  title: 'Unit of length',
  options: [
    createUnit('Length', 'km', 'Kilometres', 1e3),
    METER,
    CENTIMETER,
    createUnit('Length', 'mm', 'Millimetres', 1e-3),
  ],
  defaultOption: CENTIMETER,
};

/** `LENGTH_UNIT` for the formulas whose lengths are usually in meters. */
export const METER_LENGTH_UNIT: Choice<UnitOption> = { ...LENGTH_UNIT, defaultOption: METER };

/** Returns the symbol of the selected option of `LENGTH_UNIT`. */
export function getLengthUnit(choices: Choices): string {
  return getSelectedOption(LENGTH_UNIT, choices).id;
}

export const TIME_UNIT: Choice<UnitOption> = {
  id: 'timeUnit',
  title: 'Unit of time',
  options: [
    createUnit('Time', 's', 'Seconds', 1),
    createUnit('Time', 'ms', 'Milliseconds', 1e-3),
    createUnit('Time', 'µs', 'Microseconds', 1e-6),
    NANOSECOND,
  ],
  defaultOption: NANOSECOND,
};

export const FREQUENCY_UNIT = createChoice('frequencyUnit', 'Unit of frequency', [
  createUnit('Frequency', 'Hz', 'Hertz', 1),
  createUnit('Frequency', 'THz', 'Terahertz', 1e12),
]);

/** c to 3 significant digits, in m/s. */
export const TEXTBOOK_SPEED_OF_LIGHT = 3e8;

const VACUUM_SPEED_CHOICE = createChoice('vacuumSpeed', 'Speed of light in a vacuum', [
  {
    id: 'exact',
    label: '299 792 458 m/s (exact)',
    summary: 'c = 2.998 × 10⁸ m/s',
    speedMPerS: SPEED_OF_LIGHT,
  },
  {
    id: 'rounded',
    label: '3.00 × 10⁸ m/s (most textbooks)',
    summary: 'c = 3.00 × 10⁸ m/s',
    speedMPerS: TEXTBOOK_SPEED_OF_LIGHT,
  },
]);

export const VACUUM_SPEED = { ...VACUUM_SPEED_CHOICE, isRemembered: true };

/** Returns the selected value of c, in m/s. */
export function getVacuumSpeed(choices: Choices): number {
  return getSelectedOption(VACUUM_SPEED, choices).speedMPerS;
}
