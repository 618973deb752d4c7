import type { MediumTint } from '../../types/scene';
import { describeBoundary } from '../simulations/boundary/describeBoundary';
import type { BoundaryDiagram, DiagramMedium } from '../simulations/boundary/boundaryDiagram';
import { describeMedium, getMediumLabel } from '../materials/media';
import { solveBoundary } from '../optics/boundary';
import { AIR_INDEX } from '../optics/snell';
import type { MysteryRound } from './mysteryRound';

const AIR: DiagramMedium = { category: 'Gas', refractiveIndex: AIR_INDEX, label: 'Air' };

/** A tint normally shows category and index, so every hidden medium has this one. */
const HIDDEN_TINT: MediumTint = { category: null, refractiveIndex: 1.5 };

function createBottomMedium({ medium, answer }: MysteryRound): DiagramMedium {
  const { category, refractiveIndex } = medium;
  return answer === null
    ? { ...HIDDEN_TINT, label: getMediumLabel({ ...medium, name: 'Unknown' }) }
    : { category, refractiveIndex, label: getMediumLabel(medium) };
}

export function createMysteryDiagram(
  round: MysteryRound,
  incidenceDeg: number,
  precision: number,
): BoundaryDiagram {
  return {
    result: solveBoundary(AIR_INDEX, round.medium.refractiveIndex, incidenceDeg),
    top: AIR,
    bottom: createBottomMedium(round),
    precision,
    hasSource: true,
  };
}

export function describeMystery({ medium, answer }: MysteryRound, incidenceDeg: number): string {
  const result = solveBoundary(AIR_INDEX, medium.refractiveIndex, incidenceDeg);
  return describeBoundary(
    result,
    'air',
    answer === null ? 'an unknown material' : describeMedium(medium),
  );
}
