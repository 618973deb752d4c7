import type { Choices } from '../../../../types/calculator';
import type { SolverContext, Variable } from '../../../../types/formula';
import type { Solution } from '../../../../types/solution';
import { addWithCancellation } from '../../../math/rounding';
import { getLengthUnit, LENGTH_UNIT } from '../../choices';
import { defineFormula, defineModel } from '../../defineFormula';
import { createLayeredDepthDiagram } from '../../diagrams/depthDiagrams';
import { LAYER_NUMBERS, readLayers, type Layer, type LayerNumber } from '../../layers';
import { createDirectSolution, createPositiveSolution } from '../../solutions';
import { formatQuantity, formatTex } from '../../steps';
import { createIndexVariable } from '../../variables';
import { createApparentDepth, createDepth, createShift, deriveShift } from './depthQuantities';

type LayerId = `n${LayerNumber}` | `depth${LayerNumber}`;
type LayerValues = Partial<Record<LayerId, number>>;

/** A length, with its notation in symbols and in numbers. */
interface Expression {
  value: number;
  formula: string;
  substitution: string;
}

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

/** Returns the sum of the apparent depths of `layers`, whose terms are joined with `operator`. */
function sumLayers(layers: readonly Layer[], operator: string, choices: Choices): Expression {
  const unit = getLengthUnit(choices);
  return {
    value: layers.reduce((sum, { depth, refractiveIndex }) => sum + depth / refractiveIndex, 0),
    formula: layers
      .map(({ layerNumber }) => formatTex`\frac{d_${layerNumber}}{n_${layerNumber}}`)
      .join(operator),
    substitution: layers
      .map(
        layer => formatTex`\frac{${formatQuantity(layer.depth, unit)}}{${layer.refractiveIndex}}`,
      )
      .join(operator),
  };
}

/** Returns the apparent depth of the one layer that `values` does not give in full. */
function subtractOtherLayers(
  values: LayerValues & { apparentDepth: number },
  { choices, terms }: SolverContext<'apparentDepth'>,
): Expression {
  const layers = readLayers(values);
  if (layers.length === 0) {
    return { value: values.apparentDepth, formula: 'd_{app}', substitution: terms.apparentDepth };
  }
  const { value, formula, substitution } = sumLayers(layers, ' − ', choices);
  return {
    value: addWithCancellation(values.apparentDepth, -value),
    formula: `(d_{app} − ${formula})`,
    substitution: `(${terms.apparentDepth} − ${substitution})`,
  };
}

type LayerSolver = (...solverArguments: Parameters<typeof subtractOtherLayers>) => Solution;

// `partnerId` guarantees the other value of the unknown's layer, so the defaults below are unused.

function createIndexSolver(layerNumber: LayerNumber): LayerSolver {
  return (values, context) => {
    const depth = values[`depth${layerNumber}`] ?? 0;
    const { value, formula, substitution } = subtractOtherLayers(values, context);
    return createPositiveSolution(
      depth / value,
      `d_${layerNumber} / ${formula}`,
      `${formatQuantity(depth, getLengthUnit(context.choices))} / ${substitution}`,
      context,
    );
  };
}

function createDepthSolver(layerNumber: LayerNumber): LayerSolver {
  return (values, context) => {
    const refractiveIndex = values[`n${layerNumber}`] ?? 0;
    const { value, formula, substitution } = subtractOtherLayers(values, context);
    return createPositiveSolution(
      refractiveIndex * value,
      `n_${layerNumber} · ${formula}`,
      formatTex`${refractiveIndex} · ${substitution}`,
      context,
    );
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
      const { value, formula, substitution } = sumLayers(
        readLayers(values),
        ' + ',
        context.choices,
      );
      return createDirectSolution(value, formula, substitution, context);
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
