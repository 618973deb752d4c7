import type { NumberRange, SimulationInputs, SliderRange } from '../../../types/simulation';
import {
  computeImageSlope,
  computeMaxClearance,
  createAirLayer,
  measureClearance,
  type AirLayer,
  type AirRay,
} from '../../optics/mirage';

export const TREE_DISTANCE_M = 800;
export const TREE_HEIGHT_M = 2;
export const TEMPERATURE_RANGE: SliderRange = { min: -15, max: 60, step: 1 };
/** The eye is always on the cooler side of the layer. */
export const EYE_HEIGHT_RANGE: SliderRange = { min: 0.9, max: 2.1, step: 0.05 };

export type MirageValues = Record<'roadTemperatureC' | 'eyeHeightM', number>;

export interface MirageImage {
  /** An inferior image is below the tree, and a superior image is above it. */
  kind: 'inferior' | 'superior';
  /** The heights on the tree, in meters, whose light the layer turns into the eye. */
  imagedRange: NumberRange;
}

export interface MirageModel extends SimulationInputs<MirageValues, never> {
  layer: AirLayer;
  image: MirageImage | null;
  /** Beyond this distance, turned light hides the road. Null when the road is seen up to the tree. */
  wetDistanceM: number | null;
}

function findImage(layer: AirLayer, eyeHeightM: number): MirageImage | null {
  const { coolEdgeHeightM, warmDirection } = layer;
  const reachM = computeMaxClearance(layer, TREE_DISTANCE_M) - measureClearance(layer, eyeHeightM);
  const limitsM = [coolEdgeHeightM, coolEdgeHeightM - warmDirection * Math.max(0, reachM)];
  const min = Math.max(0, Math.min(...limitsM));
  const max = Math.min(TREE_HEIGHT_M, Math.max(...limitsM));
  const kind = warmDirection > 0 ? 'superior' : 'inferior';
  return min < max ? { kind, imagedRange: { min, max } } : null;
}

export function traceMirage(inputs: SimulationInputs<MirageValues, never>): MirageModel {
  const { roadTemperatureC, eyeHeightM } = inputs.values;
  const layer = createAirLayer(roadTemperatureC);
  const wetDistanceM = eyeHeightM / layer.maxSlope;
  const looksWet = layer.warmDirection < 0 && wetDistanceM < TREE_DISTANCE_M;
  return {
    ...inputs,
    layer,
    image: findImage(layer, eyeHeightM),
    wetDistanceM: looksWet ? wetDistanceM : null,
  };
}

/** Returns the turned ray to the eye from `heightM`, which must be in the image's `imagedRange`. */
export function aimRayAtEye({ layer, values }: MirageModel, heightM: number): AirRay {
  const clearanceM = measureClearance(layer, heightM) + measureClearance(layer, values.eyeHeightM);
  return { startHeightM: heightM, slope: computeImageSlope(layer, clearanceM, TREE_DISTANCE_M) };
}

/** Returns the height at the tree's distance from which the light of `heightM` seems to come. */
export function computeApparentHeight(model: MirageModel, heightM: number): number {
  const offsetM = aimRayAtEye(model, heightM).slope * TREE_DISTANCE_M;
  return model.values.eyeHeightM + model.layer.warmDirection * offsetM;
}
