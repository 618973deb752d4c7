import type { LessonDrawing, LessonFigure } from '../../../types/lessonFigure';
import type { InputChanges } from '../../../types/simulation';
import { traceBlock } from '../../simulations/block/blockModel';
import { traceDepth } from '../../simulations/depth/depthModel';
import { traceFibre, type FibreOutcome } from '../../simulations/fibre/fibreModel';
import { traceLens } from '../../simulations/lens/lensModel';
import { describeView } from '../../simulations/mirage/describeMirage';
import { TEMPERATURE_RANGE, traceMirage } from '../../simulations/mirage/mirageModel';
import { mirageSimulation } from '../../simulations/mirage/mirageSimulation';
import { traceRaindrop } from '../../simulations/raindrop/raindropModel';
import { formatInputLength, formatLength } from '../../simulations/definition/readouts';
import { getDefinition } from '../../simulations/registry/simulations';
import { formatAngle } from '../../text/formatting';
import { INCIDENCE_SLIDER } from './boundaryFigures';

const FIBRE_CAPTIONS: Record<FibreOutcome, string> = {
  axial: 'The ray runs straight down the middle and never meets the wall.',
  guided:
    'The ray meets the wall beyond the critical angle, so it stays in the core. Find where it starts to leak.',
  grazing: 'The ray meets the wall at exactly the critical angle.',
  leaking: 'The ray meets the wall at less than the critical angle and leaks into the cladding.',
};

function createDrawing(simulationId: string, inputs: InputChanges): LessonDrawing {
  return { kind: 'simulation', simulation: getDefinition(simulationId).createSimulation(inputs) };
}

export const APPARENT_DEPTH_FIGURE: LessonFigure = {
  slider: { label: 'Viewing angle', unit: '°', min: 0, max: 60, step: 1, initialValue: 30 },
  computeContent(viewingDeg, getMedium) {
    const inputs = { values: { viewingDeg, depthCm: 40 }, media: { liquid: getMedium('water') } };
    const realDepth = formatInputLength(inputs.values.depthCm);
    const apparentDepth = formatLength(traceDepth(inputs).apparentDepthCm);
    return {
      drawing: createDrawing('depth', inputs),
      caption: `The coin lies ${realDepth} down, but the dashed lines meet at a depth of only ${apparentDepth}.`,
    };
  },
};

export const LATERAL_SHIFT_FIGURE: LessonFigure = {
  slider: { ...INCIDENCE_SLIDER, max: 80, initialValue: 50 },
  computeContent(incidenceDeg, getMedium) {
    const inputs = {
      values: { incidenceDeg, thicknessCm: 10 },
      media: { block: getMedium('crown-glass'), below: getMedium('air') },
    };
    const { exit } = traceBlock(inputs);
    const shift = formatLength(exit?.kind === 'parallel' ? exit.shiftCm : 0);
    return {
      drawing: createDrawing('block', inputs),
      caption: `This block is ${formatInputLength(inputs.values.thicknessCm)} thick. The ray comes out ${shift} to the side of its original path.`,
    };
  },
};

export const FIBRE_FIGURE: LessonFigure = {
  slider: { label: 'Entry angle', unit: '°', min: 0, max: 60, step: 1, initialValue: 30 },
  computeContent(entryDeg, getMedium) {
    const media = { core: getMedium('flint-glass'), cladding: getMedium('crown-glass') };
    const inputs = { values: { entryDeg }, media };
    return {
      drawing: createDrawing('fibre', inputs),
      caption: FIBRE_CAPTIONS[traceFibre(inputs).outcome],
    };
  },
};

function createLensFigure(
  faces: 'convex' | 'concave',
  describeFocus: (distance: string) => string,
): LessonFigure {
  return {
    slider: {
      label: 'Radius of each face',
      unit: ' cm',
      min: 5,
      max: 20,
      step: 1,
      initialValue: 7,
    },
    computeContent(radiusCm, getMedium) {
      const media = { lens: getMedium('crown-glass'), surroundings: getMedium('air') };
      const inputs = { values: { faces, radiusCm }, media };
      const focalLengthCm = traceLens(inputs).focus?.focalLengthCm ?? 0;
      return {
        drawing: createDrawing('lens', inputs),
        caption: describeFocus(formatLength(Math.abs(focalLengthCm))),
      };
    },
  };
}

export const CONVEX_LENS_FIGURE = createLensFigure(
  'convex',
  distance => `Convex: the focal length is ${distance}. Slide right to flatten the lens.`,
);

export const CONCAVE_LENS_FIGURE = createLensFigure(
  'concave',
  distance =>
    `Concave: the rays seem to spread from a virtual focus ${distance} in front of the lens.`,
);

export const RAINDROP_FIGURE: LessonFigure = {
  slider: {
    label: 'From the middle to the edge',
    unit: '%',
    min: 0,
    max: 99,
    step: 1,
    initialValue: 70,
  },
  computeContent(entryHeightPercent, getMedium) {
    const values = { entryHeight: entryHeightPercent / 100, reflectionCount: 1 };
    const inputs = { values, media: { drop: getMedium('water') } };
    const { returnDeg } = traceRaindrop(inputs).referenceRay;
    return {
      drawing: createDrawing('raindrop', inputs),
      caption: `Yellow light comes back at ${formatAngle(returnDeg, 1)}. What is the largest angle that you can reach?`,
    };
  },
};

export const MIRAGE_FIGURE: LessonFigure = {
  slider: { ...TEMPERATURE_RANGE, label: 'Road temperature', unit: ' °C', initialValue: 38 },
  computeContent(roadTemperatureC) {
    const simulation = mirageSimulation.createSimulation({ values: { roadTemperatureC } });
    return {
      drawing: { kind: 'simulation', simulation },
      caption: describeView(traceMirage(simulation.inputs)),
    };
  },
};
