import type { Choice, ChoiceOption, Choices } from '../../types/formula';

/** `id` is the unit's symbol. */
export interface UnitOption extends ChoiceOption {
  /** The size of the unit in meters or seconds. */
  siFactor: number;
}

export function getSelectedOption<Option extends ChoiceOption>(
  choice: Choice<Option>,
  choices: Choices,
): Option {
  return choice.options.find(option => option.id === choices[choice.id]) ?? choice.defaultOption;
}

function createUnit(subject: string, id: string, name: string, siFactor: number): UnitOption {
  return { id, label: `${name} (${id})`, summary: `${subject} in ${id}`, siFactor };
}

const METER = createUnit('Length', 'm', 'Metres', 1);
const CENTIMETER = createUnit('Length', 'cm', 'Centimetres', 1e-2);
const NANOSECOND = createUnit('Time', 'ns', 'Nanoseconds', 1e-9);

export const PATH_LENGTH_UNIT: Choice<UnitOption> = {
  id: 'lengthUnit',
  title: 'Unit of length',
  options: [
    createUnit('Length', 'km', 'Kilometres', 1e3),
    METER,
    CENTIMETER,
    createUnit('Length', 'mm', 'Millimetres', 1e-3),
  ],
  defaultOption: METER,
};

/** The unit of a depth or a thickness. */
export const DEPTH_UNIT: Choice<UnitOption> = { ...PATH_LENGTH_UNIT, defaultOption: CENTIMETER };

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
