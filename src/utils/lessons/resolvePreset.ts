import type { BoundaryPreset, SimulationPreset } from '../../types/lesson';
import type { MediumLookup } from '../../types/lessonFigure';
import type { BoundaryInputs, Simulation } from '../../types/simulation';
import { createBoundaryInputs } from '../simulations/boundary/boundaryInputs';
import { createPrismInputs } from '../simulations/prism/prismInputs';

function resolveBoundaryPreset(preset: BoundaryPreset, getMedium: MediumLookup): BoundaryInputs {
  const defaults = createBoundaryInputs(
    getMedium(preset.topMaterialId),
    getMedium(preset.bottomMaterialId),
    preset.incidenceDeg,
  );
  return {
    ...defaults,
    wavelengthNm: preset.wavelengthNm ?? defaults.wavelengthNm,
    polarization: preset.polarization ?? defaults.polarization,
    options: { ...defaults.options, ...preset.options },
  };
}

/** Returns a simulation with every input set, so that loading it leaves nothing of the last one. */
export function resolvePreset(preset: SimulationPreset, getMedium: MediumLookup): Simulation {
  switch (preset.kind) {
    case 'boundary':
      return { kind: 'boundary', inputs: resolveBoundaryPreset(preset, getMedium) };
    case 'prism': {
      const { materialId, apexDeg, entryDeg } = preset;
      const defaults = createPrismInputs(getMedium(materialId), apexDeg, entryDeg);
      const options = { ...defaults.options, ...preset.options };
      return { kind: 'prism', inputs: { ...defaults, options } };
    }
    case 'experiment': {
      const { experimentId, values, materialIds } = preset;
      const media = Object.fromEntries(
        Object.entries(materialIds).map(([mediumId, materialId]) => [
          mediumId,
          getMedium(materialId),
        ]),
      );
      return { kind: 'experiment', experimentId, inputs: { values, media } };
    }
  }
}
