import type { KnownMistake } from '../../../types/practice';
import { SPEED_OF_LIGHT } from '../../optics/waves';
import { defineMistake } from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, WATER_IDS } from '../problemMedia';

/** In m/ns, which equals km/µs. */
const VACUUM_SPEED = SPEED_OF_LIGHT / 1e9;

const createMultiplicationMistake = defineMistake(
  'You multiplied c by n',
  'That makes light faster in the material than in a vacuum. It is slower there, so divide instead.',
);

const createMissingIndexMistake = defineMistake(
  'The index is missing',
  'That would be right in a vacuum. Find the speed in the material first.',
);

function listTimeMistakes(pathLength: number, refractiveIndex: number): KnownMistake[] {
  const time = pathLength / VACUUM_SPEED;
  return [createMultiplicationMistake(time / refractiveIndex), createMissingIndexMistake(time)];
}

export const TRAVEL_TIME_TEMPLATES = createNumericTemplates('travelTime', {
  timeInWater({ pickItem, pickMedium, pickNumber }) {
    const water = pickMedium(WATER_IDS);
    const { refractiveIndex } = water;
    const pathLength = pickNumber(5, 50);
    return {
      question: pickItem([
        `Two divers are ${pathLength} m apart in ${describeWithIndex(water)}. How many nanoseconds does light from one diver’s torch take to reach the other?`,
        `A lamp lies under ${pathLength} m of ${describeWithIndex(water)}. How many nanoseconds does its light need to travel straight up to the surface?`,
      ]),
      hint: 'Find the speed in the water, then divide the distance by it. A nanosecond is 10⁻⁹ s.',
      unknownId: 'travelTime',
      values: { refractiveIndex, pathLength },
      mistakes: listTimeMistakes(pathLength, refractiveIndex),
    };
  },
  timeInFibre({ pickItem, pickMedium, pickNumber }) {
    const glass = pickMedium(['fused-silica']);
    const { refractiveIndex } = glass;
    const pathLength = pickNumber(4, 90, 2);
    return {
      question: pickItem([
        `Two towns are linked by ${pathLength} km of optical fibre made of ${describeWithIndex(glass)}. How many microseconds does light take to travel along its axis?`,
        `An engineer delays a beam by sending it through ${pathLength} km of coiled fibre made of ${describeWithIndex(glass)}. How many microseconds does the light spend in the fibre?`,
      ]),
      hint: 'Convert the length to metres and divide it by the speed in the glass. A microsecond is 10⁻⁶ s.',
      unknownId: 'travelTime',
      values: { refractiveIndex, pathLength },
      choices: { lengthUnit: 'km', timeUnit: 'µs' },
      mistakes: listTimeMistakes(pathLength, refractiveIndex),
    };
  },
  distance({ pickItem, pickMedium, pickNumber }) {
    const medium = pickMedium(['water', 'sea-water', 'ice']);
    const { refractiveIndex } = medium;
    const travelTime = pickNumber(20, 200, 5);
    const vacuumDistance = VACUUM_SPEED * travelTime;
    return {
      question: pickItem([
        `How many metres does light travel through ${describeWithIndex(medium)} in ${travelTime} ns?`,
        `A sensor deep in ${describeWithIndex(medium)} detects a flash ${travelTime} ns after it was made. How many metres away was the flash?`,
      ]),
      hint: 'Distance is speed times time, with the speed in the material. A nanosecond is 10⁻⁹ s.',
      unknownId: 'pathLength',
      values: { refractiveIndex, travelTime },
      mistakes: [
        createMultiplicationMistake(vacuumDistance * refractiveIndex),
        createMissingIndexMistake(vacuumDistance),
      ],
    };
  },
});
