// Conversions between a simulation and the record that stores it.
import type { Material, Medium, MediumSnapshot } from '../../types/material';
import type { SetupState } from '../../types/records';
import type { AnswerMode } from '../../types/scene';
import type { InputChanges, Simulation } from '../../types/simulation';
import { createMaterialMedium } from '../materials/media';
import { ANSWER_MODES, getStricterAnswerMode } from '../simulations/definition/answers';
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

/** Returns the inputs of `setup` as they are stored, without defaults or limits. */
export function decodeSetup(setup: SetupState, materialsById: MaterialsById): InputChanges {
  const { setupCodec } = getDefinition(setup.experimentId);
  return setupCodec.decode(setup, snapshot => restoreMedium(snapshot, materialsById));
}

export function restoreSimulation(setup: SetupState, materialsById: MaterialsById): Simulation {
  return getDefinition(setup.experimentId).createSimulation(decodeSetup(setup, materialsById));
}

/** Lists the media of `setup` without the cost of restoring its other inputs. */
export function listSetupMedia(setup: SetupState, materialsById: MaterialsById): Medium[] {
  const media: Medium[] = [];
  getDefinition(setup.experimentId).setupCodec.decode(setup, snapshot => {
    const medium = restoreMedium(snapshot, materialsById);
    media.push(medium);
    return medium;
  });
  return media;
}

export function getSetupAnswerMode({ values }: SetupState): AnswerMode {
  return ANSWER_MODES.find(mode => mode === values.answerMode) ?? 'all';
}

export function setSetupAnswerMode<State extends SetupState>(
  setup: State,
  answerMode: AnswerMode,
): State {
  return { ...setup, values: { ...setup.values, answerMode } };
}

/** Makes `setup` hide at least what `answerMode` hides. */
export function hideSetupAnswers<State extends SetupState>(
  setup: State,
  answerMode: AnswerMode,
): State {
  return setSetupAnswerMode(setup, getStricterAnswerMode(answerMode, getSetupAnswerMode(setup)));
}
