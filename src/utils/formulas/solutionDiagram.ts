import type { CalculatorInputs } from '../../types/calculator';
import type { Quantity } from '../../types/formula';
import type { SceneDrawing } from '../../types/lessonFigure';
import type { Medium } from '../../types/material';
import type { LabelContent } from '../../types/scene';
import type { DiagramContext, Solution } from '../../types/solution';
import { createIndexMedium, getMediumLabel } from '../materials/media';
import { AIR_INDEX } from '../optics/snell';
import { unmarkAnswerRays } from '../scene/answers';
import { formatIndex } from '../text/formatting';
import { convertToPlainSymbol } from '../text/notation/scriptGlyphs';
import { getFormula } from './formulas';
import { getOutputs, getResultQuantities, getVariables } from './quantities';
import { formatKnownValue, formatResult, isTerminatingDecimal } from './valueText';

/** A canvas label is plain text, so a subscript of letters stays on the line: "θc". */
function flattenSymbol(symbol: string): string {
  return convertToPlainSymbol(symbol) ?? symbol.replace(/\\text|[_{}]/g, '');
}

function createDiagramContext(
  inputs: CalculatorInputs,
  { results }: Solution,
  createMedium: (refractiveIndex: number) => Medium,
): DiagramContext {
  const values = { ...results, ...inputs.values };

  function isGiven(quantityId: string): boolean {
    return quantityId in inputs.values;
  }

  function getMedium(variableId: string): Medium {
    const refractiveIndex = values[variableId] ?? AIR_INDEX;
    return isGiven(variableId)
      ? (inputs.media?.[variableId] ?? createMedium(refractiveIndex))
      : createIndexMedium(refractiveIndex);
  }

  function getQuantity(quantityId: string): Quantity & { value: number } {
    const quantities = [...getVariables(inputs), ...getOutputs(inputs)];
    const quantity = quantities.find(({ id }) => id === quantityId);
    const value = values[quantityId];
    if (quantity === undefined || value === undefined) {
      throw new Error(`Formula "${inputs.formulaId}" has no value for quantityId "${quantityId}"`);
    }
    return { ...quantity, value };
  }

  function formatGivenValue({ id, value, unit }: Quantity & { value: number }): string {
    const isIndex = getVariables(inputs).some(
      variable => variable.id === id && variable.kind === 'index',
    );
    if (!isIndex || !isTerminatingDecimal(value)) {
      return formatKnownValue(value, unit);
    }
    const medium = getMedium(id);
    return formatIndex(value) + (medium.name === null ? '' : ` · ${getMediumLabel(medium)}`);
  }

  function createAnnotation(id: string, name?: string): LabelContent {
    const quantity = getQuantity(id);
    const label = name ?? flattenSymbol(quantity.symbol);
    if (isGiven(id)) {
      const tone = quantity.unit === '' ? 'neutral' : 'incidence';
      return { id, tone, variant: 'name', text: `${label} = ${formatGivenValue(quantity)}` };
    }
    return {
      id,
      tone: 'refraction',
      variant: id === getResultQuantities(inputs)[0]?.id ? 'banner' : 'name',
      text: `${label} = ${formatResult(quantity.value, quantity.unit)}`,
      hiddenText: `${label} = ?`,
    };
  }

  const getValue = (quantityId: string): number => getQuantity(quantityId).value;
  return { choices: inputs.choices, values, getValue, getMedium, createAnnotation };
}

/** `inputs.values` holds exactly the known values, defaults included. */
export function createSolutionDiagram(
  inputs: CalculatorInputs,
  solution: Solution,
  createMedium: (refractiveIndex: number) => Medium,
): SceneDrawing | undefined {
  const context = createDiagramContext(inputs, solution, createMedium);
  const drawing = getFormula(inputs.formulaId).createDiagram(context);
  return (
    drawing && {
      ...drawing,
      buildScene(viewport) {
        const scene = drawing.buildScene(viewport);
        const hidesGiven = scene.labels.some(
          ({ id, answer }) => answer === 'ray' && id in inputs.values,
        );
        return hidesGiven ? unmarkAnswerRays(scene) : scene;
      },
    }
  );
}
