import { AIR_INDEX } from '../../optics/snell';
import { computeWavelengthInMedium } from '../../optics/waves';
import { defineMistake, createInvertedIndexMistake } from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, LIQUID_IDS, MATERIAL_IDS, SOLID_IDS } from '../problemMedia';

const LIGHT_SOURCES = [
  { name: 'a sodium lamp', wavelengthNm: 589 },
  { name: 'a helium–neon laser', wavelengthNm: 633 },
  { name: 'a green laser pointer', wavelengthNm: 532 },
  { name: 'a red laser pointer', wavelengthNm: 650 },
];

const createInvertedRatioMistake = defineMistake(
  'The indices are swapped',
  'The frequency stays the same, so the crests are closer together wherever the index is higher. Check which way your answer went.',
);

const createConstantWavelengthMistake = defineMistake(
  'The wavelength does change',
  'It is the frequency that stays the same at a boundary. The speed changes, and the wavelength with it.',
);

const createAirIndexMistake = defineMistake(
  'One index is missing',
  'The wavelength given is the one in the liquid, not in air, so both indices are needed.',
);

export const WAVELENGTH_TEMPLATES = createNumericTemplates('wavelength', {
  wavelengthFromAir({ pickItem, pickMedium }) {
    const { name, wavelengthNm } = pickItem(LIGHT_SOURCES);
    const medium = pickMedium(MATERIAL_IDS);
    const n2 = medium.refractiveIndex;
    return {
      question: pickItem([
        `Light from ${name} has a wavelength of ${wavelengthNm} nm in air. What is its wavelength in ${describeWithIndex(medium)}?`,
        `The ${wavelengthNm} nm beam of ${name} passes from air into ${describeWithIndex(medium)}. How far apart are its crests there?`,
      ]),
      hint: 'The frequency does not change, so the wavelength shrinks by the same factor as the speed.',
      unknownId: 'wavelength2Nm',
      values: { n1: AIR_INDEX, wavelength1Nm: wavelengthNm, n2 },
      mistakes: [
        createInvertedRatioMistake(wavelengthNm * n2),
        createConstantWavelengthMistake(wavelengthNm),
      ],
    };
  },
  wavelengthBetweenMaterials({ pickItem, pickMedium, pickNumber }) {
    const liquid = pickMedium(LIQUID_IDS);
    const solid = pickMedium(SOLID_IDS);
    const n1 = liquid.refractiveIndex;
    const n2 = solid.refractiveIndex;
    const wavelength1Nm = pickNumber(380, 460, 5);
    return {
      question: pickItem([
        `A beam has a wavelength of ${wavelength1Nm} nm in ${describeWithIndex(liquid)}. It then enters ${describeWithIndex(solid)}. Find its new wavelength.`,
        `In a tank of ${describeWithIndex(liquid)}, the crests of a light wave are ${wavelength1Nm} nm apart. How far apart are they in its wall of ${describeWithIndex(solid)}?`,
      ]),
      hint: 'Index times wavelength is the same in every medium: it is the wavelength in a vacuum.',
      unknownId: 'wavelength2Nm',
      values: { n1, wavelength1Nm, n2 },
      mistakes: [
        createInvertedRatioMistake((wavelength1Nm * n2) / n1),
        createConstantWavelengthMistake(wavelength1Nm),
        createAirIndexMistake(wavelength1Nm / n2),
      ],
    };
  },
  index({ pickItem, pickMedium }) {
    const { name, wavelengthNm } = pickItem(LIGHT_SOURCES);
    const { refractiveIndex } = pickMedium(MATERIAL_IDS);
    const wavelength2Nm = Math.round(computeWavelengthInMedium(wavelengthNm, refractiveIndex));
    return {
      question: pickItem([
        `Light from ${name} has a wavelength of ${wavelengthNm} nm in air and ${wavelength2Nm} nm inside a sample. Find the sample’s refractive index.`,
        `What refractive index would shorten light of ${wavelengthNm} nm in air to ${wavelength2Nm} nm?`,
      ]),
      hint: 'The index is the factor by which the wavelength shrinks.',
      unknownId: 'n2',
      values: { n1: AIR_INDEX, wavelength1Nm: wavelengthNm, wavelength2Nm },
      mistakes: [createInvertedIndexMistake(wavelength2Nm / wavelengthNm)],
    };
  },
});
