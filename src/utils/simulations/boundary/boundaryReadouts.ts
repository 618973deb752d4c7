import type { Readout } from '../../../types/simulationResult';
import { computeFrequency, computeLightSpeed, computeWavelengthInMedium } from '../../optics/waves';
import {
  formatFixed,
  formatIndex,
  formatInputAngle,
  formatPercent,
  formatSpeed,
  SPEED_UNIT,
} from '../../text/formatting';
import { hasInfraredMedium } from '../definition/inputs';
import { createAngleReadout, createTargetReadout } from '../definition/readouts';
import type { BoundaryModel } from './boundaryModel';

type Row = Omit<Readout, 'tone'> & Partial<Readout>;

const SIDES = { top: { number: 1, subscript: '₁' }, bottom: { number: 2, subscript: '₂' } };
const MARK_LABELS = { critical: 'Critical angle', Brewster: 'Brewster’s angle' };
/** Short enough for both marks to share a row with Swap media. */
const SHORT_MARK_LABELS = { critical: 'Critical', Brewster: 'Brewster' };

/** Returns the rows under one medium's picker. `share` is the light that ends in that medium. */
function formatSide(
  side: 'top' | 'bottom',
  { values, media }: BoundaryModel,
  angle: Row,
  share: Row,
): Readout[] {
  const { number, subscript } = SIDES[side];
  const { refractiveIndex } = media[side];

  function createRow(name: string, symbol: string, value: string, unit?: string): Row {
    const id = `${name.toLowerCase()}${number}`;
    return { id, label: `${name} in the ${side} medium`, symbol: symbol + subscript, value, unit };
  }

  const rows: Row[] = [
    { ...createRow('Index', 'n', formatIndex(refractiveIndex)), id: `n${number}`, isGiven: true },
    { ...angle, symbol: `θ${subscript}` },
    createRow('Speed', 'v', formatSpeed(computeLightSpeed(refractiveIndex)), SPEED_UNIT),
  ];
  if ((values.showWaves || values.showWavelength) && !hasInfraredMedium(media)) {
    const wavelengthNm = computeWavelengthInMedium(values.wavelengthNm, refractiveIndex);
    const frequencyTHz = computeFrequency(values.wavelengthNm) / 1e12;
    rows.push(
      createRow('Wavelength', 'λ', formatFixed(wavelengthNm, 0), 'nm'),
      createRow('Frequency', 'f', formatFixed(frequencyTHz, 0), 'THz'),
    );
  }
  return [...rows, share].map(row => ({ tone: 'neutral', mediumKey: side, ...row }));
}

export function formatBoundaryReadouts(model: BoundaryModel, precision: number): Readout[] {
  const { incidenceDeg, refraction, reflectance } = model.result;
  const theta1 = formatInputAngle(incidenceDeg, precision);
  const theta2 = createAngleReadout(
    { id: 'theta2', label: 'Angle of refraction', tone: 'refraction', isPrimary: true },
    refraction.kind === 'refracted' ? refraction.refractionDeg : null,
    precision,
  );
  const markLabels = model.marks.length > 1 ? SHORT_MARK_LABELS : MARK_LABELS;
  return [
    ...formatSide(
      'top',
      model,
      {
        id: 'theta1',
        label: 'Angle of incidence',
        value: theta1,
        tone: 'incidence',
        isGiven: true,
      },
      { id: 'reflectance', label: 'Reflected', value: formatPercent(reflectance) },
    ),
    ...formatSide('bottom', model, theta2, {
      id: 'transmittance',
      label: 'Transmitted',
      value: formatPercent(1 - reflectance),
    }),
    ...model.marks.map(({ name, angleDeg, tone }) => {
      const target = { key: 'incidenceDeg', value: angleDeg };
      const readout = { id: `${name.toLowerCase()}-angle`, label: markLabels[name], tone, target };
      return createTargetReadout(readout, incidenceDeg, precision);
    }),
  ];
}
