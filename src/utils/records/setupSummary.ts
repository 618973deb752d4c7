import type { Medium } from '../../types/material';
import type { AnglePrecision } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { EXPERIMENTS } from '../simulations/registry/experiments';
import { getMediumLabel } from '../materials/media';
import { formatIndex, formatInputAngle } from '../text/formatting';
import { expandUnits } from '../text/speech';
import { joinWithAnd } from '../text/text';
import type { MaterialsById } from './setupState';

const PART_SEPARATOR = ' · ';
const MEDIA_SEPARATOR = ' → ';

/** Adds the saved index and a mark when the material no longer has the saved figures. */
function summarizeMedium(medium: Medium, materialsById: MaterialsById): string {
  const label = getMediumLabel(medium);
  if (medium.materialId === null) {
    return label;
  }
  const material = materialsById.get(medium.materialId);
  if (material?.nD === medium.refractiveIndex && material.cauchyB === medium.cauchyB) {
    return label;
  }
  const mark = material === undefined ? '(material removed)' : '(material changed)';
  return `${label}, ${formatIndex(medium.refractiveIndex)} ${mark}`;
}

function listSummaryParts(
  simulation: Simulation,
  materialsById: MaterialsById,
  precision: AnglePrecision,
): string[] {
  switch (simulation.kind) {
    case 'boundary': {
      const { topMedium, bottomMedium, incidenceDeg } = simulation.inputs;
      const media = [topMedium, bottomMedium].map(medium => summarizeMedium(medium, materialsById));
      return ['Lab', media.join(MEDIA_SEPARATOR), formatInputAngle(incidenceDeg, precision)];
    }
    case 'prism': {
      const { medium, apexDeg } = simulation.inputs;
      return ['Prism', summarizeMedium(medium, materialsById), formatInputAngle(apexDeg, 0)];
    }
    case 'experiment': {
      const { name, sliders } = EXPERIMENTS[simulation.experimentId];
      const media = Object.values(simulation.inputs.media);
      const labels = new Set(media.map(medium => summarizeMedium(medium, materialsById)));
      const angles = sliders
        .filter(slider => slider.unit === '°')
        .flatMap(slider => simulation.inputs.values[slider.key] ?? [])
        .map(angleDeg => formatInputAngle(angleDeg, precision));
      return ['Lab', name, joinWithAnd([...labels]), ...angles];
    }
  }
}

/** Returns the line under a set-up's name: "Lab · Air → Water · 30.0°". */
export function summarizeSimulation(
  simulation: Simulation,
  materialsById: MaterialsById,
  precision: AnglePrecision,
): string {
  return listSummaryParts(simulation, materialsById, precision).join(PART_SEPARATOR);
}

export function formatSpokenSummary(summary: string): string {
  return expandUnits(summary.replaceAll(PART_SEPARATOR, ', ').replace(MEDIA_SEPARATOR, ' to '));
}
