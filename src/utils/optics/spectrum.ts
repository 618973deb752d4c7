import { mixColors } from '../math/colors';
import { REFERENCE_WAVELENGTH_NM } from './dispersion';

export interface SpectralLine {
  wavelengthNm: number;
  name: string;
  color: string;
}

export const RED_LINE: SpectralLine = { wavelengthNm: 700, name: 'red', color: '#FF3B3B' };
export const VIOLET_LINE: SpectralLine = { wavelengthNm: 400, name: 'violet', color: '#A852FF' };

export const SPECTRUM_RANGE_NM = { min: VIOLET_LINE.wavelengthNm, max: RED_LINE.wavelengthNm };

/** The seven colors that stand for white light, by descending wavelength. */
export const SPECTRUM: readonly SpectralLine[] = [
  RED_LINE,
  { wavelengthNm: 610, name: 'orange', color: '#FF8A1F' },
  { wavelengthNm: 580, name: 'yellow', color: '#FFE234' },
  { wavelengthNm: 530, name: 'green', color: '#3DEB6E' },
  { wavelengthNm: 470, name: 'blue', color: '#2CB8FF' },
  { wavelengthNm: 440, name: 'indigo', color: '#5468FF' },
  VIOLET_LINE,
];

/** Returns the display color of `wavelengthNm`, interpolated between the lines of `SPECTRUM`. */
export function getWavelengthColor(wavelengthNm: number): string {
  const shorterIndex = SPECTRUM.findIndex(line => line.wavelengthNm <= wavelengthNm);
  const shorter = SPECTRUM[shorterIndex] ?? VIOLET_LINE;
  const longer = SPECTRUM[shorterIndex - 1];
  if (longer === undefined) {
    return shorter.color;
  }
  const fraction =
    (wavelengthNm - shorter.wavelengthNm) / (longer.wavelengthNm - shorter.wavelengthNm);
  return mixColors(shorter.color, longer.color, fraction);
}

/** The color of a ray whose wavelength is not specified. */
export const RAY_COLOR = getWavelengthColor(REFERENCE_WAVELENGTH_NM);
export const WHITE_LIGHT_COLOR = '#FFFFFF';
