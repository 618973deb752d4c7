import type { Choices } from '../../../../types/calculator';
import type { SolverContext, Variable } from '../../../../types/formula';
import type { Solution, SolutionNotice } from '../../../../types/solution';
import { roundToSignificant } from '../../../math/rounding';
import {
  computeFrequency,
  computeLightSpeed,
  computeVacuumWavelength,
  isVisibleWavelength,
  NM_PER_M,
  SPEED_OF_LIGHT,
  VISIBLE_RANGE_NM,
} from '../../../optics/waves';
import { formatSpeed, SPEED_UNIT } from '../../../text/formatting';
import {
  FREQUENCY_UNIT,
  getSelectedOption,
  getVacuumSpeed,
  TEXTBOOK_SPEED_OF_LIGHT,
} from '../../choices';
import { roundResult } from '../../intermediateValues';
import { createDirectSolution, createNoSolution } from '../../solutions';
import { createStep, markResult } from '../../steps';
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

/** Returns the selected c in m/s, with the digits that a step shows. */
export function readVacuumSpeed({ choices, roundValue }: SolverContext): number {
  return roundValue(getVacuumSpeed(choices));
}

/** Returns the frequency in the selected unit. */
export function convertToFrequency(vacuumWavelengthNm: number, context: SolverContext): number {
  const { siFactor } = getSelectedOption(FREQUENCY_UNIT, context.choices);
  return computeFrequency(vacuumWavelengthNm, readVacuumSpeed(context)) / siFactor;
}

/** Returns the wavelength in a vacuum, in nm. `frequency` is in the selected unit. */
export function convertToWavelength(frequency: number, context: SolverContext): number {
  const { siFactor } = getSelectedOption(FREQUENCY_UNIT, context.choices);
  return computeVacuumWavelength(frequency * siFactor, readVacuumSpeed(context));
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

/** Creates the solution for an index that follows from a speed. A rounded c still gives 1.000. */
export function createSpeedIndexSolution(
  refractiveIndex: number,
  expression: string,
  context: SolverContext,
): Solution {
  const solution = createDirectSolution(refractiveIndex, expression, context);
  if (roundResult(refractiveIndex) >= 1) {
    return solution;
  }
  const vacuumSpeed = getVacuumSpeed(context.choices);
  const vacuumSpeedText = `${formatSpeed(vacuumSpeed)}\u00A0${SPEED_UNIT}`;
  const isRoundedVacuumSpeed =
    roundToSignificant(computeLightSpeed(refractiveIndex), 3) === TEXTBOOK_SPEED_OF_LIGHT;
  if (vacuumSpeed === SPEED_OF_LIGHT && isRoundedVacuumSpeed) {
    return {
      kind: 'solved',
      results: { refractiveIndex: 1 },
      steps: [...solution.steps, createStep('Vacuum', `n ≈ ${markResult(1)}`)],
      notice: {
        tone: 'info',
        title: 'Taken as light in a vacuum',
        message: `Textbooks round c up to 3.00. It is really ${vacuumSpeedText}, so the working comes out just under 1.`,
      },
    };
  }
  return createNoSolution(
    'Faster than light in a vacuum',
    `Light crosses no material faster than c, which is ${vacuumSpeedText}. Check the numbers and their units.`,
  );
}
