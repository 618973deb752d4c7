import type { Material } from '../../types/material';
import { COMMON_MATERIAL_IDS } from '../materials/materialGroups';
import { roundToDecimals } from '../math/rounding';
import type { IndexResult } from './analyzeReadings';
import { getReportedUncertainty } from './resultText';

/** Clear liquids and solids that a student has heard of, spread over the range of indices. */
export const FAMILIAR_MATERIAL_IDS = [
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

const CANDIDATE_IDS = [...FAMILIAR_MATERIAL_IDS, 'fused-silica', 'borosilicate-glass'];
const MAX_MATCH_COUNT = 4;
/** Samples of one material differ by about this much, however small the standard error is. */
const MIN_TOLERANCE = 0.01;
/** For a result without an uncertainty: about the effect of half a degree on one reading. */
const SINGLE_READING_TOLERANCE = 0.03;

/** Returns the materials within two standard errors: the most common first, then the nearest. */
export function findMatchingMaterials(
  result: IndexResult,
  materialsById: ReadonlyMap<string, Material>,
): Material[] {
  const uncertainty = getReportedUncertainty(result);
  const tolerance =
    uncertainty === null ? SINGLE_READING_TOLERANCE : Math.max(MIN_TOLERANCE, 2 * uncertainty);
  const getDistance = ({ nD }: Material): number => Math.abs(nD - result.refractiveIndex);
  const getRank = ({ id }: Material): number => (COMMON_MATERIAL_IDS.includes(id) ? 0 : 1);
  return CANDIDATE_IDS.flatMap(id => materialsById.get(id) ?? [])
    .filter(material => getDistance(material) <= tolerance)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || getDistance(first) - getDistance(second),
    )
    .slice(0, MAX_MATCH_COUNT);
}

/** Returns the signed difference as a percentage of `acceptedValue`, to one decimal. */
export function computePercentDifference(value: number, acceptedValue: number): number {
  return roundToDecimals((100 * (value - acceptedValue)) / acceptedValue, 1);
}
