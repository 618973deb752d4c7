// Conversions between a simulation and the flat record that stores it.
import type { Material, Medium, MediumSnapshot } from '../../types/material';
import type { BoundarySetupState, PrismSetupState, SetupState } from '../../types/records';
import type { BoundaryInputs, PrismInputs, Simulation } from '../../types/simulation';
import { createMaterialMedium } from '../materials/media';

export type MaterialsById = ReadonlyMap<string, Material>;

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convertValue: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convertValue(value)]),
  );
}

function createSnapshot({ materialId, name, refractiveIndex, cauchyB }: Medium): MediumSnapshot {
  return { materialId, name, refractiveIndex, cauchyB };
}

function createBoundaryState({
  topMedium,
  bottomMedium,
  ...controls
}: BoundaryInputs): BoundarySetupState {
  return {
    type: 'lab',
    experimentId: 'boundary',
    topMaterialId: topMedium.materialId,
    topMaterialName: topMedium.name,
    n1: topMedium.refractiveIndex,
    topCauchyB: topMedium.cauchyB,
    bottomMaterialId: bottomMedium.materialId,
    bottomMaterialName: bottomMedium.name,
    n2: bottomMedium.refractiveIndex,
    bottomCauchyB: bottomMedium.cauchyB,
    ...controls,
  };
}

function createPrismState({ medium, ...controls }: PrismInputs): PrismSetupState {
  return {
    type: 'prism',
    materialId: medium.materialId,
    materialName: medium.name,
    nD: medium.refractiveIndex,
    cauchyB: medium.cauchyB,
    ...controls,
  };
}

export function createSetupState(simulation: Simulation): SetupState {
  switch (simulation.kind) {
    case 'boundary':
      return createBoundaryState(simulation.inputs);
    case 'prism':
      return createPrismState(simulation.inputs);
    case 'experiment':
      return {
        type: 'lab',
        experimentId: simulation.experimentId,
        values: simulation.inputs.values,
        media: mapValues(simulation.inputs.media, createSnapshot),
      };
  }
}

/** Keeps the saved figures. The name and the category follow the material while it exists. */
function restoreMedium(snapshot: MediumSnapshot, materialsById: MaterialsById): Medium {
  const { materialId, refractiveIndex, cauchyB } = snapshot;
  const material = materialId === null ? undefined : materialsById.get(materialId);
  return material === undefined
    ? { ...snapshot, category: materialId === null ? null : 'Custom', transmissionClass: 'visible' }
    : { ...createMaterialMedium(material), refractiveIndex, cauchyB };
}

function restoreBoundaryInputs(
  setup: BoundarySetupState,
  materialsById: MaterialsById,
): BoundaryInputs {
  const top = {
    materialId: setup.topMaterialId,
    name: setup.topMaterialName,
    refractiveIndex: setup.n1,
    cauchyB: setup.topCauchyB,
  };
  const bottom = {
    materialId: setup.bottomMaterialId,
    name: setup.bottomMaterialName,
    refractiveIndex: setup.n2,
    cauchyB: setup.bottomCauchyB,
  };
  return {
    topMedium: restoreMedium(top, materialsById),
    bottomMedium: restoreMedium(bottom, materialsById),
    incidenceDeg: setup.incidenceDeg,
    wavelengthNm: setup.wavelengthNm,
    polarization: setup.polarization,
    options: setup.options,
  };
}

function restorePrismInputs(setup: PrismSetupState, materialsById: MaterialsById): PrismInputs {
  const { materialId, materialName, nD, cauchyB, apexDeg, entryDeg, options } = setup;
  const snapshot = { materialId, name: materialName, refractiveIndex: nD, cauchyB };
  return { medium: restoreMedium(snapshot, materialsById), apexDeg, entryDeg, options };
}

export function restoreSimulation(setup: SetupState, materialsById: MaterialsById): Simulation {
  if (setup.type === 'prism') {
    return { kind: 'prism', inputs: restorePrismInputs(setup, materialsById) };
  }
  if (setup.experimentId === 'boundary') {
    return { kind: 'boundary', inputs: restoreBoundaryInputs(setup, materialsById) };
  }
  const media = mapValues(setup.media, snapshot => restoreMedium(snapshot, materialsById));
  return {
    kind: 'experiment',
    experimentId: setup.experimentId,
    inputs: { values: setup.values, media },
  };
}
