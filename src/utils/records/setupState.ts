// Conversions between a simulation and the record that stores it.
import type { Material, Medium, MediumSnapshot } from '../../types/material';
import type { SetupState } from '../../types/records';
import type { Simulation } from '../../types/simulation';
import { createMaterialMedium } from '../materials/media';
import { getDefinition } from '../simulations/registry/simulations';

export type MaterialsById = ReadonlyMap<string, Material>;

export function createSetupState({ id, inputs }: Simulation): SetupState {
  return getDefinition(id).setupCodec.encode(inputs);
}

/** Keeps the saved figures. The name and the category follow the material while it exists. */
function restoreMedium(snapshot: MediumSnapshot, materialsById: MaterialsById): Medium {
  const { materialId, refractiveIndex, cauchyB } = snapshot;
  const material = materialId === null ? undefined : materialsById.get(materialId);
  return material === undefined
    ? { ...snapshot, category: materialId === null ? null : 'Custom', transmissionClass: 'visible' }
    : { ...createMaterialMedium(material), refractiveIndex, cauchyB };
}

export function restoreSimulation(setup: SetupState, materialsById: MaterialsById): Simulation {
  const { setupCodec, createSimulation } = getDefinition(setup.experimentId);
  return createSimulation(
    setupCodec.decode(setup, snapshot => restoreMedium(snapshot, materialsById)),
  );
}
