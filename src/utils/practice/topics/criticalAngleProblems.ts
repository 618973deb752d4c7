import type { KnownMistake } from '../../../types/practice';
import { asinDeg, cosDeg, sinDeg } from '../../math/angles';
import { formatAngle } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { computeBrewsterAngle } from '../../optics/fresnel';
import { AIR_INDEX, computeCriticalAngle } from '../../optics/snell';
import {
  listRadiansMistakes,
  defineMistake,
  createInvertedIndexMistake,
  createSurfaceAngleMistake,
  createInverseSineMistake,
} from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, GEM_IDS, LIQUID_IDS, MATERIAL_IDS, SOLID_IDS } from '../problemMedia';

const createBrewsterAngleMistake = defineMistake(
  'That is Brewster’s angle',
  'A tangent gives the angle at which a reflection is polarised. The critical angle comes from a sine.',
);

const createAirIndexMistake = defineMistake(
  'That is the critical angle in air',
  'Here the second medium is a liquid, so its index takes the place of air’s.',
);

function listAngleMistakes(n1: number, n2: number): KnownMistake[] {
  return [
    createBrewsterAngleMistake(computeBrewsterAngle(n1, n2)),
    createSurfaceAngleMistake(90 - asinDeg(n2 / n1)),
    ...listRadiansMistakes(Math.asin(n2 / n1)),
    createInverseSineMistake(n2 / n1),
  ];
}

export const CRITICAL_ANGLE_TEMPLATES = createNumericTemplates('criticalAngle', {
  angleInAir({ pickItem, pickMedium }) {
    const medium = pickMedium(MATERIAL_IDS);
    return {
      question: pickItem([
        `Find the critical angle for light travelling from ${describeWithIndex(medium)} towards air.`,
        `A ray in ${describeWithIndex(medium)} meets a boundary with air. Beyond what angle of incidence does none of the light escape?`,
      ]),
      hint: 'At the critical angle the refracted ray runs along the boundary. Put a right angle for θ₂ in Snell’s law.',
      unknownId: 'criticalAngleDeg',
      values: { n1: medium.refractiveIndex, n2: AIR_INDEX },
      mistakes: listAngleMistakes(medium.refractiveIndex, AIR_INDEX),
    };
  },
  angleInLiquid({ pickItem, pickMedium }) {
    const solid = pickMedium([...SOLID_IDS, ...GEM_IDS]);
    const liquid = pickMedium(LIQUID_IDS);
    const n1 = solid.refractiveIndex;
    const n2 = liquid.refractiveIndex;
    return {
      question: pickItem([
        `A piece of ${describeWithIndex(solid)} is lowered into ${describeWithIndex(liquid)}. What is the critical angle for light inside it now?`,
        `A slab of ${describeWithIndex(solid)} is covered with ${describeWithIndex(liquid)}. Above what angle of incidence is light in the slab totally reflected at that boundary?`,
      ]),
      hint: 'The light starts in the solid and heads for the liquid. The closer the two indices, the larger the critical angle.',
      unknownId: 'criticalAngleDeg',
      values: { n1, n2 },
      mistakes: [createAirIndexMistake(asinDeg(AIR_INDEX / n1)), ...listAngleMistakes(n1, n2)],
    };
  },
  index({ pickItem, pickMedium }) {
    const exactDeg = computeCriticalAngle(pickMedium(GEM_IDS).refractiveIndex, AIR_INDEX);
    if (exactDeg === null) {
      return null;
    }
    const criticalAngleDeg = roundToDecimals(exactDeg, 1);
    const angle = formatAngle(criticalAngleDeg, 1);
    return {
      question: pickItem([
        `A jeweller measures a critical angle of ${angle} for a gemstone in air. What is the stone’s refractive index?`,
        `A ray inside a crystal meets its surface at ${angle} to the normal, and leaves into the air exactly along that surface. Find the crystal’s refractive index.`,
      ]),
      hint: 'The angle given is the critical angle, and the second medium is air. Rearrange for n₁.',
      unknownId: 'n1',
      values: { n2: AIR_INDEX, criticalAngleDeg },
      mistakes: [
        createInvertedIndexMistake(sinDeg(criticalAngleDeg)),
        createSurfaceAngleMistake(1 / cosDeg(criticalAngleDeg)),
        ...listRadiansMistakes(1 / Math.sin(criticalAngleDeg)),
      ],
    };
  },
});
