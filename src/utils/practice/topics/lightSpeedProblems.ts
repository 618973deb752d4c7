import { formatFixed, SPEED_UNIT, SPEED_UNIT_FACTOR } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { SPEED_OF_LIGHT } from '../../optics/waves';
import { defineMistake, createInvertedIndexMistake } from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, MATERIAL_IDS } from '../problemMedia';

/** In the formula's unit of 10⁸ m/s. */
const VACUUM_SPEED = SPEED_OF_LIGHT / SPEED_UNIT_FACTOR;

const createMultiplicationMistake = defineMistake(
  'You multiplied c by n',
  'That is faster than light in a vacuum. A material slows light down, so a higher index must give a lower speed.',
);

const createVacuumSpeedMistake = defineMistake(
  'That is the speed in a vacuum',
  'Inside a material light is slower, by the factor that the index gives.',
);

export const LIGHT_SPEED_TEMPLATES = createNumericTemplates('lightSpeed', {
  speed({ pickItem, pickMedium }) {
    const medium = pickMedium(MATERIAL_IDS);
    const { refractiveIndex } = medium;
    return {
      question: pickItem([
        `How fast does yellow light travel in ${describeWithIndex(medium)}?`,
        `Light from a sodium lamp passes from the air into ${describeWithIndex(medium)}. To what speed does it slow?`,
        `Find the speed at which the crests of a light wave move through ${describeWithIndex(medium)}.`,
      ]),
      hint: 'The index says how many times slower light is in the material than in a vacuum.',
      unknownId: 'lightSpeed',
      values: { refractiveIndex },
      mistakes: [
        createMultiplicationMistake(VACUUM_SPEED * refractiveIndex),
        createVacuumSpeedMistake(VACUUM_SPEED),
      ],
    };
  },
  index({ pickItem, pickMedium }) {
    const lightSpeed = roundToDecimals(VACUUM_SPEED / pickMedium(MATERIAL_IDS).refractiveIndex, 2);
    const speed = `${formatFixed(lightSpeed, 2)} ${SPEED_UNIT}`;
    return {
      question: pickItem([
        `Light travels through a transparent sample at ${speed}. What is the sample’s refractive index?`,
        `On entering an unknown material, a laser beam slows to ${speed}. Find the material’s refractive index.`,
      ]),
      hint: 'The index compares the speed in a vacuum with the speed in the material. The powers of ten cancel.',
      unknownId: 'refractiveIndex',
      values: { lightSpeed },
      mistakes: [createInvertedIndexMistake(lightSpeed / VACUUM_SPEED)],
    };
  },
});
