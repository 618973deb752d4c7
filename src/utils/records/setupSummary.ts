import type { Medium } from '../../types/material';
import type { AnglePrecision } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { getMediumLabel, hasMaterialDispersion } from '../materials/media';
import { getDefinition } from '../simulations/registry/simulations';
import { formatIndex } from '../text/formatting';
import { expandUnits } from '../text/speech';
import type { MaterialsById } from './setupState';

const PART_SEPARATOR = ' · ';
const MEDIA_SEPARATOR = ' → ';

/** Why a material is not in the library. */
type Absence = 'removed' | 'not loaded';

/** Adds the saved index and a mark when the material no longer has the saved values. */
function summarizeMedium(medium: Medium, materialsById: MaterialsById, absence: Absence): string {
  const label = getMediumLabel(medium);
  if (medium.materialId === null) {
    return label;
  }
  const material = materialsById.get(medium.materialId);
  if (material !== undefined && hasMaterialDispersion(medium, material)) {
    return label;
  }
  const mark = `(material ${material === undefined ? absence : 'changed'})`;
  return `${label}, ${formatIndex(medium.refractiveIndex)} ${mark}`;
}

/** Returns the line under a set-up's name: "Lab · Air → Water · 30.0°". */
export function summarizeSimulation(
  { id, inputs }: Simulation,
  materialsById: MaterialsById,
  precision: AnglePrecision,
  absence: Absence = 'removed',
): string {
  const parts = getDefinition(id).summarizeInputs(inputs, {
    precision,
    formatMedium: medium => summarizeMedium(medium, materialsById, absence),
  });
  return parts.join(PART_SEPARATOR);
}

export function formatSpokenSummary(summary: string): string {
  return expandUnits(summary.replaceAll(PART_SEPARATOR, ', ').replace(MEDIA_SEPARATOR, ' to '));
}
