import type { SceneDrawing } from '../../types/lessonFigure';
import type { RootStackParamList } from '../../types/navigation';
import type { AnswerMode } from '../../types/scene';
import type { SimulationResult } from '../../types/simulationResult';
import { solveForm } from '../../utils/formulas/form/readForm';
import { filterAnswers } from '../../utils/scene/answers';
import {
  changeSimulation,
  isControlActive,
  listSelectedOptions,
} from '../../utils/simulations/definition/inputs';
import { formatSliderValue } from '../../utils/simulations/definition/sliders';
import { getDefinition, traceSimulation } from '../../utils/simulations/registry/simulations';
import { formatMediumWithIndex } from '../../utils/materials/media';

type PaperSubject = RootStackParamList['PaperView'];

export interface PaperContent extends Pick<SceneDrawing, 'description' | 'buildScene'> {
  /** The media, the choices and the values of the sliders, which a drawing does not always label. */
  givens: string[];
}

export function getInitialAnswerMode(subject: PaperSubject): AnswerMode {
  return 'simulation' in subject ? subject.simulation.inputs.values.answerMode : 'all';
}

function listKnownValues(
  simulationId: string,
  { inputs, tracedMedia, readouts }: SimulationResult,
  precision: number,
): string[] {
  const { sliders, choices, mediumControls } = getDefinition(simulationId);
  const sliderTexts = sliders.flatMap(slider => {
    const value = inputs.values[slider.key];
    if (typeof value !== 'number' || !isControlActive(slider, inputs.values)) {
      return [];
    }
    return [`${slider.label} ${formatSliderValue(slider, inputs, precision)}`];
  });
  const mediumTexts = Object.entries(tracedMedia).map(([key, medium]) => {
    const role = mediumControls.find(control => control.key === key)?.label;
    const text = formatMediumWithIndex(medium);
    return role === undefined ? text : `${role}: ${text}`;
  });
  const givenChips = readouts.filter(({ isChip, isGiven }) => isChip && isGiven);
  return [
    ...new Set(mediumTexts),
    ...listSelectedOptions(choices, inputs.values),
    ...givenChips.map(chip => chip.value),
    ...sliderTexts,
  ];
}

export function createPaperContent(
  subject: PaperSubject,
  answerMode: AnswerMode,
  precision: number,
): PaperContent {
  if ('simulation' in subject) {
    const simulation = changeSimulation(subject.simulation, { values: { answerMode } });
    const result = traceSimulation(simulation, precision);
    return {
      description: result.describeScene(),
      givens: listKnownValues(simulation.id, result, precision),
      buildScene: viewport => result.buildScene(viewport, true),
    };
  }
  const diagram = solveForm(subject.calculatorForm)?.diagram;
  if (diagram === undefined) {
    throw new Error(`calculatorForm of "${subject.calculatorForm.formulaId}" has no diagram`);
  }
  return {
    description: answerMode === 'all' ? diagram.description : 'A diagram whose answers are hidden.',
    givens: [],
    buildScene: viewport => filterAnswers(diagram.buildScene(viewport), answerMode),
  };
}
