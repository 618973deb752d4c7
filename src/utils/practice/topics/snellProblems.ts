import type { KnownMistake } from '../../../types/practice';
import { asinDeg, cosDeg, sinDeg } from '../../math/angles';
import { describeMedium } from '../../materials/media';
import { formatAngle } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { AIR_INDEX, computeRefractionAngle, computeRefractionSine } from '../../optics/snell';
import {
  listRadiansMistakes,
  defineMistake,
  createInvertedIndexMistake,
  createSurfaceAngleMistake,
  createInverseSineMistake,
  createSwappedIndicesMistake,
} from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, GEM_IDS, LIQUID_IDS, SOLID_IDS, WATER_IDS } from '../problemMedia';

const createAngleRatioMistake = defineMistake(
  'That is a ratio of angles',
  'Snell’s law relates the sines of the angles, not the angles themselves. Take the sine first.',
);

/** Lists the wrong angles for a ray at `knownDeg` in `knownIndex` that continues in `otherIndex`. */
function listAngleMistakes(
  knownIndex: number,
  otherIndex: number,
  knownDeg: number,
): KnownMistake[] {
  const sine = computeRefractionSine(knownIndex, otherIndex, knownDeg);
  return [
    createSwappedIndicesMistake(asinDeg(computeRefractionSine(otherIndex, knownIndex, knownDeg))),
    createAngleRatioMistake((knownDeg * knownIndex) / otherIndex),
    createSurfaceAngleMistake(
      asinDeg(computeRefractionSine(knownIndex, otherIndex, 90 - knownDeg)),
    ),
    createSurfaceAngleMistake(90 - asinDeg(sine)),
    createInverseSineMistake(sine),
    ...listRadiansMistakes(Math.asin(sine)),
    ...listRadiansMistakes(Math.asin((knownIndex * Math.sin(knownDeg)) / otherIndex)),
  ];
}

export const SNELL_TEMPLATES = createNumericTemplates('snell', {
  refractionFromAir({ pickItem, pickMedium, pickNumber }) {
    const medium = pickMedium([...SOLID_IDS, ...GEM_IDS]);
    const theta1 = pickNumber(20, 70);
    return {
      question: pickItem([
        `A laser beam in air strikes a polished piece of ${describeWithIndex(medium)} at ${theta1}° to the normal. Find the angle of refraction.`,
        `A ray of sunlight falls on a flat face of ${describeWithIndex(medium)} with an angle of incidence of ${theta1}°. At what angle to the normal does it travel inside?`,
      ]),
      hint: 'The light slows down, so it bends towards the normal. Find sin θ₂ first, then take the inverse sine.',
      unknownId: 'theta2',
      values: { n1: AIR_INDEX, theta1, n2: medium.refractiveIndex },
      mistakes: listAngleMistakes(AIR_INDEX, medium.refractiveIndex, theta1),
    };
  },
  refractionBetweenMaterials({ pickItem, pickMedium, pickNumber }) {
    const solid = pickMedium(SOLID_IDS);
    const liquid = pickMedium(LIQUID_IDS);
    const theta1 = pickNumber(20, 52);
    return {
      question: pickItem([
        `A block of ${describeWithIndex(solid)} lies in a tank of ${describeWithIndex(liquid)}. A ray inside the block meets its surface at ${theta1}° to the normal. At what angle to the normal does it enter the liquid?`,
        `Light passes from ${describeWithIndex(solid)} into ${describeWithIndex(liquid)}. The angle of incidence is ${theta1}°. What is the angle of refraction?`,
      ]),
      hint: `The light starts in the ${describeMedium(solid)}, so that index is n₁. Neither medium is air, so both indices stay in the equation.`,
      unknownId: 'theta2',
      values: { n1: solid.refractiveIndex, theta1, n2: liquid.refractiveIndex },
      mistakes: listAngleMistakes(solid.refractiveIndex, liquid.refractiveIndex, theta1),
    };
  },
  incidence({ pickItem, pickMedium, pickNumber }) {
    const water = pickMedium(WATER_IDS);
    const theta2 = pickNumber(15, 44);
    return {
      question: pickItem([
        `A diver in calm ${describeWithIndex(water)} sees the Sun at ${theta2}° from the vertical. How far from the vertical is the Sun really?`,
        `A torch beam enters ${describeWithIndex(water)} from the air and continues at ${theta2}° to the normal. What was its angle of incidence?`,
      ]),
      hint: 'You know the angle in the water, which is θ₂. The angle in the air must be larger.',
      unknownId: 'theta1',
      values: { n1: AIR_INDEX, n2: water.refractiveIndex, theta2 },
      mistakes: listAngleMistakes(water.refractiveIndex, AIR_INDEX, theta2),
    };
  },
  index({ pickItem, pickMedium, pickNumber }) {
    const theta1 = pickNumber(30, 70, 5);
    const { refractiveIndex } = pickMedium(SOLID_IDS);
    const theta2 = roundToDecimals(computeRefractionAngle(AIR_INDEX, refractiveIndex, theta1), 1);
    return {
      question: pickItem([
        `A student shines a ray from air into a clear block. The angle of incidence is ${theta1}° and the angle of refraction is ${formatAngle(theta2, 1)}. Find the block’s refractive index.`,
        `On entering an unlabelled sample from the air, a ray turns from ${theta1}° to ${formatAngle(theta2, 1)}, both measured from the normal. What is the sample’s refractive index?`,
      ]),
      hint: 'Rearrange Snell’s law for n₂. The ray bends towards the normal, so expect an index above 1.',
      unknownId: 'n2',
      values: { n1: AIR_INDEX, theta1, theta2 },
      mistakes: [
        createInvertedIndexMistake(sinDeg(theta2) / sinDeg(theta1)),
        createAngleRatioMistake(theta1 / theta2),
        createSurfaceAngleMistake(cosDeg(theta1) / cosDeg(theta2)),
        ...listRadiansMistakes(Math.sin(theta1) / Math.sin(theta2)),
      ],
    };
  },
});
