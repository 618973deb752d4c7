import type { Choices } from '../../../../types/calculator';
import type { SolverContext, Variable } from '../../../../types/formula';
import type { SolutionNotice } from '../../../../types/solution';
import { isVisibleWavelength, NM_PER_M, VISIBLE_RANGE_NM } from '../../../optics/waves';
import { FREQUENCY_UNIT, getSelectedOption, getVacuumSpeed } from '../../choices';
import { formatQuantity } from '../../steps';
import { formatInputValue, formatResult } from '../../valueText';
import { createMagnitudeRule, createMagnitudeVariable } from '../../variables';

/** A typed wavelength below this value is taken to be in meters instead of nm. */
const MIN_WAVELENGTH_NM = 1e-4;

/** By ascending wavelength. Visible light lies inside the range of `infrared`. */
const INVISIBLE_BANDS = [
  { maxNm: 10, name: 'an X-ray or gamma ray' },
  { maxNm: VISIBLE_RANGE_NM.min, name: 'ultraviolet' },
  { maxNm: 1e6, name: 'infrared' },
];

/** The other units in which books print a wavelength. */
const MISTAKEN_UNITS = [
  { sizeNm: 1000, advice: 'If the book gives micrometres, 1 µm is 1000 nm.' },
  { sizeNm: 0.1, advice: 'If the book gives ångströms, 10 Å is 1 nm.' },
];

const validateMagnitude = createMagnitudeRule('Wavelength');

function validateWavelength(wavelengthNm: number): string | null {
  const message = validateMagnitude(wavelengthNm);
  return message === null && wavelengthNm < MIN_WAVELENGTH_NM
    ? `This field is in nm, so type ${formatInputValue(wavelengthNm * NM_PER_M)}`
    : message;
}

export function createWavelengthVariable<Id extends string>(id: Id, symbol: string): Variable<Id> {
  const quantity = { id, symbol, name: 'wavelength', unit: 'nm' };
  return { ...quantity, kind: 'magnitude', validate: validateWavelength };
}

export function createFrequencyVariable(choices: Choices): Variable<'frequency'> {
  const unit = getSelectedOption(FREQUENCY_UNIT, choices).id;
  const quantity = { id: 'frequency', symbol: 'f', name: 'frequency', unit } as const;
  return createMagnitudeVariable(quantity, 'Frequency');
}

/** Returns the selected c in m/s, rounded for a step, and its notation. */
export function readVacuumSpeed({ choices, roundValue }: SolverContext): [number, string] {
  const vacuumSpeed = roundValue(getVacuumSpeed(choices));
  return [vacuumSpeed, formatQuantity(vacuumSpeed, 'm/s')];
}

/** Returns undefined for visible light. */
export function createInvisibleLightNotice(vacuumWavelengthNm: number): SolutionNotice | undefined {
  if (isVisibleWavelength(vacuumWavelengthNm)) {
    return undefined;
  }
  const band = INVISIBLE_BANDS.find(({ maxNm }) => vacuumWavelengthNm < maxNm);
  const mistakenUnit = MISTAKEN_UNITS.find(({ sizeNm }) =>
    isVisibleWavelength(vacuumWavelengthNm * sizeNm),
  );
  const sentences = [
    `${formatResult(vacuumWavelengthNm, 'nm')} in a vacuum is ${band?.name ?? 'a microwave or radio wave'}.`,
    mistakenUnit?.advice ?? 'The indices in Materials are for visible light unless marked.',
  ];
  return {
    tone: mistakenUnit === undefined ? 'info' : 'warning',
    title: 'Not visible light',
    message: sentences.join(' '),
  };
}
