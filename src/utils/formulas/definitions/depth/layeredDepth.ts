import type { Choices } from '../../../../types/calculator';
import type { KnownValues, Solver, Variable } from '../../../../types/formula';
import { sumValues } from '../../../math/collections';
import { addWithCancellation } from '../../../math/rounding';
import { LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createLayeredDepthDiagram } from '../../diagrams/depthDiagrams';
import { LAYER_NUMBERS, readLayers, type Layer, type LayerNumber } from '../../layers';
import { createDirectSolution, createPositiveSolution } from '../../solutions';
import { formatTex } from '../../steps';
import { createIndexVariable } from '../../variables';
import { createApparentDepth, createDepth, createShift, deriveShift } from './depthQuantities';

type LayerId = `n${LayerNumber}` | `depth${LayerNumber}`;
type LayerSolver = Solver<LayerId | 'apparentDepth', LayerId>;

function createLayerVariables(layerNumber: LayerNumber, choices: Choices): Variable<LayerId>[] {
  const indexId = `n${layerNumber}` as const;
  const depthId = `depth${layerNumber}` as const;
  const isOptional = layerNumber > 1;
  return [
    {
      ...createIndexVariable(indexId, `n_${layerNumber}`, 'index'),
      isOptional,
      partnerId: depthId,
    },
    {
      ...createDepth(depthId, `d_${layerNumber}`, 'depth', choices),
      isOptional,
      partnerId: indexId,
    },
  ];
}

/** Returns the sum of the apparent depths of `layers`, and the notation of each. */
function sumLayers(layers: readonly Layer[]): [sum: number, notations: string[]] {
  return [
    sumValues(layers.map(({ depth, refractiveIndex }) => depth / refractiveIndex)),
    layers.map(({ layerNumber }) => formatTex`\frac{d_${layerNumber}}{n_${layerNumber}}`),
  ];
}

/** Returns the apparent depth of the one layer that `values` does not give in full. */
function subtractOtherLayers(
  values: KnownValues<'apparentDepth'>,
): [depth: number, notation: string] {
  const [sum, notations] = sumLayers(readLayers(values));
  const notation = notations.length === 0 ? 'd_{app}' : `(d_{app} − ${notations.join(' − ')})`;
  return [addWithCancellation(values.apparentDepth, -sum), notation];
}

// `partnerId` guarantees the other value of the unknown's layer, so the defaults below are unused.

function createIndexSolver(layerNumber: LayerNumber): LayerSolver {
  return (values, context) => {
    const [apparentDepth, notation] = subtractOtherLayers(values);
    const refractiveIndex = (values[`depth${layerNumber}`] ?? 0) / apparentDepth;
    return createPositiveSolution(refractiveIndex, `d_${layerNumber} / ${notation}`, context);
  };
}

function createDepthSolver(layerNumber: LayerNumber): LayerSolver {
  return (values, context) => {
    const [apparentDepth, notation] = subtractOtherLayers(values);
    const depth = (values[`n${layerNumber}`] ?? 0) * apparentDepth;
    return createPositiveSolution(depth, `n_${layerNumber} · ${notation}`, context);
  };
}

const model = defineModel<LayerId | 'apparentDepth', LayerId>({
  equation: formatTex`d_{app} = \frac{d_1}{n_1} + \frac{d_2}{n_2}`,
  note: 'Seen from straight above, in air',
  getVariables: choices => [
    ...LAYER_NUMBERS.flatMap(layerNumber => createLayerVariables(layerNumber, choices)),
    createApparentDepth(choices),
  ],
  getOutputs: choices => [createShift(choices)],
  solvers: {
    n1: createIndexSolver(1),
    depth1: createDepthSolver(1),
    n2: createIndexSolver(2),
    depth2: createDepthSolver(2),
    apparentDepth(values, context) {
      const [sum, notations] = sumLayers(readLayers(values));
      return createDirectSolution(sum, notations.join(' + '), context);
    },
  },
  deriveOutputs(values, context) {
    const realDepths = readLayers(values).map(({ depth }) => depth);
    return deriveShift(realDepths, values.apparentDepth, context);
  },
});

export const layeredDepth = defineFormula({
  id: 'layeredDepth',
  name: 'Depth in layers',
  shortName: 'Layers',
  description: 'Through up to three media',
  keywords: 'apparent oil water liquids immiscible slabs vessel beaker tank composite shift',
  choices: [LENGTH_UNIT],
  example: {
    question: '4 cm of oil (1.47) floats on 6 cm of water. How deep does the bottom look?',
    solveFor: 'apparentDepth',
    values: { n1: 1.47, depth1: 4, n2: 1.333, depth2: 6 },
  },
  getModel: () => model,
  createDiagram: createLayeredDepthDiagram,
});
