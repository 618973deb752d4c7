import type { FigureFactories } from '../../../types/lessonFigure';
import { traceBlock, type BlockInputs } from '../../simulations/block/blockModel';
import { blockSimulation } from '../../simulations/block/blockSimulation';
import { CROWN_GLASS, FLINT_GLASS, SF11_GLASS } from '../../simulations/definition/defaultMedia';
import { traceDepth } from '../../simulations/depth/depthModel';
import { depthSimulation } from '../../simulations/depth/depthSimulation';
import { traceFibre, type FibreOutcome } from '../../simulations/fibre/fibreModel';
import { fibreSimulation } from '../../simulations/fibre/fibreSimulation';
import { describeView } from '../../simulations/mirage/describeMirage';
import { traceMirage } from '../../simulations/mirage/mirageModel';
import { mirageSimulation } from '../../simulations/mirage/mirageSimulation';
import { tracePrismModel, type PrismInputs } from '../../simulations/prism/prismModel';
import { prismSimulation } from '../../simulations/prism/prismSimulation';
import { traceRaindrop } from '../../simulations/raindrop/raindropModel';
import { formatInputLength, formatLength } from '../../simulations/definition/readouts';
import { raindropSimulation } from '../../simulations/raindrop/raindropSimulation';
import { formatAngle } from '../../text/formatting';
import { createSimulationFigure } from './simulationFigure';

const FIBRE_CAPTIONS: Record<FibreOutcome, string> = {
  axial: 'The ray runs straight down the middle and never meets the wall.',
  guided:
    'The ray meets the wall beyond the critical angle, so it stays in the core. Find where it starts to leak.',
  grazing: 'The ray meets the wall at exactly the critical angle.',
  leaking: 'The ray meets the wall at less than the critical angle and leaks into the cladding.',
};

function describeShift(inputs: BlockInputs): string {
  const { exit } = traceBlock(inputs);
  const shift = formatLength(exit.kind === 'parallel' ? exit.shiftCm : 0);
  return `This block is ${formatInputLength(inputs.values.thicknessCm)} thick. The ray comes out ${shift} to the side of its original path.`;
}

function describeSpread(inputs: PrismInputs): string {
  const { spreadDeg } = tracePrismModel(inputs).spectrum;
  return spreadDeg === null
    ? 'Violet is totally reflected inside the prism.'
    : `Red and violet leave ${formatAngle(spreadDeg, 1)} apart. This is extra dense flint, a glass with very strong dispersion.`;
}

function describeDeviation(inputs: PrismInputs): string {
  const ray = tracePrismModel(inputs).spectrum.red;
  return ray.kind === 'exited'
    ? `The ray leaves at ${formatAngle(ray.exitDeg, 1)}, so the deviation is ${formatAngle(ray.deviationDeg, 1)}. How small can you make it?`
    : 'The ray is totally reflected, so it does not leave through the second face.';
}

export const EXPERIMENT_FIGURES: FigureFactories = {
  spectrum: () =>
    createSimulationFigure(prismSimulation, {
      slider: { key: 'apexDeg', label: 'Angle at the top of the prism', max: 60 },
      inputs: { values: { apexDeg: 60, entryDeg: 60 }, media: { material: SF11_GLASS } },
      createCaption: describeSpread,
    }),
  prismDeviation: () =>
    createSimulationFigure(prismSimulation, {
      slider: { key: 'entryDeg', min: 25, max: 80, step: 0.5 },
      // A medium without dispersion is drawn with one yellow ray.
      inputs: { values: { entryDeg: 35 }, media: { material: { ...CROWN_GLASS, cauchyB: 0 } } },
      createCaption: describeDeviation,
    }),
  apparentDepth: () =>
    createSimulationFigure(depthSimulation, {
      slider: { key: 'viewingDeg', max: 60, step: 1 },
      inputs: { values: { viewingDeg: 30, depthCm: 40 } },
      createCaption: inputs =>
        `The coin lies ${formatInputLength(inputs.values.depthCm)} down, but the dashed lines meet at a depth of only ${formatLength(traceDepth(inputs).apparentDepthCm)}.`,
    }),
  lateralShift: () =>
    createSimulationFigure(blockSimulation, {
      slider: { key: 'incidenceDeg', max: 80, step: 1 },
      inputs: { values: { incidenceDeg: 50, thicknessCm: 10 } },
      createCaption: describeShift,
    }),
  fibre: () =>
    createSimulationFigure(fibreSimulation, {
      slider: { key: 'entryDeg', max: 60, step: 1 },
      inputs: { values: { entryDeg: 30 }, media: { core: FLINT_GLASS, cladding: CROWN_GLASS } },
      createCaption: inputs => FIBRE_CAPTIONS[traceFibre(inputs).outcome],
    }),
  raindrop: () => ({
    slider: {
      label: 'From the middle to the edge',
      unit: '%',
      min: 0,
      max: 99,
      step: 1,
      initialValue: 70,
    },
    computeContent(percent) {
      const drawing = raindropSimulation.createSimulation({
        values: { entryHeight: percent / 100 },
      });
      const { returnDeg } = traceRaindrop(drawing.inputs).referenceRay;
      const caption = `Yellow light comes back at ${formatAngle(returnDeg, 1)}. What is the largest angle that you can reach?`;
      return { drawing, caption };
    },
  }),
  mirage: () =>
    createSimulationFigure(mirageSimulation, {
      slider: { key: 'roadTemperatureC' },
      inputs: { values: { roadTemperatureC: 38 } },
      createCaption: inputs => describeView(traceMirage(inputs)),
    }),
};
