import type { Medium } from '../../../types/material';
import type { MysteryRound } from '../../../types/practical';
import type { Simulation } from '../../../types/simulation';
import { createIndexMedium } from '../../materials/media';
import { boundarySimulation } from '../../simulations/boundary/boundarySimulation';
import { FAMILIAR_MATERIAL_IDS } from '../materialComparison';

/** Never returns `previousMaterialId`. `randomValue` is in [0, 1). */
export function pickMysteryMaterialId(
  randomValue: number,
  previousMaterialId: string | null,
): string {
  const candidateIds = FAMILIAR_MATERIAL_IDS.filter(id => id !== previousMaterialId);
  return candidateIds[Math.floor(randomValue * candidateIds.length)] ?? FAMILIAR_MATERIAL_IDS[0];
}

export function hasUnansweredReadings(round: MysteryRound | null): boolean {
  return round?.answer === null && round.readings.length > 0;
}

/** Keeps only the index: a category's color or an infrared mark would identify the material. */
function hideMedium({ refractiveIndex }: Medium): Medium {
  return { ...createIndexMedium(refractiveIndex), name: 'Unknown', isNeutral: true };
}

export function createMysterySimulation(
  { medium, incidenceDeg, answer }: MysteryRound,
  isAssisted: boolean,
): Simulation {
  const isRevealed = answer !== null;
  const showsAngles = isAssisted || isRevealed;
  return boundarySimulation.createSimulation({
    values: {
      incidenceDeg,
      showProtractor: !showsAngles,
      showPartialReflection: false,
      answerMode: showsAngles ? 'all' : 'rays',
    },
    media: { bottom: isRevealed ? medium : hideMedium(medium) },
  });
}
