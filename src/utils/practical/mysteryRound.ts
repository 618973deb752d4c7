import type { Medium } from '../../types/material';
import type { Reading } from './readings';

/** Clear liquids and solids that a student has heard of, spread over the range of indices. */
export const MYSTERY_MATERIAL_IDS = [
  'ice',
  'water',
  'ethanol',
  'fluorite',
  'olive-oil',
  'acrylic',
  'crown-glass',
  'quartz',
  'polycarbonate',
  'flint-glass',
  'sapphire',
  'zircon',
  'cubic-zirconia',
  'diamond',
] as const;

export interface MysteryRound {
  medium: Medium;
  /** By ascending angle of incidence, with at most one reading for each. */
  readings: readonly Reading[];
  /** The index that the student entered. The medium is hidden while this is null. */
  answer: number | null;
}

export type RoundEvent =
  | { type: 'started'; medium: Medium }
  | { type: 'readingRecorded'; reading: Reading }
  | { type: 'readingRemoved'; reading: Reading }
  | { type: 'answered'; refractiveIndex: number };

export function createRound(medium: Medium): MysteryRound {
  return { medium, readings: [], answer: null };
}

function removeReading(readings: readonly Reading[], { incidenceDeg }: Reading): Reading[] {
  return readings.filter(reading => reading.incidenceDeg !== incidenceDeg);
}

export function reduceRound(round: MysteryRound, event: RoundEvent): MysteryRound {
  switch (event.type) {
    case 'started':
      return createRound(event.medium);
    case 'readingRecorded': {
      const readings = [...removeReading(round.readings, event.reading), event.reading];
      readings.sort((first, second) => first.incidenceDeg - second.incidenceDeg);
      return { ...round, readings };
    }
    case 'readingRemoved':
      return { ...round, readings: removeReading(round.readings, event.reading) };
    case 'answered':
      return { ...round, answer: event.refractiveIndex };
  }
}

/** Never returns `previousMaterialId`. `randomValue` is in [0, 1). */
export function pickMysteryMaterialId(
  randomValue: number,
  previousMaterialId: string | null,
): string {
  const candidateIds = MYSTERY_MATERIAL_IDS.filter(id => id !== previousMaterialId);
  return candidateIds[Math.floor(randomValue * candidateIds.length)] ?? MYSTERY_MATERIAL_IDS[0];
}
