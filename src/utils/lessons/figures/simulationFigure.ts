import type { FigureSlider, LessonFigure } from '../../../types/lessonFigure';
import type { InputChanges, SimulationInputs } from '../../../types/simulation';
import type { SimulationDefinition } from '../../../types/simulationDefinition';

interface FigureConfig<Values, MediumKey extends string> {
  /** The key of the simulation's slider, and the properties in which the figure's differs. */
  slider: { key: keyof Values & string } & Partial<FigureSlider>;
  /** The inputs with which the figure starts. */
  inputs: InputChanges<Values, MediumKey>;
  createCaption(inputs: SimulationInputs<Values, MediumKey>): string;
}

/** Creates a figure of a simulation that has only one of its sliders. */
export function createSimulationFigure<Values, MediumKey extends string>(
  { id, sliders, createSimulation }: SimulationDefinition<Values, MediumKey>,
  { slider, inputs, createCaption }: NoInfer<FigureConfig<Values, MediumKey>>,
): LessonFigure {
  const control = sliders.find(({ key }) => key === slider.key);
  if (control === undefined) {
    throw new Error(`Simulation "${id}" has no slider with key "${slider.key}"`);
  }
  const { label, unit, range } = control;
  const { values, media } = createSimulation(inputs).inputs;
  return {
    slider: { label, unit, ...range, initialValue: Number(values[slider.key]), ...slider },
    computeContent(value) {
      const drawing = createSimulation({ values: { ...values, [slider.key]: value }, media });
      return { drawing, caption: createCaption(drawing.inputs) };
    },
  };
}
