import type { KnownMistake } from '../../../types/practice';
import { asinDeg, sinDeg, tanDeg } from '../../math/angles';
import { formatAngle } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { computeBrewsterAngle } from '../../optics/fresnel';
import { AIR_INDEX } from '../../optics/snell';
import {
  listRadiansMistakes,
  defineMistake,
  createInvertedIndexMistake,
  createSurfaceAngleMistake,
  createSwappedIndicesMistake,
} from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, GEM_IDS, GLASS_IDS, MATERIAL_IDS, SOLID_IDS } from '../problemMedia';

const createCriticalAngleMistake = defineMistake(
  'That is the critical angle’s formula',
  'A sine gives the angle at which total internal reflection begins. Brewster’s angle comes from a tangent.',
);

const createInverseTangentMistake = defineMistake(
  'The inverse tangent is missing',
  'That is the tangent of the angle, not yet the angle. Apply tan⁻¹ to it, with your calculator set to degrees.',
);

/** `n1` is below `n2`. */
function listAngleMistakes(n1: number, n2: number): KnownMistake[] {
  return [
    createCriticalAngleMistake(asinDeg(n1 / n2)),
    createSwappedIndicesMistake(computeBrewsterAngle(n2, n1)),
    createSurfaceAngleMistake(90 - computeBrewsterAngle(n1, n2)),
    ...listRadiansMistakes(Math.atan(n2 / n1)),
    createInverseTangentMistake(n2 / n1),
  ];
}

export const BREWSTER_TEMPLATES = createNumericTemplates('brewster', {
  angleInAir({ pickItem, pickMedium }) {
    const medium = pickMedium(MATERIAL_IDS);
    return {
      question: pickItem([
        `Sunlight reflects off a smooth surface of ${describeWithIndex(medium)}. At what angle of incidence is the reflection completely polarised?`,
        `A photographer uses a polarising filter to remove all the glare from a flat surface of ${describeWithIndex(medium)}. At what angle to the normal must the camera look?`,
      ]),
      hint: 'This is Brewster’s angle, at which the reflected and refracted rays are perpendicular. The light starts in air.',
      unknownId: 'brewsterAngleDeg',
      values: { n1: AIR_INDEX, n2: medium.refractiveIndex },
      mistakes: listAngleMistakes(AIR_INDEX, medium.refractiveIndex),
    };
  },
  angleInLiquid({ pickItem, pickMedium }) {
    const liquid = pickMedium(['water', 'sea-water', 'ethanol']);
    const glass = pickMedium(GLASS_IDS);
    return {
      question: pickItem([
        `A lamp in a tank of ${describeWithIndex(liquid)} shines on a plate of ${describeWithIndex(glass)} at the bottom. Find Brewster’s angle for that reflection.`,
        `Light travelling in ${describeWithIndex(liquid)} reflects off ${describeWithIndex(glass)} and is completely polarised. What is its angle of incidence?`,
      ]),
      hint: 'The light starts in the liquid, so the liquid’s index is n₁.',
      unknownId: 'brewsterAngleDeg',
      values: { n1: liquid.refractiveIndex, n2: glass.refractiveIndex },
      mistakes: listAngleMistakes(liquid.refractiveIndex, glass.refractiveIndex),
    };
  },
  index({ pickItem, pickMedium }) {
    const { refractiveIndex } = pickMedium([...SOLID_IDS, ...GEM_IDS]);
    const brewsterAngleDeg = roundToDecimals(computeBrewsterAngle(AIR_INDEX, refractiveIndex), 1);
    const angle = formatAngle(brewsterAngleDeg, 1);
    return {
      question: pickItem([
        `Light reflected from a polished sample in air is completely polarised when the angle of incidence is ${angle}. Find the sample’s refractive index.`,
        `Seen through a polarising filter, the reflection in a clear plate vanishes at ${angle} from the normal. The plate is in air. What is its refractive index?`,
      ]),
      hint: 'The angle given is Brewster’s angle. Rearrange for n₂.',
      unknownId: 'n2',
      values: { n1: AIR_INDEX, brewsterAngleDeg },
      mistakes: [
        createCriticalAngleMistake(1 / sinDeg(brewsterAngleDeg)),
        createInvertedIndexMistake(1 / tanDeg(brewsterAngleDeg)),
        createSurfaceAngleMistake(tanDeg(90 - brewsterAngleDeg)),
        ...listRadiansMistakes(Math.tan(brewsterAngleDeg)),
      ],
    };
  },
});
