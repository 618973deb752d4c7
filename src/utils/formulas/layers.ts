export const LAYER_NUMBERS = [1, 2, 3] as const;

export type LayerNumber = (typeof LAYER_NUMBERS)[number];

export interface Layer {
  layerNumber: LayerNumber;
  refractiveIndex: number;
  depth: number;
}

/** Returns the layers for which `values` has both `n<number>` and `depth<number>`, top first. */
export function readLayers(values: Partial<Record<string, number>>): Layer[] {
  return LAYER_NUMBERS.flatMap(layerNumber => {
    const refractiveIndex = values[`n${layerNumber}`];
    const depth = values[`depth${layerNumber}`];
    return refractiveIndex === undefined || depth === undefined
      ? []
      : { layerNumber, refractiveIndex, depth };
  });
}
