import type { SceneTone } from '../../../types/scene';
import type { Readout, SimulationNote } from '../../../types/simulationResult';
import type { Annotation } from '../../scene/annotations';
import { formatAngle, formatDecimal, formatFixed, formatInputAngle } from '../../text/formatting';
import { roundToDecimals, roundToSignificant } from '../../math/rounding';

export const GRAZING_NOTE: SimulationNote = {
  tone: 'info',
  message: 'A grazing ray carries no energy: 0% is transmitted.',
};

/** Formats a computed length with two decimals, or with two significant figures below 0.1 cm. */
export function formatLength(lengthCm: number): string {
  const text =
    Math.abs(lengthCm) < 0.1
      ? formatDecimal(roundToSignificant(lengthCm, 2), 2, 6)
      : formatFixed(lengthCm, 2);
  return `${text} cm`;
}

export function formatInputLength(lengthCm: number): string {
  return `${formatDecimal(lengthCm, 0, 2)} cm`;
}

export function createReadout(
  id: string,
  label: string,
  value: string,
  tone: SceneTone = 'neutral',
): Readout {
  return { id, label, value, tone };
}

/** Creates the readout of an angle, which reads "None" when `angleDeg` does not exist. */
export function createAngleReadout(
  readout: Omit<Readout, 'value'>,
  angleDeg: number | null | undefined,
  precision: number,
): Readout {
  return typeof angleDeg === 'number'
    ? { ...readout, value: formatAngle(angleDeg, precision) }
    : { ...readout, value: 'None', tone: 'neutral' };
}

/** Formats a notable angle, with extra digits while it differs from `sliderDeg` but would read the same. */
export function formatTargetAngle(targetDeg: number, sliderDeg: number, precision: number): string {
  const decimalCount = [precision, 3, 5].find(
    count => roundToDecimals(sliderDeg, count) !== roundToDecimals(targetDeg, count),
  );
  return formatAngle(targetDeg, decimalCount ?? precision);
}

/** Creates the readout of a notable angle of a slider, which is at `sliderDeg`. */
export function createTargetReadout(
  readout: Omit<Readout, 'value'> & Required<Pick<Readout, 'target'>>,
  sliderDeg: number,
  precision: number,
): Readout {
  return { ...readout, value: formatTargetAngle(readout.target.value, sliderDeg, precision) };
}

export function createIncidenceLabel(incidenceDeg: number, precision: number): Annotation {
  return {
    id: 'theta1',
    tone: 'incidence',
    text: `θ₁ ${formatInputAngle(incidenceDeg, precision)}`,
  };
}

export function createRefractionLabel(refractionDeg: number, precision: number): Annotation {
  const text = `θ₂ ${formatAngle(refractionDeg, precision)}`;
  return { id: 'theta2', tone: 'refraction', text, hiddenText: 'θ₂ = ?' };
}
