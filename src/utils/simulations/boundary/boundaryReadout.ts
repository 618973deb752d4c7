import type { BoundaryInputs } from '../../../types/simulation';
import {
  formatAngle,
  formatFixed,
  formatIndex,
  formatInputAngle,
  formatPercent,
  formatSpeed,
} from '../../text/formatting';
import type { BoundaryResult } from '../../optics/boundary';
import { computeFrequency, computeLightSpeed, computeWavelengthInMedium } from '../../optics/waves';

const HIDDEN_ANSWER = '?';

/** The values for one medium. The last three are without their units. */
export interface MediumReadout {
  index: string;
  angle: string;
  speed: string;
  wavelengthNm: string;
  frequencyTHz: string;
}

export interface BoundaryReadout {
  top: MediumReadout;
  bottom: MediumReadout;
  reflected: string;
  transmitted: string;
}

export function formatBoundaryReadout(
  { wavelengthNm, options }: BoundaryInputs,
  { n1, n2, incidenceDeg, refraction, reflectance }: BoundaryResult,
  precision: number,
): BoundaryReadout {
  function maskAnswer(text: string): string {
    return options.hideAnswers ? HIDDEN_ANSWER : text;
  }

  function formatMedium(refractiveIndex: number, angle: string): MediumReadout {
    return {
      index: formatIndex(refractiveIndex),
      angle,
      speed: maskAnswer(formatSpeed(computeLightSpeed(refractiveIndex))),
      wavelengthNm: maskAnswer(
        formatFixed(computeWavelengthInMedium(wavelengthNm, refractiveIndex), 0),
      ),
      frequencyTHz: maskAnswer(formatFixed(computeFrequency(wavelengthNm) / 1e12, 0)),
    };
  }

  const refractionAngle =
    refraction.kind === 'refracted' ? formatAngle(refraction.refractionDeg, precision) : 'None';
  return {
    top: formatMedium(n1, formatInputAngle(incidenceDeg, precision)),
    bottom: formatMedium(n2, maskAnswer(refractionAngle)),
    reflected: maskAnswer(formatPercent(reflectance)),
    transmitted: maskAnswer(formatPercent(1 - reflectance)),
  };
}
